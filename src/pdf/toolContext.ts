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
