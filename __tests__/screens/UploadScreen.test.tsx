import { screen } from '@testing-library/react-native';
import { uploadSpeedSwitch } from '../../dev/standIns/upload/switches';
import { pressButton, setNetwork } from '../../dev/testing/interactions';
import {
  advanceTime,
  launchApp,
  storeScan,
  storeUnlockedOrder,
} from '../../dev/testing/renderApp';
import {
  createPhoneWithSubmittedScan,
  createUploadPhone,
  listSessionFiles,
  refuseRequests,
  rejectUploads,
} from '../../dev/testing/upload';

let phone;

beforeEach(async () => {
  phone = await createPhoneWithSubmittedScan();
  phone.switches.set(uploadSpeedSwitch, '1 Mbit/s');
});

async function openUploadScreen(elapsedMs = 0) {
  await launchApp(phone);
  await advanceTime(elapsedMs);
  await pressButton(/\d% |Your scan wasn’t sent/);
}

function listKeepAwakeEvents() {
  return phone.logEvent.mock.calls.flat().filter((event) => /^keep awake/.test(event));
}

test('Order Home shows the progress and the remaining time', async () => {
  await launchApp(phone);

  await advanceTime(4100);

  expect(screen.getByText('60% · about 10 s left')).toBeOnTheScreen();
});

test('during an upload, the primary action of Order Home opens its progress', async () => {
  await launchApp(phone);

  await pressButton('View progress');

  expect(screen.getByRole('heading', { name: 'Sending your scan' })).toBeOnTheScreen();
});

test('after a failure, the primary action of Order Home opens its explanation', async () => {
  rejectUploads(phone, 'checksum_mismatch');
  await launchApp(phone);
  await advanceTime(9000);

  await pressButton('See what to do');

  expect(screen.getByText(/damaged on the way/)).toBeOnTheScreen();
});

test('each pass shows its own progress and size', async () => {
  await openUploadScreen(5600);

  expect(screen.getByText('Sent · 0.5 MB')).toBeOnTheScreen();
  expect(screen.getByText('Sending · 0.2 of 0.5 MB')).toBeOnTheScreen();
});

test('a finished upload leads to Order Home with the status Uploaded', async () => {
  await openUploadScreen();
  await advanceTime(12_000);
  expect(
    screen.getByRole('heading', { name: 'Your scan has arrived' })
  ).toBeOnTheScreen();

  await pressButton('Back to your order');

  expect(screen.getByRole('button', { name: 'Check for updates' })).toBeOnTheScreen();
});

test('the screen stays awake until the last byte is sent', async () => {
  await launchApp(phone);

  await advanceTime(7000);
  const eventsWhileSending = listKeepAwakeEvents();
  await advanceTime(2000);

  expect(eventsWhileSending).toEqual(['keep awake on']);
  expect(listKeepAwakeEvents()).toEqual(['keep awake on', 'keep awake off']);
});

test('offline, it says that it is waiting for a connection', async () => {
  await openUploadScreen(1100);

  await setNetwork(phone, 'offline');
  await advanceTime();

  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  expect(screen.getByText('Paused · 0.1 of 0.5 MB')).toBeOnTheScreen();
});

test('"Try now" ends the countdown to the next attempt', async () => {
  const restore = refuseRequests(phone, 'POST', 503, 'unavailable');
  await openUploadScreen(100);
  expect(screen.getByText('Trying again in 1 s')).toBeOnTheScreen();
  restore();

  await pressButton('Try now');

  expect(screen.getByText('Sending · 0 of 0.5 MB')).toBeOnTheScreen();
});

test('a pass that was damaged on the way can be sent again', async () => {
  const restore = rejectUploads(phone, 'checksum_mismatch');
  await openUploadScreen(9000);
  expect(screen.getByText(/damaged on the way/)).toBeOnTheScreen();
  restore();

  await pressButton('Send pass 1 again');
  await advanceTime(9000);

  expect(
    screen.getByRole('heading', { name: 'Your scan has arrived' })
  ).toBeOnTheScreen();
});

test('retaking a rejected pass keeps only the other recording', async () => {
  rejectUploads(phone, 'too_short');
  await openUploadScreen(9000);

  await pressButton('Retake pass 1');
  await pressButton('Retake');

  expect(await listSessionFiles(phone)).toEqual(['pass-2.mp4']);
});

test('"Scan again" asks for consent before it replaces anything', async () => {
  refuseRequests(phone, 'POST', 410, 'session_gone');
  await openUploadScreen();

  await pressButton('Scan again');
  await pressButton('Start a new scan');

  expect(
    screen.getByRole('heading', { name: 'Who is being scanned?' })
  ).toBeOnTheScreen();
  expect(await listSessionFiles(phone)).toContain('pass-1.mp4');
});

test('once processing has started, the recordings go only on confirmation', async () => {
  phone.order.status = 'processing';
  await openUploadScreen();

  await pressButton('Delete these recordings');
  const filesBeforeConfirmation = await listSessionFiles(phone);
  await pressButton('Delete');

  expect(filesBeforeConfirmation).toContain('pass-1.mp4');
  expect(await listSessionFiles(phone)).toEqual([]);
});

test('a missing recording offers no retake once processing has started', async () => {
  phone.order.status = 'processing';
  await phone.blobs.remove(phone.session.passes[1].path);

  await openUploadScreen();

  expect(
    screen.getByRole('heading', { name: 'We’ve already started' })
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Retake/ })).toBeNull();
});

test('a 401 on a chunk signs out and keeps the recordings', async () => {
  refuseRequests(phone, 'PUT', 401, 'unauthorised');
  await launchApp(phone);

  await advanceTime(1000);

  expect(screen.getByText('Your scan is still on this phone')).toBeOnTheScreen();
  expect(await listSessionFiles(phone)).toContain('pass-1.mp4');
});

test('a scan that processing stopped is sent once the maker asks for a new one', async () => {
  phone.order.status = 'processing';
  await launchApp(phone);
  await advanceTime(1000);
  Object.assign(phone.order, { status: 'unlocked', rescanReason: 'Send the newer one.' });

  await pressButton('Check for updates');
  await advanceTime(12_000);

  expect(phone.order.storedSessionId).toBe(phone.session.id);
});

describe('recordings that were never submitted', () => {
  async function launchWithRecordings(status, orderFields) {
    phone = createUploadPhone();
    const order = await storeUnlockedOrder(phone, status, orderFields);
    await storeScan(phone, order.id, [{}]);
    await launchApp(phone);
  }

  test.each([
    ['processing has started', 'processing', {}],
    ['the order is cancelled', 'unlocked', { cancelledAt: '2027-01-05T10:00:00Z' }],
  ])('can be deleted on their own once %s', async (_, status, orderFields) => {
    await launchWithRecordings(status, orderFields);

    await pressButton(/Your scan wasn’t sent/);
    await pressButton('Delete these recordings');
    await pressButton('Delete');

    expect(await phone.blobs.listPaths()).toEqual([]);
    expect(phone.listRequests('POST', '/deletion')).toEqual([]);
  });

  test('are not reported as a failure while the order accepts a scan', async () => {
    await launchWithRecordings('uploaded');

    expect(screen.queryByText('Your scan wasn’t sent')).toBeNull();
  });
});
