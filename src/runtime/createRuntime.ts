import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { type ApiClient, createApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import type { AppServices } from '../services';
import { type AppStore, createStore } from '../store/createStore';
import { removeOrphanScanDirectories } from '../store/scanThunks';
import { AuthSession } from './authSession';

/** The long-lived objects of one app launch. */
export interface Runtime {
  services: AppServices;
  store: AppStore;
  queryClient: QueryClient;
  auth: AuthSession;
  api: ApiClient;
}

/** Loads all stored state. Rejects, having written nothing, when it cannot be read. */
export async function createRuntime(services: AppServices): Promise<Runtime> {
  onlineManager.setEventListener((setOnline) => services.network.subscribe(setOnline));

  const store = await createStore(services);
  const queryClient = await createQueryClient(services.keyValueStorage);
  const auth = new AuthSession(services, store, queryClient);
  await auth.restore();
  store
    .dispatch(removeOrphanScanDirectories())
    .catch(services.crashReporter.captureError);

  const api = createApiClient({
    baseUrl: services.config.apiUrl,
    fetch: services.fetch,
    isOnline: () => onlineManager.isOnline(),
    getToken: () => auth.getToken(),
    onTokenRefused: (token) => auth.handleTokenRefused(token),
  });
  return { services, store, queryClient, auth, api };
}
