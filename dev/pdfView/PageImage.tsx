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
      <img
        src={uri}
        alt={`Page ${pageIndex + 1}`}
        style={{
          ...IMAGE_STYLE,
          top: `${pageIndex * heightPercent}%`,
          height: `${heightPercent}%`,
        }}
      />
    )
  );
}

const IMAGE_STYLE = {
  position: 'absolute',
  width: '100%',
  padding: '4px 8px',
  boxSizing: 'border-box',
  objectFit: 'contain',
  filter: 'drop-shadow(0 0 1.5px rgba(0, 0, 0, 0.35))',
} as const;
