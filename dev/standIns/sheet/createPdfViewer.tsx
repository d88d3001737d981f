import { type ComponentType, useEffect, useEffectEvent, useState } from 'react';
import type { PdfViewerProps } from '../../../src/services/sheet';
import type { BlobStore } from '../context';
import { readBlob } from '../fileStore';

export function createPdfViewer(blobs: BlobStore): ComponentType<PdfViewerProps> {
  async function loadPages(path: string): Promise<string[]> {
    const { renderPdfPages } = await import('./renderPdfPages');
    return renderPdfPages(await readBlob(blobs, path));
  }

  return function PdfViewer({ path, pageNumber, onError }) {
    const [pageUrls, setPageUrls] = useState<string[]>([]);
    const reportError = useEffectEvent(onError);
    useEffect(() => {
      loadPages(path).then(setPageUrls, (error) => reportError(error));
    }, [path]);

    const isScrollable = pageNumber === undefined;
    return (
      <div
        tabIndex={isScrollable ? 0 : undefined}
        style={{ display: 'grid', gap: 10, overflowY: isScrollable ? 'auto' : 'hidden' }}
      >
        {pageUrls.map(
          (url, index) =>
            (isScrollable || pageNumber === index + 1) && (
              <img key={index} src={url} alt={`Page ${index + 1}`} width="100%" />
            )
        )}
      </div>
    );
  };
}
