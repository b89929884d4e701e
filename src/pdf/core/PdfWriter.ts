import { PDFName, PDFNull, PDFStream, type PDFObject, type PDFRef } from 'pdf-lib/cjs';

import type { OutputSink } from '../../utils/byteStreams';
import { createProgressCounter, type ProgressContext } from '../../utils/progress';
import { getStreamData } from './InputStream';
import type { PdfDocument } from './pdfDocument';
import { RefMap } from './RefMap';
import { FileWriter } from './write/FileWriter';
import { serializeEntries, serializeObject } from './write/serializeObject';

export interface WriteOptions {
  /** Objects to write instead of those in the context. `PDFNull` leaves out any but a page or the catalog. */
  replacements?: ReadonlyMap<PDFRef, PDFObject>;
  /** Called for each stream just before it is written, so only one result is in memory. */
  transformStream?: (stream: PDFStream) => Promise<PDFStream>;
}

interface PendingObject {
  objectNumber: number;
  /** Undefined if the context defers `ref`. It is then parsed only while it is written. */
  object: PDFObject | undefined;
  ref?: PDFRef;
}

/** Streams the objects that are reachable from a document's trailer, without modifying them. */
export class PdfWriter {
  private readonly document: PdfDocument;
  private readonly context: ProgressContext;
  private readonly options: WriteOptions;
  private readonly file: FileWriter;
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
    this.document = document;
    this.context = context;
    this.options = options;
    this.file = new FileWriter(document, sink);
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
    // In a damaged file, what a tool left out as an annotation can really be a page or the catalog.
    this.requiredObjects.set(catalogRef, catalog);
    for (const { ref, dict } of pages) {
      this.requiredObjects.set(ref, dict);
    }

    let trailerEntries = `/Root${serializeObject(catalogRef, this.getObjectNumber)}`;
    if (info) trailerEntries += `/Info ${this.addPendingObject(info)} 0 R`;
    if (fileId) trailerEntries += `/ID${serializeObject(fileId, this.getObjectNumber)}`;
    await this.writePendingObjects(
      createProgressCounter(context.largestObjectNumber, this.context.reportProgress),
    );
    await this.file.finish(trailerEntries);
    this.context.reportProgress(1);
  }

  /** Schedules the object when it is first referenced. */
  private readonly getObjectNumber = (ref: PDFRef): number | undefined => {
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
  };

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
      const { objectNumber, object: loadedObject, ref } = stack.pop()!;
      const object = loadedObject ?? this.document.context.peekObject(ref!) ?? PDFNull;
      if (object instanceof PDFStream) {
        await this.writeStream(objectNumber, object);
      } else {
        file.addObject(objectNumber, serializeObject(object, this.getObjectNumber));
      }
      onWritten(ref);
      if (file.needsFlush()) await file.flush();
    }
  }

  private async writeStream(objectNumber: number, original: PDFStream): Promise<void> {
    const { transformStream } = this.options;
    const stream = transformStream ? await transformStream(original) : original;
    const data = await getStreamData(stream);
    const entries = serializeEntries(stream.dict, this.getObjectNumber, PDFName.Length);
    this.file.addStream(objectNumber, entries, data);
  }
}
