// The age format (age-encryption.org/v1) with a password. These run in the engine's worker: Hermes
// has no random source for the library, and without a JIT its scrypt would block for minutes.
import { Decrypter, Encrypter } from 'age-encryption';

import type { ByteSink, ByteSource } from './byteStreams';
import type { ProgressContext } from './progress';

interface CipherContext extends ProgressContext {
  createOutput(): Promise<ByteSink>;
}

/** Resolves with an empty array at the end. */
type ChunkReader = () => Promise<Uint8Array>;

// 128 MB, OWASP's minimum for scrypt. The default of age needs twice that, in one allocation.
const SCRYPT_WORK_FACTOR = 17;
const READ_LENGTH = 1024 * 1024;

function createStream(readChunk: ChunkReader): ReadableStream<Uint8Array> {
  return new ReadableStream({
    async pull(controller) {
      const chunk = await readChunk();
      if (chunk.length > 0) controller.enqueue(chunk);
      else controller.close();
    },
  });
}

/** WebKit cannot iterate a stream with `for await`. */
async function writeStream(stream: ReadableStream<Uint8Array>, sink: ByteSink): Promise<void> {
  const reader = stream.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    await sink.write(result.value);
  }
}

export async function encryptWithAge(
  readChunk: ChunkReader,
  password: string,
  context: CipherContext,
): Promise<void> {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(password.normalize('NFC'));
  encrypter.setScryptWorkFactor(SCRYPT_WORK_FACTOR);
  await writeStream(await encrypter.encrypt(createStream(readChunk)), await context.createOutput());
}

/** Resolves with the file key, or with the reason why `header` yields none. */
export async function unwrapAgeKey(
  header: Uint8Array,
  password: string,
): Promise<Uint8Array | 'damaged' | 'wrongPassword'> {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(password.normalize('NFC'));
  try {
    return await decrypter.decryptHeader(header);
  } catch (error) {
    // A failed allocation for scrypt says nothing about the file.
    if (error instanceof RangeError) throw error;
    // The library's errors have no codes.
    return String(error).includes('no identity matched') ? 'wrongPassword' : 'damaged';
  }
}

/** Resolves with false if `source` was changed or truncated. The output is then incomplete. */
export async function decryptWithAge(
  source: ByteSource,
  fileKey: Uint8Array,
  context: CipherContext,
): Promise<boolean> {
  const decrypter = new Decrypter();
  decrypter.addIdentity({ unwrapFileKey: () => fileKey });
  const output = await context.createOutput();
  let hasIoFailed = false;
  function rethrowIoError(error: unknown): never {
    hasIoFailed = true;
    throw error;
  }
  let offset = 0;
  async function readChunk(): Promise<Uint8Array> {
    const chunk = await source.read(offset, READ_LENGTH).catch(rethrowIoError);
    offset += chunk.length;
    context.reportProgress(offset / source.size);
    return chunk;
  }

  try {
    const plaintext = await decrypter.decrypt(createStream(readChunk));
    await writeStream(plaintext, { write: (chunk) => output.write(chunk).catch(rethrowIoError) });
    return true;
  } catch (error) {
    if (hasIoFailed) throw error;
    return false;
  }
}
