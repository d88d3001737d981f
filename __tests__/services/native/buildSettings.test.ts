import { readBuildSettings } from '../../../src/services/native/buildSettings';

// Outside Metro, the inlined variables come from this module.
jest.mock('expo/virtual/env', () => ({ env: process.env }));
jest.mock('expo/metro-config', () => ({
  getDefaultConfig: () => ({
    resolver: { assetExts: [], blockList: [] },
    transformer: { getTransformOptions: async () => 'default options' },
  }),
}));

function loadMetroConfig() {
  jest.resetModules();
  return require('../../../metro.config');
}

function startBundle({ dev }) {
  return loadMetroConfig().transformer.getTransformOptions(['index.js'], { dev });
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'support@example.com';
});

test('a trailing slash is removed from the API address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(readBuildSettings().apiUrl).toBe('https://api.example.com');
});

test('a release build accepts an HTTPS API address', async () => {
  await expect(startBundle({ dev: false })).resolves.toBe('default options');
});

test.each(['http://api.example.com', 'api.example.com', 'https://'])(
  'a release build refuses the API address %s',
  async (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    await expect(startBundle({ dev: false })).rejects.toThrow(
      `EXPO_PUBLIC_API_URL=${apiUrl} must use https`
    );
  }
);

test('a debug build accepts a cleartext API address', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost:8000';

  await expect(startBundle({ dev: true })).resolves.toBe('default options');
});

test.each(['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_SUPPORT_EMAIL'])(
  'a build without %s fails and names it',
  async (name) => {
    delete process.env[name];

    await expect(startBundle({ dev: false })).rejects.toThrow(`${name} is not set`);
  }
);

test('a changed setting invalidates the bundler’s cache', () => {
  const { cacheVersion } = loadMetroConfig();

  process.env.EXPO_PUBLIC_API_URL = 'https://staging.example.com';

  expect(loadMetroConfig().cacheVersion).not.toBe(cacheVersion);
});
