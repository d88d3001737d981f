import 'pdfjs-dist/build/pdf.worker.mjs';
import { getDocument } from 'pdfjs-dist';

const RENDER_SCALE = 2;

/** Resolves to one PNG data URL per page. The worker module runs on the main thread. */
export async function renderPdfPages(pdf: Blob): Promise<string[]> {
  const pdfDocument = await getDocument(await pdf.arrayBuffer()).promise;
  const pageUrls: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber++) {
    const page = await pdfDocument.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
    pageUrls.push(canvas.toDataURL());
  }
  await pdfDocument.destroy();
  return pageUrls;
}
