import { expect } from '@playwright/test';

/** From Order Home, with the board not yet prepared, to "Who is being scanned?". */
export async function prepareBoard(phone) {
  await phone.tap('Print your sheet');
  await phone.page.getByRole('checkbox', { name: "I've prepared the board" }).click();
  await phone.tap('Continue');
  await expect(
    phone.page.getByRole('heading', { name: 'Who is being scanned?' })
  ).toBeVisible();
}

/** From "Who is being scanned?" to the briefing. */
export async function chooseSelf(phone) {
  await phone.page.getByRole('radio', { name: /^Me/ }).click();
  await phone.tap('Continue');
}

/** From the briefing's first page to Scan Setup. */
export async function finishBriefing(phone) {
  await phone.tap('Next');
  await phone.tap('Next');
  await phone.tap('Open the camera');
}

/** From Order Home, with the board not yet prepared, to Scan Setup. */
export async function walkToCamera(phone) {
  await prepareBoard(phone);
  await chooseSelf(phone);
  await finishBriefing(phone);
}

/** From Review to Scan Setup. */
export async function retakePass(phone, passNumber) {
  await phone.tap(/^Retake/);
  await phone.tap(`Only pass ${passNumber}`);
}
