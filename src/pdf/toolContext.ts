import type { ByteSource, OutputSink } from '../utils/byteStreams';
import type { ProgressContext } from '../utils/progress';
import type { Renderer } from './renderer';

export interface PdfInput {
  name: string;
  source: ByteSource;
  password?: string;
  /** From `inspectPdf`. It replaces the key derivation, which takes seconds at revision 6. */
  encryptionKey?: Uint8Array;
}

/** What a tool needs from the job that runs it. */
export interface ToolContext extends ProgressContext {
  renderer: Renderer;
  /** Opens the next output file. */
  createOutput(): Promise<OutputSink>;
}

/** The part of `ToolContext` that work without the renderer needs. */
export type OutputContext = Omit<ToolContext, 'renderer'>;
