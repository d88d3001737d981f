import { screen } from '@testing-library/react-native';
import { replySwitch } from '../../dev/standIns/coreSwitches';
import { uploadSpeedSwitch } from '../../dev/standIns/upload/switches';
import { createTestPhone } from '../../dev/testing/createTestPhone';
import { getButton, pressButton, setNetwork } from '../../dev/testing/interactions';
import {
  advanceTime,
  launchApp,
  relaunchApp,
  storeScan,
  storeState,
  storeUnlockedOrder,
} from '../../dev/testing/renderApp';
import { createPhoneWithSubmittedScan } from '../../dev/testing/upload';
import { boardPreparedChanged } from '../../src/store/preparationSlice';

const DELETE_LABEL = /^Delete my videos now/;
const REMOVE_LABEL = 'Remove this order from this device';
const QUERY_RETRY_DELAY_MS = 2000;

let phone;

beforeEach(() => {
  phone = createTestPhone();
});

async function openYourData(launch = launchApp) {
  await launch(phone);
  await pressButton(/^Your data/);
}

async function openWithOrder(status, orderFields = {}) {
  await storeUnlockedOrder(phone, status, orderFields);
  await openYourData();
}

async function openWithRecordings() {
  const order = await storeUnlockedOrder(phone);
  await storeScan(phone, order.id);
  await openYourData();
}

function openWithDeletion(status, orderFields = {}) {
  const deletion = { status, requestedAt: new Date().toISOString() };
  return openWithOrder('delivered', { storedSessionId: null, deletion, ...orderFields });
}

async function deleteVideos() {
  await pressButton(DELETE_LABEL);
  await pressButton('Delete videos');
}

async function removeOrder() {
  await pressButton(REMOVE_LABEL);
  await pressButton('Remove order');
}

describe('stored items', () => {
  test.each([
    ['uploaded', /^180 days after your scan/],
    ['delivered', /^90 days after delivery/],
  ])('an order that is %s shows the server’s date and %s', async (status, rule) => {
    await openWithOrder(status, { videoDeleteBy: '2031-07-04' });

    expect(screen.getByText('4 July 2031')).toBeOnTheScreen();
    expect(screen.getByText(rule)).toBeOnTheScreen();
  });

  test('the videos and the 3D shape are listed with their sizes', async () => {
    await openWithOrder('ready_to_place');

    expect(screen.getByText('125 MB · no sound')).toBeOnTheScreen();
    expect(screen.getByText('1.2 MB · face removed')).toBeOnTheScreen();
  });

  test('recordings on this phone are listed with their size', async () => {
    await openWithRecordings();

    expect(screen.getByText('2 recordings on this phone')).toBeOnTheScreen();
    expect(screen.getByText('0.1 MB · no sound')).toBeOnTheScreen();
  });

  test('with nothing stored, there is nothing to delete', async () => {
    await openWithOrder('unlocked');

    expect(screen.getByRole('heading', { name: 'No scan is stored' })).toBeOnTheScreen();
    expect(getButton(DELETE_LABEL)).toBeDisabled();
  });

  test('offline after a restart, the cached items are shown', async () => {
    await openWithOrder('uploaded');
    await setNetwork(phone, 'offline');

    await openYourData(relaunchApp);

    expect(screen.getByText('2 scan videos')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    await storeUnlockedOrder(phone, 'uploaded');
    await launchApp(phone);
    phone.switches.set(replySwitch, '500');
    await pressButton(/^Your data/);
    await advanceTime(QUERY_RETRY_DELAY_MS);
    phone.switches.set(replySwitch, 'normal');

    await pressButton('Try again');

    expect(screen.getByText('2 scan videos')).toBeOnTheScreen();
  });
});

describe('deleting the videos', () => {
  test.each([
    ['processing', /goes back to Unlocked/],
    ['ready_to_place', /not affected. We keep the 3D shape/],
  ])('for an order that is %s, the dialog says %s', async (status, consequence) => {
    await openWithOrder(status);

    await pressButton(DELETE_LABEL);

    expect(screen.getByText(consequence)).toBeOnTheScreen();
  });

  test.each([
    [
      'a requested re-scan',
      { storedSessionId: 'earlier' },
      /need to film your scan again/,
    ],
    [
      'a cancelled order',
      { cancelledAt: '2027-01-05T10:00:00Z' },
      /order is not affected/,
    ],
  ])(
    'the dialog states the consequence for %s with recordings',
    async (_, fields, consequence) => {
      const orderFields = { videoDeleteBy: '2031-07-04', ...fields };
      const order = await storeUnlockedOrder(phone, 'unlocked', orderFields);
      await storeScan(phone, order.id);
      await openYourData();

      await pressButton(DELETE_LABEL);

      expect(screen.getByText(consequence)).toBeOnTheScreen();
    }
  );

  test('declining sends no request', async () => {
    await openWithOrder('delivered');
    await pressButton(DELETE_LABEL);

    await pressButton('Keep them');

    expect(phone.listRequests('POST', '/deletion')).toEqual([]);
  });

  test('confirming shows Requested, and only the 3D shape stays listed', async () => {
    await openWithOrder('delivered');

    await deleteVideos();

    expect(screen.getByText('Requested')).toBeOnTheScreen();
    expect(screen.queryByText('2 scan videos')).toBeNull();
    expect(screen.getByText('3D shoulder shape')).toBeOnTheScreen();
  });

  test('a repeated tap shows the pending status and sends nothing', async () => {
    await openWithOrder('delivered');
    await deleteVideos();

    await pressButton(DELETE_LABEL);

    expect(screen.getByText(/^Already requested\. /)).toBeOnTheScreen();
    expect(phone.listRequests('POST', '/deletion')).toHaveLength(1);
  });

  test('the status reaches Completed without a WebSocket', async () => {
    await openWithDeletion('requested');

    await advanceTime(16_000);

    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  test('a failed deletion can be requested again', async () => {
    await openWithDeletion('failed');
    expect(screen.getByText('Failed')).toBeOnTheScreen();

    await deleteVideos();

    expect(screen.getByText('Requested')).toBeOnTheScreen();
  });

  test('after a re-scan, deletion can be requested again', async () => {
    await openWithDeletion('completed', { storedSessionId: 'later-session' });

    await deleteVideos();

    expect(screen.getByText('Requested')).toBeOnTheScreen();
  });

  test('a refused request is reported in the dialog', async () => {
    await openWithOrder('delivered');
    phone.switches.set(replySwitch, '500');

    await deleteVideos();

    expect(screen.getByText('We couldn’t send your request')).toBeOnTheScreen();
  });

  test('offline, deletion is blocked with the reason', async () => {
    await openWithOrder('delivered');

    await setNetwork(phone, 'offline');

    expect(getButton(/Connect to the internet to delete your videos/)).toBeDisabled();
  });

  test('going offline while the dialog is open deletes nothing', async () => {
    await openWithRecordings();
    await pressButton(DELETE_LABEL);
    await setNetwork(phone, 'offline');

    await pressButton('Delete videos');

    expect(await phone.blobs.listPaths()).toHaveLength(2);
  });

  test('a running upload stops and its files are removed', async () => {
    phone = await createPhoneWithSubmittedScan();
    phone.switches.set(uploadSpeedSwitch, '1 Mbit/s');
    await openYourData();
    expect(phone.services.sendChunk).toHaveBeenCalled();

    await deleteVideos();
    await advanceTime(30_000);

    expect(phone.order).toMatchObject({ status: 'unlocked', storedSessionId: null });
    expect(await phone.blobs.listPaths()).toEqual([]);
  });
});

describe('removing the order', () => {
  test('the dialog warns about unsent recordings', async () => {
    await openWithRecordings();

    await pressButton(REMOVE_LABEL);

    expect(screen.getByText('Your scan hasn’t been sent')).toBeOnTheScreen();
  });

  test('the device is released and the app returns to Unlock', async () => {
    await openWithOrder('uploaded');

    await removeOrder();

    expect(phone.listRequests('DELETE', '/device')).toHaveLength(1);
    expect(screen.getByLabelText('Order code')).toBeOnTheScreen();
  });

  test('no token, cache, consent or file of the order remains', async () => {
    const order = await storeUnlockedOrder(phone);
    await storeScan(phone, order.id);
    await storeState(
      phone,
      boardPreparedChanged({ orderId: order.id, isPrepared: true })
    );
    await phone.blobs.set(`orders/${order.id}/spalla-sheet-a4.pdf`, new Blob(['%PDF']));
    await openYourData();

    await removeOrder();

    expect([...phone.storage.items.values()].join()).not.toContain(order.id);
    expect(await phone.blobs.listPaths()).toEqual([]);
  });

  test('offline, the order is cleared and the code is said to stay tied', async () => {
    await openWithRecordings();
    await setNetwork(phone, 'offline');

    await removeOrder();

    expect(screen.getByText(/stays tied to this phone/)).toBeOnTheScreen();
    expect(await phone.services.secureStorage.getItem('credentials')).toBeNull();
  });

  test('a file that cannot be removed is reported, and the token is still cleared', async () => {
    await openWithRecordings();
    phone.services.files.remove = jest.fn().mockRejectedValue(new Error('EBUSY'));

    await removeOrder();

    expect(screen.getByText(/couldn’t remove everything/)).toBeOnTheScreen();
    expect(await phone.services.secureStorage.getItem('credentials')).toBeNull();
  });
});
