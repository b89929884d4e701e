import { ByteBuilder } from '../../../utils/ByteBuilder';
import { concatBytes, type OutputSink } from '../../../utils/byteStreams';
import type { Encryptor } from '../encryption/createEncryptor';
import type { StreamData } from '../InputStream';
import type { PdfDocument } from '../pdfDocument';
import { encodeXrefStream } from './encodeXrefStream';
import { BufferedSink } from '../../../utils/BufferedSink';

interface Encoders {
  encryptor: Encryptor | undefined;
  deflate(bytes: Uint8Array): Uint8Array;
}

const LocationType = { Free: 0, Uncompressed: 1, Compressed: 2 };
const FREE_GENERATION = 255;
const MIN_OBJECT_STREAM_VERSION = '1.5';
// A reader inflates a whole object stream to get one object, so it should not be much longer.
const MAX_OBJECT_STREAM_LENGTH = 64 * 1024;

/** Writes the structure of a PDF file around objects that are already serialized. */
export class FileWriter {
  private readonly sink: BufferedSink;
  private readonly usesObjectStreams: boolean;
  private readonly encoders: Encoders;
  /** The three fields of each cross-reference entry, by object number. */
  private readonly locations = {
    types: [LocationType.Free],
    /** The byte offset, or the number of the object stream. */
    positions: [0],
    /** The generation, or the index in the object stream. */
    indexes: [FREE_GENERATION],
  };
  private readonly objectStream = {
    objectNumber: 0,
    objectCount: 0,
    header: new ByteBuilder(),
    body: new ByteBuilder(),
  };

  constructor({ version, usesObjectStreams }: PdfDocument, sink: OutputSink, encoders: Encoders) {
    this.encoders = encoders;
    this.sink = new BufferedSink(sink);
    this.usesObjectStreams = usesObjectStreams;
    const isVersionTooLow = usesObjectStreams && version < MIN_OBJECT_STREAM_VERSION;
    this.sink.appendText(`%PDF-${isVersionTooLow ? MIN_OBJECT_STREAM_VERSION : version}\n`);
    // A comment of bytes above 127 tells transfer programs that the file is binary.
    this.sink.appendText('%\xe2\xe3\xcf\xd3\n');
  }

  allocateObjectNumber(): number {
    const objectNumber = this.locations.types.length;
    this.setLocation(objectNumber, LocationType.Free, 0, FREE_GENERATION);
    return objectNumber;
  }

  /** After adding an object or a stream, the caller must `flush` if this is true. */
  needsFlush(): boolean {
    return this.isObjectStreamFull() || this.sink.isFull();
  }

  addUncompressedObject(objectNumber: number, text: string): void {
    this.beginObject(objectNumber);
    this.sink.appendText(`${text}\nendobj\n`);
  }

  /**
   * Only for a document that `usesObjectStreams`. The caller appends the object's text, with
   * plaintext strings, to the result.
   */
  beginCompressedObject(objectNumber: number): ByteBuilder {
    const stream = this.objectStream;
    if (stream.objectCount === 0) stream.objectNumber = this.allocateObjectNumber();
    else stream.body.appendText('\n');
    this.setLocation(
      objectNumber,
      LocationType.Compressed,
      stream.objectNumber,
      stream.objectCount++,
    );
    stream.header.appendInteger(objectNumber);
    stream.header.appendText(' ');
    stream.header.appendInteger(stream.body.length);
    stream.header.appendText(' ');
    return stream.body;
  }

  /** `entries` are those of the stream's dictionary, without /Length. `parts` are its data. */
  addStream(objectNumber: number, entries: string, parts: readonly StreamData[]): void {
    const length = parts.reduce((total, part) => total + part.length, 0);
    this.beginObject(objectNumber);
    this.sink.appendText(`<<${entries}/Length ${length}>>\nstream\n`);
    for (const part of parts) this.sink.appendData(part);
    this.sink.appendText('\nendstream\nendobj\n');
  }

  async flush(): Promise<void> {
    if (this.isObjectStreamFull()) this.closeObjectStream();
    if (this.sink.isFull()) await this.sink.flush();
  }

  /** `trailerEntries` are those of the trailer, without /Size. */
  async finish(trailerEntries: string): Promise<void> {
    this.closeObjectStream();
    const xrefOffset = this.sink.offset;
    if (this.usesObjectStreams) this.addXrefStream(trailerEntries);
    else await this.addXrefTable(trailerEntries);
    this.sink.appendText(`startxref\n${xrefOffset}\n%%EOF\n`);
    await this.sink.flush();
  }

  private setLocation(objectNumber: number, type: number, position: number, index: number): void {
    this.locations.types[objectNumber] = type;
    this.locations.positions[objectNumber] = position;
    this.locations.indexes[objectNumber] = index;
  }

  private markLocation(objectNumber: number): void {
    this.setLocation(objectNumber, LocationType.Uncompressed, this.sink.offset, 0);
  }

  private beginObject(objectNumber: number): void {
    this.markLocation(objectNumber);
    this.sink.appendText(`${objectNumber} 0 obj\n`);
  }

  private isObjectStreamFull(): boolean {
    return this.objectStream.body.length >= MAX_OBJECT_STREAM_LENGTH;
  }

  private closeObjectStream(): void {
    const { objectNumber, objectCount, header, body } = this.objectStream;
    if (objectCount === 0) return;
    this.objectStream.objectCount = 0;
    body.appendText('\n');
    const entries = `/Type/ObjStm/N ${objectCount}/First ${header.length}/Filter/FlateDecode`;
    const bytes = this.encoders.deflate(concatBytes([header.takeBytes(), body.takeBytes()]));
    this.addStream(objectNumber, entries, [this.encoders.encryptor?.encryptBytes(bytes) ?? bytes]);
  }

  private async addXrefTable(trailerEntries: string): Promise<void> {
    const { sink } = this;
    const { positions } = this.locations;
    sink.appendText(`xref\n0 ${positions.length}\n0000000000 65535 f \n`);
    for (const position of positions.slice(1)) {
      sink.appendText(`${String(position).padStart(10, '0')} 00000 n \n`);
      if (sink.isFull()) await sink.flush();
    }
    sink.appendText(`trailer\n<</Size ${positions.length}${trailerEntries}>>\n`);
  }

  private addXrefStream(trailerEntries: string): void {
    const { types, positions, indexes } = this.locations;
    const objectNumber = this.allocateObjectNumber();
    this.markLocation(objectNumber);
    const { entries, bytes } = encodeXrefStream([types, positions, indexes]);
    this.addStream(objectNumber, `/Type/XRef${entries}${trailerEntries}/Filter/FlateDecode`, [
      this.encoders.deflate(bytes),
    ]);
  }
}
