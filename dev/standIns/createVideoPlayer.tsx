import { type ComponentType, useEffect, useEffectEvent, useState } from 'react';
import type { VideoPlayerProps } from '../../src/services/videoPlayer';
import type { BlobStore } from './context';
import { readBlob } from './fileStore';

export function createVideoPlayer(blobs: BlobStore): ComponentType<VideoPlayerProps> {
  return function VideoPlayer({ path, mode, onError }) {
    const [url, setUrl] = useState<string>();
    const reportError = useEffectEvent(onError);
    useEffect(() => {
      readBlob(blobs, path).then(
        (blob) => setUrl(URL.createObjectURL(blob)),
        () => reportError()
      );
    }, [path]);
    useEffect(() => (url ? () => URL.revokeObjectURL(url) : undefined), [url]);

    const isPoster = mode === 'poster';
    return (
      <video
        src={url}
        muted
        autoPlay={!isPoster}
        controls={!isPoster}
        onError={onError}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: isPoster ? 'cover' : 'contain',
        }}
      />
    );
  };
}
