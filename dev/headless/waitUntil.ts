import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 90_000;

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>
): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
