import { md5 } from '@noble/hashes/legacy.js';
import {
  PDFArray,
  PDFDict,
  PDFStream,
  type PDFHexString,
  type PDFObject,
  type PDFString,
} from 'pdf-lib/cjs';

import { concatBytes } from '../../../utils/byteStreams';
import { decodeLatin1, encodeLatin1 } from '../../../utils/latin1';
import { InputStream, readStreamBytes } from '../InputStream';
import type { ObjectId } from '../parse/RefTable';
import { createByteString, getName, isString } from '../pdfObjects';
import { decryptAes, decryptRc4 } from './ciphers';
import { isSignatureContents, takeCryptFilter } from './exemptions';
import type { CipherName, Encryption } from './readEncryption';

type ReplaceString = (string: PDFString | PDFHexString) => PDFObject;

const AES_KEY_SALT = encodeLatin1('sAlT');
const XMP_OR_ZLIB_START = /^(\W{0,4}<(\?x|x:|rdf:)|\x78[\x01\x5e\x9c\xda])/;

/** Replaces the strings among the direct objects inside `root`, except a signature's contents. */
function replaceStrings(root: PDFObject, replaceString: ReplaceString): void {
  const stack = [root];
  for (let object = stack.pop(); object; object = stack.pop()) {
    if (object instanceof PDFDict) {
      for (const key of object.keys()) {
        const value = object.get(key);
        if (!value || isSignatureContents(object, key)) continue;
        if (isString(value)) object.set(key, replaceString(value));
        else stack.push(value);
      }
    } else if (object instanceof PDFArray) {
      for (let index = 0; index < object.size(); index++) {
        const element = object.get(index);
        if (isString(element)) object.set(index, replaceString(element));
        else stack.push(element);
      }
    }
  }
}

/** Decrypts the strings of an indirect object on loading, and its stream data when that is read. */
export class ObjectDecryptor {
  private readonly encryption: Encryption;
  private readonly fileKey: Uint8Array;

  constructor(encryption: Encryption, fileKey: Uint8Array) {
    this.encryption = encryption;
    this.fileKey = fileKey;
  }

  /** Modifies arrays and dictionaries in place. */
  decryptObject(object: PDFObject, id: ObjectId): PDFObject {
    const isStream = object instanceof PDFStream;
    if (isStream && getName(object.dict, 'Type') === 'XRef') return object;
    const { stringCipher } = this.encryption;
    if (stringCipher !== 'None') {
      const decryptString: ReplaceString = (string) =>
        createByteString(this.decryptBytes(stringCipher, string.asBytes(), id));
      if (isString(object)) return decryptString(object);
      replaceStrings(isStream ? object.dict : object, decryptString);
    }
    return isStream ? this.decryptStream(object, id) : object;
  }

  private decryptStream(stream: PDFStream, id: ObjectId): PDFStream {
    const { dict } = stream;
    const type = getName(dict, 'Type');
    const cryptParameters = takeCryptFilter(dict);
    return new InputStream(dict, async () => {
      const bytes = await readStreamBytes(stream);
      const cipher = this.getStreamCipher(type, dict.context.lookup(cryptParameters), bytes);
      if (cipher === 'None') return bytes;
      return this.decryptBytes(cipher, bytes, id);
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
  private decryptBytes(
    cipher: Exclude<CipherName, 'None'>,
    bytes: Uint8Array,
    { objectNumber, generation }: ObjectId,
  ): Uint8Array {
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
