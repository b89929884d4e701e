import createTesseractModule, {
  type ResultIterator,
  type TessBaseAPI,
  type TesseractModule,
} from 'tesseract.js-core/tesseract-core-simd-lstm';

import type { GrayImage } from '../../../pdf/recognition/grayImage';
import { RECOGNITION_DOTS_PER_INCH } from '../../../pdf/recognition/recognizer';
import type { WordPlacement } from '../../../pdf/text/pageLayout';
import { concatBytes } from '../../../utils/byteStreams';
import { encodeLatin1 } from '../../../utils/latin1';

export interface RecognizedWord extends WordPlacement {
  /** From 0 to 100. */
  confidence: number;
}

export const QUARTER_TURN = Math.PI / 2;

// From Tesseract's publictypes.h. This build leaves its own copies undefined.
const OEM_LSTM_ONLY = 1;
const PSM_AUTO = 3;
const PSM_SINGLE_BLOCK = 6;
const RIL_WORD = 3;

const MODEL_NAME = 'model';
const LAYOUT_PERCENT = 30;

function readWord(iterator: ResultIterator): RecognizedWord {
  const { x0, y0, x1, y1 } = iterator.getBaseline(RIL_WORD);
  const row = iterator.getRowAttributes();
  const descent = Math.abs(row.descenders);
  return {
    text: iterator.GetUTF8Text(RIL_WORD).trim(),
    confidence: iterator.Confidence(RIL_WORD),
    x: x0,
    y: y0,
    // Whole pixels give a short word a false slope, which would break up its line.
    angle: Math.round(Math.atan2(y1 - y0, x1 - x0) / QUARTER_TURN) * QUARTER_TURN,
    width: Math.hypot(x1 - x0, y1 - y0),
    ascent: row.row_height - descent,
    descent,
  };
}

/** Tesseract with one language. Coordinates are in pixels of the image that was set last. */
export class Tesseract {
  private readonly module: TesseractModule;
  private readonly api: TessBaseAPI;
  private onProgress: ((fraction: number) => void) | undefined;

  private constructor(module: TesseractModule, languageData: Uint8Array) {
    this.module = module;
    this.api = new module.TessBaseAPI();
    module.FS.writeFile(`/${MODEL_NAME}.traineddata`, languageData);
    if (this.api.Init('/', MODEL_NAME, OEM_LSTM_ONLY) !== 0) {
      throw new Error('Tesseract rejected languageData');
    }
    module.FS.unlink(`/${MODEL_NAME}.traineddata`);
  }

  static async load(wasmBinary: Uint8Array, languageData: Uint8Array): Promise<Tesseract> {
    const module = await createTesseractModule({
      wasmBinary,
      printErr: () => {},
      TesseractProgress: (percent) =>
        tesseract.onProgress?.(Math.max(0, percent - LAYOUT_PERCENT) / (100 - LAYOUT_PERCENT)),
    });
    const tesseract: Tesseract = new Tesseract(module, languageData);
    return tesseract;
  }

  /** A `block` has only horizontal lines in one column. */
  setImage({ width, height, samples }: GrayImage, layout: 'page' | 'block'): void {
    const { api, module } = this;
    const pgmHeader = encodeLatin1(`P5\n${width} ${height}\n255\n`);
    module.FS.writeFile('/input', concatBytes([pgmHeader, samples]));
    if (api.SetImageFile() !== 0) throw new Error(`Tesseract rejected a ${width}x${height} image`);
    module.FS.unlink('/input');
    api.SetSourceResolution(RECOGNITION_DOTS_PER_INCH);
    api.SetPageSegMode(layout === 'page' ? PSM_AUTO : PSM_SINGLE_BLOCK);
  }

  /** Returns the lines' slope in radians clockwise. `recognizeWords` reuses this analysis. */
  measureSkew(): number {
    this.api.FindLines();
    return -Math.atan(this.api.GetGradient()) || 0;
  }

  recognizeWords(onProgress?: (fraction: number) => void): RecognizedWord[] {
    const { api, module } = this;
    this.onProgress = onProgress;
    if (api.Recognize(null) !== 0) throw new Error('Tesseract could not analyse the image');
    const words: RecognizedWord[] = [];
    const iterator = api.GetIterator();
    do {
      if (!iterator.Empty(RIL_WORD)) words.push(readWord(iterator));
    } while (iterator.Next(RIL_WORD));
    module.destroy(iterator);
    return words.filter(({ text, width }) => text !== '' && width > 0);
  }
}
