import type { Ref } from 'react';

export interface PdfViewHandle {
  /** `pageNumber` is 1-based and must be within the document. */
  goToPage(pageNumber: number): void;
}

/** `password` covers both a missing and a wrong password: the native viewer reports them alike. */
export type PdfViewFailure = 'password' | 'unreadable';

/** `uri` and `password` are read once; remount with a new `key` to change them. */
export interface PdfViewProps {
  ref: Ref<PdfViewHandle>;
  uri: string;
  password: string | undefined;
  onLoad(pageCount: number): void;
  onPageChange(pageNumber: number): void;
  onFailure(failure: PdfViewFailure): void;
}
