import { createHash } from 'node:crypto';
import { createRuntime } from '../../src/runtime/createRuntime';
import { scanSubmitted } from '../../src/store/scansSlice';
import { UploadQueue } from '../../src/upload/UploadQueue';
import { createErrorResponse } from '../fakeApi/route';
import { createTestPhone } from './createTestPhone';
import { storeScan, storeState, storeUnlockedOrder } from './renderApp';

/** Four seconds of the stand-in's 1 Mbit/s link. */
export const COMPRESSED_BYTES = 500_000;

/** A test phone whose compressor accepts any file, with spies on the upload services. */
export function createUploadPhone() {
  const phone = createTestPhone();
  const { services, blobs } = phone;
  services.compressor = {
    compress: jest.fn(({ outputPath }) =>
      blobs.set(outputPath, new Blob([new Uint8Array(COMPRESSED_BYTES)]))
    ),
    readMetadata: jest.fn(async () => ({ durationS: 30, longEdgePx: 1920 })),
  };
  services.sendChunk = jest.fn(services.sendChunk);
  // WebCrypto resolves on a thread pool, which the fake clock does not wait for.
  services.files.computeSha256 = async (path) =>
    createHash('sha256').update(path).digest('hex');
  return phone;
}

/** Resolves to a phone that is unlocked and holds a submitted session. */
export async function createPhoneWithSubmittedScan(status = 'unlocked') {
  const phone = createUploadPhone();
  const order = await storeUnlockedOrder(phone, status);
  const session = await storeScan(phone, order.id);
  await storeState(phone, scanSubmitted({ orderId: order.id }));
  return { ...phone, order, session };
}

/** Starts a queue on the phone's stored state, without React. */
export async function startQueue(phone) {
  const runtime = await createRuntime(phone.services);
  const queue = new UploadQueue(runtime, phone.order.id);
  return { queue, store: runtime.store, runtime, stop: queue.start() };
}

/** Answers the upload requests with `method` by `createResponse`. Returns the undo function. */
export function interceptRequests(phone, method, createResponse) {
  phone.fetch.mockImplementation(async (request) =>
    request.method === method && request.url.includes('/uploads')
      ? createResponse(request)
      : phone.fakeApi.fetch(request)
  );
  return () => phone.fetch.mockImplementation(phone.fakeApi.fetch);
}

export function refuseRequests(phone, method, status, errorCode) {
  return interceptRequests(phone, method, () => createErrorResponse(status, errorCode));
}

export function rejectUploads(phone, rejectionReason) {
  return interceptRequests(phone, 'GET', () =>
    Response.json({ status: 'rejected', rejectionReason })
  );
}

/** The phone's files, relative to the session's directory. */
export async function listSessionFiles(phone) {
  const paths = await phone.blobs.listPaths();
  return paths.map((path) => path.split('/').slice(2).join('/')).sort();
}
