import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../videoPlayer';
import { resolvePath } from './privateDirectory';

export function VideoPlayer({ path, mode, onError }: VideoPlayerProps): ReactElement {
  const isPoster = mode === 'poster';
  return (
    <Video
      source={{ uri: `file://${resolvePath(path)}` }}
      paused={isPoster}
      controls={!isPoster}
      resizeMode={isPoster ? 'cover' : 'contain'}
      muted
      // Leaves other apps' audio playing, on Android and on iOS respectively.
      disableFocus
      mixWithOthers="mix"
      allowsExternalPlayback={false}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
