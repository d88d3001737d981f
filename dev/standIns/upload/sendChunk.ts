import type { UploadServices } from '../../../src/services/upload';
import { sleep, throwIfAborted } from '../../../src/upload/abort';
import type { StandInContext } from '../context';
import { readBlob } from '../fileStore';
import { uploadSpeedSwitch } from './switches';

const SEGMENT_INTERVAL_MS = 250;
const SEGMENT_BYTES = {
  unlimited: 1_000_000,
  '10 Mbit/s': 312_500,
  '1 Mbit/s': 31_250,
  stalled: 0,
};

/**
 * Sends a chunk as one request per segment, since `fetch` neither reports nor paces an upload.
 * The network switch thus cuts a chunk part-way, and the server keeps what had arrived.
 */
export function createSendChunkStandIn({
  core,
  blobs,
  switches,
}: StandInContext): UploadServices['sendChunk'] {
  return async ({ url, headers, path, start, end, signal, onProgress }) => {
    const file = await readBlob(blobs, path);
    let offset = start;
    while (offset < end) {
      const speed = switches.get(uploadSpeedSwitch);
      if (speed !== 'unlimited') {
        await sleep(SEGMENT_INTERVAL_MS, signal);
      }
      throwIfAborted(signal);
      const segmentEnd = Math.min(offset + SEGMENT_BYTES[speed], end);
      if (segmentEnd > offset) {
        const response = await core.fetch(
          new Request(url, {
            method: 'PUT',
            headers: { ...headers, 'Upload-Offset': String(offset) },
            body: await file.slice(offset, segmentEnd).arrayBuffer(),
            signal,
          })
        );
        if (!response.ok) {
          return { status: response.status, body: await response.text() };
        }
        offset = segmentEnd;
        onProgress(offset - start);
      }
    }
    return { status: 204, body: '' };
  };
}
