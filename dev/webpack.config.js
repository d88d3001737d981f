const path = require('node:path');
const { DefinePlugin } = require('webpack');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const DEV_API_URL = 'http://localhost:8000';

const UNTRANSPILED_PACKAGES = [
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-toast-message',
  'react-native-worklets',
];

module.exports = (env) => ({
  mode: 'development',
  context: ROOT_DIRECTORY,
  devtool: 'eval',
  entry: { app: './dev/index.tsx', panel: './dev/preview/panel.tsx' },
  output: { path: path.join(ROOT_DIRECTORY, 'artifacts/preview'), publicPath: '/' },
  cache: { type: 'filesystem', buildDependencies: { config: [__filename] } },
  experiments: { css: true },
  watchOptions: { aggregateTimeout: 300, ignored: /node_modules/ },
  stats: 'errors-warnings',
  resolve: {
    alias: { 'react-native$': 'react-native-web' },
    // Libraries such as react-native-svg publish their browser code as .web.js files.
    extensions: ['.tsx', '.ts', '.web.js', '.js', '.json'],
  },
  module: {
    rules: [
      { test: /\.js$/, type: 'javascript/auto', resolve: { fullySpecified: false } },
      {
        test: /\.(js|tsx?)$/,
        include: [
          'src',
          'dev',
          ...UNTRANSPILED_PACKAGES.map((name) => `node_modules/${name}`),
        ].map((directory) => path.join(ROOT_DIRECTORY, directory)),
        loader: 'babel-loader',
        options: { caller: { platform: 'web' } },
      },
      { test: /\.(glb|mp4|pdf|png|tflite|wasm)$/, type: 'asset/resource' },
    ],
  },
  plugins: [
    new DefinePlugin({
      __DEV__: true,
      DEFAULT_API: JSON.stringify(env.fakeApi ? 'fake' : DEV_API_URL),
      'process.env': '{}',
    }),
  ],
  devServer: {
    host: 'localhost',
    port: 3000,
    hot: false,
    compress: false,
    static: [
      { directory: path.join(__dirname, 'preview/public') },
      {
        directory: path.join(ROOT_DIRECTORY, 'node_modules/@litertjs/core/wasm'),
        publicPath: '/litert',
        watch: false,
      },
    ],
  },
});
