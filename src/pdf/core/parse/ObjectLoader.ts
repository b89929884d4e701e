import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib/cjs';

import { isMalformedPdfError, PdfError } from '../../PdfError';
import { decodeStream } from '../decodeStream';
import type { ObjectDecryptor } from '../decrypt/ObjectDecryptor';
import { getNumber } from '../pdfObjects';
import type { FileParser } from './FileParser';
import { ObjectParser } from './ObjectParser';
import type { UncompressedEntry, Xref, XrefEntry } from './readXref';

interface ObjectStream {
  parser: ObjectParser;
  offsetsByNumber: Map<number, number>;
}

const OBJECT_STREAM_KEYS = ['N', 'First', 'Filter', 'DecodeParms'].map((key) => PDFName.of(key));

/** Parses a file's indirect objects into its context, on demand or all at once. */
export class ObjectLoader {
  readonly context: PDFContext;
  readonly trailer: PDFDict;
  /** The objects that the file lists but that could not be parsed. */
  readonly malformedRefs = new Set<PDFRef>();
  /** Applies to the objects that are loaded after it is set. */
  decryptor: ObjectDecryptor | undefined;
  private readonly parser: FileParser;
  private readonly entries: Map<number, XrefEntry>;
  /** In file order, each with the offset of the next object. */
  private readonly limitsByEntry = new Map<UncompressedEntry, number>();
  private readonly objectStreamNumbers = new Set<number>();
  private readonly objectStreamCache = new Map<number, ObjectStream | undefined>();

  constructor(parser: FileParser, { entries, trailer }: Xref) {
    this.context = parser.refs.context;
    this.trailer = trailer;
    this.parser = parser;
    this.entries = entries;
    const uncompressedEntries: UncompressedEntry[] = [];
    entries.forEach((entry) => {
      if (entry.type === 'uncompressed') uncompressedEntries.push(entry);
      if (entry.type === 'compressed') this.objectStreamNumbers.add(entry.objectStreamNumber);
    });
    uncompressedEntries.sort((first, second) => first.offset - second.offset);
    uncompressedEntries.forEach((entry, index) => {
      const limit = uncompressedEntries[index + 1]?.offset ?? parser.file.source.size;
      this.limitsByEntry.set(entry, limit);
    });
  }

  hasObjectStreams(): boolean {
    return this.objectStreamNumbers.size > 0;
  }

  getRefs(): PDFRef[] {
    return this.parser.refs.getRefs();
  }

  /** Adds the objects of an object stream that a scan found, unless they are redefined after it. */
  async indexObjectStream({ objectNumber, offset }: UncompressedEntry): Promise<void> {
    const objectStream = await this.openObjectStream(objectNumber);
    // Its objects are unknown, so older definitions of them would pass for the current ones.
    if (!objectStream) throw new PdfError('unreadable', { reason: 'malformed object stream' });
    this.objectStreamNumbers.add(objectNumber);
    for (const memberNumber of objectStream.offsetsByNumber.keys()) {
      const entry = this.entries.get(memberNumber);
      if (entry?.type === 'uncompressed' && entry.offset >= offset) continue;
      this.entries.set(memberNumber, { type: 'compressed', objectStreamNumber: objectNumber });
    }
  }

  /** Resolves with `value` itself, or with the object that it refers to. */
  async loadObject(value: PDFObject | undefined): Promise<PDFObject | undefined> {
    const { slicer } = this.parser;
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    return value instanceof PDFRef ? this.loadRef(value, true) : value;
  }

  /** Loads every object that is reachable from `root`. */
  async loadObjectGraph(root: PDFObject | undefined): Promise<void> {
    const values = new Set([root]);
    for (const value of values) {
      const object = await this.loadObject(value);
      if (object instanceof PDFDict) object.values().forEach((child) => values.add(child));
      if (object instanceof PDFArray) object.asArray().forEach((child) => values.add(child));
    }
  }

  /** Loads in file order, so that the reads are sequential. */
  async loadAllObjects(reportProgress: (fraction: number) => void): Promise<void> {
    const { refs, slicer } = this.parser;
    let loadedCount = 0;
    const finishSlice = (): Promise<void> => {
      reportProgress(Math.min(1, loadedCount / this.entries.size));
      return slicer.yieldToEventLoop();
    };

    for (const entry of this.limitsByEntry.keys()) {
      const ref = refs.getRef(entry.objectNumber, entry.generation);
      const isCurrent = this.entries.get(entry.objectNumber) === entry;
      if (isCurrent && !this.context.lookup(ref)) await this.loadUncompressed(ref, entry, true);
      loadedCount++;
      if (slicer.isSliceExpired()) await finishSlice();
    }
    for (const [objectNumber, entry] of this.entries) {
      if (entry.type !== 'compressed') continue;
      const objectStream =
        this.objectStreamCache.get(entry.objectStreamNumber) ??
        (await this.openObjectStream(entry.objectStreamNumber));
      const ref = refs.getRef(objectNumber, 0);
      if (!this.context.lookup(ref)) this.loadCompressed(ref, objectNumber, objectStream);
      loadedCount++;
      if (slicer.isSliceExpired()) await finishSlice();
    }
    this.objectStreamCache.clear();
  }

  private async loadRef(ref: PDFRef, followsLength: boolean): Promise<PDFObject | undefined> {
    const id = this.parser.refs.getObjectId(ref);
    if (id && !this.context.lookup(ref) && !this.malformedRefs.has(ref)) {
      const entry = this.entries.get(id.objectNumber);
      if (entry?.type === 'uncompressed' && entry.generation === id.generation) {
        await this.loadUncompressed(ref, entry, followsLength);
      } else if (entry?.type === 'compressed' && id.generation === 0) {
        const objectStream = await this.openObjectStream(entry.objectStreamNumber);
        this.loadCompressed(ref, id.objectNumber, objectStream);
      }
    }
    return this.context.lookup(ref);
  }

  // A /Length is a number, so it has no /Length to follow. That also rules out cycles.
  private readonly loadLength = (ref: PDFRef): Promise<PDFObject | undefined> =>
    this.loadRef(ref, false);

  private async loadUncompressed(
    ref: PDFRef,
    entry: UncompressedEntry,
    followsLength: boolean,
  ): Promise<void> {
    const limit = this.limitsByEntry.get(entry)!;
    const resolveLength = followsLength ? this.loadLength : undefined;
    const parsed = await this.parser.readIndirectObject(entry.offset, limit, resolveLength);
    if (parsed?.objectNumber !== entry.objectNumber || parsed.generation !== entry.generation) {
      const reason = `object ${entry.objectNumber} is not at offset ${entry.offset}`;
      throw new PdfError('unreadable', { reason });
    }
    const { object } = parsed;
    this.storeObject(ref, object && (this.decryptor?.decryptObject(object, entry) ?? object));
  }

  /** The object stream was decrypted as a whole, so the strings in it are already plaintext. */
  private loadCompressed(
    ref: PDFRef,
    objectNumber: number,
    stream: ObjectStream | undefined,
  ): void {
    const offset = stream?.offsetsByNumber.get(objectNumber);
    if (!stream || offset === undefined) return this.storeObject(ref, undefined);
    stream.parser.setOffset(offset);
    this.storeObject(ref, stream.parser.readObject());
  }

  private storeObject(ref: PDFRef, object: PDFObject | undefined): void {
    if (object) this.context.assign(ref, object);
    else this.malformedRefs.add(ref);
  }

  /** Resolves with undefined if the object stream is malformed. */
  private async openObjectStream(objectNumber: number): Promise<ObjectStream | undefined> {
    if (!this.objectStreamCache.has(objectNumber)) {
      // Set first, because a malformed stream can have its /Length inside itself.
      this.objectStreamCache.set(objectNumber, undefined);
      const stream = await this.loadRef(this.parser.refs.getRef(objectNumber, 0), true);
      if (stream instanceof PDFStream) {
        for (const key of OBJECT_STREAM_KEYS) await this.loadObjectGraph(stream.dict.get(key));
        this.objectStreamCache.set(objectNumber, await this.decodeObjectStream(stream));
      }
    }
    return this.objectStreamCache.get(objectNumber);
  }

  private async decodeObjectStream(stream: PDFStream): Promise<ObjectStream | undefined> {
    const { refs, slicer } = this.parser;
    let parser: ObjectParser;
    try {
      parser = new ObjectParser(await decodeStream(stream, slicer), refs);
    } catch (error) {
      if (isMalformedPdfError(error)) return undefined;
      throw error;
    }
    const firstOffset = getNumber(stream.dict, 'First') ?? 0;
    const objectCount = getNumber(stream.dict, 'N') ?? 0;
    const offsetsByNumber = new Map<number, number>();
    for (let index = 0; index < objectCount; index++) {
      const objectNumber = parser.readUnsignedInteger();
      const offset = parser.readUnsignedInteger();
      if (objectNumber === undefined || offset === undefined) break;
      offsetsByNumber.set(objectNumber, firstOffset + offset);
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    }
    return { parser, offsetsByNumber };
  }
}
