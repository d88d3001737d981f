import { act, screen } from '@testing-library/react-native';
import { compressionSwitch } from '../../dev/standIns/upload/switches';
import { createTestPhone } from '../../dev/testing/createTestPhone';
import { getButton, pressButton, setNetwork } from '../../dev/testing/interactions';
import {
  launchApp,
  storeScan,
  storeState,
  storeUnlockedOrder,
} from '../../dev/testing/renderApp';
import { passesDiscarded } from '../../src/store/scansSlice';

let phone;
let order;
let session;

beforeEach(async () => {
  phone = createTestPhone({ VideoPlayer: jest.fn(() => null) });
  order = await storeUnlockedOrder(phone);
});

async function openReview(passes = [{}, {}], ...actions) {
  session = await storeScan(phone, order.id, passes);
  await storeState(phone, ...actions);
  await launchApp(phone);
  await pressButton('Send your scan');
}

test.each([
  [{ durationS: 19.9 }, 'Pass too short', '0:19 long · board seen 90%'],
  [{ durationS: 240.1 }, 'Pass too long', '4:01 long · board seen 90%'],
  [{ boardCoveragePct: 59.9 }, 'Board not seen enough', '0:30 long · board seen 59%'],
])('a pass with %j blocks Send with "%s"', async (fields, reason, result) => {
  await openReview([{}, fields]);

  expect(getButton('Send')).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByText(result)).toBeOnTheScreen();
});

test.each([{ durationS: 20 }, { durationS: 240 }, { boardCoveragePct: 60 }])(
  'a pass with %j can be sent',
  async (fields) => {
    await openReview([fields, {}]);

    expect(getButton('Send')).toBeEnabled();
  }
);

test('a fault names its pass and the fix', async () => {
  await openReview([{ durationS: 10 }, {}]);

  expect(
    screen.getByText('Pass 1 needs at least 20 seconds. Walk the arc more slowly.')
  ).toBeOnTheScreen();
});

test('a short arc warns without blocking Send', async () => {
  await openReview([{}, { arcPct: 50 }]);

  expect(screen.getByText('The arc was short')).toBeOnTheScreen();
  expect(getButton('Send')).toBeEnabled();
});

test('a tap on a pass plays its recording', async () => {
  await openReview();

  await pressButton('Play pass 2');

  expect(phone.services.VideoPlayer.mock.calls.map(([props]) => props)).toContainEqual(
    expect.objectContaining({ mode: 'playback', path: session.passes[2].path })
  );
});

test('a recording that cannot be played says so', async () => {
  await openReview();

  act(() => phone.services.VideoPlayer.mock.lastCall[0].onError());

  expect(screen.getByText(/Couldn’t play/)).toBeOnTheScreen();
});

test('Send starts the upload', async () => {
  phone.switches.set(compressionSwitch, 'slow');
  await openReview();

  await pressButton('Send');

  expect(screen.getByRole('heading', { name: 'Sending your scan' })).toBeOnTheScreen();
});

test('offline, Send stays enabled and says when sending starts', async () => {
  await openReview();

  await setNetwork(phone, 'offline');

  expect(getButton('Send')).toBeEnabled();
  expect(screen.getByText(/when you are back online/)).toBeOnTheScreen();
});

test('retaking one pass keeps the other', async () => {
  await openReview([{ durationS: 10 }, {}]);
  await pressButton('Retake pass 1');

  await pressButton(/^Only pass 1/);

  expect(await phone.blobs.listPaths()).toEqual([session.passes[2].path]);
  expect(screen.getByRole('heading', { name: 'Allow the camera' })).toBeOnTheScreen();
});

test('both passes are retaken when the player or the book has moved', async () => {
  await openReview();
  await pressButton('Retake');

  await pressButton(/The player or the book has moved/);

  expect(await phone.blobs.listPaths()).toEqual([]);
});

test('two faulty passes are retaken together', async () => {
  await openReview([{ durationS: 10 }, { boardCoveragePct: 10 }]);

  await pressButton('Retake both passes');

  expect(await phone.blobs.listPaths()).toEqual([]);
});

test('cancelling a retake keeps both recordings', async () => {
  await openReview();
  await pressButton('Retake');

  await pressButton('Cancel');

  expect(await phone.blobs.listPaths()).toHaveLength(2);
});

test('a first failed scan does not offer Contact support', async () => {
  await openReview([{ durationS: 10 }, {}]);

  expect(screen.queryByRole('button', { name: 'Contact support' })).toBeNull();
});

test('a second failed scan offers Contact support', async () => {
  const countRetake = passesDiscarded({ orderId: order.id, passNumbers: [] });

  await openReview([{ durationS: 10 }, {}], countRetake);

  expect(getButton('Contact support')).toBeEnabled();
});

test('once processing has started, the scan cannot be sent', async () => {
  await openReview();
  await setNetwork(phone, 'offline');
  order.status = 'processing';

  await setNetwork(phone, 'online');

  expect(screen.getByText('This scan can’t be sent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});
