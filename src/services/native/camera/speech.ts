import { speak, stop } from 'expo-speech';
import type { Speech } from '../../camera';

export const speech: Speech = {
  speak(text) {
    // expo-speech queues utterances, and a late cue is worse than none.
    void stop();
    // A separate audio session lets iOS duck music and handle calls by itself.
    speak(text, { language: 'en-GB', useApplicationAudioSession: false });
  },
  stop() {
    void stop();
  },
};
