import type { Reader } from '../useReader';

export interface PageListProps {
  reader: Reader;
  currentPageIndex: number;
  /** `onClose` is called after it. */
  onSelect(pageIndex: number): void;
  onClose(): void;
}
