/** A staff change that arrives while a screen is open, or while a scan is unfinished. */
import { screen } from '@testing-library/react-native';
import { createCapturePhone } from '../../dev/testing/capture';
import { pressButton, setNetwork } from '../../dev/testing/interactions';
import {
  launchEditor,
  launchWithOrder,
  openPlacement,
} from '../../dev/testing/placementScreen';
import {
  advanceTime,
  launchApp,
  storeScan,
  storeState,
  storeUnlockedOrder,
} from '../../dev/testing/renderApp';
import { boardPreparedChanged } from '../../src/store/preparationSlice';

jest.mock('../../dev/fakeApi/sampleMesh', () => ({
  readSampleMesh: require('../../dev/testing/sampleShoulder').readSampleGlb,
}));

const DAY_MS = 24 * 60 * 60 * 1000;

/** Reconnecting makes the app refetch the order. */
async function changeOrder({ phone, order }, change) {
  Object.assign(order, change);
  await setNetwork(phone, 'offline');
  await setNetwork(phone, 'online');
  await advanceTime(3000);
}

async function launchWithOnePass() {
  const phone = createCapturePhone();
  const order = await storeUnlockedOrder(phone, 'uploaded');
  await storeState(phone, boardPreparedChanged({ orderId: order.id, isPrepared: true }));
  await storeScan(phone, order.id, [{}]);
  await launchApp(phone);
  return { phone, order };
}

describe('with a stored scan and one pass of a new one', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithOnePass();
  });

  test('the consent step closes when processing starts', async () => {
    await pressButton(/^Scan again/);
    await pressButton('Start a new scan');

    await changeOrder(app, { status: 'processing' });

    expect(screen.getByText('This scan can’t be sent')).toBeOnTheScreen();
  });

  test('the camera closes when the order is cancelled', async () => {
    await pressButton('Finish your scan');

    await changeOrder(app, { cancelledAt: new Date().toISOString() });

    expect(screen.getByText('This scan can’t be sent')).toBeOnTheScreen();
  });

  test('a later re-scan request asks to replace the pass, not to finish it', async () => {
    jest.setSystemTime(Date.now() + 14 * DAY_MS);
    await changeOrder(app, { status: 'unlocked', rescanReason: 'Tie your hair back.' });

    await pressButton('Start your scan');

    expect(screen.getByRole('button', { name: 'Start a new scan' })).toBeOnTheScreen();
  });

  test('the pass can be deleted without a deletion request', async () => {
    await pressButton(/^Your data/);

    await pressButton('Delete the recordings on this phone');
    await pressButton('Delete');

    expect(await app.phone.blobs.listPaths()).toEqual([]);
    expect(app.phone.listRequests('POST', '/deletion')).toEqual([]);
  });
});

test('a re-scan request returns from Placement to its reason', async () => {
  const app = await launchEditor();

  await changeOrder(app, { status: 'unlocked', rescanReason: 'Tie your hair back.' });

  expect(screen.getByText('Tie your hair back.')).toBeOnTheScreen();
});

test('a reopened placement is not shown as confirmed while offline', async () => {
  const app = await launchWithOrder('placement_confirmed');
  await openPlacement();
  await pressButton('Back to your order');
  await changeOrder(app, { status: 'ready_to_place', placementLocked: false });
  await setNetwork(app.phone, 'offline');

  await pressButton('Place your rest');
  await advanceTime(3000);

  expect(screen.queryByText(/We can unlock it/)).toBeNull();
});
