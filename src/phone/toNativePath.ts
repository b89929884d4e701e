/** react-native-blob-util takes decoded paths, not URIs. */
export function toNativePath(fileUri: string): string {
  return decodeURIComponent(new URL(fileUri).pathname);
}
