import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../services';
import { useAppSelector, useAppStore } from '../store/hooks';

/**
 * Returns a stable function that speaks a message. While speech is muted the message goes
 * to the screen reader instead, so that the two voices never overlap.
 */
export function useSpokenGuidance(): (message: string) => void {
  const { speech } = useServices();
  const store = useAppStore();
  const isMuted = useAppSelector((state) => state.capture.isSpeechMuted);

  useEffect(() => (isMuted ? undefined : speech.stop), [isMuted, speech]);

  return useCallback(
    (message) => {
      if (store.getState().capture.isSpeechMuted) {
        AccessibilityInfo.announceForAccessibility(message);
      } else {
        speech.speak(message);
      }
    },
    [speech, store]
  );
}
