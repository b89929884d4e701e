import { useEffect, useState, type ReactNode } from 'react';

import type { RendererDocument } from '../../src/pdf/renderer';

interface PageImageProps {
  pdf: RendererDocument;
  pageIndex: number;
}

const MAX_EDGE_PIXELS = 1600;

/** One page, positioned in its equal share of the document's height. */
export function PageImage({ pdf, pageIndex }: PageImageProps): ReactNode {
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    const controller = new AbortController();
    pdf.renderThumbnail(pageIndex, MAX_EDGE_PIXELS, controller.signal).then(
      (image) => setUri(image.uri),
      (error: unknown) => controller.signal.aborted || console.error(error),
    );
    return () => controller.abort();
  }, [pdf, pageIndex]);

  const heightPercent = 100 / pdf.pageCount;
  return (
    uri && (
      <div
        style={{ ...SLOT_STYLE, top: `${pageIndex * heightPercent}%`, height: `${heightPercent}%` }}
      >
        <img
          src={uri}
          alt={`Page ${pageIndex + 1}`}
          data-page-index={pageIndex}
          style={IMAGE_STYLE}
        />
      </div>
    )
  );
}

const SLOT_STYLE = {
  position: 'absolute',
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  width: '100%',
  padding: '4px 8px',
  boxSizing: 'border-box',
} as const;
const IMAGE_STYLE = {
  maxWidth: '100%',
  maxHeight: '100%',
  boxShadow: '0 0 3px rgba(0, 0, 0, 0.35)',
};
