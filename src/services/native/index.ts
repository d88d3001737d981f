import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { getUniqueId } from 'react-native-device-info';
import type { AppServices } from '..';
import { openWebSocket } from '../openWebSocket';
import { readBuildSettings } from './buildSettings';
import { createCameraServices } from './camera';
import { createCrashReporter } from './crashReporter';
import { fileStore } from './fileStore';
import { playHaptic } from './haptics';
import { keepAwake } from './keepAwake';
import { keychainStorage } from './keychainStorage';
import { createNetworkMonitor } from './networkMonitor';
import { createPlacementServices } from './placement';
import { createSheetServices } from './sheet';
import { createUploadServices } from './upload';
import { VideoPlayer } from './VideoPlayer';

export function createNativeServices(): AppServices {
  const { sentryDsn, ...config } = readBuildSettings();
  return {
    config,
    crashReporter: createCrashReporter(sentryDsn),
    fetch: (request) => fetch(request),
    openSocket: openWebSocket,
    network: createNetworkMonitor(),
    secureStorage: keychainStorage,
    keyValueStorage: AsyncStorage,
    files: fileStore,
    getPlatformDeviceId: getUniqueId,
    createUuid: randomUUID,
    readClipboard: () => getStringAsync(),
    playHaptic,
    keepAwake,
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    VideoPlayer,
    ...createSheetServices(),
    ...createCameraServices(),
    ...createUploadServices(),
    ...createPlacementServices(),
  };
}
