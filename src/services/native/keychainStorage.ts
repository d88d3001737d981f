import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../core';

function getServiceName(key: string): string {
  return `com.spalla.scan.${key}`;
}

export const keychainStorage: KeyValueStorage = {
  async getItem(key) {
    const item = await getGenericPassword({ service: getServiceName(key) });
    return item ? item.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain refused the item with key=${key}`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
