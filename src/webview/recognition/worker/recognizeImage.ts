import {
  extractView,
  getEnclosingView,
  mapViewPoint,
  type GrayImage,
  type ImageView,
} from '../../../pdf/recognition/grayImage';
import type { WordPlacement } from '../../../pdf/text/pageLayout';
import { findOrientation } from './findOrientation';
import type { RecognizedWord, Tesseract } from './Tesseract';

// Above this, the box of a long line takes in parts of its neighbors.
const MAX_SKEW_RADIANS = 0.005;
const MIN_FRAGMENT_CONFIDENCE = 30;
const MAX_FRAGMENT_LENGTH = 3;

/** Specks, rules and pictures are read as short, doubtful words. A long one may be a name or number. */
function isNoise({ text, confidence }: RecognizedWord): boolean {
  return confidence < MIN_FRAGMENT_CONFIDENCE && text.length <= MAX_FRAGMENT_LENGTH;
}

function setTurnedImage(tesseract: Tesseract, image: GrayImage, angle: number): ImageView {
  const view = getEnclosingView(image, angle);
  tesseract.setImage(angle === 0 ? image : extractView(image, view), 'page');
  return view;
}

export function recognizeImage(
  tesseract: Tesseract,
  image: GrayImage,
  onProgress: (fraction: number) => void,
): WordPlacement[] {
  let view = setTurnedImage(tesseract, image, findOrientation(tesseract, image));
  const skew = tesseract.measureSkew();
  if (Math.abs(skew) > MAX_SKEW_RADIANS) view = setTurnedImage(tesseract, image, view.angle + skew);
  return tesseract
    .recognizeWords(onProgress)
    .filter((word) => !isNoise(word))
    .map((word) => ({ ...word, ...mapViewPoint(view, word), angle: word.angle + view.angle }));
}
