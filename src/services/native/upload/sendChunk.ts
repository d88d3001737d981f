import BlobUtil from 'react-native-blob-util';
import { throwIfAborted } from '../../../upload/abort';
import type { ChunkRequest, ChunkResponse } from '../../upload';
import { fileStore } from '../fileStore';
import { resolvePath } from '../privateDirectory';
import { settleOnAbort } from './settleOnAbort';

const PROGRESS_INTERVAL_MS = 250;

/** The library sends whole files only, so the range is first copied next to its source. */
export async function sendChunk(request: ChunkRequest): Promise<ChunkResponse> {
  const { url, headers, path, start, end, signal, onProgress } = request;
  const chunkPath = `${path}.chunk`;
  try {
    await BlobUtil.fs.slice(resolvePath(path), resolvePath(chunkPath), start, end);
    // On iOS, slice ignores write errors, and the server would accept the short chunk.
    const chunkSize = await fileStore.getSize(chunkPath);
    if (chunkSize !== end - start) {
      throw new Error(
        `The chunk from start=${start} to end=${end} has size=${chunkSize}`
      );
    }
    // iOS ignores the cancellation of a request that it is still building.
    throwIfAborted(signal);
    // A redirect would resend the video to an address that the app did not choose.
    const task = BlobUtil.config({ followRedirect: false }).fetch(
      'PUT',
      url,
      headers,
      BlobUtil.wrap(resolvePath(chunkPath))
    );
    task.uploadProgress({ interval: PROGRESS_INTERVAL_MS }, (byteCount) =>
      onProgress(byteCount)
    );
    const response = await settleOnAbort(task, signal, () => task.cancel());
    return { status: response.info().status, body: (await response.text()) ?? '' };
  } finally {
    await fileStore.remove(chunkPath);
  }
}
