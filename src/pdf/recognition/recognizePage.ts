import { POINTS_PER_INCH } from '../pageSizes';
import type { RendererDocument } from '../renderer';
import { getWordBounds, hasOverlap, type PageLayout, type WordPlacement } from '../text/pageLayout';
import { convertRgbaToGray, type GrayImage } from './grayImage';
import { RECOGNITION_DOTS_PER_INCH } from './recognizer';

// US Legal at the full resolution. Tesseract's memory grows with the pixels.
const MAX_PAGE_PIXELS = 11_000_000;

function getDotsPerInch({ width, height }: PageLayout): number {
  const maxDotsPerInch = POINTS_PER_INCH * Math.sqrt(MAX_PAGE_PIXELS / (width * height));
  return Math.min(RECOGNITION_DOTS_PER_INCH, maxDotsPerInch);
}

function scaleWord(word: WordPlacement, scale: number): WordPlacement {
  return {
    ...word,
    x: word.x * scale,
    y: word.y * scale,
    width: word.width * scale,
    ascent: word.ascent * scale,
    descent: word.descent * scale,
  };
}

/** A scan may have some real text, such as a page number, which must not be added twice. */
function isAlreadyText(word: WordPlacement, { words }: PageLayout): boolean {
  const bounds = getWordBounds(word);
  return words.some(
    (existing) => existing.text.includes(word.text) && hasOverlap(bounds, getWordBounds(existing)),
  );
}

/** Resolves with the words that the page shows and that its `layout` lacks. */
export async function recognizePage(
  document: RendererDocument,
  { pageIndex, layout }: { pageIndex: number; layout: PageLayout },
  recognizeImage: (image: GrayImage) => Promise<WordPlacement[]>,
): Promise<WordPlacement[]> {
  const dotsPerInch = getDotsPerInch(layout);
  const image = await document.renderPagePixels({ pageIndex, dotsPerInch }).then(convertRgbaToGray);
  const pointsPerPixel = layout.width / image.width;
  return (await recognizeImage(image))
    .map((word) => scaleWord(word, pointsPerPixel))
    .filter((word) => !isAlreadyText(word, layout));
}
