import type { QueryClient } from '@tanstack/react-query';
import { getOrderQueryKey } from '../api/orderQuery';
import type { Order } from '../domain/order';
import type { CoreServices } from '../services/core';
import { signedIn, signedOut } from '../store/authSlice';
import type { AppStore } from '../store/createStore';

const CREDENTIALS_KEY = 'credentials';
const DEVICE_ID_KEY = 'deviceId';

interface Credentials {
  token: string;
  orderId: string;
}

export class KeychainError extends Error {
  constructor(readonly cause: unknown) {
    super('A keychain operation failed');
    this.name = 'KeychainError';
  }
}

function throwKeychainError(cause: unknown): never {
  throw new KeychainError(cause);
}

/** Holds the bearer token, which stays out of the Redux store and the query cache. */
export class AuthSession {
  private token: string | null = null;

  constructor(
    private readonly services: CoreServices,
    private readonly store: AppStore,
    private readonly queryClient: QueryClient
  ) {}

  getToken(): string | null {
    return this.token;
  }

  /** Unreadable credentials leave the app locked; this device can redeem its code again. */
  async restore(): Promise<void> {
    try {
      const json = await this.services.secureStorage.getItem(CREDENTIALS_KEY);
      if (json) {
        this.activate(JSON.parse(json));
      }
    } catch (error) {
      this.services.crashReporter.captureError(new KeychainError(error));
    }
  }

  /** The first id is kept in the keychain, so that a reinstall is the same device. */
  async getDeviceId(): Promise<string> {
    const { secureStorage, getPlatformDeviceId } = this.services;
    const storedId = await secureStorage.getItem(DEVICE_ID_KEY).catch(throwKeychainError);
    if (storedId) {
      return storedId;
    }
    const deviceId = await getPlatformDeviceId();
    await secureStorage.setItem(DEVICE_ID_KEY, deviceId).catch(throwKeychainError);
    return deviceId;
  }

  async signIn(token: string, order: Order): Promise<void> {
    const credentials: Credentials = { token, orderId: order.id };
    await this.services.secureStorage
      .setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
      .catch(throwKeychainError);
    this.queryClient.setQueryData(getOrderQueryKey(order.id), order);
    this.activate(credentials);
  }

  /** Clears the token and the cached server data. Recordings stay. */
  async signOut({ isTokenRevoked = false } = {}): Promise<void> {
    this.token = null;
    this.store.dispatch(signedOut({ isTokenRevoked }));
    this.queryClient.clear();
    await this.services.secureStorage
      .removeItem(CREDENTIALS_KEY)
      .catch(throwKeychainError);
  }

  /** Signs out after a 401, unless `token` was already replaced by a later unlock. */
  handleTokenRefused(token: string): void {
    if (token === this.token) {
      this.signOut({ isTokenRevoked: true }).catch(
        this.services.crashReporter.captureError
      );
    }
  }

  private activate({ token, orderId }: Credentials): void {
    this.token = token;
    this.store.dispatch(signedIn({ orderId }));
  }
}
