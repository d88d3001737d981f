import { screen } from '@testing-library/react-native';
import { replySwitch } from '../../dev/standIns/coreSwitches';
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
import { boardPreparedChanged } from '../../src/store/preparationSlice';

let phone;

beforeEach(() => {
  phone = createTestPhone();
});

async function launchWithOrder(status, orderFields = {}) {
  await storeUnlockedOrder(phone, status, orderFields);
  await launchApp(phone);
}

async function launchWithPreparedBoard(status) {
  const order = await storeUnlockedOrder(phone, status);
  await storeState(phone, boardPreparedChanged({ orderId: order.id, isPrepared: true }));
  await launchApp(phone);
}

test.each([
  ['unlocked', 'Print your sheet'],
  ['scanned', 'Print your sheet'],
  ['uploaded', 'Check for updates'],
  ['processing', 'Check for updates'],
  ['ready_to_place', 'Place your rest'],
  ['placement_confirmed', 'View your placement'],
  ['printing', 'View your placement'],
  ['shipped', 'View your placement'],
  ['delivered', 'Manage your data'],
])('the primary action for %s is "%s"', async (status, label) => {
  await launchWithOrder(status);

  expect(getButton(label)).toBeEnabled();
});

test('a prepared board makes the action "Start your scan"', async () => {
  await launchWithPreparedBoard('unlocked');

  expect(getButton('Start your scan')).toBeEnabled();
});

test.each([
  ['Finish your scan', [{}]],
  ['Send your scan', [{}, {}]],
])('unsent recordings make the action "%s"', async (label, passes) => {
  const order = await storeUnlockedOrder(phone);
  await storeScan(phone, order.id, passes);

  await launchApp(phone);

  expect(getButton(label)).toBeEnabled();
});

test.each([
  ['unlocked', /Prepare the board first/],
  ['unlocked', /Opens when your 3D shape is ready/],
  ['processing', /Closed once processing starts/],
])('in %s, a disabled link gives the reason %s', async (status, reason) => {
  await launchWithOrder(status);

  expect(getButton(reason)).toBeDisabled();
});

test('the timeline dates the current step', async () => {
  await launchWithOrder('processing');

  expect(screen.getByLabelText('Processing, current step, Today')).toBeOnTheScreen();
});

test('"Scan again" says that the new scan replaces the old', async () => {
  await launchWithPreparedBoard('uploaded');

  await pressButton(/Scan again/);

  expect(screen.getByText(/replaces the one you sent/)).toBeOnTheScreen();
});

test("a re-scan request shows the maker's reason", async () => {
  await launchWithOrder('unlocked', { rescanReason: 'The book moved.' });

  expect(screen.getByText('The book moved.')).toBeOnTheScreen();
});

test('a cancelled order is a finished state', async () => {
  await launchWithOrder('ready_to_place', { cancelledAt: '2027-01-05T10:00:00Z' });

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('Place your rest')).toBeNull();
});

test('the support email quotes the order number', async () => {
  await launchWithOrder('unlocked', { orderReference: 'A&B 1' });

  await pressButton('Contact support');

  expect(phone.openUrl).toHaveBeenCalledWith(
    expect.stringContaining('order%20A%26B%201')
  );
});

test('cached details survive repeated offline restarts, with a notice', async () => {
  await launchWithOrder('unlocked');
  await setNetwork(phone, 'offline');

  await relaunchApp(phone);
  await relaunchApp(phone);

  expect(screen.getByText('Violin 4/4')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('a failed load without cached details can be retried', async () => {
  phone.switches.set(replySwitch, '500');
  await launchWithOrder('unlocked');
  await advanceTime(2000);
  phone.switches.set(replySwitch, 'normal');

  await pressButton('Try again');

  expect(await screen.findByText('Violin 4/4')).toBeOnTheScreen();
});
