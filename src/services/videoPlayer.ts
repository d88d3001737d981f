import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  /** Relative to the private directory. */
  path: string;
  /** `poster` crops the first frame to fit; `playback` plays the whole picture, with controls. */
  mode: 'poster' | 'playback';
  onError(): void;
}

export interface VideoPlayerServices {
  /** Always silent. Fills its parent. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
