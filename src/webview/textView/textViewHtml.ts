import fontFaces from './generated/fontFaces';
import textViewScript from './generated/textViewScript';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

// Scroll anchoring is off because WebKit has none: PageList keeps the position on both engines.
const STYLESHEET = `
  html { background: var(--page); color: var(--text); overflow-anchor: none;
    font-family: 'Inter Variable', system-ui, sans-serif; -webkit-text-size-adjust: none; }
  body { max-width: 728px; margin: 0 auto; padding: 0 16px; line-height: 1.5; }
  main { -webkit-tap-highlight-color: transparent; }
  section { display: flow-root; }
  section:last-child { min-height: 100vh; }
  h1 { display: flex; align-items: center; gap: 12px; margin: 12px 0 16px; font-size: 0.75rem;
    font-weight: 600; color: var(--secondaryText); -webkit-user-select: none; user-select: none; }
  h1::before, h1::after { content: ''; flex: 1; border-top: 1px solid var(--border); }
  p, .notice { margin: 0 0 1em; }
  p { white-space: pre-wrap; overflow-wrap: anywhere; tab-size: 6; }
  .notice { color: var(--secondaryText); font-size: 0.875rem; text-align: center; }
  ::selection { background: color-mix(in srgb, var(--accentFill) 35%, transparent); }
  mark { border-radius: 2px; color: var(--warning); background: var(--warningTint); }
  mark[aria-current] { color: var(--onFill); background: var(--accentFill); }`;

export const TEXT_VIEW_HTML = `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<style>${fontFaces}${STYLESHEET}</style></head>
<body><main></main><script>${textViewScript}</script></body></html>`;
