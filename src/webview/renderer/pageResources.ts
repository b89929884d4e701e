// The generated modules hold several megabytes, so each is evaluated only on first use.
import type { AssetKind } from './messages';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; base-uri 'none'; form-action 'none'";

const ASSET_LOADERS: Record<AssetKind, () => Promise<{ default: Record<string, string> }>> = {
  cMap: () => import('./generated/cMaps'),
  font: () => import('./generated/fonts'),
  wasm: () => import('./generated/wasm'),
};

export async function loadRendererHtml(): Promise<string> {
  const { default: script } = await import('./generated/pageScript');
  return (
    '<!doctype html><html><head><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
    `</head><body><script>${script}</script></body></html>`
  );
}

/** Resolves with the base64 content of one of pdf.js's data files. */
export async function loadAsset(kind: AssetKind, fileName: string): Promise<string> {
  const { default: assets } = await ASSET_LOADERS[kind]();
  const content = assets[fileName];
  if (typeof content !== 'string') throw new Error(`no ${kind} asset named ${fileName}`);
  return content;
}
