import { uploadSpeedSwitch } from '../../dev/standIns/upload/switches';
import { advanceTime } from '../../dev/testing/renderApp';
import {
  COMPRESSED_BYTES,
  createPhoneWithSubmittedScan,
  interceptRequests,
  listSessionFiles,
  startQueue,
} from '../../dev/testing/upload';
import { passRecorded, scanSubmitted } from '../../src/store/scansSlice';
import { discardPasses, discardScan, startScan } from '../../src/store/scanThunks';

const ALL_FILES = ['pass-1.mp4', 'pass-2.mp4', 'upload/pass-1.mp4', 'upload/pass-2.mp4'];

let phone;

beforeEach(async () => {
  phone = await createPhoneWithSubmittedScan();
});

/** Holds the next compression, then writes its output as a native encoder would: regardless. */
function holdCompression() {
  const { compress } = phone.services.compressor;
  const writeOutput = compress.getMockImplementation();
  let release;
  const hold = new Promise((resolve) => (release = resolve));
  compress.mockImplementationOnce((request) => hold.then(() => writeOutput(request)));
  return release;
}

describe('a submitted session', () => {
  test('is stored, and then leaves the phone', async () => {
    const { queue, store } = await startQueue(phone);

    await advanceTime(5000);

    expect(phone.order.storedSessionId).toBe(phone.session.id);
    expect(queue.getStatus()).toEqual({ phase: 'done' });
    expect(await phone.blobs.listPaths()).toEqual([]);
    expect([store.getState().scans, store.getState().uploads]).toEqual([{}, {}]);
  });

  test('is compressed at full 1080p', async () => {
    await startQueue(phone);

    await advanceTime(10);

    expect(phone.services.compressor.compress).toHaveBeenCalledWith(
      expect.objectContaining({ maxEdgePx: 1920, bitsPerSecond: 8_000_000 })
    );
  });

  test('sends the consent and the measurements with each pass', async () => {
    const creations = [];
    interceptRequests(phone, 'POST', async (request) => {
      creations.push(await request.clone().json());
      return phone.fakeApi.fetch(request);
    });
    await startQueue(phone);

    await advanceTime(5000);

    expect(creations).toEqual(
      [1, 2].map((passNumber) => ({
        sessionId: phone.session.id,
        passNumber,
        bytesTotal: COMPRESSED_BYTES,
        sha256: expect.stringMatching(/^[0-9a-f]{64}$/),
        durationS: 30,
        boardCoveragePct: 90,
        consent: phone.session.consent,
      }))
    );
  });

  test('sends pass 1 while pass 2 compresses', async () => {
    holdCompression()();
    holdCompression();
    const { queue } = await startQueue(phone);

    await advanceTime(100);

    expect(queue.getStatus().passes).toMatchObject({
      1: { bytesSent: COMPRESSED_BYTES },
      2: { stage: 'compressing' },
    });
  });

  test('stays on the phone until the order names it as stored', async () => {
    phone.order.storedSessionId = 'an-earlier-session';
    interceptRequests(phone, 'GET', () => Response.json({ status: 'stored' }));
    const { queue } = await startQueue(phone);

    await advanceTime(60_000);

    expect(queue.getStatus().phase).toBe('checking');
    expect(await listSessionFiles(phone)).toEqual(ALL_FILES);
  });
});

describe('after an app kill', () => {
  async function interruptAfter(durationMs) {
    phone.switches.set(uploadSpeedSwitch, '1 Mbit/s');
    const { stop } = await startQueue(phone);
    await advanceTime(durationMs);
    stop();
    await advanceTime(10);
    phone.services.sendChunk.mockClear();
    phone.services.compressor.compress.mockClear();
  }

  test('sending resumes at the server’s offset without compressing again', async () => {
    await interruptAfter(2100);

    await startQueue(phone);
    await advanceTime(15_000);

    expect(phone.services.sendChunk.mock.calls[0][0].start).toBe(COMPRESSED_BYTES / 2);
    expect(phone.services.compressor.compress).not.toHaveBeenCalled();
    expect(phone.order.status).toBe('uploaded');
  });

  test('a lost compressed copy is made again from the recording', async () => {
    await interruptAfter(2100);
    await phone.blobs.remove(`scans/${phone.session.id}/upload/pass-2.mp4`);

    await startQueue(phone);
    await advanceTime(15_000);

    expect(phone.services.compressor.compress).toHaveBeenCalledTimes(1);
    expect(phone.order.status).toBe('uploaded');
  });

  test('a fully sent session finishes even though its files are gone', async () => {
    await interruptAfter(8500);
    await phone.services.files.remove('scans');

    const { queue } = await startQueue(phone);
    await advanceTime(5000);

    expect(queue.getStatus().phase).toBe('done');
  });
});

describe('following the store', () => {
  test('a discard stops sending', async () => {
    phone.switches.set(uploadSpeedSwitch, '1 Mbit/s');
    const { queue, store } = await startQueue(phone);
    await advanceTime(1100);

    await store.dispatch(discardScan(phone.order.id));
    phone.fetch.mockClear();
    await advanceTime(60_000);

    expect(phone.fetch).not.toHaveBeenCalled();
    expect(queue.getStatus().phase).toBe('idle');
  });

  test.each([
    ['discarded', () => discardScan(phone.order.id), []],
    ['replaced', () => startScan(phone.order.id, phone.session.consent), []],
    ['un-submitted', () => discardPasses(phone.order.id, [1]), ['pass-2.mp4']],
  ])('a late output of a %s session is removed', async (_, createThunk, expected) => {
    const finishCompression = holdCompression();
    const { store } = await startQueue(phone);
    await advanceTime(10);

    await store.dispatch(createThunk());
    finishCompression();
    await advanceTime(10);

    expect(await listSessionFiles(phone)).toEqual(expected);
    expect(store.getState().uploads).toEqual({});
  });

  test('stopping removes a late output and keeps the recordings', async () => {
    const finishCompression = holdCompression();
    const { stop } = await startQueue(phone);
    await advanceTime(10);

    stop();
    finishCompression();
    await advanceTime(10);

    expect(await listSessionFiles(phone)).toEqual(['pass-1.mp4', 'pass-2.mp4']);
  });

  test('a retake is sent as a new remote session', async () => {
    const { id: orderId } = phone.order;
    const pass = phone.session.passes[1];
    const { queue, store } = await startQueue(phone);
    await advanceTime(100);

    await store.dispatch(discardPasses(orderId, [1]));
    await phone.blobs.set(pass.path, new Blob(['retake']));
    store.dispatch(passRecorded({ orderId, passNumber: 1, pass }));
    store.dispatch(scanSubmitted({ orderId }));
    await advanceTime(5000);

    expect(phone.order.storedSessionId).toBe(`${phone.session.id}-1`);
    expect(queue.getStatus().phase).toBe('done');
  });
});
