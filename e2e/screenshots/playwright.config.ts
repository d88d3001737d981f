import { defineConfig } from '@playwright/test';
import { ARTIFACT_DIRECTORY } from '../support/environment';
import { PREVIEW_CONFIG, PREVIEW_SERVER } from '../support/previewConfig';

export default defineConfig({
  ...PREVIEW_CONFIG,
  testMatch: '*.screens.ts',
  outputDir: `${ARTIFACT_DIRECTORY}/screenshot-results`,
  webServer: PREVIEW_SERVER,
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'large-text', use: { viewport: { width: 320, height: 568 } } },
  ],
});
