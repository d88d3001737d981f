import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import {
  ARTIFACT_DIRECTORY,
  API_URL,
  SERVER_DATA_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './support/environment';
import { expect, test } from './support/fixtures';
import { Phone } from './support/phone';
import { placeAndConfirm, publishMesh } from './support/placement';
import { runAdmin } from './support/staff';
import { storeScan } from './support/upload';

const TIME_ZONES = { 'UTC-11': 'Pacific/Pago_Pago', 'UTC+14': 'Pacific/Kiritimati' };

/** Formats the UTC calendar date that is `dayCount` days after `timestamp`. */
function formatDateAfter(timestamp, dayCount) {
  const date = new Date(timestamp);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}

async function listStoredVideos(order) {
  const paths = await readdir(`${SERVER_DATA_DIRECTORY}/media`, { recursive: true });
  return paths.filter((path) => path.includes(order.id) && path.endsWith('.mp4'));
}

async function unlockUploadedOrder(phone, staff) {
  const created = await staff.createOrder();
  const order = await storeScan(created);
  await phone.unlock(created.code);
  return order;
}

/** Separates the scan date from the delivery date, which would otherwise both be today. */
function backdateScan(order) {
  const statement = `UPDATE orders SET scanned_at = scanned_at - interval '20 days' WHERE id = '${order.id}'`;
  execFileSync('psql', [SERVER_ENVIRONMENT.DATABASE_URL, '--command', statement]);
}

async function deliverOrder(phone, staff, order) {
  await publishMesh(staff, order.id);
  await placeAndConfirm(phone);
  for (const status of ['printing', 'shipped', 'delivered']) {
    await staff.send('POST', `/orders/${order.id}/status`, { status });
  }
  return staff.send('GET', `/orders/${order.id}`);
}

async function deleteVideos(phone) {
  await phone.tap('Delete my videos now');
  await phone.tap('Delete videos');
}

test('acceptance check 11: a delivered order shows delivery + 90 days, and its videos can be deleted', async ({
  phone,
  staff,
}) => {
  test.slow();
  const order = await unlockUploadedOrder(phone, staff);
  // The request stays open until the staff have erased this copy.
  await runAdmin('download-scan', order.id, `${ARTIFACT_DIRECTORY}/results/${order.id}`);
  backdateScan(order);
  const { deliveredAt } = await deliverOrder(phone, staff, order);
  await phone.tap(/^Your data/);
  await expect(
    phone.getText(new RegExp(`^${formatDateAfter(deliveredAt, 90)}$`))
  ).toBeVisible();
  expect(await listStoredVideos(order)).toHaveLength(2);

  await deleteVideos(phone);

  await expect.poll(() => listStoredVideos(order)).toEqual([]);
  await expect(phone.getText(/^Requested$/)).toBeVisible();
  for (const copy of await staff.send('GET', `/orders/${order.id}/copies`)) {
    await staff.send('POST', `/copies/${copy.id}/erasure`);
  }
  await expect(phone.getText(/^Completed$/)).toBeVisible();
  await expect(phone.getText('3D shoulder shape')).toBeVisible();
});

for (const [offset, timezoneId] of Object.entries(TIME_ZONES)) {
  test.describe(`on a phone at ${offset}`, () => {
    test.use({ timezoneId });

    test('acceptance check 12: an undelivered order shows scan + 180 days', async ({
      phone,
      staff,
    }) => {
      const { scannedAt } = await unlockUploadedOrder(phone, staff);

      await phone.tap(/^Your data/);

      await expect(phone.getText(formatDateAfter(scannedAt, 180))).toBeVisible();
      await expect(phone.getText('180 days after your scan')).toBeVisible();
    });
  });
}

test('deleting the videos before processing returns the order to Unlocked', async ({
  phone,
  page,
  staff,
}) => {
  const order = await unlockUploadedOrder(phone, staff);
  await phone.tap(/^Your data/);

  await deleteVideos(phone);

  await expect(phone.getText(/^Completed$/)).toBeVisible();
  expect(await listStoredVideos(order)).toEqual([]);
  await phone.tap('Back');
  await expect(page.getByLabel(/^Unlocked, current step/)).toBeVisible();
});

test('a removed order can be unlocked on another phone', async ({
  phone,
  browser,
  staff,
}) => {
  const { code } = await staff.createOrder();
  const otherPhone = new Phone(await browser.newPage(), API_URL);
  await phone.unlock(code);
  await phone.tap(/^Your data/);

  await phone.tap('Remove this order from this device');
  await phone.tap('Remove order');

  await expect(phone.getText('Your code now works on any phone')).toBeVisible();
  await expect(phone.getText('You’ve been signed out')).toBeHidden();
  await otherPhone.unlock(code);
  await otherPhone.page.close();
});
