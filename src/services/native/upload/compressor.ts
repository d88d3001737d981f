import { getVideoMetaData, Video } from 'react-native-compressor';
import RNFS from 'react-native-fs';
import { throwIfAborted } from '../../../upload/abort';
import type { VideoCompressor } from '../../upload';
import { fileStore } from '../fileStore';
import { prepareWritablePath, resolvePath } from '../privateDirectory';
import { settleOnAbort } from './settleOnAbort';

const FILE_SCHEME = 'file://';

/** The library's outputs: a UUID, a suffix on iOS or for Android's streamable copy, ".mp4". */
const TEMPORARY_OUTPUT_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}.*\.mp4/i;

/** iOS force-unwraps `URL(string:)`, so the URI must be encoded. */
function getFileUri(relativePath: string): string {
  return FILE_SCHEME + encodeURI(resolvePath(relativePath));
}

/**
 * The library writes to the temporary directory, and leaves its partial output there after a
 * failure, a cancellation or an app kill.
 */
export async function removeTemporaryOutputs(): Promise<void> {
  const entries = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
  const outputs = entries.filter(({ name }) => TEMPORARY_OUTPUT_NAME.test(name));
  await Promise.all(outputs.map(({ path }) => RNFS.unlink(path)));
}

/** `startupCleanup` must settle first, or it could remove the output in progress. */
export function createCompressor(startupCleanup: Promise<void>): VideoCompressor {
  return {
    async compress({ sourcePath, outputPath, signal, onProgress, ...encoding }) {
      await startupCleanup;
      throwIfAborted(signal);
      const sourceUri = getFileUri(sourcePath);
      let cancellationId = '';
      const compression = Video.compress(
        sourceUri,
        {
          compressionMethod: 'manual',
          maxSize: encoding.maxEdgePx,
          bitrate: encoding.bitsPerSecond,
          stripAudio: true,
          // Reports whole percents; the default reports every frame.
          progressDivider: 1,
          getCancellationId: (id) => (cancellationId = id),
        },
        onProgress
      );
      try {
        // On Android, a cancellation outside the encoding loop never settles the promise.
        const outputUri = await settleOnAbort(compression, signal, () =>
          Video.cancelCompression(cancellationId)
        );
        // iOS returns the source when it cannot read its size. That is the only recording.
        if (outputUri === sourceUri) {
          throw new Error(`The compressor skipped sourcePath=${sourcePath}`);
        }
        // On iOS, moveFile refuses to replace a file.
        await fileStore.remove(outputPath);
        await RNFS.moveFile(
          decodeURI(outputUri.replace(FILE_SCHEME, '')),
          await prepareWritablePath(outputPath)
        );
      } finally {
        await removeTemporaryOutputs();
      }
    },

    // On iOS this never settles for a file without a video track, but `compress` rejects those.
    async readMetadata(path) {
      const { duration, width, height } = await getVideoMetaData(getFileUri(path));
      return { durationS: duration, longEdgePx: Math.max(width, height) };
    },
  };
}
