import { createTestPhone } from '../../dev/testing/createTestPhone';
import { storeScan, storeState } from '../../dev/testing/renderApp';
import { createStore } from '../../src/store/createStore';
import { scanSubmitted } from '../../src/store/scansSlice';
import {
  discardPasses,
  discardScan,
  removeOrphanScanDirectories,
} from '../../src/store/scanThunks';

test('a session is restored by the next launch', async () => {
  const phone = createTestPhone();
  const session = await storeScan(phone, 'order');

  const store = await createStore(phone.services);

  expect(store.getState().scans).toEqual({ order: session });
});

test('a failed read leaves the stored state untouched', async () => {
  const phone = createTestPhone();
  await storeScan(phone, 'order');
  const storedItems = new Map(phone.storage.items);
  jest
    .spyOn(phone.services.keyValueStorage, 'getItem')
    .mockRejectedValue(new Error('busy'));

  await expect(createStore(phone.services)).rejects.toThrow('busy');
  await jest.runAllTimersAsync();

  expect(phone.storage.items).toEqual(storedItems);
});

test('a failed write is repeated', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = createTestPhone();
  await storeScan(phone, 'order');
  const store = await createStore(phone.services);
  await jest.runAllTimersAsync();
  jest
    .spyOn(phone.services.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('ENOSPC'))
    .mockRejectedValueOnce(new Error('ENOSPC'));

  store.dispatch(scanSubmitted({ orderId: 'order' }));
  await jest.runAllTimersAsync();

  const nextStore = await createStore(phone.services);
  expect(nextStore.getState().scans.order.isSubmitted).toBe(true);
});

test('discarding a scan removes its recordings', async () => {
  const phone = createTestPhone();
  await storeScan(phone, 'order');

  await storeState(phone, discardScan('order'));

  expect(await phone.blobs.listPaths()).toEqual([]);
});

test('discarding one pass keeps the other recording', async () => {
  const phone = createTestPhone();
  const session = await storeScan(phone, 'order');

  await storeState(phone, discardPasses('order', [1]));

  expect(await phone.blobs.listPaths()).toEqual([session.passes[2].path]);
});

test('only directories without a session are removed as orphans', async () => {
  const phone = createTestPhone();
  const session = await storeScan(phone, 'order', [{}]);
  await phone.blobs.set('scans/orphan/pass-1.mp4', new Blob(['video']));

  await storeState(phone, removeOrphanScanDirectories());

  expect(await phone.blobs.listPaths()).toEqual([session.passes[1].path]);
});
