import type { ReactNode } from 'react';

export function BrowserPdfView(): ReactNode {
  return null;
}
