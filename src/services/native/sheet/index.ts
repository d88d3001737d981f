import { getLocales } from 'expo-localization';
import type { SheetServices } from '../../sheet';
import { downloadPdf, printPdf, sharePdf } from './pdfFiles';
import { PdfViewer } from './PdfViewer';

export function createSheetServices(): SheetServices {
  return {
    getRegionCode: () => getLocales()[0].regionCode,
    downloadPdf,
    printPdf,
    sharePdf,
    PdfViewer,
  };
}
