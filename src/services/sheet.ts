import type { ComponentType } from 'react';

export interface PdfViewerProps {
  path: string;
  /** Shows this page alone, without gestures. Otherwise all pages scroll and zoom. */
  pageNumber?: number;
  onError(error: unknown): void;
}

export interface PdfDownload {
  url: string;
  headers: Record<string, string>;
  path: string;
  timeoutMs: number;
}

/** Every path is relative to the private directory. */
export interface SheetServices {
  /** The ISO 3166 code of the phone's region setting. */
  getRegionCode(): string | null;
  /** Rejects on a timeout or a status other than 200. `path` never holds a partial file. */
  downloadPdf(download: PdfDownload): Promise<void>;
  /** Opens the print dialog. Cancelling it is not an error. */
  printPdf(path: string): Promise<void>;
  /** Opens the share sheet. Cancelling it is not an error. */
  sharePdf(path: string): Promise<void>;
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
}
