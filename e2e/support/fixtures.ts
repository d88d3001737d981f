import { randomUUID } from 'node:crypto';
import { test as base } from '@playwright/test';
import { API_URL } from './environment';
import { Phone } from './phone';
import { runAdmin, Staff } from './staff';

export { expect } from '@playwright/test';

export const test = base.extend<{ phone: Phone }, { staff: Staff }>({
  phone: ({ page }, provide) => provide(new Phone(page, API_URL)),
  staff: [
    // Playwright reads a fixture's dependencies from this pattern, even when it is empty.
    async ({}, provide) =>
      provide(new Staff(await runAdmin('create-api-key', randomUUID()))),
    { scope: 'worker' },
  ],
});
