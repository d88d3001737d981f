import { chooseSelf, prepareBoard, storeRecordings } from '../support/prepare';
import { expect, test } from './fixtures';

const STATE_CODES = {
  empty: 'TESTCHLD2222',
  'partly-sent': 'TESTSCAN2222',
  delivered: 'TESTDLVD2222',
};

async function openYourData(phone, code) {
  await phone.unlock(code);
  await phone.tap(/^Your data/);
  await expect(phone.getButton('Delete my videos now')).toBeVisible();
}

async function setDeletionStatus(phone, status) {
  await phone.setSwitch('network', 'offline');
  await phone.page.evaluate(
    (value) =>
      window.fakeApi.records.forEach(
        ({ order }) => order.deletion && (order.deletion.status = value)
      ),
    status
  );
  await phone.setSwitch('network', 'online');
}

for (const [name, code] of Object.entries(STATE_CODES)) {
  test(`data ${name}`, async ({ phone, capture }) => {
    await openYourData(phone, code);
    await capture(`data-${name}`);
  });
}

test('data deletion', async ({ phone, capture }) => {
  await openYourData(phone, 'TESTREADY222');
  await capture('data');
  await phone.tap('Delete my videos now');
  await capture('data-delete-dialog');
  await phone.tap('Delete videos');
  await expect(phone.getText(/^Requested$/)).toBeVisible();
  await capture('data-deletion-requested');
  await setDeletionStatus(phone, 'failed');
  await expect(phone.getText(/^Failed$/)).toBeVisible();
  await capture('data-deletion-failed');
  await setDeletionStatus(phone, 'completed');
  await expect(phone.getText(/^Completed$/)).toBeVisible();
  await capture('data-deletion-completed');
});

test('data with a failing connection', async ({ phone, capture }) => {
  await openYourData(phone, 'TESTSENT2222');
  await phone.setSwitch('reply', '500');
  await phone.tap('Delete my videos now');
  await phone.tap('Delete videos');
  await expect(phone.getText('We couldn’t send your request')).toBeVisible();
  await capture('data-request-failed');
  await phone.tap('Not now');
  await phone.setSwitch('network', 'offline');
  await capture('data-offline');
});

test('data without a cache', async ({ phone, capture }) => {
  await phone.unlock('TESTSENT2222');
  await phone.setSwitch('delay', '2');
  await phone.setSwitch('reply', '500');
  await phone.tap(/^Your data/);
  await capture('data-loading');
  await expect(phone.getText('We couldn’t load your data')).toBeVisible();
  await capture('data-load-failed');
});

test('data with unsent recordings', async ({ phone, capture }) => {
  await phone.unlock('TESTCHLD2222');
  await prepareBoard(phone);
  await chooseSelf(phone);
  await storeRecordings(phone);
  await phone.tap(/^Your data/);
  await capture('data-recordings');
  await phone.tap('Delete the recordings on this phone');
  await capture('data-delete-recordings-dialog');
  await phone.tap('Keep them');
  await phone.setSwitch('network', 'offline');
  await phone.tap('Remove this order from this device');
  await capture('data-remove-dialog');
});
