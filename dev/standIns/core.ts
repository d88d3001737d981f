import type { CoreServices, KeyValueStorage } from '../../src/services/core';
import type { Switches } from '../switches';
import type { BlobStore } from './context';
import { keychainSwitch, networkSwitch } from './coreSwitches';
import { createFileStoreStandIn } from './fileStore';
import { createSwitchedFetch } from './switchedFetch';

/** What the browser, or a test, provides for the stand-ins to run on. */
export interface StandInHost extends Pick<
  CoreServices,
  'fetch' | 'openSocket' | 'readClipboard' | 'openUrl'
> {
  apiUrl: string;
  storage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;
  blobs: BlobStore;
  switches: Switches;
  /** Receives the effects that have no counterpart off the phone, such as haptics. */
  logEvent(message: string, detail?: unknown): void;
}

function createStorageStandIn(
  { storage }: StandInHost,
  keyPrefix: string,
  checkAccess: () => void = () => {}
): KeyValueStorage {
  function resolveKey(key: string): string {
    checkAccess();
    return keyPrefix + key;
  }
  return {
    getItem: async (key) => storage.getItem(resolveKey(key)),
    setItem: async (key, value) => storage.setItem(resolveKey(key), value),
    removeItem: async (key) => storage.removeItem(resolveKey(key)),
  };
}

export function createCoreStandIns(host: StandInHost): CoreServices {
  const { switches, logEvent } = host;
  return {
    config: { apiUrl: host.apiUrl, supportEmail: 'support@example.com' },
    fetch: createSwitchedFetch(host.fetch, switches),
    openSocket: host.openSocket,
    network: {
      subscribe(listener) {
        const reportState = (): void =>
          listener(switches.get(networkSwitch) === 'online');
        reportState();
        return switches.subscribe(reportState);
      },
    },
    secureStorage: createStorageStandIn(host, 'keychain:', () => {
      if (switches.get(keychainSwitch) === 'broken') {
        throw new Error('The keychain is unavailable');
      }
    }),
    keyValueStorage: createStorageStandIn(host, 'storage:'),
    files: createFileStoreStandIn(host.blobs, switches),
    getPlatformDeviceId: async () => crypto.randomUUID(),
    createUuid: () => crypto.randomUUID(),
    readClipboard: host.readClipboard,
    playHaptic: (kind) => logEvent(`haptic ${kind}`),
    keepAwake: {
      activate: () => logEvent('keep awake on'),
      deactivate: () => logEvent('keep awake off'),
    },
    openUrl: host.openUrl,
    openSettings: async () => logEvent('open settings'),
    crashReporter: {
      captureError: (error) => logEvent('crash report', error),
      addBreadcrumb: (category, message) =>
        logEvent(`breadcrumb ${category}: ${message}`),
    },
  };
}
