export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
