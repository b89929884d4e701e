import { BufferedSource } from '../../utils/BufferedSource';
import { concatBytes, type ByteSink, type ByteSource } from '../../utils/byteStreams';
import type { InputFile } from '../inputFile';
import { TransferError } from '../TransferError';
import { copyZipEntry } from './readZipEntry';
import { readZipDirectory, type ZipInput } from './zipDirectory';

export interface ZipFile extends InputFile {
  /** Rejects, after writing some or all of the content, if that is damaged. */
  copyTo(sink: ByteSink): Promise<void>;
}

// macOS adds a "._name" entry with the extended attributes of each file.
const DIRECTORY_OR_METADATA_PATH = /\/$|(?:^|\/)\._/;

async function collectBytes(copyTo: ZipFile['copyTo']): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await copyTo({ write: async (chunk) => void chunks.push(chunk) });
  return concatBytes(chunks);
}

function addReadAhead(source: ByteSource): ByteSource {
  const bufferedSource = new BufferedSource(source);
  return {
    size: source.size,
    read: async (offset, length) => (await bufferedSource.read(offset, length)).slice(0, length),
  };
}

/**
 * Lists the files of a ZIP archive by random access. JSZip is no use here: it needs the whole
 * archive in memory, which for a Keep export includes every photo, and cannot yield while it lists.
 */
export async function listZipFiles({ name, source, slicer }: ZipInput): Promise<ZipFile[]> {
  function translateError(error: unknown): never {
    if (!(error instanceof RangeError)) throw error;
    throw new TransferError('zipDamaged', { name }, { cause: error });
  }

  const input = { name, source: addReadAhead(source), slicer };
  const headers = await readZipDirectory(input).catch(translateError);
  return headers
    .filter((header) => !DIRECTORY_OR_METADATA_PATH.test(header.path))
    .map((header) => {
      const copyTo = (sink: ByteSink): Promise<void> =>
        copyZipEntry(input, header, sink).catch(translateError);
      return {
        name: header.path,
        size: header.size,
        copyTo,
        readBytes: () => collectBytes(copyTo),
      };
    });
}
