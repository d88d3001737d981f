import { expect, test } from './fixtures';

const WRONG_CODE = 'K7MQ4XWD9RTC';

test('unlock input states', async ({ phone, page, capture }) => {
  await phone.launch();
  await capture('unlock-empty');
  await phone.enterCode('k7mq 4xw');
  await capture('unlock-partial');
  await phone.enterCode('k7mq 4x0');
  await capture('unlock-invalid-character');
  await phone.enterCode('k7mq 4xwd 9rtb x');
  await capture('unlock-too-long');
  await phone.tap('Clear');
  await page.evaluate(() => navigator.clipboard.writeText('Thank you for your order'));
  await phone.tap('Paste');
  await capture('unlock-paste-without-code');
  await phone.tap('Can’t find your code?');
  await capture('unlock-lost-code');
});

test('unlock refusals', async ({ phone, capture }) => {
  await phone.launch();
  await phone.submitCode('TESTUSED2222');
  await capture('unlock-already-used');
  await phone.submitCode(WRONG_CODE);
  await capture('unlock-not-recognised');
  for (const remaining of ['2 tries left', '1 try left', 'Too many tries']) {
    await phone.tap('Continue');
    await expect(phone.getText(remaining)).toBeVisible();
  }
  await capture('unlock-lockout');
});

test('unlock failures', async ({ phone, page, capture }) => {
  await page.clock.install();
  await phone.launch();
  await phone.enterCode(WRONG_CODE);
  await phone.setSwitch('network', 'offline');
  await capture('unlock-offline');
  await phone.setSwitch('network', 'online');
  await phone.setSwitch('delay', '20');
  await phone.tap('Continue');
  await capture('unlock-submitting');
  await page.clock.fastForward(15_000);
  await capture('unlock-timeout');
  await phone.setSwitch('delay', '0');
  await phone.setSwitch('reply', '500');
  await phone.tap('Retry');
  await capture('unlock-server-error');
  await phone.setSwitch('keychain', 'broken');
  await phone.tap('Retry');
  await capture('unlock-keychain-failure');
});

test('signed out', async ({ phone, capture }) => {
  await phone.unlock('K7MQ4XWD9RTB');
  await phone.setSwitch('reply', '401');
  await phone.launch();
  await expect(phone.getText('You’ve been signed out')).toBeVisible();
  await capture('unlock-signed-out');
});

test('unreadable stored state', async ({ phone, page, capture }) => {
  await page.addInitScript(() => localStorage.setItem('storage:persist:spalla', '{'));
  await phone.launch();
  await capture('failure');
});
