import type { WebViewHostHandle } from '../../device/webViewHost';
import type { EditorEvent, EditorRequest } from './messages';
import type { FormatCommand } from './model/formatCommands';

const FLUSH_TIMEOUT_MS = 3000;

/** The host's end of the message channel to the editor page. */
export class EditorConnection {
  private host: WebViewHostHandle | null = null;
  private isReady = false;
  private lastRequestId = 0;
  private readonly pendingFlushes = new Map<number, () => void>();

  readonly setHost = (host: WebViewHostHandle | null): void => {
    this.host = host;
  };

  receiveMessage(message: string): EditorEvent {
    const event = JSON.parse(message) as EditorEvent;
    if (event.type === 'ready') this.isReady = true;
    if (event.type === 'flushed') this.pendingFlushes.get(event.requestId)?.();
    return event;
  }

  /** Requests are dropped until a new page reports `ready`. */
  handleCrash(): void {
    this.isReady = false;
    this.pendingFlushes.forEach((settleFlush) => settleFlush());
  }

  sendRequest(request: EditorRequest): void {
    if (this.isReady) this.host?.postMessage(JSON.stringify(request));
  }

  focusBody(): void {
    if (!this.isReady) return;
    // The page goes first: native focus alone would put the caret at the start of the note.
    this.sendRequest({ type: 'setFocus', isFocused: true });
    this.host?.requestFocus();
  }

  blurBody(): void {
    this.sendRequest({ type: 'setFocus', isFocused: false });
  }

  applyFormat(command: FormatCommand): void {
    this.sendRequest({ type: 'applyFormat', command });
    this.focusBody();
  }

  /** Resolves when every edit made so far has been received, or the page cannot answer. */
  flushEdits(): Promise<void> {
    if (!this.isReady) return Promise.resolve();
    this.lastRequestId += 1;
    const requestId = this.lastRequestId;
    return new Promise((resolve) => {
      const settleFlush = (): void => {
        clearTimeout(timer);
        this.pendingFlushes.delete(requestId);
        resolve();
      };
      const timer = setTimeout(settleFlush, FLUSH_TIMEOUT_MS);
      this.pendingFlushes.set(requestId, settleFlush);
      this.sendRequest({ type: 'flushEdits', requestId });
    });
  }
}
