import { render } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';
import { createSheetServices } from '../../../../src/services/native/sheet';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'CA', languageRegionCode: 'GB' }],
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));
jest.mock('react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  CachesDirectoryPath: '/Caches',
  mkdir: jest.fn(),
  exists: jest.fn(),
  unlink: jest.fn(),
  copyFile: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-pdf', () => jest.fn());
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PATH = 'orders/1/sheet.pdf';
const ABSOLUTE_PATH = `/Library/private/${PATH}`;
const DOWNLOAD = {
  url: 'https://api.invalid/sheet',
  headers: {},
  path: PATH,
  timeoutMs: 1000,
};
const { getRegionCode, downloadPdf, printPdf, sharePdf, PdfViewer } =
  createSheetServices();

beforeEach(() => jest.resetAllMocks());

/** Without `status`, the request stays open until it is cancelled. */
function mockRequest(status?) {
  let cancel;
  const request = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (status) {
      resolve({ info: () => ({ status }) });
    }
  });
  BlobUtil.config.mockReturnValue({ fetch: () => Object.assign(request, { cancel }) });
}

test('the region is the phone’s, not that of its language', () => {
  expect(getRegionCode()).toBe('CA');
});

test('a download is moved to its path once complete', async () => {
  mockRequest(200);

  await downloadPdf(DOWNLOAD);

  expect(BlobUtil.config).toHaveBeenCalledWith({ path: `${ABSOLUTE_PATH}.partial` });
  expect(RNFS.moveFile).toHaveBeenCalledWith(`${ABSOLUTE_PATH}.partial`, ABSOLUTE_PATH);
});

test('an error page is not cached as the sheet', async () => {
  mockRequest(502);

  await expect(downloadPdf(DOWNLOAD)).rejects.toThrow('status=502');

  expect(RNFS.moveFile).not.toHaveBeenCalled();
});

test('a stalled download is cancelled at the timeout', async () => {
  mockRequest();
  const outcome = downloadPdf(DOWNLOAD).catch((error) => error.message);

  await jest.advanceTimersByTimeAsync(DOWNLOAD.timeoutMs);

  expect(await outcome).toBe('canceled');
});

test('printing passes a file URI', async () => {
  await printPdf(PATH);

  expect(printAsync).toHaveBeenCalledWith({ uri: `file://${ABSOLUTE_PATH}` });
});

test('closing the iOS print dialog is not an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printPdf(PATH)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(printPdf(PATH)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test('sharing offers a copy in the cache directory, and allows cancelling', async () => {
  await sharePdf(PATH);

  expect(RNFS.copyFile).toHaveBeenCalledWith(ABSOLUTE_PATH, '/Caches/sheet.pdf');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///Caches/sheet.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('sharing again removes the earlier copy, which iOS would not overwrite', async () => {
  RNFS.exists.mockResolvedValue(true);

  await sharePdf(PATH);

  expect(RNFS.unlink).toHaveBeenCalledWith('/Caches/sheet.pdf');
});

test.each([
  [2, { page: 2, singlePage: true }],
  [undefined, { page: 1, singlePage: false }],
])('with pageNumber=%p, the viewer gets %j', (pageNumber, expectedProps) => {
  render(<PdfViewer path={PATH} pageNumber={pageNumber} onError={jest.fn()} />);

  expect(Pdf.mock.lastCall[0]).toMatchObject({
    source: { uri: `file://${ABSOLUTE_PATH}` },
    ...expectedProps,
  });
});
