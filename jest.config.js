const UNTRANSPILED_PACKAGES = [
  '@litertjs',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'expo',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'three',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  transform: {
    // Jest cannot run import(), which the Metro preset leaves as it is.
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
    '\\.mjs$': 'babel-jest',
    '\\.(glb|tflite|wasm)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  testTimeout: 60_000,
};
