import type { PickedFile } from '../../device/device';
import type { TransferContext } from '../transferContext';
import { TransferError } from '../TransferError';

// The header of an age file with a password has about 150 bytes.
const MAX_HEADER_LENGTH = 1024;

/** What is needed to read an encrypted backup. */
export interface Decryption {
  fileKey: Uint8Array;
  /** Where the decrypted archive is written. The caller deletes it after the restore. */
  temporaryUri: string;
}

/** Resolves with the backup's file key, or rejects with `TransferError('incorrectPassword')`. */
export async function unwrapBackupKey(
  { uri, name }: PickedFile,
  password: string,
  { device, engine }: Pick<TransferContext, 'device' | 'engine'>,
): Promise<Uint8Array> {
  const source = await device.fileSystem.openSource(uri);
  const header = await source.read(0, MAX_HEADER_LENGTH);
  const result = await engine.runOperation('unwrapAgeKey', [header, password]);
  if (result === 'wrongPassword') throw new TransferError('incorrectPassword');
  if (result === 'damaged') throw new TransferError('backupDamaged', { name });
  return result;
}

/** Resolves once every byte of the backup has been authenticated. */
export async function decryptBackup(
  { uri, name }: PickedFile,
  { fileKey, temporaryUri }: Decryption,
  { device: { fileSystem }, engine, slicer, reportProgress }: TransferContext,
): Promise<void> {
  const source = await fileSystem.openSource(uri);
  const writer = await fileSystem.createWriter(temporaryUri);
  const output = {
    ...writer,
    reopen: () => fileSystem.openSource(temporaryUri),
  };
  const options = {
    signal: slicer.signal,
    onProgress: reportProgress,
    createOutput: async () => output,
  };
  const isIntact = await engine
    .runOperation('decryptWithAge', [source, fileKey], options)
    .finally(() => writer.close());
  if (!isIntact) throw new TransferError('backupDamaged', { name });
}
