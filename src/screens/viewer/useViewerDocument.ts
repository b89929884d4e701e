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
  /** 0 until the document has loaded. */
  pageCount: number;
  /** The view tries a password only at mount, so each attempt has its own key. */
  viewKey: number;
  viewProps: Pick<PdfViewProps, 'password' | 'onLoad' | 'onFailure'>;
  /** Settles when the view has tried `password`. */
  submitPassword(password: string): Promise<void>;
}

/** Tracks the loading of the device's PDF view, across password attempts. */
export function useViewerDocument(knownPassword: string | undefined): ViewerDocument {
  const [status, setStatus] = useState<ViewerDocument['status']>('loading');
  const [attempt, setAttempt] = useState<LoadAttempt>({
    attemptNumber: 0,
    password: knownPassword,
  });
  const [pageCount, setPageCount] = useState(0);

  return {
    status,
    pageCount,
    viewKey: attempt.attemptNumber,
    viewProps: {
      password: attempt.password,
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
