import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import { sendChunk } from '../../../../src/services/native/upload/sendChunk';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { slice: jest.fn() },
  wrap: (path) => `ReactNativeBlobUtil-file://${path}`,
}));
jest.mock('react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  exists: async () => true,
  stat: jest.fn(),
  unlink: jest.fn(),
}));

const SOURCE_PATH = '/Library/private/scans/a/upload/pass-1.mp4';
const CHUNK_PATH = `${SOURCE_PATH}.chunk`;
const REQUEST = {
  url: 'https://api.invalid/orders/1/uploads/2',
  headers: { 'Upload-Offset': '100' },
  path: 'scans/a/upload/pass-1.mp4',
  start: 100,
  end: 300,
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

function mockTask(settle) {
  const task = { uploadProgress: jest.fn(), cancel: jest.fn() };
  const fetch = jest.fn(() => Object.assign(settle(), task));
  BlobUtil.config.mockReturnValue({ fetch });
  return { ...task, fetch };
}

function mockResponse(status, text) {
  return mockTask(async () => ({ info: () => ({ status }), text: () => text }));
}

beforeEach(() => {
  jest.clearAllMocks();
  RNFS.stat.mockResolvedValue({ size: REQUEST.end - REQUEST.start });
});

test('it sends the byte range as a file, and follows no redirect', async () => {
  const { fetch } = mockResponse(204, null);

  const response = await sendChunk(REQUEST);

  expect(BlobUtil.fs.slice).toHaveBeenCalledWith(SOURCE_PATH, CHUNK_PATH, 100, 300);
  expect(BlobUtil.config).toHaveBeenCalledWith({ followRedirect: false });
  expect(fetch).toHaveBeenCalledWith(
    'PUT',
    REQUEST.url,
    REQUEST.headers,
    `ReactNativeBlobUtil-file://${CHUNK_PATH}`
  );
  expect(response).toEqual({ status: 204, body: '' });
});

test('an error status resolves with its body', async () => {
  mockResponse(507, '{"error":"storage_full"}');

  expect(await sendChunk(REQUEST)).toEqual({
    status: 507,
    body: '{"error":"storage_full"}',
  });
});

test('it reports the bytes written', async () => {
  const { uploadProgress } = mockResponse(204, '');
  uploadProgress.mockImplementation((_options, listener) => listener(50, 200));

  await sendChunk(REQUEST);

  expect(REQUEST.onProgress).toHaveBeenCalledWith(50);
});

test.each([
  ['a response', () => mockResponse(204, '')],
  ['a network error', () => mockTask(() => Promise.reject(new Error('Connection lost')))],
])('the chunk file is removed after %s', async (_, arrange) => {
  arrange();

  await sendChunk(REQUEST).catch(() => {});

  expect(RNFS.unlink).toHaveBeenCalledWith(CHUNK_PATH);
});

test('a chunk that a full disk cut short is not sent', async () => {
  const { fetch } = mockResponse(204, '');
  RNFS.stat.mockResolvedValue({ size: 120 });

  await expect(sendChunk(REQUEST)).rejects.toThrow('size=120');

  expect(fetch).not.toHaveBeenCalled();
});

test('an abort during the copy starts no request', async () => {
  const controller = new AbortController();
  const { fetch } = mockResponse(204, '');
  BlobUtil.fs.slice.mockImplementationOnce(async () => controller.abort());

  await expect(sendChunk({ ...REQUEST, signal: controller.signal })).rejects.toThrow(
    'aborted'
  );

  expect(fetch).not.toHaveBeenCalled();
});

test('an abort during the request cancels it', async () => {
  const controller = new AbortController();
  const { cancel } = mockTask(
    () => new Promise(() => setTimeout(() => controller.abort(), 100))
  );

  const outcome = sendChunk({ ...REQUEST, signal: controller.signal }).catch(
    (error) => error.message
  );
  await jest.advanceTimersByTimeAsync(100);

  expect(await outcome).toMatch('aborted');
  expect(cancel).toHaveBeenCalled();
});
