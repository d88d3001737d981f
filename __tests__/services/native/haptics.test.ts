import * as Haptics from 'expo-haptics';
import { playHaptic } from '../../../src/services/native/haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
  ['warning', 'notificationAsync', ['warning']],
  ['error', 'notificationAsync', ['error']],
])('kind=%s calls %s', (kind, functionName, expectedArguments) => {
  playHaptic(kind);

  expect(Haptics[functionName].mock.calls).toEqual([expectedArguments]);
});
