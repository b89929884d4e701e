import type { InputFile } from '../inputFile';
import { TransferError } from '../TransferError';
import { readZipEntry } from './readZipEntry';
import { readZipDirectory, type ZipInput } from './zipDirectory';

// macOS adds a "._name" entry with the extended attributes of each file.
const DIRECTORY_OR_METADATA_PATH = /\/$|(?:^|\/)\._/;

/**
 * Lists the files of a ZIP archive by random access. JSZip is no use here: it needs the whole
 * archive in memory, which for a Keep export includes every photo, and cannot yield while it lists.
 */
export async function listZipFiles(input: ZipInput): Promise<InputFile[]> {
  function translateError(error: unknown): never {
    if (!(error instanceof RangeError)) throw error;
    throw new TransferError('zipDamaged', { name: input.name }, { cause: error });
  }

  const headers = await readZipDirectory(input).catch(translateError);
  return headers
    .filter((header) => !DIRECTORY_OR_METADATA_PATH.test(header.path))
    .map((header) => ({
      name: header.path,
      size: header.size,
      readBytes: () => readZipEntry(input, header).catch(translateError),
    }));
}
