import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createTestPhone } from '../../dev/testing/createTestPhone';
import { pressButton, pressControl } from '../../dev/testing/interactions';
import { launchApp, storeState, storeUnlockedOrder } from '../../dev/testing/renderApp';
import { boardPreparedChanged } from '../../src/store/preparationSlice';

const CONSENT_HINT = 'Read on, then tick the box.';

async function openConsentSheet(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  const phone = createTestPhone();
  const order = await storeUnlockedOrder(phone);
  await storeState(phone, boardPreparedChanged({ orderId: order.id, isPrepared: true }));
  await launchApp(phone);
  await pressButton('Start your scan');
  await pressControl('radio', /^Someone else/);
}

test('with large text, the consent sheet says why Continue is disabled', async () => {
  await openConsentSheet(2);

  expect(screen.getByText(CONSENT_HINT)).toBeOnTheScreen();
});

test('ticking the box removes the hint', async () => {
  await openConsentSheet(2);

  await pressControl('checkbox', 'I have their permission');

  expect(screen.queryByText(CONSENT_HINT)).toBeNull();
});

test('a small screen alone does not count as large text', async () => {
  await openConsentSheet(1);

  expect(screen.queryByText(CONSENT_HINT)).toBeNull();
});
