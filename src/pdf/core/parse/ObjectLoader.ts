import { PDFArray, PDFDict, PDFName, PDFRef, PDFStream, type PDFObject } from 'pdf-lib/cjs';

import { MIN_JUMP_LENGTH } from '../../../utils/BufferedSource';
import { createProgressCounter } from '../../../utils/progress';
import { PdfError } from '../../PdfError';
import type { ObjectDecryptor } from '../encryption/ObjectDecryptor';
import type { LazyContext } from '../LazyContext';
import type { FileParser } from './FileParser';
import type { FileLayout } from './getFileLayout';
import type { NumberMap } from './NumberMap';
import { ObjectStream } from './ObjectStream';
import type { UncompressedEntry, Xref, XrefEntry } from './readXref';

// Longer than `endstream` and `endobj` with their whitespace.
const OBJECT_END_LENGTH = 64;
const OBJECT_STREAM_KEYS = ['N', 'First', 'Filter', 'DecodeParms'].map((key) => PDFName.of(key));

/** Parses a file's indirect objects into its context, on demand or all at once. */
export class ObjectLoader {
  readonly context: LazyContext;
  readonly trailer: PDFDict;
  /** Applies to the objects that are loaded after it is set. */
  decryptor: ObjectDecryptor | undefined;
  private readonly parser: FileParser;
  private readonly entries: NumberMap<XrefEntry>;
  private readonly layout: FileLayout;
  private readonly malformedRefs = new Set<PDFRef>();
  private readonly objectStreamCache = new Map<number, ObjectStream | undefined>();

  constructor(parser: FileParser, { entries, trailer }: Xref, layout: FileLayout) {
    this.context = parser.refs.context;
    this.trailer = trailer;
    this.parser = parser;
    this.entries = entries;
    this.layout = layout;
  }

  hasObjectStreams(): boolean {
    return this.layout.membersByStream.size > 0;
  }

  /** Whether the file lists the object, but it could not be parsed. */
  isMalformed(ref: PDFRef): boolean {
    return (
      !this.context.lookup(ref) && (this.malformedRefs.has(ref) || this.context.isDeferred(ref))
    );
  }

  /** An object in an object stream is not known to be malformed until it is looked up. */
  mayHaveMalformedObjects(): boolean {
    return this.malformedRefs.size > 0 || this.hasObjectStreams();
  }

  getRefs(): PDFRef[] {
    return this.parser.refs.getRefs();
  }

  /** Adds the objects of an object stream that a scan found, unless they are redefined after it. */
  async indexObjectStream({ objectNumber, offset }: UncompressedEntry): Promise<void> {
    const objectStream = await this.openObjectStream(objectNumber);
    // Its objects are unknown, so older definitions of them would pass for the current ones.
    if (!objectStream) throw new PdfError('unreadable', { reason: 'malformed object stream' });
    const members = objectStream.objectNumbers;
    this.layout.membersByStream.set(objectNumber, members);
    for (const memberNumber of members) {
      const entry = this.entries.get(memberNumber);
      if (entry?.type === 'uncompressed' && entry.offset >= offset) continue;
      this.entries.set(memberNumber, { type: 'compressed', objectStreamNumber: objectNumber });
    }
    this.objectStreamCache.delete(objectNumber);
  }

  /** Resolves with `value` itself, or with the object that it refers to. */
  async loadObject(value: PDFObject | undefined): Promise<PDFObject | undefined> {
    return value instanceof PDFRef ? this.loadRef(value, true) : value;
  }

  /** Loads every object that is reachable from `root`. */
  async loadObjectGraph(root: PDFObject | undefined): Promise<void> {
    const values = new Set([root]);
    for (const value of values) {
      const object = await this.loadObject(value);
      if (object instanceof PDFDict) object.forEach((child) => values.add(child));
      if (object instanceof PDFArray) object.asArray().forEach((child) => values.add(child));
    }
  }

  /** Loads in file order, so that the reads are sequential. Compressed objects are deferred. */
  async loadAllObjects(reportProgress: (fraction: number) => void): Promise<void> {
    const { refs } = this.parser;
    const advanceProgress = createProgressCounter(this.entries.size, reportProgress);
    this.announceLargeObjectEnds();

    for (const entry of this.layout.limitsByEntry.keys()) {
      const ref = refs.getRef(entry.objectNumber, entry.generation);
      const isCurrent = this.entries.get(entry.objectNumber) === entry;
      if (isCurrent && !this.context.lookup(ref)) await this.loadUncompressed(ref, entry, true);
      advanceProgress();
    }
    for (const [streamNumber, members] of this.layout.membersByStream) {
      this.deferMembers(streamNumber, await this.openObjectStream(streamNumber), members);
      this.objectStreamCache.delete(streamNumber);
      members.forEach(advanceProgress);
    }
  }

  /** The parser skips a large stream's data, and goes on at its `endstream`. */
  private announceLargeObjectEnds(): void {
    const offsets: number[] = [];
    this.layout.limitsByEntry.forEach((limit, { offset }) => {
      if (limit - offset >= MIN_JUMP_LENGTH) offsets.push(limit - OBJECT_END_LENGTH);
    });
    this.parser.file.expectJumps(offsets);
  }

  private deferMembers(
    streamNumber: number,
    objectStream: ObjectStream | undefined,
    members: readonly number[],
  ): void {
    const { context } = this;
    const getUnloadedRef = (objectNumber: number): PDFRef | undefined => {
      const entry = this.entries.get(objectNumber);
      if (entry?.type !== 'compressed' || entry.objectStreamNumber !== streamNumber)
        return undefined;
      const ref = this.parser.refs.getRef(objectNumber, 0);
      return context.isDeferred(ref) || !context.lookup(ref) ? ref : undefined;
    };
    objectStream?.objectNumbers.forEach((objectNumber, index) => {
      const ref = getUnloadedRef(objectNumber);
      if (ref) context.deferObject(ref, objectStream, index);
    });
    for (const objectNumber of members) {
      const ref = getUnloadedRef(objectNumber);
      if (ref && !context.isDeferred(ref)) this.malformedRefs.add(ref);
    }
  }

  private async loadRef(ref: PDFRef, followsLength: boolean): Promise<PDFObject | undefined> {
    const id = this.parser.refs.getObjectId(ref);
    if (id && !this.context.lookup(ref) && !this.malformedRefs.has(ref)) {
      const entry = this.entries.get(id.objectNumber);
      if (entry?.type === 'uncompressed' && entry.generation === id.generation) {
        await this.loadUncompressed(ref, entry, followsLength);
      } else if (entry?.type === 'compressed' && id.generation === 0) {
        const objectStream = await this.openObjectStream(entry.objectStreamNumber);
        this.storeObject(ref, objectStream?.readObject(id.objectNumber));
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
    const limit = this.layout.limitsByEntry.get(entry)!;
    const resolveLength = followsLength ? this.loadLength : undefined;
    const parsed = await this.parser.readIndirectObject(entry.offset, { limit, resolveLength });
    if (parsed?.objectNumber !== entry.objectNumber || parsed.generation !== entry.generation) {
      const reason = `object ${entry.objectNumber} is not at offset ${entry.offset}`;
      throw new PdfError('unreadable', { reason });
    }
    const { object } = parsed;
    this.storeObject(
      ref,
      object && this.decryptor ? this.decryptor.decryptObject(object, entry) : object,
    );
  }

  private storeObject(ref: PDFRef, object: PDFObject | undefined): void {
    if (object) this.context.assign(ref, object);
    else this.malformedRefs.add(ref);
  }

  /** Resolves with undefined if the object stream is malformed. */
  private async openObjectStream(objectNumber: number): Promise<ObjectStream | undefined> {
    const { refs } = this.parser;
    if (!this.objectStreamCache.has(objectNumber)) {
      // Set first, because a malformed stream can have its /Length inside itself.
      this.objectStreamCache.set(objectNumber, undefined);
      const stream = await this.loadRef(refs.getRef(objectNumber, 0), true);
      if (stream instanceof PDFStream) {
        for (const key of OBJECT_STREAM_KEYS) await this.loadObjectGraph(stream.dict.get(key));
        this.objectStreamCache.set(objectNumber, await ObjectStream.decode(stream, refs));
      }
    }
    return this.objectStreamCache.get(objectNumber);
  }
}
