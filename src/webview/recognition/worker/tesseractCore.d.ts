// The package has no types. These cover the calls that `Tesseract` makes.
declare module 'tesseract.js-core/tesseract-core-simd-lstm' {
  interface Segment {
    x0: number;
    y0: number;
    x1: number;
    y1: number;
  }

  export interface ResultIterator {
    Next(level: number): boolean;
    Empty(level: number): boolean;
    GetUTF8Text(level: number): string;
    Confidence(level: number): number;
    getBaseline(level: number): Segment;
    getRowAttributes(): { row_height: number; descenders: number };
  }

  export interface TessBaseAPI {
    Init(dataPath: string, language: string, engineMode: number): number;
    SetVariable(name: string, value: string): boolean;
    SetPageSegMode(mode: number): void;
    /** Reads the file `/input`. */
    SetImageFile(): number;
    SetSourceResolution(dotsPerInch: number): void;
    FindLines(): number;
    GetGradient(): number;
    Recognize(monitor: null): number;
    GetIterator(): ResultIterator;
  }

  export interface TesseractModule {
    TessBaseAPI: new () => TessBaseAPI;
    FS: { writeFile(path: string, bytes: Uint8Array): void; unlink(path: string): void };
    destroy(object: object): void;
  }

  export default function createTesseractModule(options: {
    wasmBinary: Uint8Array;
    printErr(message: string): void;
    /** `percent` rises from 30 to 100 during `Recognize`. */
    TesseractProgress(percent: number): void;
  }): Promise<TesseractModule>;
}
