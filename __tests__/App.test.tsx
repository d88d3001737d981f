import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestPhone } from '../dev/testing/createTestPhone';
import { pressButton, setAppState } from '../dev/testing/interactions';
import { advanceTime, launchApp, storeUnlockedOrder } from '../dev/testing/renderApp';

let phone;
let order;

beforeEach(async () => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  phone = createTestPhone();
  phone.openSocket.mockImplementation(() => ({ send: jest.fn(), close: jest.fn() }));
  order = await storeUnlockedOrder(phone, 'uploaded');
});

function getLastSocket() {
  const [url, handlers] = phone.openSocket.mock.lastCall;
  return { url, ...handlers, ...phone.openSocket.mock.results.at(-1).value };
}

test('unreadable stored state can be retried', async () => {
  jest
    .spyOn(phone.services.keyValueStorage, 'getItem')
    .mockRejectedValueOnce(new Error('busy'));
  await launchApp(phone);

  await pressButton('Try again');

  expect(await screen.findByText('We have your scan')).toBeOnTheScreen();
});

describe('live updates', () => {
  beforeEach(() => launchApp(phone));

  test('the token travels in the first message, not in the URL', () => {
    const socket = getLastSocket();

    socket.onOpen();

    expect(socket.url).toBe(`wss://api.invalid/orders/${order.id}/events`);
    expect(socket.send).toHaveBeenCalledWith(`{"token":"token-${order.id}"}`);
  });

  test('a change notice refreshes the order', async () => {
    order.status = 'ready_to_place';

    getLastSocket().onMessage('{"type":"changed"}');

    expect(await screen.findByText('Place your rest')).toBeOnTheScreen();
  });

  test('a dropped socket reconnects', async () => {
    getLastSocket().onClose(1006);

    await advanceTime(1000);

    expect(phone.openSocket).toHaveBeenCalledTimes(2);
  });

  test('a refused token does not reconnect', async () => {
    getLastSocket().onClose(4401);

    await advanceTime(60_000);

    expect(phone.openSocket).toHaveBeenCalledTimes(1);
  });

  test('the socket closes in the background', async () => {
    await setAppState('background');

    expect(getLastSocket().close).toHaveBeenCalled();
  });

  test('returning to the app refetches without the socket', async () => {
    await setAppState('background');
    order.status = 'ready_to_place';

    await setAppState('active');

    expect(await screen.findByText('Place your rest')).toBeOnTheScreen();
  });
});
