import { expect, test } from './support/fixtures';
import { prepareBoard } from './support/prepare';

test('acceptance check 4: filming a child needs a parent’s permission', async ({
  phone,
  page,
  staff,
}) => {
  const { order, code } = await staff.createOrder({ size: '1/8' });
  await phone.unlock(code);
  await prepareBoard(phone);
  const sheet = page.getByRole('dialog');
  const continueButton = sheet.getByRole('button', { name: 'Continue' });

  await page.getByRole('radio', { name: 'Someone else' }).click();
  await sheet.getByRole('radio', { name: 'Child' }).click();
  await expect(continueButton).toBeDisabled();
  await sheet
    .getByRole('checkbox', { name: "I have their parent's or guardian's permission" })
    .click();
  await continueButton.click();

  await expect
    .poll(async () => (await phone.readStoredSlice('scans'))[order.id]?.consent)
    .toEqual({ subject: 'child', confirmed: true, confirmedAt: expect.any(String) });
});

test('the server’s sheet is previewed offline after one download', async ({
  phone,
  page,
  staff,
}) => {
  await phone.unlock((await staff.createOrder()).code);
  await phone.tap('Print your sheet');
  await expect(page.getByAltText('Page 2')).toBeVisible();
  await phone.setSwitch('network', 'offline');

  await phone.launch();
  await phone.tap('Print your sheet');

  await expect(page.getByAltText('Page 2')).toBeVisible();
  await expect(phone.getButton(/^Print$/)).toBeEnabled();
});
