import { expect } from '@playwright/test';

const CAMERA_TIMEOUT_MS = 90_000;

export function getStartButton(phone, passNumber) {
  return phone.getButton(`Start pass ${passNumber}`);
}

/** Accepts the permission explainer, if it is shown, and waits for the camera screen. */
export async function allowCamera(phone) {
  const explainer = phone.page.getByRole('heading', { name: 'Allow the camera' });
  await expect(explainer.or(phone.getButton('Close camera'))).toBeVisible();
  if (await explainer.isVisible()) {
    await phone.tap('Continue');
  }
}

export async function startPass(phone, passNumber) {
  await getStartButton(phone, passNumber).click({ timeout: CAMERA_TIMEOUT_MS });
  await expect(phone.getButton('Stop')).toBeVisible();
}

export async function waitForElapsedTime(phone, durationS) {
  await expect
    .poll(
      async () => {
        const label = await phone.page.getByRole('timer').innerText();
        const [, minutes, seconds] = label.match(/(\d+):(\d+)/);
        return 60 * Number(minutes) + Number(seconds);
      },
      { intervals: [100], timeout: CAMERA_TIMEOUT_MS }
    )
    .toBeGreaterThanOrEqual(durationS);
}

export async function stopPass(phone) {
  await phone.tap('Stop');
  await expect(phone.getButton('Stop')).toBeHidden();
}

/**
 * Records the whole 30 s sample clip at four times real speed. Given `durationS`, records
 * at real speed instead, so that the stop lands close to that time.
 */
export async function recordPass(phone, passNumber, { durationS = 0 } = {}) {
  await phone.setSwitch('cameraSpeed', durationS ? '1' : '4');
  await startPass(phone, passNumber);
  await waitForElapsedTime(phone, durationS || 30);
  await stopPass(phone);
}

/** Takes the camera screen through both passes to Review. */
export async function recordScan(phone) {
  await allowCamera(phone);
  await recordPass(phone, 1);
  await recordPass(phone, 2);
}
