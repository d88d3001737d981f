import { readFileSync } from 'node:fs';
import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../../../src/services/native/crashReporter';

const mockSend = jest.fn();

// The real SDK runs; only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSend, flush: async () => true });
  return {
    ...sdk,
    init: jest.fn((options) =>
      sdk.init({
        ...options,
        transport,
        enableNative: false,
        // Outside Hermes the SDK replaces the global Promise, which stalls Jest.
        patchGlobalPromise: false,
        // The debug-only symbolicator would call Metro.
        integrations: (defaults) =>
          options
            .integrations(defaults)
            .filter(({ name }) => name !== 'DebugSymbolicator'),
      })
    ),
  };
});

const DSN = 'https://key@sentry.invalid/1';
const SECRETS = {
  code: 'K7MQ4XWD9RTB',
  'grouped code': 'k7mq-4xwd-9rtb',
  token: 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl',
  'video path': 'scans/session/pass-1.mp4',
  'video URI': 'file:///var/mobile/Library/private/recording',
};

async function reportThroughErrorAndBreadcrumb(text) {
  const reporter = createCrashReporter(DSN);
  reporter.addBreadcrumb('upload', `Breadcrumb with ${text}`);
  reporter.captureError(
    Object.assign(new Error(`Failure with ${text}`), { detail: text })
  );
  await jest.advanceTimersByTimeAsync(100);
  return JSON.stringify(mockSend.mock.calls);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSend.mockResolvedValue({});
});

test('the SDK is not started without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test.each(Object.entries(SECRETS))(
  'the outgoing event holds no %s',
  async (_name, secret) => {
    const outgoing = await reportThroughErrorAndBreadcrumb(secret);

    expect(outgoing).toContain('Failure with [redacted]');
    expect(outgoing).toContain('Breadcrumb with [redacted]');
    expect(outgoing).not.toContain(secret);
  }
);

test('every breadcrumb source that the Android SDK can switch off is off', () => {
  const androidSource = readFileSync(
    'node_modules/@sentry/react-native/android/src/main/java/io/sentry/react/RNSentryStart.java',
    'utf8'
  );
  const optionNames = androidSource.match(/(?<=hasKey\(")enable\w+Breadcrumbs/g);

  createCrashReporter(DSN);

  expect(Sentry.init.mock.lastCall[0]).toMatchObject(
    Object.fromEntries(optionNames.map((name) => [name, false]))
  );
});

test('an unreachable Sentry raises nothing', async () => {
  mockSend.mockRejectedValue(new Error('Network request failed'));

  await expect(reportThroughErrorAndBreadcrumb('text')).resolves.toContain(
    'Failure with text'
  );
});
