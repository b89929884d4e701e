import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { ByteSink, ByteSource } from './byteStreams';

export function readAsBase64(source: ByteSource, offset: number, length: number): Promise<string> {
  return source.readBase64?.(offset, length) ?? source.read(offset, length).then(toBase64);
}

export function writeFromBase64(sink: ByteSink, base64: string): Promise<void> {
  return sink.writeBase64?.(base64) ?? sink.write(fromBase64(base64));
}
