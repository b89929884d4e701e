import { PDFName, PDFNull, PDFStream, type PDFObject, type PDFRef } from 'pdf-lib/cjs';

import type { ByteSink } from '../../utils/byteStreams';
import { throwIfCancelled } from '../../utils/TimeSlicer';
import type { ProgressContext } from '../toolContext';
import { readStreamBytes } from './InputStream';
import type { PdfDocument } from './pdfDocument';
import { FileWriter } from './write/FileWriter';
import { ObjectSerializer } from './write/ObjectSerializer';

export interface WriteOptions {
  /** Objects to write instead of those in the context. `PDFNull` leaves an object out. */
  replacements?: ReadonlyMap<PDFRef, PDFObject>;
  /** Called for each stream just before it is written, so only one result is in memory. */
  transformStream?: (stream: PDFStream) => Promise<PDFStream>;
}

interface QueuedObject {
  objectNumber: number;
  object: PDFObject;
  ref?: PDFRef;
}

/** Streams the objects that are reachable from a document's trailer, without modifying them. */
export class PdfWriter {
  private readonly document: PdfDocument;
  private readonly context: ProgressContext;
  private readonly options: WriteOptions;
  private readonly file: FileWriter;
  private readonly serializer = new ObjectSerializer((ref) => this.getObjectNumber(ref));
  private readonly objectNumbers = new Map<PDFRef, number>();
  private queue: QueuedObject[] = [];

  constructor(
    document: PdfDocument,
    sink: ByteSink,
    context: ProgressContext,
    options: WriteOptions = {},
  ) {
    this.document = document;
    this.context = context;
    this.options = options;
    this.file = new FileWriter(document, sink, context.slicer);
  }

  /**
   * Writes an object and those that it references now, and deletes them from the document's
   * context to free their memory. References to them stay valid in this output.
   */
  async flushObject(ref: PDFRef): Promise<void> {
    this.getObjectNumber(ref);
    await this.writeQueue();
    for (const queued of this.queue) if (queued.ref) this.document.context.delete(queued.ref);
    this.queue = [];
  }

  /** Writes the remaining objects and the trailer. */
  async finish(): Promise<void> {
    const { context, catalogRef, info, fileId } = this.document;
    let trailerEntries = `/Root${this.serializer.serializeObject(catalogRef)}`;
    if (info) trailerEntries += `/Info ${this.enqueueObject(info)} 0 R`;
    if (fileId) trailerEntries += `/ID${this.serializer.serializeObject(fileId)}`;
    await this.writeQueue((writtenCount) =>
      this.context.reportProgress(Math.min(1, writtenCount / context.largestObjectNumber)),
    );
    await this.file.finish(trailerEntries);
    this.context.reportProgress(1);
  }

  /** Queues the object when it is first referenced. */
  private getObjectNumber(ref: PDFRef): number | undefined {
    let objectNumber = this.objectNumbers.get(ref);
    if (objectNumber === undefined) {
      const { context, catalogRef, catalog } = this.document;
      const object =
        this.options.replacements?.get(ref) ?? (ref === catalogRef ? catalog : context.lookup(ref));
      if (!object || object === PDFNull) return undefined;
      objectNumber = this.enqueueObject(object, ref);
      this.objectNumbers.set(ref, objectNumber);
    }
    return objectNumber;
  }

  private enqueueObject(object: PDFObject, ref?: PDFRef): number {
    const objectNumber = this.file.allocateObjectNumber();
    this.queue.push({ objectNumber, object, ref });
    return objectNumber;
  }

  private async writeQueue(onSliceEnd?: (writtenCount: number) => void): Promise<void> {
    const { file, queue, serializer } = this;
    const { slicer } = this.context;
    const { transformStream } = this.options;
    throwIfCancelled(slicer.signal);
    // Serializing an object appends the objects that it references to the queue.
    for (let index = 0; index < queue.length; index++) {
      const { objectNumber, object } = queue[index]!;
      if (object instanceof PDFStream) {
        const stream = transformStream ? await transformStream(object) : object;
        const bytes = await readStreamBytes(stream, slicer);
        file.addStream(
          objectNumber,
          serializer.serializeEntries(stream.dict, PDFName.Length),
          bytes,
        );
      } else {
        file.addObject(objectNumber, serializer.serializeObject(object));
      }
      if (file.needsFlush()) await file.flush();
      if (slicer.isSliceExpired()) {
        onSliceEnd?.(index + 1);
        await slicer.yieldToEventLoop();
      }
    }
  }
}
