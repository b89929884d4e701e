// The bridge between the app and a WebView carries only strings.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { ChannelMessage } from './Endpoint';

// The control character keeps it apart from any key that comes from a user's text.
const BYTES_KEY = '\u0001bytes';
const ENCODED_BYTES_KEY = JSON.stringify(BYTES_KEY);

function replaceBytes(_key: string, value: unknown): unknown {
  return ArrayBuffer.isView(value) ? { [BYTES_KEY]: toBase64(value as Uint8Array) } : value;
}

function reviveBytes(_key: string, value: { [BYTES_KEY]?: string } | null): unknown {
  const base64 = value?.[BYTES_KEY];
  return base64 === undefined ? value : fromBase64(base64);
}

/** `message` may hold JSON values and `Uint8Array`s. */
export function encodeMessage(message: ChannelMessage): string {
  return JSON.stringify(message, replaceBytes);
}

export function decodeMessage(text: string): ChannelMessage {
  // A reviver makes parsing several times slower.
  return JSON.parse(text, text.includes(ENCODED_BYTES_KEY) ? reviveBytes : undefined);
}
