import type { OutputSink } from '../../../utils/byteStreams';
import { encodeLatin1 } from '../../../utils/latin1';
import type { Encryptor } from '../encryption/createEncryptor';
import { deflateBytes } from '../flate';
import type { StreamData } from '../InputStream';
import type { PdfDocument } from '../pdfDocument';
import { BufferedSink } from '../../../utils/BufferedSink';

/** The three fields of a cross-reference stream entry. */
interface Location {
  type: number;
  /** The byte offset, or the number of the object stream. */
  position: number;
  /** The generation, or the index in the object stream. */
  index: number;
}

interface PendingObjectStream {
  objectNumber: number;
  objectCount: number;
  header: string;
  body: string;
}

const LocationType = { Free: 0, Uncompressed: 1, Compressed: 2 };
const FREE_LOCATION: Location = { type: LocationType.Free, position: 0, index: 255 };
const MIN_OBJECT_STREAM_VERSION = '1.5';
// An index must fit the one byte that the cross-reference stream gives it.
const MAX_OBJECTS_PER_STREAM = 255;
const MAX_OBJECT_STREAM_LENGTH = 128 * 1024;
const XREF_ENTRY_LENGTH = 6;
const PNG_UP_FILTER = 2;

/** Writes the structure of a PDF file around objects that are already serialized. */
export class FileWriter {
  private readonly sink: BufferedSink;
  private readonly usesObjectStreams: boolean;
  private readonly encryptor: Encryptor | undefined;
  /** By object number. */
  private readonly locations = [FREE_LOCATION];
  private objectStream: PendingObjectStream | undefined;

  constructor(
    { version, usesObjectStreams }: PdfDocument,
    sink: OutputSink,
    encryptor: Encryptor | undefined,
  ) {
    this.encryptor = encryptor;
    this.sink = new BufferedSink(sink);
    this.usesObjectStreams = usesObjectStreams;
    const isVersionTooLow = usesObjectStreams && version < MIN_OBJECT_STREAM_VERSION;
    this.sink.appendText(`%PDF-${isVersionTooLow ? MIN_OBJECT_STREAM_VERSION : version}\n`);
    // A comment of bytes above 127 tells transfer programs that the file is binary.
    this.sink.appendData(encodeLatin1('%\xe2\xe3\xcf\xd3\n'));
  }

  allocateObjectNumber(): number {
    return this.locations.push(FREE_LOCATION) - 1;
  }

  /** After adding an object or a stream, the caller must `flush` if this is true. */
  needsFlush(): boolean {
    return this.isObjectStreamFull() || this.sink.isFull();
  }

  addUncompressedObject(objectNumber: number, text: string): void {
    this.beginObject(objectNumber);
    this.sink.appendText(`${text}\nendobj\n`);
  }

  /** Only for a document that `usesObjectStreams`. The strings in `text` must be plaintext. */
  addCompressedObject(objectNumber: number, text: string): void {
    this.objectStream ??= {
      objectNumber: this.allocateObjectNumber(),
      objectCount: 0,
      header: '',
      body: '',
    };
    const stream = this.objectStream;
    this.locations[objectNumber] = {
      type: LocationType.Compressed,
      position: stream.objectNumber,
      index: stream.objectCount++,
    };
    stream.header += `${objectNumber} ${stream.body.length} `;
    stream.body += `${text}\n`;
  }

  /** `entries` are those of the stream's dictionary, without /Length. `data` is written as it is. */
  addStream(objectNumber: number, entries: string, data: StreamData): void {
    this.beginObject(objectNumber);
    this.sink.appendText(`<<${entries}/Length ${data.length}>>\nstream\n`);
    this.sink.appendData(data);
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

  private markLocation(objectNumber: number): void {
    const position = this.sink.offset;
    this.locations[objectNumber] = { type: LocationType.Uncompressed, position, index: 0 };
  }

  private beginObject(objectNumber: number): void {
    this.markLocation(objectNumber);
    this.sink.appendText(`${objectNumber} 0 obj\n`);
  }

  private isObjectStreamFull(): boolean {
    if (!this.objectStream) return false;
    const { objectCount, body } = this.objectStream;
    return objectCount >= MAX_OBJECTS_PER_STREAM || body.length >= MAX_OBJECT_STREAM_LENGTH;
  }

  private closeObjectStream(): void {
    if (!this.objectStream) return;
    const { objectNumber, objectCount, header, body } = this.objectStream;
    this.objectStream = undefined;
    const entries = `/Type/ObjStm/N ${objectCount}/First ${header.length}/Filter/FlateDecode`;
    const bytes = deflateBytes(encodeLatin1(header + body));
    this.addStream(objectNumber, entries, this.encryptor?.encryptBytes(bytes) ?? bytes);
  }

  private async addXrefTable(trailerEntries: string): Promise<void> {
    const { locations, sink } = this;
    sink.appendText(`xref\n0 ${locations.length}\n0000000000 65535 f \n`);
    for (const { position } of locations.slice(1)) {
      sink.appendText(`${String(position).padStart(10, '0')} 00000 n \n`);
      if (sink.isFull()) await sink.flush();
    }
    sink.appendText(`trailer\n<</Size ${locations.length}${trailerEntries}>>\n`);
  }

  private addXrefStream(trailerEntries: string): void {
    const { locations } = this;
    const objectNumber = this.allocateObjectNumber();
    this.markLocation(objectNumber);
    // Rows hold bytewise differences (PNG's Up filter), which deflate many times faster and smaller.
    const bytes = new Uint8Array(locations.length * (1 + XREF_ENTRY_LENGTH));
    let offset = 0;
    let previous: Location = { type: 0, position: 0, index: 0 };
    for (const location of locations) {
      bytes[offset++] = PNG_UP_FILTER;
      bytes[offset++] = location.type - previous.type;
      for (let shift = 24; shift >= 0; shift -= 8) {
        bytes[offset++] = (location.position >>> shift) - (previous.position >>> shift);
      }
      bytes[offset++] = location.index - previous.index;
      previous = location;
    }
    const filterEntries = `/Filter/FlateDecode/DecodeParms<</Predictor 12/Columns ${XREF_ENTRY_LENGTH}>>`;
    const entries = `/Type/XRef/W[1 4 1]/Size ${locations.length}${trailerEntries}${filterEntries}`;
    this.addStream(objectNumber, entries, deflateBytes(bytes));
  }
}
