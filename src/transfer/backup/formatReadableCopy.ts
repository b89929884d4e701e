import { escapeHtmlText } from '../../notes/html/escapeHtmlText';
import { SIZE_RULES } from '../../notes/noteStylesheet';
import type { Note } from '../../records/records';

// Short, because every note of a backup repeats it.
const HEAD = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width">
<style>
main { max-width: 44rem; margin: auto; font: 1rem/1.5 system-ui; white-space: pre-wrap; }
h1, p, li { margin: 0; unicode-bidi: plaintext; }
${SIZE_RULES}
</style>`;

/** Wraps the stored HTML, which is already clean, in a self-contained document. */
export function formatReadableCopy({ title, bodyHtml }: Note, documentTitle: string): string {
  const heading = title.trim() === '' ? '' : `<h1>${escapeHtmlText(title)}</h1>`;
  // An empty paragraph has no height.
  const body = bodyHtml.replace(/(<p[^>]*>)<\/p>/g, '$1<br></p>');
  return `${HEAD}\n<title>${escapeHtmlText(documentTitle)}</title>\n<main>${heading}${body}</main>\n`;
}
