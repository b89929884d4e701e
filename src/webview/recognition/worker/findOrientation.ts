// Tesseract's own orientation detection needs its legacy engine and 10 MB more data. Reading a
// small sample in each of the four orientations costs less.
import { extractView, type GrayImage } from '../../../pdf/recognition/grayImage';
import type { Point } from '../../../utils/geometry';
import { QUARTER_TURN, type RecognizedWord, type Tesseract } from './Tesseract';

const SAMPLE_EDGE_PIXELS = 480;
// The busiest area may be a photo or a barcode.
const MAX_SAMPLE_COUNT = 4;
const SCAN_ROW_INTERVAL = 4;
const EDGE_SPAN_PIXELS = 3;
const MIN_EDGE_CONTRAST = 32;
const MIN_CONFIDENCE = 80;
// Short words and digits can be legible upside down.
const TELLING_WORD = /\p{L}{3}/u;
const DECISIVE_CHARACTER_COUNT = 24;

function countEdges({ width, height, samples }: GrayImage, left: number, top: number): number {
  const right = Math.min(width - EDGE_SPAN_PIXELS, left + SAMPLE_EDGE_PIXELS);
  const bottom = Math.min(height, top + SAMPLE_EDGE_PIXELS);
  let edgeCount = 0;
  for (let y = top; y < bottom; y += SCAN_ROW_INTERVAL) {
    for (let index = y * width + left; index < y * width + right; index++) {
      const contrast = Math.abs(samples[index]! - samples[index + EDGE_SPAN_PIXELS]!);
      if (contrast >= MIN_EDGE_CONTRAST) edgeCount++;
    }
  }
  return edgeCount;
}

/** Returns the centers of the squares that are most likely to hold text. */
function listSampleCenters(image: GrayImage): Point[] {
  const squares: (Point & { edgeCount: number })[] = [];
  for (let top = 0; top < image.height; top += SAMPLE_EDGE_PIXELS) {
    for (let left = 0; left < image.width; left += SAMPLE_EDGE_PIXELS) {
      const edgeCount = countEdges(image, left, top);
      const center = { x: left + SAMPLE_EDGE_PIXELS / 2, y: top + SAMPLE_EDGE_PIXELS / 2 };
      if (edgeCount > 0) squares.push({ ...center, edgeCount });
    }
  }
  return squares
    .sort((first, second) => second.edgeCount - first.edgeCount)
    .slice(0, MAX_SAMPLE_COUNT);
}

function countLegibleCharacters(words: readonly RecognizedWord[]): number {
  return words
    .filter(({ text, confidence }) => confidence >= MIN_CONFIDENCE && TELLING_WORD.test(text))
    .reduce((total, { text }) => total + text.length, 0);
}

/** Returns the direction of the text as whole quarter turns, in radians clockwise. */
export function findOrientation(tesseract: Tesseract, image: GrayImage): number {
  const candidates = [0, 1, 3, 2].map((turns) => ({ angle: turns * QUARTER_TURN, score: 0 }));
  for (const center of listSampleCenters(image)) {
    for (const candidate of candidates) {
      const { angle } = candidate;
      const view = { center, width: SAMPLE_EDGE_PIXELS, height: SAMPLE_EDGE_PIXELS, angle };
      tesseract.setImage(extractView(image, view), 'block');
      candidate.score += countLegibleCharacters(tesseract.recognizeWords());
      if (candidate.score >= DECISIVE_CHARACTER_COUNT) return angle;
    }
  }
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best))
    .angle;
}
