import type { LanguageCode } from '../../records/records';
import type { WordPlacement } from '../text/pageLayout';
import type { GrayImage } from './grayImage';

/** The resolution for which Tesseract's layout analysis is tuned. */
export const RECOGNITION_DOTS_PER_INCH = 300;

export interface RecognitionRequest {
  image: GrayImage;
  language: LanguageCode;
}

/**
 * Resolves with the printed words of an image, in its pixels, whichever way it is turned. Each
 * overlapping call gets a thread of its own.
 */
export type RecognizeImage = (
  request: RecognitionRequest,
  onProgress: (fraction: number) => void,
) => Promise<WordPlacement[]>;
