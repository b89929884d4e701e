import { RenderError } from '../../pdf/RenderError';
import { concatBytes, type ByteSource } from '../../utils/byteStreams';
import { decodeBase64, encodeBase64 } from './base64';
import type { HostMethods, PageMethods } from './messages';
import { loadAsset } from './pageResources';
import { RpcEndpoint } from './RpcEndpoint';

export interface PageOptions {
  html: string;
  onMessage(message: string): void;
  onCrash(): void;
}

export interface RunningPage {
  /** Called only after the page has sent its first message. */
  postMessage(message: string): void;
  stop(): void;
}

/** Loads `options.html` in a browser engine. */
export type StartPage = (options: PageOptions) => RunningPage;

const START_TIMEOUT_SECONDS = 30;
const REPLY_TIMEOUT_SECONDS = 120;

/** The host's side of one run of the page, from its start to its crash or `close`. */
export class PageConnection {
  /** The inputs that the page may read, by `sourceId`. */
  readonly sources = new Map<number, ByteSource>();
  isClosed = false;

  private readonly endpoint: RpcEndpoint<HostMethods, PageMethods>;
  private page: RunningPage | undefined;
  private outputChunks: Uint8Array[] = [];
  private resolveReady: (() => void) | undefined;
  private rejectPendingWait: ((error: RenderError) => void) | undefined;

  constructor() {
    this.endpoint = new RpcEndpoint<HostMethods, PageMethods>(
      (message) => this.page?.postMessage(message),
      {
        signalReady: async () => this.resolveReady?.(),
        readAsset: ({ kind, fileName }) => loadAsset(kind, fileName),
        readSource: async ({ sourceId, offset, length }) => {
          const source = this.sources.get(sourceId);
          if (!source) throw new Error(`source ${sourceId} was released`);
          return encodeBase64(await source.read(offset, length));
        },
        appendOutput: async ({ base64 }) => {
          this.outputChunks.push(decodeBase64(base64));
        },
      },
    );
  }

  /** Resolves once the page has signalled that it is ready. */
  async open(startPage: StartPage, html: string): Promise<void> {
    const ready = new Promise<void>((resolve) => {
      this.resolveReady = resolve;
    });
    this.page = startPage({
      html,
      onMessage: (message) => this.endpoint.receiveMessage(message),
      onCrash: () => this.close('the web process ended'),
    });
    await this.waitForPage(ready, START_TIMEOUT_SECONDS);
  }

  /** Resolves with the method's result and the bytes that it sent. Calls must not overlap. */
  async callMethod<Name extends keyof PageMethods>(
    method: Name,
    params: Parameters<PageMethods[Name]>[0],
  ): Promise<{ result: Awaited<ReturnType<PageMethods[Name]>>; bytes: Uint8Array }> {
    try {
      const reply = Promise.resolve(this.endpoint.callMethod(method, params));
      const result = await this.waitForPage(reply, REPLY_TIMEOUT_SECONDS);
      return { result, bytes: concatBytes(this.outputChunks) };
    } finally {
      this.outputChunks = [];
    }
  }

  /** Stops the page and rejects the pending call. */
  close(reason: string): void {
    this.isClosed = true;
    this.page?.stop();
    this.page = undefined;
    this.rejectPendingWait?.(new RenderError('rendererFailed', {}, { cause: new Error(reason) }));
  }

  private async waitForPage<Result>(
    reply: Promise<Result>,
    timeoutSeconds: number,
  ): Promise<Result> {
    if (this.isClosed) throw new RenderError('rendererFailed');
    // Counting ticks, unlike one long timer, leaves out the time that the app spends suspended.
    let elapsedSeconds = 0;
    const timer = setInterval(() => {
      if (++elapsedSeconds >= timeoutSeconds) this.close(`no reply within ${timeoutSeconds} s`);
    }, 1000);
    try {
      return await new Promise<Result>((resolve, reject) => {
        this.rejectPendingWait = reject;
        reply.then(resolve, (cause) => reject(new RenderError('rendererFailed', {}, { cause })));
      });
    } finally {
      clearInterval(timer);
    }
  }
}
