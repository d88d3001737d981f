import { expect } from '@playwright/test';
import { writePhoneFile, writeStoredSlice } from './phoneStorage';
import { SAMPLE_PATHS } from './upload';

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

/**
 * Gives the started session two recordings without using the camera, valid unless `passes`
 * overrides their fields, and relaunches the app on Order Home.
 */
export async function storeRecordings(phone, passes = [{}, {}], sessionFields = {}) {
  await expect(phone.getButton('Next')).toBeVisible();
  const scans = await phone.readStoredSlice('scans');
  const session = Object.assign(Object.values(scans)[0], sessionFields);
  for (const [index, fields] of passes.entries()) {
    const passNumber = index + 1;
    const path = `scans/${session.id}/pass-${passNumber}.mp4`;
    await writePhoneFile(phone, path, SAMPLE_PATHS[passNumber]);
    session.passes[passNumber] = {
      path,
      durationS: 30,
      boardCoveragePct: 94,
      arcPct: 100,
      ...fields,
    };
  }
  await writeStoredSlice(phone, 'scans', scans);
  await phone.launch();
}
