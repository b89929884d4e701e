import { buildPageLayout } from '../../src/pdf/text/buildPageLayout';
import { joinWords } from '../../src/pdf/text/pageLayout';
import { readGlyphs } from '../../src/webview/renderer/script/readGlyphs';
import { readPages } from './readPdf';

jest.mock('pdfjs-dist/legacy/build/pdf.mjs', () => globalThis.pdfjs);

/** Resolves with the layout of the first page. */
export async function readLayout(bytes: Uint8Array) {
  const [layout] = await readPages(bytes, async (page) => {
    const { width, height } = page.getViewport({ scale: 1 });
    return buildPageLayout({ width, height, glyphs: await readGlyphs(page), hasImage: false });
  });
  return layout;
}

export async function readLayoutText(bytes: Uint8Array) {
  return joinWords((await readLayout(bytes)).words);
}
