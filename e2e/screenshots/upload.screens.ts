import {
  openUploadScreen,
  SAMPLE_PATHS,
  submitScan,
  waitForArrival,
  waitForProgress,
} from '../support/upload';
import { expect, test } from './fixtures';

const CODE = 'K7MQ4XWD9RTB';

/** Makes the fake API answer the upload requests with `method` by `status` and `body`. */
function interceptUploads(page, method, status, body) {
  return page.evaluate(
    (reply) => {
      window.originalFetch ??= window.fakeApi.fetch;
      window.fakeApi.fetch = async (request) =>
        request.method === reply.method && request.url.includes('/uploads')
          ? Response.json(reply.body, { status: reply.status })
          : window.originalFetch(request);
    },
    { method, status, body }
  );
}

test('upload in progress', async ({ phone, page, capture }) => {
  await phone.unlock(CODE);
  await phone.setSwitch('compression', 'slow');
  await phone.setSwitch('uploadSpeed', '1 Mbit/s');
  await submitScan(phone);
  await expect(phone.getText(/Compressing · [3-9]\d%/)).toBeVisible();
  await capture('upload-compressing');
  await waitForProgress(phone, 26);
  await capture('upload-sending-pass-1');
  await phone.setSwitch('compression', 'working');
  await waitForProgress(phone, 68);
  await phone.setSwitch('uploadSpeed', 'stalled');
  await capture('upload-sending-pass-2');
  await phone.tap('Back to your order');
  await capture('upload-home-sending');

  await phone.setSwitch('network', 'offline');
  await phone.tap(/Waiting for a connection/);
  await capture('upload-offline');

  await phone.setSwitch('reply', '500');
  await phone.setSwitch('network', 'online');
  await expect(phone.getText(/Trying again in [3-9]\ss/)).toBeVisible();
  await capture('upload-retrying');

  await interceptUploads(page, 'GET', 200, {
    status: 'verifying',
    rejectionReason: null,
  });
  await phone.setSwitch('reply', 'normal');
  await phone.setSwitch('uploadSpeed', 'unlimited');
  await expect(phone.getText('Both passes have arrived')).toBeVisible();
  await capture('upload-checking');

  await page.evaluate(() => (window.fakeApi.fetch = window.originalFetch));
  await waitForArrival(phone);
  await capture('upload-done');
});

test('upload stopped on the phone', async ({ phone, capture }) => {
  await phone.unlock(CODE);
  await phone.setSwitch('compression', 'broken');
  await submitScan(phone, { 1: SAMPLE_PATHS[1] });
  await expect(phone.getText('We couldn’t prepare pass 1')).toBeVisible();
  await capture('upload-compression-failed');

  await phone.setSwitch('compression', 'working');
  await phone.tap('Try again');
  await expect(phone.getText('We can’t find pass 2')).toBeVisible();
  await capture('upload-file-missing');
  await phone.tap('Retake pass 2');
  await capture('upload-retake-dialog');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await capture('upload-home-failed');
});

test('upload stopped by a full phone', async ({ phone, capture }) => {
  await phone.unlock(CODE);
  await phone.setSwitch('compression', 'broken');
  await phone.setSwitch('freeSpace', '300 MB');
  await submitScan(phone);
  await expect(phone.getText('Your phone is full')).toBeVisible();
  await capture('upload-no-space');
});

const SERVER_REFUSALS = [
  ['damaged', 'GET', 200, { status: 'rejected', rejectionReason: 'checksum_mismatch' }],
  ['too-short', 'GET', 200, { status: 'rejected', rejectionReason: 'too_short' }],
  ['processing-started', 'POST', 409, { error: 'processing_started' }],
  ['order-cancelled', 'POST', 409, { error: 'order_cancelled' }],
  ['session-gone', 'POST', 410, { error: 'session_gone' }],
  ['unexpected', 'POST', 422, { error: 'invalid_request' }],
  ['signed-out', 'POST', 401, { error: 'unauthorised' }],
];

test('upload stopped by the server', async ({ phone, page, capture }) => {
  test.slow();
  await phone.unlock(CODE);
  await phone.setSwitch('network', 'offline');
  await submitScan(phone);
  for (const [index, [name, method, status, body]] of SERVER_REFUSALS.entries()) {
    if (index > 0) {
      await phone.setSwitch('network', 'offline');
      await phone.launch();
      await openUploadScreen(phone);
    }
    await interceptUploads(page, method, status, body);
    await phone.setSwitch('network', 'online');
    await expect(page.getByRole('heading', { name: 'Sending your scan' })).toBeHidden();
    await capture(`upload-${name}`);
  }
});
