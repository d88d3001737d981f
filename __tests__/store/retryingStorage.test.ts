import { createTestPhone } from '../../dev/testing/createTestPhone';
import { createRetryingStorage } from '../../src/store/retryingStorage';

test('a repeated write does not overwrite a later one', async () => {
  const { keyValueStorage } = createTestPhone().services;
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  const storage = createRetryingStorage(keyValueStorage);

  await storage.setItem('key', 'earlier').catch(() => {});
  await storage.setItem('key', 'later');
  await jest.runAllTimersAsync();

  expect(await storage.getItem('key')).toBe('later');
});
