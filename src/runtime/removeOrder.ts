import { releaseDevice } from '../api/privacy';
import { getOrderDirectory } from '../domain/order';
import { orderRemoved } from '../store/actions';
import { discardScan } from '../store/scanThunks';
import type { Runtime } from './createRuntime';

/**
 * Clears the order's token, cache, drafts, consent and files, whether or not the server can
 * be reached. A failed step does not skip the later ones; the promise then rejects.
 */
export async function removeOrder(
  { api, auth, store, services }: Runtime,
  orderId: string
): Promise<{ isCodeReleased: boolean }> {
  const isCodeReleased = await releaseDevice(api, orderId).then(
    () => true,
    () => false
  );
  const scanRemoval = store.dispatch(discardScan(orderId));
  store.dispatch(orderRemoved({ orderId }));
  await Promise.all([
    scanRemoval,
    services.files.remove(getOrderDirectory(orderId)),
    auth.signOut(),
  ]);
  return { isCodeReleased };
}
