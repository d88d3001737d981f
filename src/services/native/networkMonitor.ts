import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../core';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown; requests are then attempted.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
