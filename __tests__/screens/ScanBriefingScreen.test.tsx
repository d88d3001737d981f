import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../../dev/testing/createTestPhone';
import { pressButton, pressControl } from '../../dev/testing/interactions';
import { launchApp, storeState, storeUnlockedOrder } from '../../dev/testing/renderApp';
import { boardPreparedChanged } from '../../src/store/preparationSlice';

beforeEach(async () => {
  const phone = createTestPhone();
  const order = await storeUnlockedOrder(phone);
  await storeState(phone, boardPreparedChanged({ orderId: order.id, isPrepared: true }));
  await launchApp(phone);
  await pressButton('Start your scan');
  await pressControl('radio', /^Me/);
  await pressButton('Continue');
});

test('the first page covers posture, clothing and hair', () => {
  expect(screen.getByText(/relaxed shoulders and no instrument/)).toBeOnTheScreen();
  expect(screen.getByText(/fitted top with a pattern/)).toBeOnTheScreen();
  expect(screen.getByText(/Tie long hair back/)).toBeOnTheScreen();
});

test.each([
  ['Two helpers', /One helper holds the book/],
  ['One helper', /on a music stand/],
])('"%s" shows its own arrangement', async (option, sceneLabel) => {
  await pressButton('Next');

  await pressControl('radio', option);

  expect(screen.getByRole('img', { name: sceneLabel })).toBeOnTheScreen();
});

test('Back returns to the previous page', async () => {
  await pressButton('Next');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Get the player ready' })).toBeOnTheScreen();
});

test('the last page leads to the camera', async () => {
  await pressButton('Next');
  await pressButton('Next');

  await pressButton('Open the camera');

  expect(screen.getByRole('heading', { name: 'Allow the camera' })).toBeOnTheScreen();
});
