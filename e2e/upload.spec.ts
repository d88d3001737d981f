import { expect, test } from './support/fixtures';
import { listScanFiles } from './support/phoneStorage';
import {
  openUploadScreen,
  storeScan,
  submitScan,
  waitForArrival,
  waitForProgress,
} from './support/upload';

/** Collects the offset of each PUT that the server accepts. */
function recordAcceptedOffsets(page) {
  const offsets = [];
  page.on('response', (response) => {
    if (response.request().method() === 'PUT' && response.ok()) {
      offsets.push(Number(response.request().headers()['upload-offset']));
    }
  });
  return offsets;
}

async function startSlowUpload(phone, code) {
  await phone.unlock(code);
  await phone.setSwitch('uploadSpeed', '1 Mbit/s');
  return submitScan(phone);
}

test('acceptance check 8: an upload cut at 50% resumes and the status becomes Uploaded', async ({
  phone,
  page,
  staff,
}) => {
  const { order, code } = await staff.createOrder();
  const offsets = recordAcceptedOffsets(page);
  const session = await startSlowUpload(phone, code);
  await waitForProgress(phone, 50);

  await phone.setSwitch('network', 'offline');
  await expect(phone.getText('Waiting for a connection')).toBeVisible();
  await expect(phone.getText(/^Paused · /)).toBeVisible();
  await phone.setSwitch('uploadSpeed', 'unlimited');
  await phone.setSwitch('network', 'online');
  await waitForArrival(phone);
  await phone.tap('Back to your order');

  await expect(phone.getButton('Check for updates')).toBeVisible();
  expect(await staff.send('GET', `/orders/${order.id}`)).toMatchObject({
    status: 'uploaded',
    storedSessionId: session.id,
  });
  expect(offsets.filter((offset) => offset === 0)).toHaveLength(2);
  expect(await listScanFiles(phone)).toEqual([]);
});

test('an upload resumes by itself after an app kill', async ({ phone, page, staff }) => {
  const offsets = recordAcceptedOffsets(page);
  await startSlowUpload(phone, (await staff.createOrder()).code);
  await waitForProgress(phone, 30);

  await phone.launch();
  await openUploadScreen(phone);
  await phone.setSwitch('uploadSpeed', 'unlimited');

  await waitForArrival(phone);
  expect(offsets.filter((offset) => offset === 0)).toHaveLength(2);
});

test('a re-scan that processing overtakes stops, and both scans survive', async ({
  phone,
  staff,
}) => {
  const created = await staff.createOrder();
  const { id, storedSessionId } = await storeScan(created);
  const session = await startSlowUpload(phone, created.code);
  await waitForProgress(phone, 25);

  await staff.send('POST', `/orders/${id}/processing`);

  await expect(phone.getText('We’ve already started')).toBeVisible();
  expect(await staff.send('GET', `/orders/${id}/scan`)).toMatchObject({
    sessionId: storedSessionId,
  });
  expect(await listScanFiles(phone)).toEqual(
    expect.arrayContaining([session.passes[1].path, session.passes[2].path])
  );
});
