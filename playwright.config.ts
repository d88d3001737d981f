import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  ARTIFACT_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';
import { PREVIEW_CONFIG, PREVIEW_SERVER } from './e2e/support/previewConfig';

const SERVER_PROCESS = { cwd: 'server', env: SERVER_ENVIRONMENT };

export default defineConfig({
  ...PREVIEW_CONFIG,
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: `${ARTIFACT_DIRECTORY}/results`,
  webServer: [
    {
      ...SERVER_PROCESS,
      command: `.venv/bin/python -m dev.prepare --reset --no-seed && .venv/bin/uvicorn dev.api:app --port ${API_PORT} --log-level warning`,
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
    { ...SERVER_PROCESS, command: '.venv/bin/python -m dev.worker', stderr: 'ignore' },
    PREVIEW_SERVER,
  ],
});
