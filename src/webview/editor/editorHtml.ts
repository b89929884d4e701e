import editorScript from './generated/editorScript';
import pellHtml from './generated/pellHtml';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

/** pell's document with a policy that forbids the network, and with the script in `script/`. */
export const EDITOR_HTML = pellHtml
  .replace(
    '<head>',
    `<head><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
  )
  // A replacement string would expand the `$` patterns in the script.
  .replace('</body>', () => `<script>${editorScript}</script></body>`);
