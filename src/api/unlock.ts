import type { ApiClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export async function redeemCode(
  api: ApiClient,
  body: Schemas['UnlockRequest']
): Promise<Schemas['UnlockResponse']> {
  const { data } = await api.sendRequest((client, init) =>
    client.POST('/unlock', { ...init, body })
  );
  return data;
}
