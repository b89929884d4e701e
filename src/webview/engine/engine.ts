import type * as operations from '../../pdf/operations';
import type { OutputDescription, ToolContext } from '../../pdf/toolContext';
import type { ReopenableSink } from '../../utils/byteStreams';

type Operations = typeof operations;

export type OperationName = keyof Operations;

/** An operation's parameters without the trailing context, which the worker supplies. */
export type OperationArguments<Name extends OperationName> =
  Parameters<Operations[Name]> extends [...infer Leading, infer Last]
    ? ToolContext extends Last
      ? Leading
      : [...Leading, Last]
    : never;

export type OperationResult<Name extends OperationName> = Awaited<ReturnType<Operations[Name]>>;

export interface OperationOptions {
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Required by an operation that writes files. */
  createOutput?(description: OutputDescription): Promise<ReopenableSink>;
}

/** Runs the functions of `pdf/operations.ts` in the hidden WebView's worker, one at a time. */
export interface Engine {
  /** Rejects with `CancelledError` once `signal` is aborted. It writes nothing after it settles. */
  runOperation<Name extends OperationName>(
    name: Name,
    args: OperationArguments<Name>,
    options?: OperationOptions,
  ): Promise<OperationResult<Name>>;
}

/** `Engine.runOperation` with the options of one job. */
export type RunOperation = <Name extends OperationName>(
  name: Name,
  ...args: OperationArguments<Name>
) => Promise<OperationResult<Name>>;

export function bindOperationOptions(engine: Engine, options: OperationOptions): RunOperation {
  return (name, ...args) => engine.runOperation(name, args, options);
}
