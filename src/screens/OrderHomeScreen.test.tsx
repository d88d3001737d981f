import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../../dev/testing/createTestPhone';
import { launchApp, storeScan, storeUnlockedOrder } from '../../dev/testing/renderApp';

test('unsent recordings make the action "Send your scan"', async () => {
  const phone = createTestPhone();
  const order = await storeUnlockedOrder(phone);
  await storeScan(phone, order.id);

  await launchApp(phone);

  expect(screen.getByRole('button', { name: 'Send your scan' })).toBeEnabled();
});
