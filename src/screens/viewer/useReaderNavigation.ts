import { useState, type RefObject } from 'react';

import type { PdfViewHandle } from '../../device/pdfView';
import type { DocumentSearch } from '../../jobs/reader/DocumentSearch';
import type { TextViewTarget } from '../../webview/textView/messages';

export interface ReaderNavigation {
  pageIndex: number;
  /** Defined while the text view covers the pages. */
  textTarget: TextViewTarget | undefined;
  /** Records the page that the user has scrolled to. */
  setPageIndex(pageIndex: number): void;
  goToPage(pageIndex: number): void;
  goToMatch(matchIndex: number): void;
  toggleTextView(): void;
}

/** Keeps one current page across the PDF view and the text view. */
export function useReaderNavigation(
  viewRef: RefObject<PdfViewHandle | null>,
  search: DocumentSearch,
): ReaderNavigation {
  const [pageIndex, setPageIndex] = useState(0);
  const [textTarget, setTextTarget] = useState<TextViewTarget>();

  function goToTarget(target: TextViewTarget): void {
    setPageIndex(target.pageIndex);
    if (textTarget) setTextTarget(target);
    else viewRef.current?.goToPage(target.pageIndex + 1);
  }

  function goToMatch(matchIndex: number): void {
    const match = search.getState().matches[matchIndex];
    if (!match) return;
    search.updateState({ activeIndex: matchIndex });
    goToTarget({ pageIndex: match.pageIndex, matchStart: match.start });
  }

  function toggleTextView(): void {
    if (textTarget) {
      setTextTarget(undefined);
      viewRef.current?.goToPage(pageIndex + 1);
      return;
    }
    const match = search.getActiveMatch();
    setTextTarget({
      pageIndex,
      matchStart: match?.pageIndex === pageIndex ? match.start : undefined,
    });
  }

  return {
    pageIndex,
    textTarget,
    setPageIndex,
    goToPage: (targetIndex) => goToTarget({ pageIndex: targetIndex }),
    goToMatch,
    toggleTextView,
  };
}
