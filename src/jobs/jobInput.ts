import type { ImageConverter } from '../device/device';
import type { FileSystem } from '../device/fileSystem';
import type { PdfInspection, Placeholder } from '../pdf/inspectPdf';
import type { Renderer } from '../pdf/renderer';
import type { FileReference } from '../storage/createFileReference';
import type { Engine } from '../webview/engine/engine';

export interface InputFacts {
  lock: PdfInspection['lock'];
  /** 1 for an image, and 0 while `lock` is `needsPassword`. */
  pageCount: number;
  isSigned?: boolean;
  hasOnlyUsageRights?: boolean;
  hasAttachments?: boolean;
  placeholder?: Placeholder;
  /** The engine cannot read the file, but the renderer can. */
  isRenderOnly?: boolean;
  encryptionKey?: Uint8Array;
}

/** An inspected input. It is kept in memory only, because it can hold a password. */
export interface JobInput extends FileReference, InputFacts {}

/** What reading and drawing an input needs from the platform. */
export interface InputServices {
  fileSystem: Pick<FileSystem, 'openSource' | 'deleteEntry'>;
  imageConverter: ImageConverter;
  engine: Engine;
  renderer: Renderer;
}

export type ImageServices = Pick<InputServices, 'fileSystem' | 'imageConverter'>;
