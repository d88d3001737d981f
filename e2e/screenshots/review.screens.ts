import { chooseSelf, prepareBoard, storeRecordings } from '../support/prepare';
import { expect, test } from './fixtures';

async function openReview(phone, passes?, sessionFields?) {
  await phone.unlock('TESTCHLD2222');
  await prepareBoard(phone);
  await chooseSelf(phone);
  await storeRecordings(phone, passes, sessionFields);
  await phone.tap('Send your scan');
  await phone.page.waitForFunction(() =>
    [...document.querySelectorAll('video')].every((video) => video.readyState >= 2)
  );
}

test('review of a valid scan', async ({ phone, page, capture }) => {
  await openReview(phone);
  await capture('review');
  await phone.tap('Retake');
  await capture('review-retake');
  await phone.tap('Cancel');
  await phone.tap('Play pass 1');
  await capture('review-playback');
  await phone.tap('Close');
  await page.locator('video').first().dispatchEvent('error');
  await phone.setSwitch('network', 'offline');
  await capture('review-offline-unplayable');
  await page.evaluate(() =>
    window.fakeApi.records.forEach(({ order }) => (order.status = 'processing'))
  );
  await phone.setSwitch('network', 'online');
  await expect(phone.getText('This scan can’t be sent')).toBeVisible();
  await capture('review-closed');
});

test('review of a short pass', async ({ phone, capture }) => {
  await openReview(phone, [{ durationS: 10, boardCoveragePct: 88 }, {}]);
  await capture('review-too-short');
});

test('review of a short arc', async ({ phone, capture }) => {
  await openReview(phone, [{}, { arcPct: 55 }]);
  await capture('review-short-arc');
});

test('review of a second failed scan', async ({ phone, capture }) => {
  await openReview(phone, [{ durationS: 241 }, { boardCoveragePct: 42 }], {
    retakeCount: 1,
  });
  await capture('review-both-faulty');
});
