import type { WebViewHostHandle } from '../../device/webViewHost';
import { logError } from '../../utils/errorLog/errorLog';
import { Endpoint } from '../channel/Endpoint';
import { decodeError } from '../channel/errorCodec';
import { decodeMessage, encodeMessage } from '../channel/messageCodec';
import type { EditorEvent, EditorHostMethods, EditorMethods, EditorRequest } from './messages';
import type { FormatCommand } from './model/formatCommands';

const FLUSH_TIMEOUT_MS = 3000;

interface EditorListener {
  onReady(): void;
  onEvent(event: EditorEvent): void;
}

/** The app's side of the channel to the editor's WebView. */
export class EditorConnection {
  private host: WebViewHostHandle | null = null;
  private isReady = false;
  private listener: EditorListener | undefined;
  private endpoint = this.createEndpoint();

  readonly setHost = (host: WebViewHostHandle | null): void => {
    this.host = host;
  };

  receiveMessage(message: string, listener: EditorListener): void {
    this.listener = listener;
    this.endpoint.receiveMessage(decodeMessage(message));
  }

  /** Requests are dropped until a new WebView is ready. */
  handleCrash(): void {
    this.isReady = false;
    logError('editorCrash');
    this.endpoint.close(new Error('the web process ended'));
    this.endpoint = this.createEndpoint();
  }

  sendRequest(request: EditorRequest): void {
    if (this.isReady) this.endpoint.notify('handleRequest', request);
  }

  focusBody(): void {
    if (!this.isReady) return;
    // The WebView goes first: native focus alone would put the caret at the start of the note.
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

  /** Resolves when every edit made so far has been received, or the WebView cannot answer. */
  flushEdits(): Promise<void> {
    if (!this.isReady) return Promise.resolve();
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
      const settleFlush = (): void => {
        clearTimeout(timer);
        resolve();
      };
      this.endpoint.callMethod('flushEdits').then(settleFlush, settleFlush);
    });
  }

  private createEndpoint(): Endpoint<EditorHostMethods, EditorMethods> {
    return new Endpoint<EditorHostMethods, EditorMethods>({
      methods: {
        handleEvent: (event) => this.listener?.onEvent(event),
        reportError: (error) => logError('editorScript', decodeError(error)),
      },
      sendMessage: (message) => this.host?.postMessage(encodeMessage(message)),
      onReady: () => {
        this.isReady = true;
        this.listener?.onReady();
      },
    });
  }
}
