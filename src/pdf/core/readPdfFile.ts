import { PDFName } from 'pdf-lib/cjs';

import { getErrorPageNumber, runAtLocation } from '../errorLocation';
import { isMalformedPdfError, PdfError } from '../PdfError';
import type { PdfInput } from '../toolContext';
import { deriveKey } from './encryption/deriveKey';
import { ObjectDecryptor } from './encryption/ObjectDecryptor';
import { readEncryption, type Encryption } from './encryption/readEncryption';
import type { LazyContext } from './LazyContext';
import { FileParser } from './parse/FileParser';
import { getFileLayout } from './parse/getFileLayout';
import { ObjectLoader } from './parse/ObjectLoader';
import { readXref } from './parse/readXref';
import { rebuildXref } from './parse/rebuildXref';
import { RefTable } from './parse/RefTable';

/** A file whose objects can be loaded. */
export interface PdfFile {
  loader: ObjectLoader;
  version: string;
  isXrefRebuilt: boolean;
  /** Both are undefined if the file is not encrypted. */
  encryption: Encryption | undefined;
  encryptionKey: Uint8Array | undefined;
}

// Mail and web servers leave their own headers in front of a file.
const MAX_HEADER_OFFSET = 16 * 1024;
const DEFAULT_VERSION = '1.7';

async function readHeader({ file }: FileParser): Promise<{ offset: number; version: string }> {
  const match = /%PDF-([12]\.\d)?/.exec(await file.readText(0, MAX_HEADER_OFFSET));
  if (!match) throw new PdfError('unreadable', { reason: 'no PDF header' });
  return { offset: match.index, version: match[1] ?? DEFAULT_VERSION };
}

/**
 * Calls `read` with the file's own cross-reference sections. If the file then proves malformed,
 * calls it once more with sections rebuilt by a scan, as PDF readers do.
 */
export async function readPdfFile<Result>(
  input: PdfInput,
  context: LazyContext,
  read: (file: PdfFile) => Promise<Result>,
): Promise<Result> {
  let { encryptionKey } = input;

  async function enableDecryption(loader: ObjectLoader): Promise<Encryption> {
    // The strings of these two are not encrypted.
    await loader.loadObjectGraph(loader.trailer.get(PDFName.of('Encrypt')));
    await loader.loadObjectGraph(loader.trailer.get(PDFName.of('ID')));
    const encryption = readEncryption(loader.trailer);
    encryptionKey ??= deriveKey(encryption, input.password ?? '');
    loader.decryptor = new ObjectDecryptor(encryption, encryptionKey);
    return encryption;
  }

  async function openFile(isXrefRebuilt: boolean): Promise<PdfFile> {
    const parser = new FileParser(input.source, new RefTable(context, input.name));
    parser.file.expectEnds();
    const { offset, version } = await readHeader(parser);
    const rebuiltXref = isXrefRebuilt ? await rebuildXref(parser, offset) : undefined;
    const xref = rebuiltXref ?? (await readXref(parser, offset));
    const loader = new ObjectLoader(parser, xref, getFileLayout(xref, parser));
    const isEncrypted = loader.trailer.has(PDFName.of('Encrypt'));
    const encryption = isEncrypted ? await enableDecryption(loader) : undefined;
    for (const entry of rebuiltXref?.objectStreams ?? []) await loader.indexObjectStream(entry);
    return {
      loader,
      version,
      isXrefRebuilt,
      encryption,
      encryptionKey: isEncrypted ? encryptionKey : undefined,
    };
  }

  try {
    return await read(await openFile(false));
  } catch (error) {
    if (!isMalformedPdfError(error)) throw error;
    const pageNumber = getErrorPageNumber(error);
    return runAtLocation({ pageNumber }, async () => read(await openFile(true)));
  }
}
