import { Parser } from 'htmlparser2';

import { decodeLatin1, encodeLatin1 } from '../../utils/latin1';
import { shortenLocalPaths } from './localPaths';
import { removePhotoMetadata } from './removePhotoMetadata';

/** These match the names from the packet down to an element, each after a slash. */
const METADATA_PATH_PATTERNS = [
  /\/x:xmpmeta$/,
  /^\/(?:template|form)\/(?:.*\/)?desc$/,
  /^\/config\/.*\/(?:creator|producer)$/,
  /^\/(?:xdp:)?[Ss]ignature$/,
];
const SETTINGS_PATH_PATTERN = /^\/(?:config|connectionSet|sourceSet)\//;
const ROOT_ATTRIBUTE_PATTERN = /\s(?:timeStamp|uuid)\s*=\s*(?:"[^"]*"|'[^']*')/g;
const COMMENT_ATTRIBUTE_PATTERN = /\s(?:title|date|creationdate)\s*=\s*(?:"[^"]*"|'[^']*')/g;
/** The signatures of JPEG, PNG and TIFF, in Base64. */
const PHOTO_PATTERN = /^\s*(?:\/9j\/|iVBORw0K|SUkqA|TU0AK)/;
const LINE_BREAK_PATTERN = /\s|&#\w+;/g;

function cleanText(text: string, path: string): string {
  if (SETTINGS_PATH_PATTERN.test(path)) return shortenLocalPaths(text);
  if (!PHOTO_PATTERN.test(text)) return text;
  const base64 = text.replace(LINE_BREAK_PATTERN, '').replace(/=+$/, '');
  if (/[^A-Za-z\d+/]/.test(base64) || base64.length % 4 === 1) return text;
  const photo = removePhotoMetadata(encodeLatin1(atob(base64)));
  return photo ? btoa(decodeLatin1(photo)) : '';
}

function cleanStartTag(tag: string, path: string): string {
  if (path === '') return tag.replace(ROOT_ATTRIBUTE_PATTERN, '');
  return shortenLocalPaths(
    path.startsWith('/xfdf/') ? tag.replace(COMMENT_ATTRIBUTE_PATTERN, '') : tag,
  );
}

/**
 * Removes the form's description, XMP, software names, dates and local paths, and the metadata of
 * its pictures. `xml` has one character for each byte, and all else in it stays as it is.
 */
export function cleanXfaPacket(xml: string): string {
  const paths = [''];
  let output = '';
  let copiedLength = 0;
  /** The length of `paths` inside the element that is being removed. */
  let removedDepth = Infinity;

  function replaceToken(cleanToken: (token: string, path: string) => string): void {
    if (paths.length >= removedDepth) return;
    const start = Math.max(copiedLength, parser.startIndex);
    const token = xml.slice(start, parser.endIndex + 1);
    output += xml.slice(copiedLength, start) + cleanToken(token, paths.at(-1)!);
    copiedLength = start + token.length;
  }

  const parser = new Parser(
    {
      onopentag(name) {
        const path = name === 'xdp:xdp' || name === 'xdp' ? '' : `${paths.at(-1)}/${name}`;
        paths.push(path);
        const isMetadata = METADATA_PATH_PATTERNS.some((pattern) => pattern.test(path));
        replaceToken(isMetadata ? () => '' : cleanStartTag);
        if (isMetadata) removedDepth = Math.min(removedDepth, paths.length);
      },
      onclosetag() {
        if (paths.length === removedDepth) {
          // The parser's index stops short of the bracket if whitespace precedes that.
          copiedLength = xml.indexOf('>', parser.endIndex) + 1 || xml.length;
          removedDepth = Infinity;
        }
        paths.pop();
      },
      ontext: () => replaceToken(cleanText),
      onprocessinginstruction: () => replaceToken(shortenLocalPaths),
      oncomment: () => replaceToken(shortenLocalPaths),
    },
    { xmlMode: true, decodeEntities: false },
  );
  parser.end(xml);
  return output + xml.slice(copiedLength);
}
