import { execFileSync } from 'node:child_process';
import type { PlaywrightTestConfig } from '@playwright/test';
import { ROOT_DIRECTORY } from './environment';

const PREVIEW_PORT = 3100;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

export const PREVIEW_SERVER = {
  command: `npm run -s dev:preview -- --port ${PREVIEW_PORT} --no-client --no-web-socket-server`,
  cwd: ROOT_DIRECTORY,
  url: `${PREVIEW_URL}/app.js`,
  reuseExistingServer: !process.env.CI,
  timeout: 300_000,
};

/** The settings that the end-to-end tests and the screenshots share. */
export const PREVIEW_CONFIG: PlaywrightTestConfig = {
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    },
  },
};
