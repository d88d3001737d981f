import { readBuildSettings } from '../../../src/services/native/buildSettings';

// Outside Metro, the inlined variables come from this module.
jest.mock('expo/virtual/env', () => ({ env: process.env }));

beforeEach(() => {
  global.__DEV__ = false;
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'support@example.com';
});

test('a trailing slash is removed from the API address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(readBuildSettings().apiUrl).toBe('https://api.example.com');
});

test('a release build refuses a cleartext API address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://api.example.com';

  expect(readBuildSettings).toThrow('must use https');
});

test('a debug build accepts a cleartext API address', () => {
  global.__DEV__ = true;
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost:8000';

  expect(readBuildSettings().apiUrl).toBe('http://localhost:8000');
});

test('a missing API address is named', () => {
  delete process.env.EXPO_PUBLIC_API_URL;

  expect(readBuildSettings).toThrow('EXPO_PUBLIC_API_URL');
});
