// The app's real queue against the real API and worker, in Node, with one fault in each test.
import { existsSync, openAsBlob } from 'node:fs';
import { mkdir, rename, rm, stat, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { startHeadlessUpload } from '../dev/headless/headlessPhone';
import { openChunkRequest, sendWholeChunk } from '../dev/headless/httpChunks';
import { IsolatedServer } from '../dev/headless/IsolatedServer';
import { generateClip, hashFrames, listTrackTypes } from '../dev/headless/videos';
import { waitUntil } from '../dev/headless/waitUntil';
import { API_PORT } from './support/environment';

/** Each pass is about 3 MB: one full-size chunk, and several of the server's 1 MiB write blocks. */
const CLIP = { durationS: 21, bitsPerSecond: 1_200_000 };
const WRITE_BLOCK_BYTES = 1024 * 1024;

const server = new IsolatedServer(API_PORT + 1);
const getClipPath = (passNumber) => `${server.dataDirectory}/pass-${passNumber}.mp4`;

let expectedFrames;
let created;
let upload;
/** The chunks that the queue has handed to the transport. */
let chunks;

test.beforeAll(async () => {
  await server.start();
  await generateClip(getClipPath(1), { ...CLIP, hueDeg: 0 });
  await generateClip(getClipPath(2), { ...CLIP, hueDeg: 180 });
  expectedFrames = await Promise.all([1, 2].map(getClipPath).map(hashFrames));
});

test.afterAll(() => server.stop());

test.beforeEach(async () => {
  await rm(`${server.dataDirectory}/media`, { recursive: true, force: true });
  created = await server.createOrder();
  chunks = [];
});

test.afterEach(() => upload?.stop());

async function startUpload(transport = sendWholeChunk) {
  upload = await startHeadlessUpload({
    apiUrl: server.url,
    code: created.code,
    recordings: {
      1: await openAsBlob(getClipPath(1)),
      2: await openAsBlob(getClipPath(2)),
    },
    sendChunk(chunk) {
      chunks.push(chunk);
      return transport(chunk);
    },
  });
}

function startUploadWithFault(sendFirstChunk) {
  return startUpload((chunk) =>
    (chunks.length === 1 ? sendFirstChunk : sendWholeChunk)(chunk)
  );
}

function getStagedPath(chunk) {
  return `${server.dataDirectory}/staging/uploads/${path.basename(chunk.url)}/data`;
}

function waitUntilStaged(chunk, byteCount) {
  return waitUntil(
    `byteCount=${byteCount} is staged`,
    async () => (await stat(getStagedPath(chunk))).size >= chunk.start + byteCount
  );
}

function createCut(fraction) {
  return async (chunk) => {
    const byteCount = Math.floor(chunk.body.length * fraction);
    const request = openChunkRequest(chunk);
    request.write(chunk.body.subarray(0, byteCount), () => request.socket.end());
    await new Promise((resolve) => request.on('close', resolve));
    throw new Error('The connection was cut');
  };
}

/** Both passes are stored frame for frame and without audio, and no other file exists. */
async function expectRecovery() {
  await waitUntil('the queue stops', () =>
    ['done', 'failed'].includes(upload.queue.getStatus().phase)
  );
  expect(upload.queue.getStatus()).toEqual({ phase: 'done' });
  const storedPaths = await server.listFiles('media');
  const storedFrames = await Promise.all(storedPaths.map(hashFrames));
  expect(storedFrames).toHaveLength(2);
  expect(storedFrames).toEqual(expect.arrayContaining(expectedFrames));
  expect(await Promise.all(storedPaths.map(listTrackTypes))).toEqual([
    ['video'],
    ['video'],
  ]);
  await expect.poll(() => server.listFiles('staging')).toEqual([]);
  expect(await upload.blobs.listPaths()).toEqual([]);
}

test('a cut at 50% resumes from the bytes that arrived', async () => {
  await startUploadWithFault(createCut(0.5));

  await expectRecovery();
  expect(chunks[1].start).toBeGreaterThanOrEqual(WRITE_BLOCK_BYTES);
  expect(chunks[1].start).toBeLessThanOrEqual(chunks[0].end / 2);
});

test('cuts at seeded random offsets in both passes', async () => {
  const cuts = fc
    .sample(fc.noBias(fc.integer({ min: 1, max: 999 })), { seed: 4, numRuns: 6 })
    .map((permille) => createCut(permille / 1000));
  const cutsByPass = { 'pass-1.mp4': cuts.slice(0, 3), 'pass-2.mp4': cuts.slice(3) };

  await startUpload((chunk) =>
    (cutsByPass[path.basename(chunk.path)].shift() ?? sendWholeChunk)(chunk)
  );

  await expectRecovery();
  expect(Object.values(cutsByPass).flat()).toEqual([]);
});

test('a lost reply sends nothing twice', async () => {
  await startUploadWithFault(async (chunk) => {
    await sendWholeChunk(chunk);
    throw new Error('The reply was lost');
  });

  await expectRecovery();
  expect(chunks).toHaveLength(2);
});

test('a duplicate chunk is refused and changes nothing', async () => {
  let duplicateResponse;

  await startUploadWithFault(async (chunk) => {
    const firstPart = { ...chunk, body: chunk.body.subarray(0, 50_000) };
    await sendWholeChunk(firstPart);
    duplicateResponse = await sendWholeChunk(firstPart);
    return duplicateResponse;
  });

  await expectRecovery();
  expect(duplicateResponse.status).toBe(409);
  expect(chunks[1].start).toBe(50_000);
});

test('the API is killed in the middle of a chunk', async () => {
  await startUploadWithFault(async (chunk) => {
    openChunkRequest(chunk).write(chunk.body.subarray(0, 2 * WRITE_BLOCK_BYTES));
    await waitUntilStaged(chunk, WRITE_BLOCK_BYTES);
    await server.killProcess('api');
    throw new Error('The connection was reset');
  });
  await waitUntil(
    'the queue backs off',
    () => upload.queue.getStatus().phase === 'retrying'
  );

  await server.startApi();
  upload.queue.retry();

  await expectRecovery();
  expect(chunks[1].start).toBeGreaterThanOrEqual(WRITE_BLOCK_BYTES);
});

test('the worker is killed in the middle of a job', async () => {
  await startUpload();
  await waitUntil('the worker writes its stripped copy', async () =>
    (await server.listFiles('staging')).some((file) => file.endsWith('stripped.mp4'))
  );

  await server.killProcess('worker');
  expect(await server.listFiles('staging')).not.toEqual([]);
  server.startWorker();
  await server.requestReconciliation();

  await expectRecovery();
});

test('the recordings stay on the phone while the media store is down', async () => {
  // A regular file in place of the directory makes every write to the store fail.
  const mediaPath = `${server.dataDirectory}/media`;
  await writeFile(mediaPath, '');
  await startUpload();
  await waitUntil('the store fails', () => server.log.includes('MediaStoreError'));
  expect(await upload.blobs.listPaths()).toHaveLength(4);

  await rm(mediaPath);
  await mkdir(mediaPath);
  await server.requestReconciliation();

  await expectRecovery();
});

test('a full staging disk is retried', async () => {
  test.skip(!existsSync('/dev/full'), 'This system has no device that reports ENOSPC');
  let response;

  await startUploadWithFault(async (chunk) => {
    const stagedPath = getStagedPath(chunk);
    await rename(stagedPath, `${stagedPath}.original`);
    await symlink('/dev/full', stagedPath);
    response = await sendWholeChunk({ ...chunk, body: chunk.body.subarray(0, 50_000) });
    await rename(`${stagedPath}.original`, stagedPath);
    return response;
  });

  await expectRecovery();
  expect(response.status).toBe(507);
});
