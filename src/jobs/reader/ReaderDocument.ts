import type { RendererDocument } from '../../pdf/renderer';

// About 3,000 pages of a book. The text of further pages is read again each time.
const MAX_CACHED_TEXT_LENGTH = 10_000_000;

/** The PDF in the viewer as the renderer sees it. It opens on first use; its text stays in memory. */
export class ReaderDocument {
  private readonly openDocument: () => Promise<RendererDocument>;
  private readonly pageTexts = new Map<number, string>();
  private cachedTextLength = 0;
  private pendingDocument: Promise<RendererDocument> | undefined;

  constructor(openDocument: () => Promise<RendererDocument>) {
    this.openDocument = openDocument;
  }

  getDocument(): Promise<RendererDocument> {
    this.pendingDocument ??= this.openDocument().catch((error: unknown) => {
      // The hidden WebView restarts after a crash, so a later call may succeed.
      this.pendingDocument = undefined;
      throw error;
    });
    return this.pendingDocument;
  }

  async readPageText(pageIndex: number): Promise<string> {
    const cachedText = this.pageTexts.get(pageIndex);
    if (cachedText !== undefined) return cachedText;
    const { text } = await (await this.getDocument()).readPageText(pageIndex);
    if (this.cachedTextLength < MAX_CACHED_TEXT_LENGTH) {
      this.pageTexts.set(pageIndex, text);
      this.cachedTextLength += text.length;
    }
    return text;
  }

  close(): void {
    // A document that failed to open has nothing to close.
    this.pendingDocument?.then((document) => document.close()).catch(() => undefined);
    this.pendingDocument = undefined;
  }
}
