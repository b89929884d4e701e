import { md5 } from '@noble/hashes/legacy.js';
import { PDFArray, PDFDict, PDFName, PDFStream, type PDFObject } from 'pdf-lib/cjs';

import { concatBytes } from '../../../utils/byteStreams';
import { decodeLatin1, encodeLatin1 } from '../../../utils/latin1';
import { InputStream, readStreamBytes } from '../InputStream';
import type { ObjectId } from '../parse/RefTable';
import { createByteString, getName, getOneOrMany, getStringBytes } from '../pdfObjects';
import {
  decryptAes,
  decryptRc4,
  runDecryption,
  runDecryptionInSlices,
  type Decryption,
} from './ciphers';
import type { CipherName, Encryption } from './readEncryption';

const AES_KEY_SALT = encodeLatin1('sAlT');
const BYTE_RANGE = PDFName.of('ByteRange');
const XMP_OR_ZLIB_START = /^(\W{0,4}<(\?x|x:|rdf:)|\x78[\x01\x5e\x9c\xda])/;

/** Removes a leading /Crypt filter, and returns its unresolved parameters if there was one. */
function takeCryptFilter(dict: PDFDict): PDFObject | undefined {
  const [firstFilter, ...filters] = getOneOrMany(dict, 'Filter');
  if (firstFilter !== PDFName.of('Crypt')) return undefined;
  const [cryptParameters, ...parameters] = getOneOrMany(dict, 'DecodeParms');
  dict.set(PDFName.of('Filter'), dict.context.obj(filters));
  if (parameters.length > 0) dict.set(PDFName.of('DecodeParms'), dict.context.obj(parameters));
  else dict.delete(PDFName.of('DecodeParms'));
  return cryptParameters ?? dict.context.obj({});
}

/** Decrypts the strings of an indirect object at once, and its stream data when that is read. */
export class ObjectDecryptor {
  private readonly encryption: Encryption;
  private readonly fileKey: Uint8Array;

  constructor(encryption: Encryption, fileKey: Uint8Array) {
    this.encryption = encryption;
    this.fileKey = fileKey;
  }

  /** Modifies arrays and dictionaries in place. */
  decryptObject(object: PDFObject, id: ObjectId): PDFObject {
    if (object instanceof PDFStream) return this.decryptStream(object, id);
    if (object instanceof PDFDict) {
      for (const [key, value] of object.entries()) {
        const isSignature = key === PDFName.Contents && object.has(BYTE_RANGE);
        if (!isSignature) object.set(key, this.decryptObject(value, id));
      }
      return object;
    }
    if (object instanceof PDFArray) {
      for (let index = 0; index < object.size(); index++) {
        object.set(index, this.decryptObject(object.get(index), id));
      }
      return object;
    }
    const bytes = getStringBytes(object);
    const { stringCipher } = this.encryption;
    if (!bytes || stringCipher === 'None') return object;
    return createByteString(runDecryption(this.startDecryption(stringCipher, bytes, id)));
  }

  private decryptStream(stream: PDFStream, id: ObjectId): PDFStream {
    const { dict } = stream;
    const type = getName(dict, 'Type');
    if (type === 'XRef') return stream;
    this.decryptObject(dict, id);
    const cryptParameters = takeCryptFilter(dict);
    return new InputStream(dict, async (slicer) => {
      const bytes = await readStreamBytes(stream, slicer);
      const cipher = this.getStreamCipher(type, dict.context.lookup(cryptParameters), bytes);
      if (cipher === 'None') return bytes;
      return runDecryptionInSlices(this.startDecryption(cipher, bytes, id), slicer);
    });
  }

  private getStreamCipher(
    type: string | undefined,
    cryptParameters: PDFObject | undefined,
    bytes: Uint8Array,
  ): CipherName {
    const { encryption } = this;
    if (cryptParameters) {
      const parameters = cryptParameters instanceof PDFDict ? cryptParameters : undefined;
      return encryption.getCipher(getName(parameters, 'Name'));
    }
    // Producers disagree on whether /EncryptMetadata covers all XMP or only the catalog's.
    if (type === 'Metadata' && !encryption.encryptsMetadata) {
      const start = decodeLatin1(bytes.subarray(0, 32)).replaceAll('\0', '');
      if (XMP_OR_ZLIB_START.test(start)) return 'None';
    }
    return type === 'EmbeddedFile' ? encryption.attachmentCipher : encryption.streamCipher;
  }

  /** Algorithms 1 and 1.A of ISO 32000-2. */
  private startDecryption(
    cipher: Exclude<CipherName, 'None'>,
    bytes: Uint8Array,
    { objectNumber, generation }: ObjectId,
  ): Decryption {
    if (cipher === 'AESV3') return decryptAes(this.fileKey, bytes);
    const keyParts: Uint8Array[] = [
      this.fileKey,
      Uint8Array.of(objectNumber, objectNumber >> 8, objectNumber >> 16),
      Uint8Array.of(generation, generation >> 8),
    ];
    if (cipher === 'AESV2') keyParts.push(AES_KEY_SALT);
    const key = md5(concatBytes(keyParts)).subarray(0, this.fileKey.length + 5);
    return cipher === 'AESV2' ? decryptAes(key, bytes) : decryptRc4(key, bytes);
  }
}
