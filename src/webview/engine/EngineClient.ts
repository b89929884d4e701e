import type { Device } from '../../device/device';
import type { Renderer } from '../../pdf/renderer';
import { readAsBase64 } from '../../utils/base64';
import { requireValue } from '../../utils/requireValue';
import { SerialQueue } from '../../utils/SerialQueue';
import { CancelledError, throwIfCancelled } from '../../utils/TimeSlicer';
import { SourceRegistry, type SourceHandle } from '../channel/remoteSources';
import { createRemoteRenderer } from '../renderer/createRemoteRenderer';
import { encodeArguments } from './argumentCodec';
import { AssetReader, type AssetPath } from './AssetReader';
import { CallScheduler, type CallPriority } from './CallScheduler';
import type {
  Engine,
  OperationArguments,
  OperationName,
  OperationOptions,
  OperationResult,
} from './engine';
import { EngineError } from './EngineError';
import type { AppMethods, WebViewMethods } from './messages';
import { OperationSession } from './OperationSession';
import { WebViewConnection, type StartWebView } from './WebViewConnection';

/** The app's entrance to the hidden WebView, which it starts on first use and after a failure. */
export class EngineClient implements Engine {
  readonly renderer: Renderer;
  /** Its calls wait while any other call is running or waiting. */
  readonly backgroundRenderer: Renderer;

  private readonly startWebView: StartWebView;
  private readonly assets: AssetReader;
  private readonly sources = new SourceRegistry();
  private readonly assetHandles = new Map<AssetPath, SourceHandle>();
  private readonly sessions = new Map<number, OperationSession>();
  private readonly scheduler = new CallScheduler();
  private readonly startQueue = new SerialQueue();
  private connection: WebViewConnection | undefined;
  private isAppActive = true;
  private nextOperationId = 1;

  constructor(startWebView: StartWebView, openAssetPack: Device['openAssetPack']) {
    this.startWebView = startWebView;
    this.assets = new AssetReader(openAssetPack);
    this.renderer = this.createRenderer('foreground');
    this.backgroundRenderer = this.createRenderer('background');
  }

  /** Starts the WebView and its worker ahead of the first operation. */
  async start(): Promise<void> {
    await (await this.getConnection()).callMethod('startWorker');
  }

  /** Stops the WebView and cancels the running calls. A later call starts it again. */
  stop(): Promise<void> {
    return this.startQueue.enqueue(async () =>
      this.connection?.close(new CancelledError('the client was stopped')),
    );
  }

  setAppActive(isAppActive: boolean): void {
    this.isAppActive = isAppActive;
    this.connection?.setAppActive(isAppActive);
  }

  async runOperation<Name extends OperationName>(
    name: Name,
    args: OperationArguments<Name>,
    options: OperationOptions = {},
  ): Promise<OperationResult<Name>> {
    const { signal } = options;
    const operationId = this.nextOperationId++;
    const session = new OperationSession(this.sources, options);
    const restartWorker = (): void => this.callIfRunning('restartWorker');
    const runInWorker = async (): Promise<unknown> => {
      const connection = await this.getConnection();
      throwIfCancelled(signal);
      signal?.addEventListener('abort', restartWorker);
      const request = { operationId, name, args: encodeArguments(args, session) };
      return connection
        .callMethod('runOperation', request)
        .finally(() => signal?.removeEventListener('abort', restartWorker));
    };

    this.sessions.set(operationId, session);
    try {
      const callOptions = { thread: 'worker', priority: 'foreground', signal } as const;
      return (await this.scheduler.scheduleCall(callOptions, runInWorker)) as OperationResult<Name>;
    } finally {
      this.sessions.delete(operationId);
      await session.close();
    }
  }

  private createRenderer(priority: CallPriority): Renderer {
    return createRemoteRenderer({
      sources: this.sources,
      runCall: (call, signal) =>
        this.scheduler.scheduleCall({ thread: 'main', priority, signal }, async () =>
          call((await this.getConnection()).callMethod),
        ),
      closeDocument: (sourceId) => this.callIfRunning('closeDocument', sourceId),
    });
  }

  /** For calls that only release something, which a failed WebView has done already. */
  private callIfRunning<Name extends keyof WebViewMethods>(
    method: Name,
    ...args: Parameters<WebViewMethods[Name]>
  ): void {
    this.connection?.callMethod(method, ...args).catch(() => undefined);
  }

  private getConnection(): Promise<WebViewConnection> {
    return this.startQueue.enqueue(async () => {
      if (this.connection && !this.connection.isClosed) return this.connection;
      const html = await this.readHtml();
      const { startWebView, isAppActive } = this;
      const methods = this.createAppMethods();
      this.connection = new WebViewConnection({ startWebView, html, methods, isAppActive });
      return this.connection;
    });
  }

  private async readHtml(): Promise<string> {
    try {
      const source = await this.assets.openAsset('scripts/main.html');
      // The file is ASCII. Both steps are native, whereas Expo's TextDecoder would block the thread.
      return atob(await readAsBase64(source, 0, source.size));
    } catch (cause) {
      throw new EngineError('startFailed', {}, { cause });
    }
  }

  private async openAsset(path: AssetPath): Promise<SourceHandle> {
    const source = await this.assets.openAsset(path);
    const handle = this.assetHandles.get(path) ?? this.sources.registerSource(source);
    this.assetHandles.set(path, handle);
    return handle;
  }

  private createAppMethods(): AppMethods {
    const getSession = (id: number): OperationSession =>
      requireValue(this.sessions.get(id), `operation ${id}`);
    return {
      readSourceAsBase64: this.sources.readSourceAsBase64,
      openAsset: (path) => this.openAsset(path),
      callArgument: (id, functionIndex, args) => getSession(id).callArgument(functionIndex, args),
      createOutput: (id, description) => getSession(id).createOutput(description),
      writeOutput: (id, segments) => getSession(id).writeOutput(segments),
      reopenOutput: (id) => getSession(id).reopenOutput(),
      reportProgress: (id, fraction) => this.sessions.get(id)?.reportProgress(fraction),
    };
  }
}
