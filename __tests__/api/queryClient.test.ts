import { createTestPhone } from '../../dev/testing/createTestPhone';
import { createQueryClient } from '../../src/api/queryClient';

test('cached data is refetched after the clock is set back', async () => {
  const queryClient = await createQueryClient(createTestPhone().services.keyValueStorage);
  queryClient.setQueryData(['order'], 'cached');

  jest.setSystemTime(Date.now() - 3_600_000);
  const data = await queryClient.fetchQuery({
    queryKey: ['order'],
    queryFn: async () => 'fetched',
  });

  expect(data).toBe('fetched');
});
