import type { SheetServices } from '../../../src/services/sheet';
import type { StandInContext } from '../context';
import { readBlob } from '../fileStore';
import { createPdfViewer } from './createPdfViewer';
import { printingSwitch, regionSwitch } from './switches';

export function createSheetStandIns({
  core,
  blobs,
  switches,
}: StandInContext): SheetServices {
  /** The browser's own PDF viewer offers printing and saving. */
  async function openPdf(path: string): Promise<void> {
    if (switches.get(printingSwitch) === 'broken') {
      throw new Error('The print and share dialogs are unavailable');
    }
    await core.openUrl(URL.createObjectURL(await readBlob(blobs, path)));
  }

  return {
    getRegionCode: () => switches.get(regionSwitch),
    async downloadPdf({ url, headers, path, timeoutMs }) {
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await core.fetch(new Request(url, { headers, signal }));
      if (response.status !== 200) {
        throw new Error(`PDF download failed with status=${response.status}`);
      }
      await blobs.set(path, await response.blob());
    },
    printPdf: openPdf,
    sharePdf: openPdf,
    PdfViewer: createPdfViewer(blobs),
  };
}
