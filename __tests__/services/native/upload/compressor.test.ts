import { getVideoMetaData, Video } from 'react-native-compressor';
import RNFS from 'react-native-fs';
import { createUploadServices } from '../../../../src/services/native/upload';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
  getVideoMetaData: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  LibraryDirectoryPath: '/App Data/Library',
  TemporaryDirectoryPath: '/App Data/tmp/',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

const UUID = '9b2f6c1e-3d4a-4f5b-8c7d-0e1f2a3b4c5d';
const OUTPUT_PATH = '/App Data/Library/private/scans/a/upload/pass-1.mp4';

function setTemporaryFiles(...names) {
  RNFS.readDir.mockResolvedValue(names.map((name) => ({ name, path: `/tmp/${name}` })));
}

function compressVideo(signal = new AbortController().signal) {
  return createUploadServices().compressor.compress({
    sourcePath: 'scans/a/pass-1.mp4',
    outputPath: 'scans/a/upload/pass-1.mp4',
    maxEdgePx: 1920,
    bitsPerSecond: 8_000_000,
    signal,
    onProgress() {},
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  setTemporaryFiles();
  Video.compress.mockResolvedValue(`file:///App%20Data/tmp/${UUID}.mp4`);
});

test('it overrides the library’s defaults and strips the audio', async () => {
  await compressVideo();

  expect(Video.compress).toHaveBeenCalledWith(
    'file:///App%20Data/Library/private/scans/a/pass-1.mp4',
    expect.objectContaining({
      compressionMethod: 'manual',
      maxSize: 1920,
      bitrate: 8_000_000,
      stripAudio: true,
    }),
    expect.any(Function)
  );
});

test('it moves the output over any earlier one in the private directory', async () => {
  RNFS.exists.mockResolvedValue(true);

  await compressVideo();

  expect(RNFS.unlink).toHaveBeenCalledWith(OUTPUT_PATH);
  expect(RNFS.moveFile).toHaveBeenCalledWith(`/App Data/tmp/${UUID}.mp4`, OUTPUT_PATH);
});

test('a failure leaves no partial video in the temporary directory', async () => {
  Video.compress.mockImplementation(async () => {
    setTemporaryFiles(`${UUID}.mp4`);
    throw new Error('Compression Failed');
  });

  await expect(compressVideo()).rejects.toThrow('Compression Failed');

  expect(RNFS.unlink).toHaveBeenCalledWith(`/tmp/${UUID}.mp4`);
});

test('an abort cancels the encoder and rejects, even if the library never settles', async () => {
  const controller = new AbortController();
  Video.compress.mockImplementation((_uri, { getCancellationId }) => {
    getCancellationId('task-1');
    return new Promise(() => setTimeout(() => controller.abort(), 100));
  });

  const outcome = compressVideo(controller.signal).catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(100);

  expect(await outcome).toMatch('aborted');
  expect(Video.cancelCompression).toHaveBeenCalledWith('task-1');
});

test('an abort during the launch’s clean-up starts no encoder', async () => {
  const controller = new AbortController();

  const compression = compressVideo(controller.signal);
  controller.abort();

  await expect(compression).rejects.toThrow('aborted');
  expect(Video.compress).not.toHaveBeenCalled();
});

test('the recording stays in place when the library returns it as the output', async () => {
  Video.compress.mockImplementation(async (sourceUri) => sourceUri);

  await expect(compressVideo()).rejects.toThrow('skipped');

  expect(RNFS.moveFile).not.toHaveBeenCalled();
});

test('a launch removes the outputs that an app kill left, and nothing else', async () => {
  const outputs = [
    `${UUID}.mp4`,
    `${UUID}-streamable.mp4`,
    `${UUID.toUpperCase()}-412-0000002B5C1D8F3A.mp4`,
  ];
  setTemporaryFiles(...outputs, `${UUID}.pdf`, 'ExponentAsset-model.tflite');

  createUploadServices();
  await jest.advanceTimersByTimeAsync(0);

  expect(RNFS.unlink.mock.calls.flat()).toEqual(outputs.map((name) => `/tmp/${name}`));
});

test('metadata gives seconds and the long edge in either orientation', async () => {
  getVideoMetaData.mockResolvedValue({ duration: 30.5, width: 1080, height: 1920 });

  const metadata = await createUploadServices().compressor.readMetadata('scans/a/p.mp4');

  expect(metadata).toEqual({ durationS: 30.5, longEdgePx: 1920 });
});
