import { useState } from 'react';

import type { PdfViewFailure, PdfViewProps } from '../../device/pdfView';
import { PdfError } from '../../pdf/PdfError';

interface LoadAttempt {
  attemptNumber: number;
  password?: string;
  resolve?(): void;
  reject?(error: PdfError): void;
}

interface ViewerDocument {
  status: 'loading' | 'loaded' | PdfViewFailure;
  pageNumber: number;
  pageCount: number;
  /** The view tries a password only at mount, so each attempt has its own key. */
  viewKey: number;
  viewProps: Omit<PdfViewProps, 'ref' | 'uri'>;
  /** Settles when the view has tried `password`. */
  submitPassword(password: string): Promise<void>;
}

/** Tracks what the device's PDF view reports, across password attempts. */
export function useViewerDocument(): ViewerDocument {
  const [status, setStatus] = useState<ViewerDocument['status']>('loading');
  const [attempt, setAttempt] = useState<LoadAttempt>({ attemptNumber: 0 });
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState(0);

  return {
    status,
    pageNumber,
    pageCount,
    viewKey: attempt.attemptNumber,
    viewProps: {
      password: attempt.password,
      onPageChange: setPageNumber,
      onLoad(loadedPageCount) {
        setPageCount(loadedPageCount);
        setStatus('loaded');
        attempt.resolve?.();
      },
      onFailure(failure) {
        setStatus(failure);
        attempt.reject?.(new PdfError(failure === 'password' ? 'incorrectPassword' : 'unreadable'));
      },
    },
    submitPassword: (password) =>
      new Promise((resolve, reject) =>
        setAttempt({ attemptNumber: attempt.attemptNumber + 1, password, resolve, reject }),
      ),
  };
}
