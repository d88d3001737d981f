import { redeemCode } from '../../src/api/unlock';
import {
  getSessionDirectory,
  PASS_NUMBERS,
  type PassNumber,
} from '../../src/domain/scanSession';
import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';
import type { AppServices } from '../../src/services';
import type { CoreServices } from '../../src/services/core';
import { openWebSocket } from '../../src/services/openWebSocket';
import type { ChunkResponse, UploadServices } from '../../src/services/upload';
import {
  passRecorded,
  scanSubmitted,
  selectScanSession,
} from '../../src/store/scansSlice';
import { startScan } from '../../src/store/scanThunks';
import { UploadQueue } from '../../src/upload/UploadQueue';
import type { BlobStore } from '../standIns/context';
import { createCoreStandIns } from '../standIns/core';
import { readBlob } from '../standIns/fileStore';
import { createCompressorStandIn } from '../standIns/upload/compressor';
import { Switches } from '../switches';
import { createMemoryBlobStore, createMemoryStorage } from '../testing/memoryStores';
import type { LoadedChunk } from './httpChunks';

interface HeadlessPhoneOptions {
  apiUrl: string;
  code: string;
  recordings: Record<PassNumber, Blob>;
  sendChunk(chunk: LoadedChunk): Promise<ChunkResponse>;
}

/** Only the services that the runtime and the queue use; the others need React Native. */
function createServices(options: HeadlessPhoneOptions, blobs: BlobStore): AppServices {
  const switches = new Switches(createMemoryStorage());
  const services: CoreServices & UploadServices = {
    ...createCoreStandIns({
      apiUrl: options.apiUrl,
      fetch: (request) => fetch(request),
      openSocket: openWebSocket,
      readClipboard: async () => '',
      openUrl: async () => {},
      storage: createMemoryStorage(),
      blobs,
      switches,
      logEvent: console.error,
    }),
    compressor: createCompressorStandIn({ blobs, switches }),
    async sendChunk(chunk) {
      const range = (await readBlob(blobs, chunk.path)).slice(chunk.start, chunk.end);
      return options.sendChunk({
        ...chunk,
        body: new Uint8Array(await range.arrayBuffer()),
      });
    },
  };
  return services as AppServices;
}

async function submitScan(
  { store }: Runtime,
  orderId: string,
  recordings: HeadlessPhoneOptions['recordings'],
  blobs: BlobStore
): Promise<void> {
  const confirmedAt = new Date().toISOString();
  await store.dispatch(
    startScan(orderId, { subject: 'self', confirmed: true, confirmedAt })
  );
  const directory = getSessionDirectory(selectScanSession(store.getState(), orderId)!.id);
  for (const passNumber of PASS_NUMBERS) {
    const path = `${directory}/pass-${passNumber}.mp4`;
    await blobs.set(path, recordings[passNumber]);
    const pass = { path, durationS: 30, boardCoveragePct: 100, arcPct: null };
    store.dispatch(passRecorded({ orderId, passNumber, pass }));
  }
  store.dispatch(scanSubmitted({ orderId }));
}

/** Redeems `code` and starts the app's real upload queue in Node, with no screen. */
export async function startHeadlessUpload(
  options: HeadlessPhoneOptions
): Promise<{ queue: UploadQueue; blobs: BlobStore; stop(): void }> {
  const blobs = createMemoryBlobStore();
  const runtime = await createRuntime(createServices(options, blobs));
  const { token, order } = await redeemCode(runtime.api, {
    code: options.code,
    deviceId: crypto.randomUUID(),
  });
  await runtime.auth.signIn(token, order);
  await submitScan(runtime, order.id, options.recordings, blobs);
  const queue = new UploadQueue(runtime, order.id);
  return { queue, blobs, stop: queue.start() };
}
