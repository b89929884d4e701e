// The start of an absolute path on Windows, macOS or Linux, or of a file address.
const ROOTS = [
  String.raw`file:/`,
  String.raw`[A-Za-z]:[\\/]`,
  String.raw`\\\\[\w.$-]+\\`,
  String.raw`~/`,
  String.raw`/(?:[A-Z]|Users|Volumes|home|media|mnt|private|root|storage|tmp|var)/`,
  String.raw`[\w ]{1,32}:Users(?=:)`,
].join('|');
// Names can hold spaces, so a path ends with its first extension that no separator follows.
const PATH_PATTERN = new RegExp(
  String.raw`(^|[\s"'(=])((?:${ROOTS})[^\n\r"<>|]{0,512}?(?:\.\w{1,5}(?![^\n\r"<>|,;]{0,64}[\\/:])\b|(?=[\n\r"<>|]|$)))`,
  'g',
);
const HOME_DIRECTORY_PATTERN = /[\\/:](?:Users|home|Documents and Settings)[\\/:]/;

/** Removes the absolute paths in `text`, which name the author's account and directories. */
export function removeLocalPaths(text: string): string {
  return text.replace(PATH_PATTERN, '$1');
}

/** Reduces each absolute path in `text` to the name of its file. */
export function shortenLocalPaths(text: string): string {
  return text.replace(
    PATH_PATTERN,
    (_match, boundary: string, path: string) => boundary + path.replace(/^.*[\\/:]/, ''),
  );
}

/** Like `shortenLocalPaths`, for a label that may name a system's path on purpose. */
export function shortenHomePaths(text: string): string {
  return HOME_DIRECTORY_PATTERN.test(text) ? shortenLocalPaths(text) : text;
}
