import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  createMigrate,
  getStoredState,
  type MigrationManifest,
  PERSIST,
  type PersistConfig,
  type PersistedState,
  persistReducer,
  persistStore,
} from 'redux-persist';
import type { AppServices } from '../services';
import { authSlice } from './authSlice';
import { captureSlice } from './captureSlice';
import { lockoutSlice } from './lockoutSlice';
import { placementDraftsSlice } from './placementDraftsSlice';
import { preparationSlice } from './preparationSlice';
import { createRetryingStorage } from './retryingStorage';
import { scansSlice } from './scansSlice';
import { uploadsSlice } from './uploadsSlice';

/** Raise this, and add a migration under the new number, when a stored shape changes. */
const STATE_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

const rootReducer = combineSlices(
  authSlice,
  captureSlice,
  lockoutSlice,
  placementDraftsSlice,
  preparationSlice,
  scansSlice,
  uploadsSlice
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk = ThunkAction<Promise<void>, RootState, AppServices, UnknownAction>;

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

/**
 * Resolves once the stored state is loaded. Rejects when it cannot be read, without
 * writing: left to itself, redux-persist would save defaults over the unread state.
 */
export async function createStore(services: AppServices): Promise<AppStore> {
  const config: PersistConfig<RootState> = {
    key: 'spalla',
    version: STATE_VERSION,
    migrate: createMigrate(MIGRATIONS),
    storage: createRetryingStorage(services.keyValueStorage),
    blacklist: [authSlice.name],
    timeout: 0,
    writeFailHandler: (error) => services.crashReporter.captureError(error),
  };
  const storedState = (await getStoredState(config)) as PersistedState;

  const store = configureStore({
    reducer: persistReducer(
      { ...config, getStoredState: async () => storedState },
      rootReducer
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: { ignoredActions: [PERSIST] },
      }),
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  return store as AppStore;
}
