import { createFakeApi } from '../../dev/fakeApi';
import { networkSwitch } from '../../dev/standIns/coreSwitches';
import { uploadSpeedSwitch } from '../../dev/standIns/upload/switches';
import { advanceTime } from '../../dev/testing/renderApp';
import {
  COMPRESSED_BYTES,
  createPhoneWithSubmittedScan,
  interceptRequests,
  listSessionFiles,
  refuseRequests,
  rejectUploads,
  startQueue,
} from '../../dev/testing/upload';
import { STALL_TIMEOUT_MS } from '../../src/upload/sendPass';

let phone;

beforeEach(async () => {
  phone = await createPhoneWithSubmittedScan();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

function listChunkStarts() {
  return phone.services.sendChunk.mock.calls.map(([chunk]) => chunk.start);
}

async function runUntilSettled() {
  const started = await startQueue(phone);
  await advanceTime(5000);
  return started;
}

describe('temporary failures', () => {
  test('offline, it compresses both passes and sends nothing', async () => {
    phone.switches.set(networkSwitch, 'offline');

    const { queue } = await runUntilSettled();

    expect(queue.getStatus()).toMatchObject({
      phase: 'offline',
      passes: { 1: { stage: 'compressed' }, 2: { stage: 'compressed' } },
    });
    expect(phone.fetch).not.toHaveBeenCalled();
  });

  test('it resumes mid-chunk as soon as the network returns', async () => {
    phone.switches.set(uploadSpeedSwitch, '1 Mbit/s');
    await startQueue(phone);
    await advanceTime(2100);
    phone.switches.set(networkSwitch, 'offline');
    await advanceTime(10_000);

    phone.switches.set(networkSwitch, 'online');
    await advanceTime(1);

    expect(listChunkStarts()).toEqual([0, COMPRESSED_BYTES / 2]);
  });

  test('a stalled chunk is abandoned and sent again', async () => {
    phone.switches.set(uploadSpeedSwitch, 'stalled');
    const { queue } = await startQueue(phone);

    await advanceTime(STALL_TIMEOUT_MS + 100);
    const phaseAfterTimeout = queue.getStatus().phase;
    await advanceTime(1000);

    expect(phaseAfterTimeout).toBe('retrying');
    expect(listChunkStarts()).toEqual([0, 0]);
  });

  test('a slow chunk that keeps moving is not a stall', async () => {
    phone.services.sendChunk.mockImplementation(({ onProgress }) => {
      setInterval(() => onProgress(1), STALL_TIMEOUT_MS - 1);
      return new Promise(() => {});
    });
    await startQueue(phone);

    await advanceTime(3 * STALL_TIMEOUT_MS);

    expect(phone.services.sendChunk.mock.calls[0][0].signal.aborted).toBe(false);
  });

  test('the delay doubles with each consecutive failure', async () => {
    const attemptTimes = [];
    interceptRequests(phone, 'POST', () => {
      attemptTimes.push(Date.now());
      return new Response('Bad gateway', { status: 502 });
    });
    await startQueue(phone);

    await advanceTime(8000);

    expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([
      0, 1000, 3000, 7000,
    ]);
  });

  test.each(['retry', 'handleForeground'])('%s ends the backoff', async (method) => {
    const restore = refuseRequests(phone, 'PUT', 507, 'storage_full');
    const { queue } = await runUntilSettled();
    restore();

    queue[method]();
    await advanceTime(1);

    expect(queue.getStatus().phase).toBe('checking');
  });

  test('chunks shrink until they pass a proxy with a smaller body limit', async () => {
    const { sendChunk } = phone.services;
    const deliver = sendChunk.getMockImplementation();
    sendChunk.mockImplementation(async (chunk) =>
      chunk.end - chunk.start > 300_000
        ? { status: 413, body: '<html>Request Entity Too Large</html>' }
        : deliver(chunk)
    );
    await startQueue(phone);

    await advanceTime(30_000);

    expect(phone.order.status).toBe('uploaded');
  });

  test('a lost reply sends no byte twice', async () => {
    const { sendChunk } = phone.services;
    const deliver = sendChunk.getMockImplementation();
    sendChunk.mockImplementationOnce(async (chunk) => {
      await deliver(chunk);
      throw new Error('Connection reset');
    });

    await runUntilSettled();

    expect(sendChunk).toHaveBeenCalledTimes(2);
    expect(phone.order.status).toBe('uploaded');
  });

  test('bytes that were acknowledged but not kept are sent again', async () => {
    phone.services.sendChunk.mockResolvedValueOnce({ status: 204, body: '' });

    await runUntilSettled();

    expect(phone.order.status).toBe('uploaded');
  });

  test('an expired upload restarts both passes from the local files', async () => {
    phone.switches.set(uploadSpeedSwitch, '1 Mbit/s');
    const { queue } = await runUntilSettled();

    phone.fetch.mockImplementation(createFakeApi().fetch);
    await advanceTime(20_000);

    expect(listChunkStarts()).toEqual([0, 0, 0, 0]);
    expect(phone.services.compressor.compress).toHaveBeenCalledTimes(2);
    expect(queue.getStatus().phase).toBe('done');
  });

  test('an interrupted compression is repeated', async () => {
    phone.services.compressor.compress.mockRejectedValueOnce(new Error('Interrupted'));

    await runUntilSettled();

    expect(phone.order.status).toBe('uploaded');
  });
});

describe('permanent failures', () => {
  test.each([
    [409, 'processing_started', 'processing_started'],
    [409, 'order_cancelled', 'order_cancelled'],
    [410, 'session_gone', 'session_gone'],
    [422, 'consent_required', 'unexpected'],
  ])('%i %s stops and keeps the recordings', async (status, errorCode, kind) => {
    refuseRequests(phone, 'POST', status, errorCode);

    const { queue } = await runUntilSettled();

    expect(queue.getStatus()).toEqual({ phase: 'failed', failure: { kind } });
    expect(phone.listRequests('POST', '/uploads')).toHaveLength(1);
    expect(await listSessionFiles(phone)).toEqual(
      expect.arrayContaining(['pass-1.mp4', 'pass-2.mp4'])
    );
  });

  test.each([
    ['truncated', { durationS: 12, longEdgePx: 1920 }],
    ['downscaled', { durationS: 30, longEdgePx: 640 }],
  ])('a %s output is never sent', async (_, output) => {
    phone.services.compressor.readMetadata.mockImplementation(async (path) =>
      path.includes('/upload/') ? output : { durationS: 30, longEdgePx: 1920 }
    );

    const { queue } = await runUntilSettled();

    expect(queue.getStatus().failure).toEqual({
      kind: 'compression_failed',
      passNumber: 1,
    });
    expect(phone.fetch).not.toHaveBeenCalled();
  });

  test('a compression failure on a full phone names the space', async () => {
    phone.services.compressor.compress.mockRejectedValue(new Error('ENOSPC'));
    phone.services.files.getFreeBytes = async () => 100;

    const { queue } = await runUntilSettled();

    expect(queue.getStatus().failure.kind).toBe('no_space');
  });

  test('a chunk that does not fit on a full phone names the space', async () => {
    phone.services.sendChunk.mockRejectedValue(new Error('ENOSPC'));
    phone.services.files.getFreeBytes = async () => 100;

    const { queue } = await runUntilSettled();

    expect(queue.getStatus().failure).toEqual({ kind: 'no_space', passNumber: 1 });
  });

  test('a failed compression restarts when the app returns to the foreground', async () => {
    phone.services.compressor.compress
      .mockRejectedValueOnce(new Error('Interrupted'))
      .mockRejectedValueOnce(new Error('Interrupted'));
    const { queue } = await runUntilSettled();

    queue.handleForeground();
    await advanceTime(5000);

    expect(queue.getStatus().phase).toBe('done');
  });

  test('a missing recording names its pass, also offline', async () => {
    phone.switches.set(networkSwitch, 'offline');
    await phone.blobs.remove(phone.session.passes[2].path);

    const { queue } = await runUntilSettled();

    expect(queue.getStatus().failure).toEqual({ kind: 'file_missing', passNumber: 2 });
  });

  test('a rejection is still shown after a relaunch, without sending again', async () => {
    rejectUploads(phone, 'too_short');
    (await runUntilSettled()).stop();
    phone.services.sendChunk.mockClear();

    const { queue } = await runUntilSettled();

    expect(queue.getStatus().failure).toEqual({
      kind: 'rejected',
      passNumber: 1,
      reason: 'too_short',
    });
    expect(phone.services.sendChunk).not.toHaveBeenCalled();
  });

  test('a retry compresses a rejected pass afresh', async () => {
    const restore = rejectUploads(phone, 'checksum_mismatch');
    const { queue } = await runUntilSettled();
    restore();

    queue.retry();
    await advanceTime(5000);

    expect(phone.services.compressor.compress).toHaveBeenCalledTimes(3);
    expect(queue.getStatus().phase).toBe('done');
  });
});
