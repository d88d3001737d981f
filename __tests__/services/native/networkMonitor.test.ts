import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../../src/services/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the third-party reachability check is off', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s is reported as isOnline=%s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
