import { PDFName, PDFNull, PDFRef, PDFStream, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import type { OutputSink } from '../../utils/byteStreams';
import { createProgressCounter, type ProgressContext } from '../../utils/progress';
import { createEncryptor } from './encryption/createEncryptor';
import { declareEncryption } from './encryption/declareEncryption';
import { takeCryptFilter } from './encryption/exemptions';
import { deflateBytes, deflateThoroughly } from './flate';
import { getStreamParts, readStreamBytes } from './InputStream';
import type { PdfDocument } from './pdfDocument';
import { getDict } from './pdfObjects';
import { RefMap } from './RefMap';
import { FileWriter } from './write/FileWriter';
import { serializeEntries, serializeObject, type SerializeOptions } from './write/serializeObject';

/** Objects to write instead of those in the context. `PDFNull` leaves out any but the page tree and the catalog. */
export type Replacements = Pick<ReadonlyMap<PDFRef, PDFObject>, 'get'>;

export interface WriteOptions {
  replacements?: Replacements;
  /** Spends several times as long on packing the objects. */
  minimizesSize?: boolean;
  /** Called for each stream just before it is written, so only one result is in memory. */
  transformStream?: (stream: PDFStream) => Promise<PDFStream>;
}

interface PendingObject {
  objectNumber: number;
  /** Undefined if the context defers `ref`. Its text is then copied, unparsed. */
  object: PDFObject | undefined;
  ref?: PDFRef;
}

/**
 * Streams the objects that are reachable from a document's trailer, without modifying them. The
 * output is encrypted if the document has a lock.
 */
export class PdfWriter {
  private readonly document: PdfDocument;
  private readonly context: ProgressContext;
  private readonly options: WriteOptions;
  private readonly file: FileWriter;
  /** For the trailer, and for the members of an object stream, which is encrypted as a whole. */
  private readonly plaintextOptions: SerializeOptions;
  private readonly serializeOptions: SerializeOptions;
  private readonly objectNumbers = new RefMap<number>();
  private readonly requiredObjects = new Map<PDFRef, PDFObject>();
  /** Those that the last serialized object was the first to reference. */
  private readonly pendingObjects: PendingObject[] = [];

  constructor(
    document: PdfDocument,
    sink: OutputSink,
    context: ProgressContext,
    options: WriteOptions = {},
  ) {
    const encryptor = document.lock && createEncryptor(document.lock);
    this.document = encryptor ? declareEncryption(document) : document;
    this.context = context;
    this.options = options;
    this.file = new FileWriter(this.document, sink, {
      encryptor,
      deflate: options.minimizesSize ? deflateThoroughly : deflateBytes,
    });
    this.plaintextOptions = { getObjectNumber: (ref) => this.getObjectNumber(ref) };
    this.serializeOptions = { ...this.plaintextOptions, encryptor };
  }

  /**
   * Writes an object and those that it references now, and deletes them from the document's
   * context to free their memory. References to them stay valid in this output.
   */
  async flushObject(ref: PDFRef): Promise<void> {
    this.getObjectNumber(ref);
    await this.writePendingObjects((writtenRef) => {
      if (writtenRef) this.document.context.delete(writtenRef);
    });
  }

  /** Writes the remaining objects and the trailer. */
  async finish(): Promise<void> {
    const { context, catalogRef, catalog, info, fileId, pages } = this.document;
    // In a damaged file, what a tool left out as an annotation can really be one of these.
    this.requiredObjects.set(catalogRef, catalog);
    for (const { ref, dict } of pages) {
      this.requiredObjects.set(ref, dict);
      this.requireAncestors(dict);
    }

    let trailerEntries = `/Root${serializeObject(catalogRef, this.plaintextOptions)}`;
    if (info) trailerEntries += `/Info ${this.addPendingObject(info)} 0 R`;
    if (fileId) trailerEntries += `/ID${serializeObject(fileId, this.plaintextOptions)}`;
    const { encryptor } = this.serializeOptions;
    if (encryptor) {
      const objectNumber = this.file.allocateObjectNumber();
      this.file.addUncompressedObject(objectNumber, encryptor.dictText);
      trailerEntries += `/Encrypt ${objectNumber} 0 R`;
    }
    await this.writePendingObjects(
      createProgressCounter(context.largestObjectNumber, this.context.reportProgress),
    );
    await this.file.finish(trailerEntries);
    this.context.reportProgress(1);
  }

  private requireAncestors(node: PDFDict): void {
    const parentRef = node.get(PDFName.Parent);
    const parent = getDict(node, 'Parent');
    if (!parent || !(parentRef instanceof PDFRef) || this.requiredObjects.has(parentRef)) return;
    this.requiredObjects.set(parentRef, parent);
    this.requireAncestors(parent);
  }

  /** Schedules the object when it is first referenced. */
  private getObjectNumber(ref: PDFRef): number | undefined {
    let objectNumber = this.objectNumbers.get(ref);
    if (objectNumber === undefined) {
      const { context } = this.document;
      const isDeferred = context.isDeferred(ref);
      const object =
        this.requiredObjects.get(ref) ??
        this.options.replacements?.get(ref) ??
        (isDeferred ? undefined : context.lookup(ref));
      if (object === PDFNull || (!object && !isDeferred)) return undefined;
      objectNumber = this.addPendingObject(object, ref);
      this.objectNumbers.set(ref, objectNumber);
    }
    return objectNumber;
  }

  private addPendingObject(object: PDFObject | undefined, ref?: PDFRef): number {
    const objectNumber = this.file.allocateObjectNumber();
    this.pendingObjects.push({ objectNumber, object, ref });
    return objectNumber;
  }

  /**
   * Writes depth first, so that a page is followed by its content. Progress is then even, and a
   * viewer finds a page in one part of the file.
   */
  private async writePendingObjects(onWritten: (ref: PDFRef | undefined) => void): Promise<void> {
    const { file, pendingObjects } = this;
    const stack: PendingObject[] = [];
    while (pendingObjects.length + stack.length > 0) {
      while (pendingObjects.length > 0) stack.push(pendingObjects.pop()!);
      const { objectNumber, object, ref } = stack.pop()!;
      if (object instanceof PDFStream) await this.writeStream(objectNumber, object);
      else this.writeObject(objectNumber, object, ref);
      onWritten(ref);
      if (file.needsFlush()) await file.flush();
    }
  }

  private writeObject(objectNumber: number, object: PDFObject | undefined, ref?: PDFRef): void {
    const { context, usesObjectStreams, lock, catalog } = this.document;
    // Some versions of Adobe Reader cannot open an encrypted file whose catalog is compressed.
    const isCompressed = usesObjectStreams && !(lock && object === catalog);
    const options = isCompressed ? this.plaintextOptions : this.serializeOptions;
    const body = isCompressed ? this.file.beginCompressedObject(objectNumber) : undefined;
    if (body && !object && context.copyDeferredObject(ref!, body, options.getObjectNumber)) return;
    const text = serializeObject(object ?? context.peekObject(ref!) ?? PDFNull, options);
    if (body) body.appendText(text);
    else this.file.addUncompressedObject(objectNumber, text);
  }

  private async writeStream(objectNumber: number, original: PDFStream): Promise<void> {
    const { transformStream } = this.options;
    const stream = transformStream ? await transformStream(original) : original;
    const { encryptor } = this.serializeOptions;
    const parts = encryptor
      ? [encryptor.encryptBytes(await readStreamBytes(stream))]
      : await getStreamParts(stream);
    const dict = encryptor ? stream.dict.clone() : stream.dict;
    // One that is left in an unencrypted input would mark the ciphertext as plaintext.
    if (encryptor) takeCryptFilter(dict);
    const entries = serializeEntries(dict, this.serializeOptions, PDFName.Length);
    this.file.addStream(objectNumber, entries, parts);
  }
}
