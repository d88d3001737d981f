import { chooseSelf, prepareBoard } from '../support/prepare';
import { expect, test } from './fixtures';

const CODE = 'TESTCHLD2222';

test('sheet', async ({ phone, page, capture }) => {
  await phone.unlock(CODE);
  await phone.tap('Print your sheet');
  await expect(page.getByAltText('Page 2')).toBeVisible();
  await capture('sheet');
  await phone.tap('View the sheet');
  await expect(page.getByRole('dialog').getByAltText('Page 2')).toBeVisible();
  await capture('sheet-enlarged');
  await phone.tap('Close');
  await page.getByRole('checkbox').click();
  await phone.setSwitch('printing', 'broken');
  await phone.tap(/^Print$/);
  await capture('sheet-print-failed');
});

test('sheet without a cached file', async ({ phone, page, capture }) => {
  await phone.unlock(CODE);
  await phone.setSwitch('reply', '500');
  await phone.tap('Print your sheet');
  await expect(phone.getText('We couldn’t load your sheet')).toBeVisible();
  await capture('sheet-load-failed');
  await phone.setSwitch('network', 'offline');
  await capture('sheet-offline');
  await phone.setSwitch('delay', '20');
  await phone.setSwitch('network', 'online');
  await expect(
    page.getByRole('progressbar', { name: 'Loading your sheet' })
  ).toBeVisible();
  await capture('sheet-loading');
});

test('consent', async ({ phone, page, capture }) => {
  await phone.unlock(CODE);
  await prepareBoard(phone);
  await capture('subject');
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await page.getByRole('checkbox', { name: 'I have their permission' }).click();
  await capture('subject-adult');
  await page.getByRole('radio', { name: 'Child' }).click();
  await capture('subject-child');
});

test('briefing', async ({ phone, page, capture }) => {
  await phone.unlock(CODE);
  await prepareBoard(phone);
  await chooseSelf(phone);
  await expect(phone.getButton('Next')).toBeVisible();
  await capture('briefing-player');
  await phone.tap('Next');
  await capture('briefing-two-helpers');
  await page.getByRole('radio', { name: 'One helper' }).click();
  await capture('briefing-one-helper');
  await phone.tap('Next');
  await capture('briefing-arc');
});
