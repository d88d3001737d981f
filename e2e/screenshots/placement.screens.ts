import {
  dragPointer,
  dragRest,
  dragSlider,
  getScene,
  openPlacement,
} from '../support/placement';
import { expect, test } from './fixtures';

const READY_CODE = 'TESTREADY222';
const PRINTING_CODE = 'TESTPRNT2222';
const LONG_AGO = '2020-01-01';

/** Merges `fields` into the fake API's order, and `statusDates` into its dates. */
function changeOrder({ page }, code, fields, statusDates = {}) {
  return page.evaluate(
    ([orderCode, changes, dates]) => {
      const { order } = window.fakeApi.records.find(
        (record) => record.code === orderCode
      );
      Object.assign(order, changes, { statusDates: { ...order.statusDates, ...dates } });
    },
    [code, fields, statusDates]
  );
}

function goBack(phone) {
  return phone.tap(/^Back$/);
}

async function waitForText(phone, text) {
  await expect(phone.getText(text).first()).toBeVisible();
}

test('placement editing', async ({ phone, capture }) => {
  await phone.unlock(READY_CODE);
  await openPlacement(phone);
  await capture('placement-suggested');

  await dragRest(phone, 10, -6);
  await dragSlider(phone, 'Tilt', 0.6);
  await dragSlider(phone, 'Rotate', 0.6);
  await getScene(phone).scrollIntoViewIfNeeded();
  const { x, y, height } = await getScene(phone).boundingBox();
  await dragPointer(phone, { x: x + 10, y: y + height / 2 }, 30, 0);
  await capture('placement-adjusted');

  await phone.setSwitch('network', 'offline');
  await capture('placement-editing-offline');
  await phone.setSwitch('network', 'online');

  await changeOrder(phone, READY_CODE, {}, { ready_to_place: new Date().toISOString() });
  await goBack(phone);
  await phone.tap('Place your rest');
  await waitForText(phone, 'We’ve updated your 3D shape');
  await capture('placement-republished');
});

test('placement confirming', async ({ phone, capture }) => {
  await phone.unlock(READY_CODE);
  await openPlacement(phone);
  await dragSlider(phone, 'Rotate', 0.6);
  await phone.tap('Confirm placement');
  await capture('placement-dialog');

  await phone.setSwitch('reply', '500');
  await phone.tap('Confirm and lock');
  await waitForText(phone, 'We couldn’t confirm it');
  await capture('placement-confirm-failed');

  await phone.setSwitch('delay', '20');
  await phone.tap('Try again');
  await capture('placement-confirming');
});

test('placement read-only', async ({ phone, capture }) => {
  await phone.unlock('TESTPLACED22');
  await openPlacement(phone);
  await capture('placement-confirmed');

  await changeOrder(phone, 'TESTPLACED22', {
    status: 'ready_to_place',
    placementLocked: false,
  });
  await goBack(phone);
  await phone.tap(/^(Place your rest|View your placement)$/);
  await waitForText(phone, 'Unlocked for you');
  await capture('placement-reopened');
});

test('placement from printing on', async ({ phone, capture }) => {
  await phone.unlock(PRINTING_CODE);
  await openPlacement(phone);
  await capture('placement-printing');

  await phone.setSwitch('network', 'offline');
  await phone.launch();
  await phone.tap('View your placement');
  await waitForText(phone, 'to load your 3D shape');
  await capture('placement-printing-offline');

  await changeOrder(phone, PRINTING_CODE, { videoDeleteBy: LONG_AGO });
  await phone.setSwitch('network', 'online');
  await waitForText(phone, 'has been deleted');
  await capture('placement-printing-deleted');
});

test('placement without a shape', async ({ phone, page, capture }) => {
  await phone.unlock(READY_CODE);
  await phone.setSwitch('network', 'offline');
  await phone.tap('Place your rest');
  await waitForText(phone, 'to load your 3D shape');
  await capture('placement-offline');

  await phone.setSwitch('reply', '500');
  await phone.setSwitch('network', 'online');
  await waitForText(phone, 'We couldn’t load your 3D shape');
  await capture('placement-failed');

  const meshRoute = new Promise((resolve) =>
    page.route('**/*.glb', resolve, { times: 1 })
  );
  await phone.setSwitch('reply', 'normal');
  await phone.tap('Try again');
  await capture('placement-loading');

  await (await meshRoute).fulfill({ body: 'not a GLB' });
  await waitForText(phone, 'arrived damaged');
  await capture('placement-corrupt');

  await phone.setSwitch('graphics', 'broken');
  await phone.tap('Download again');
  await waitForText(phone, 'The 3D view couldn’t start');
  await capture('placement-graphics-failed');

  await changeOrder(phone, READY_CODE, { videoDeleteBy: LONG_AGO });
  await goBack(phone);
  await phone.tap('Place your rest');
  await waitForText(phone, 'has been deleted');
  await capture('placement-deleted');

  await goBack(phone);
  await changeOrder(phone, READY_CODE, { status: 'processing' });
  await phone.tap('Place your rest');
  await waitForText(phone, 'isn’t quite ready yet');
  await capture('placement-not-published');

  await changeOrder(phone, READY_CODE, { cancelledAt: new Date().toISOString() });
  await phone.tap('Check again');
  await waitForText(phone, 'There’s no rest to place');
  await capture('placement-cancelled');
});
