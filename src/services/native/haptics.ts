import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticKind } from '../core';

const PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  // Rejects on devices without a vibration motor, where there is nothing to do.
  PLAYERS[kind]().catch(() => {});
}
