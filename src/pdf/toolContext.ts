import type { FileKind } from '../records/records';
import type { ByteSource, OutputSink } from '../utils/byteStreams';
import type { ProgressContext } from '../utils/progress';
import type { RecognizeImage } from './recognition/recognizer';
import type { Renderer } from './renderer';

export interface PdfInput {
  name: string;
  source: ByteSource;
  password?: string;
  /** From `inspectPdf`. It replaces the key derivation, which is slow by design. */
  encryptionKey?: Uint8Array;
  /** The output gets neither this input's password nor its restrictions. */
  dropsLock?: boolean;
}

/** The app names an output by the typed name and by these. */
export interface OutputDescription {
  /** Defaults to the tool's kind. */
  kind?: FileKind;
  partNumber?: number;
  pageNumber?: number;
  /** An intermediate result for `reopenOutput`, which is deleted when the job ends. */
  isTemporary?: boolean;
}

/** What a tool needs from the job that runs it. */
export interface ToolContext extends ProgressContext {
  renderer: Renderer;
  recognizeImage: RecognizeImage;
  /** Opens the next output file. The previous one must be complete. */
  createOutput(description?: OutputDescription): Promise<OutputSink>;
  /** Ends the output that was created last, and opens it for reading. */
  reopenOutput(): Promise<ByteSource>;
}

/** The part of `ToolContext` that work without the renderer needs. */
export type OutputContext = Pick<ToolContext, 'reportProgress' | 'createOutput'>;
