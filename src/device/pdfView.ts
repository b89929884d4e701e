import type { Ref } from 'react';

export interface PdfViewHandle {
  /** `pageNumber` is 1-based and must be within the document. It is reported as the current page. */
  goToPage(pageNumber: number): void;
}

/** `password` covers both a missing and a wrong password: the native viewer reports them alike. */
export type PdfViewFailure = 'password' | 'unreadable';

/** `uri`, `password` and `initialPageNumber` are read once; remount to change them. */
export interface PdfViewProps {
  ref: Ref<PdfViewHandle>;
  uri: string;
  password: string | undefined;
  /** A number past the end means the last page. */
  initialPageNumber: number;
  onLoad(pageCount: number): void;
  onPageChange(pageNumber: number): void;
  onFailure(failure: PdfViewFailure): void;
  /** On a phone, also called for a tap on a link. */
  onTap(): void;
  /** The view itself follows a link to another page. */
  onExternalLink(address: string): void;
}
