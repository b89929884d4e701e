export interface TextViewAppearance {
  fontSizePixels: number;
  colorScheme: 'light' | 'dark';
  /** Each becomes a CSS variable of the same name. */
  colors: Record<
    | 'page'
    | 'text'
    | 'secondaryText'
    | 'border'
    | 'warning'
    | 'warningTint'
    | 'accentFill'
    | 'onFill',
    string
  >;
  title: string;
  languageTag: string;
}

export interface TextViewPage {
  heading: string;
  text: string;
  /** Says why `text` is empty. */
  notice?: string;
}

export interface TextViewTarget {
  pageIndex: number;
  /** The offset in the page's text of the match to show as the active one. */
  matchStart?: number;
}

export interface Passage {
  text: string;
  firstPageIndex: number;
  lastPageIndex: number;
}

/** What the WebView offers the app. */
export type TextViewMethods = {
  setAppearance(appearance: TextViewAppearance): void;
  /** Marks every match of `query`. */
  setQuery(query: string): void;
  showTarget(target: TextViewTarget, pageCount: number): void;
  clearSelection(): void;
};

/** What the app offers the WebView. */
export type TextViewAppMethods = {
  /** Never rejects. */
  readPage(pageIndex: number): Promise<TextViewPage>;
  /** The user has scrolled to this page. */
  reportPage(pageIndex: number): void;
  reportSelection(passage: Passage | null): void;
  reportTap(): void;
};
