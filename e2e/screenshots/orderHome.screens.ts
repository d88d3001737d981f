import cannedOrders from '../../dev/orders.json';
import { expect, test } from './fixtures';

for (const order of cannedOrders.filter(({ deviceId }) => !deviceId)) {
  const name = `home-${order.orderReference}-${order.status}`;
  test(name, async ({ phone, capture }) => {
    await phone.unlock(order.code);
    await capture(name);
  });
}

test('home with cached data', async ({ phone, capture }) => {
  await phone.unlock('TESTREADY222');
  await phone.setSwitch('reply', '500');
  await phone.launch();
  await expect(phone.getText('We couldn’t check for updates')).toBeVisible();
  await capture('home-refresh-failed');
  await phone.setSwitch('network', 'offline');
  await capture('home-offline');
});

test('home without cached data', async ({ phone, page, capture }) => {
  await phone.unlock('TESTREADY222');
  await page.addInitScript(() => localStorage.removeItem('storage:spalla:queries'));
  await phone.setSwitch('delay', '20');
  await phone.launch();
  await capture('home-loading');
  await phone.setSwitch('delay', '0');
  await phone.setSwitch('reply', '500');
  await phone.launch();
  await expect(phone.getText('We couldn’t load your order')).toBeVisible();
  await capture('home-load-failed');
  await phone.setSwitch('network', 'offline');
  await capture('home-offline-without-cache');
});
