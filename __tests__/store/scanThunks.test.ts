import { createTestPhone } from '../../dev/testing/createTestPhone';
import { storeScan, storeState } from '../../dev/testing/renderApp';
import { getRecordingDirectory } from '../../src/capture/storage';
import { getCompressedPath } from '../../src/domain/upload';
import { passRecorded, scanSubmitted } from '../../src/store/scansSlice';
import { removeOrphanScanDirectories } from '../../src/store/scanThunks';

let phone;

beforeEach(() => {
  phone = createTestPhone();
});

async function listPathsAfterCleanup() {
  await storeState(phone, removeOrphanScanDirectories());
  return phone.blobs.listPaths();
}

test('a recording that an app kill cut short is removed', async () => {
  const session = await storeScan(phone, 'order', []);
  const [savedPath, partialPath] = [1, 2].map(
    (passNumber) => `${getRecordingDirectory(session.id, passNumber)}/video.mp4`
  );
  await phone.blobs.set(savedPath, new Blob(['video']));
  await phone.blobs.set(partialPath, new Blob(['video']));
  const pass = { path: savedPath, durationS: 30, boardCoveragePct: 90, arcPct: 100 };
  await storeState(phone, passRecorded({ orderId: 'order', passNumber: 1, pass }));

  expect(await listPathsAfterCleanup()).toEqual([savedPath]);
});

test('a compressed copy is removed if its session is no longer submitted', async () => {
  const path = getCompressedPath(await storeScan(phone, 'order', []), 1);
  await phone.blobs.set(path, new Blob(['video']));

  expect(await listPathsAfterCleanup()).toEqual([]);
});

test('a compressed copy of a submitted session is kept', async () => {
  const path = getCompressedPath(await storeScan(phone, 'order'), 1);
  await phone.blobs.set(path, new Blob(['video']));
  await storeState(phone, scanSubmitted({ orderId: 'order' }));

  expect(await listPathsAfterCleanup()).toContain(path);
});
