import { escapeHtmlText } from '../html/escapeHtmlText';
import { NOTE_BODY_CLASS, NOTE_STYLESHEET } from '../noteStylesheet';
import type { NoteDocument } from '../noteTree';
import { serializeDisplayHtml } from '../serializeNote';

interface PageOptions {
  pageTitle: string;
  fontSize: number;
}

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

// The printer applies the page margins, so there is no @page rule.
const PAGE_STYLESHEET = `
html { font-family: system-ui, -apple-system, sans-serif; -webkit-text-size-adjust: 100%; }
body { margin: 0; }
h1 { margin: 0 0 0.5em; font-size: 1.75rem; font-weight: 600; line-height: 1.25; }
article + article { page-break-before: always; }
@media screen {
  html { color-scheme: light dark; }
  body { max-width: 44rem; margin: 0 auto; padding: 1.5rem 1rem; }
  article + article { margin-top: 2rem; padding-top: 2rem; border-top: 2px solid; }
}`;

function formatArticle({ title, tree }: NoteDocument): string {
  const heading = title === '' ? '' : `<h1 dir="auto">${escapeHtmlText(title)}</h1>`;
  return `<article class="${NOTE_BODY_CLASS}">${heading}${serializeDisplayHtml(tree)}</article>`;
}

/** Returns a self-contained page that can load nothing. In print, each note starts a new sheet. */
export function exportHtml(notes: NoteDocument[], { pageTitle, fontSize }: PageOptions): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtmlText(pageTitle)}</title>
<style>
html { font-size: ${fontSize}px; }${PAGE_STYLESHEET}${NOTE_STYLESHEET}</style>
</head>
<body>
${notes.map(formatArticle).join('\n')}
</body>
</html>
`;
}
