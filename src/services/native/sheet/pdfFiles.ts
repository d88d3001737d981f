import { printAsync } from 'expo-print';
import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { PdfDownload } from '../../sheet';
import { prepareWritablePath, resolvePath } from '../privateDirectory';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export async function downloadPdf({
  url,
  headers,
  path: relativePath,
  timeoutMs,
}: PdfDownload): Promise<void> {
  const path = await prepareWritablePath(relativePath);
  const partialPath = `${path}.partial`;
  const request = BlobUtil.config({ path: partialPath }).fetch('GET', url, headers);
  // The library's own timeout does not always fire.
  const timer = setTimeout(() => request.cancel(), timeoutMs);
  try {
    const { status } = (await request).info();
    if (status !== 200) {
      throw new Error(`PDF download failed with status=${status}`);
    }
  } finally {
    clearTimeout(timer);
  }
  await RNFS.moveFile(partialPath, path);
}

export async function printPdf(relativePath: string): Promise<void> {
  try {
    await printAsync({ uri: `file://${resolvePath(relativePath)}` });
  } catch (error) {
    if ((error as { code?: string }).code !== PRINT_CANCELLED_CODE) {
      throw error;
    }
  }
}

/** Shares a copy: on Android, the library's FileProvider serves the cache directory only. */
export async function sharePdf(relativePath: string): Promise<void> {
  const fileName = relativePath.slice(relativePath.lastIndexOf('/') + 1);
  const copyPath = `${RNFS.CachesDirectoryPath}/${fileName}`;
  if (await RNFS.exists(copyPath)) {
    await RNFS.unlink(copyPath);
  }
  await RNFS.copyFile(resolvePath(relativePath), copyPath);
  await Share.open({
    url: `file://${copyPath}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
}
