const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-three/fiber/native',
  '@sentry/react-native',
  'expo',
  'expo-*',
  'react-native-blob-util',
  'react-native-compressor',
  'react-native-device-info',
  'react-native-fast-tflite',
  'react-native-fs',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-share',
  'react-native-video',
  'react-native-vision-camera*',
];

const UI_LAYERS = ['./src/screens', './src/components', './src/hooks'];
const LOGIC_LAYERS = ['./src/store', './src/upload', './src/detection', './src/capture'];
const API_LAYER = './src/api';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android', 'artifacts', 'ios', 'ml', 'server', 'src/api/schema.ts'],
  settings: {
    'import/resolver': { typescript: true },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: './src', from: ['./dev', './e2e'] },
              { target: './src/domain', from: [...UI_LAYERS, ...LOGIC_LAYERS] },
              { target: './src/domain', from: API_LAYER, except: ['./schema.ts'] },
              { target: [API_LAYER, ...LOGIC_LAYERS], from: UI_LAYERS },
              { target: ['./src/components', './src/hooks'], from: './src/screens' },
              {
                target: [...UI_LAYERS, API_LAYER, ...LOGIC_LAYERS],
                from: './src/services/native',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/services/native/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }] },
    },
    {
      files: ['dev/**', 'e2e/**'],
      env: { browser: true, node: true, es2022: true },
      rules: { 'react-native/no-inline-styles': 'off' },
    },
  ],
};
