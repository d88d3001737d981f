import { readdir, readFile } from 'node:fs/promises';
import { SERVER_DATA_DIRECTORY } from './support/environment';
import { expect, test } from './support/fixtures';

const WRONG_CODE = 'AAAABBBBCCCC';

async function submitFiveWrongCodes(phone) {
  await phone.launch();
  for (const reply of ['4 tries', '3 tries', '2 tries', '1 try', 'Too many tries']) {
    await phone.submitCode(WRONG_CODE);
    await expect(phone.getText(reply)).toBeVisible();
  }
}

async function readEmailTo(address) {
  const directory = `${SERVER_DATA_DIRECTORY}/mail`;
  const emails = await Promise.all(
    (await readdir(directory)).map((name) => readFile(`${directory}/${name}`, 'utf8'))
  );
  return emails.find((email) => email.includes(`To: ${address}`));
}

test('acceptance check 1: a valid code shows the order as Unlocked', async ({
  phone,
  page,
  staff,
}) => {
  const { code } = await staff.createOrder({ instrument: 'viola', size: '15½' });

  await phone.unlock(code);

  await expect(phone.getText('Viola 15.5"')).toBeVisible();
  await expect(page.getByLabel('Unlocked, current step, Today')).toBeVisible();
});

test('acceptance check 2: Continue stays disabled for 11 characters', async ({
  phone,
}) => {
  await phone.launch();

  await phone.enterCode('K7MQ4XWD9RT');

  await expect(phone.getButton('Continue')).toBeDisabled();
});

test('acceptance check 3: five wrong codes lock the sixth attempt out for 10 minutes', async ({
  phone,
  page,
  staff,
}) => {
  const { code } = await staff.createOrder();
  await submitFiveWrongCodes(phone);
  // Without the app's own copy of the lockout, the sixth attempt reaches the server.
  await page.addInitScript(() => localStorage.removeItem('storage:persist:spalla'));
  await phone.launch();

  await phone.submitCode(code);

  await expect(phone.getText('paused for 10 minutes')).toBeVisible();
  await expect(phone.getButton(/Try again in (10:00|9:\d\d)/)).toBeDisabled();
});

test('pasting the text of the order email fills in its code', async ({
  phone,
  page,
  staff,
}) => {
  const { code } = await staff.createOrder({ email: 'paste@example.com' });
  const email = await readEmailTo('paste@example.com');
  const plainTextPart = email.slice(
    email.indexOf('text/plain'),
    email.indexOf('text/html')
  );
  await phone.launch();
  await page.evaluate((text) => navigator.clipboard.writeText(text), plainTextPart);

  await phone.tap('Paste');

  await expect(page.getByRole('textbox')).toHaveValue(code.replaceAll('-', ''));
});

test('a staff change appears without a refresh', async ({ phone, staff }) => {
  const { order, code } = await staff.createOrder();
  await phone.unlock(code);

  await staff.send('PATCH', `/orders/${order.id}`, { size: '3/4' });

  await expect(phone.getText('Violin 3/4')).toBeVisible();
});

test('a device reset signs the phone out', async ({ phone, staff }) => {
  const { order, code } = await staff.createOrder();
  await phone.unlock(code);

  await staff.send('DELETE', `/orders/${order.id}/device`);

  await expect(phone.getText('You’ve been signed out')).toBeVisible();
});
