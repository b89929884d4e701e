import type { ByteSink, ByteSource } from '../utils/byteStreams';
import type { TimeSlicer } from '../utils/TimeSlicer';
import type { Renderer } from './renderer';

export interface PdfInput {
  name: string;
  source: ByteSource;
  password?: string;
  /** From `inspectPdf`. It replaces the key derivation, which takes seconds at revision 6. */
  encryptionKey?: Uint8Array;
}

/** What a tool needs from the job that runs it. */
export interface ToolContext {
  /** Carries the job's AbortSignal. */
  slicer: TimeSlicer;
  renderer: Renderer;
  /** `fraction` rises from 0 to 1 over the whole job. */
  reportProgress(fraction: number): void;
  /** Opens the next output file. */
  createOutput(): Promise<ByteSink>;
}

/** The part of `ToolContext` that work without the renderer needs. */
export type OutputContext = Omit<ToolContext, 'renderer'>;

/** The part of `ToolContext` that work without an output needs. */
export type ProgressContext = Pick<ToolContext, 'slicer' | 'reportProgress'>;

/** Returns a context for one phase, whose progress from 0 to 1 is reported as `start` to `end`. */
export function scaleProgress<Context extends ProgressContext>(
  context: Context,
  start: number,
  end: number,
): Context {
  return {
    ...context,
    reportProgress: (fraction) =>
      context.reportProgress(Math.min(end, start + (end - start) * fraction)),
  };
}
