/** Percent-encodes each segment of `path`, so that `%`, `#` and brackets in a name stay text. */
export function encodeUriPath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the decoded last segment of `uri`. */
export function getUriFileName(uri: string): string {
  const path = uri.replace(/\/$/, '');
  return decodeURIComponent(path.slice(path.lastIndexOf('/') + 1));
}
