import { logError } from '../../utils/errorLog/errorLog';
import { Endpoint, type CallMethod } from '../channel/Endpoint';
import { decodeMessage, encodeMessage } from '../channel/messageCodec';
import { EngineError } from './EngineError';
import type { AppMethods, WebViewMethods } from './messages';

export interface WebViewOptions {
  html: string;
  onMessage(message: string): void;
  onCrash(): void;
}

export interface RunningWebView {
  /** Called only after the WebView has sent its first message. */
  postMessage(message: string): void;
  stop(): void;
}

/** Loads `options.html` in a browser engine. */
export type StartWebView = (options: WebViewOptions) => RunningWebView;

interface ConnectionOptions {
  startWebView: StartWebView;
  html: string;
  methods: AppMethods;
  isAppActive: boolean;
}

const START_TIMEOUT_SECONDS = 30;
const SILENCE_TIMEOUT_SECONDS = 120;

/** The app's side of one run of the hidden WebView, from its start to its failure or `close`. */
export class WebViewConnection {
  isClosed = false;

  private readonly endpoint: Endpoint<AppMethods, WebViewMethods>;
  private readonly webView: RunningWebView;
  /** Resolves when the WebView is ready or the connection is closed. */
  private readonly startup: Promise<void>;
  private endStartup: (() => void) | undefined;
  private isReady = false;
  private isAppActive: boolean;
  private wasInBackground = false;
  private pendingCallCount = 0;
  private silentSeconds = 0;
  private watchdog: ReturnType<typeof setInterval> | undefined;

  constructor({ startWebView, html, methods, isAppActive }: ConnectionOptions) {
    this.isAppActive = isAppActive;
    this.startup = new Promise((resolve) => {
      this.endStartup = resolve;
    });
    this.endpoint = new Endpoint({
      methods,
      sendMessage: (message) => this.webView.postMessage(encodeMessage(message)),
      onReady: () => {
        this.isReady = true;
        this.endStartup?.();
      },
    });
    this.webView = startWebView({
      html,
      onMessage: (message) => {
        this.silentSeconds = 0;
        this.endpoint.receiveMessage(decodeMessage(message));
      },
      onCrash: () => this.handleCrash(),
    });
  }

  /** Waits until the WebView is ready. Rejects with an `EngineError` if the WebView fails. */
  readonly callMethod: CallMethod<WebViewMethods> = (method, ...args) => {
    if (this.pendingCallCount++ === 0) this.startWatchdog();
    return this.startup
      .then(() => this.endpoint.callMethod(method, ...args))
      .finally(() => {
        if (--this.pendingCallCount === 0) clearInterval(this.watchdog);
      });
  };

  setAppActive(isAppActive: boolean): void {
    this.isAppActive = isAppActive;
    this.wasInBackground ||= !isAppActive;
  }

  /** Stops the WebView, and rejects the pending calls with `reason`. */
  close(reason: Error): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.endpoint.close(reason);
    this.endStartup?.();
    this.webView.stop();
  }

  /** The system ends a web process that exhausts memory, and any process of a background app. */
  private handleCrash(): void {
    if (this.pendingCallCount > 0) logError('engineCrash');
    if (!this.isReady) this.close(new EngineError('startFailed'));
    else this.close(new EngineError(this.wasInBackground ? 'interrupted' : 'crashed'));
  }

  // Counting ticks, unlike one long timer, leaves out the time that the WebView spends suspended.
  private startWatchdog(): void {
    this.silentSeconds = 0;
    this.wasInBackground = !this.isAppActive;
    this.watchdog = setInterval(() => {
      const timeoutSeconds = this.isReady ? SILENCE_TIMEOUT_SECONDS : START_TIMEOUT_SECONDS;
      if (!this.isAppActive || ++this.silentSeconds < timeoutSeconds) return;
      logError('engineTimeout');
      this.close(new EngineError(this.isReady ? 'unresponsive' : 'startFailed'));
    }, 1000);
  }
}
