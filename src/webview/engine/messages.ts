// The methods of the three threads: the app's, the hidden WebView's main thread, and its worker.
import type { OutputDescription } from '../../pdf/toolContext';
import type { Base64SourceMethods, SourceHandle, SourceMethods } from '../channel/remoteSources';
import type { RecognitionProgressMethods, RecognitionWorkerMethods } from '../recognition/messages';
import type { RendererMethods } from '../renderer/messages';
import type { AssetPath } from './AssetReader';
import type { OperationName } from './engine';

export interface OperationRequest {
  operationId: number;
  name: OperationName;
  /** From `encodeArguments`. */
  args: unknown[];
}

/** New bytes in base64, or a range that the app copies from one of its own sources. */
export type OutputSegment = string | { sourceId: number; offset: number; length: number };

export type AppMethods = Base64SourceMethods & {
  openAsset(path: AssetPath): Promise<SourceHandle>;
  /** Calls a function among the operation's arguments. A long result comes as a handle. */
  callArgument(
    operationId: number,
    functionIndex: number,
    args: unknown[],
  ): Promise<Uint8Array | SourceHandle>;
  createOutput(operationId: number, description: OutputDescription): Promise<void>;
  /** Appends to the output that was created last. */
  writeOutput(operationId: number, segments: OutputSegment[]): Promise<void>;
  reopenOutput(operationId: number): Promise<SourceHandle>;
  reportProgress(operationId: number, fraction: number): void;
};

/** What the main thread offers the app. */
export type WebViewMethods = RendererMethods & {
  runOperation(request: OperationRequest): Promise<unknown>;
  startWorker(): Promise<void>;
  /** Ends the running operation, which then rejects. */
  restartWorker(): Promise<void>;
};

/** What the main thread offers the worker. */
export type WorkerHostMethods = RendererMethods & RecognitionWorkerMethods & AppMethods;

export type WorkerMethods = SourceMethods &
  RecognitionProgressMethods &
  Pick<WebViewMethods, 'runOperation'>;
