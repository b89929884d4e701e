import type { RecognitionRequest } from '../../pdf/recognition/recognizer';
import type { WordPlacement } from '../../pdf/text/pageLayout';
import type { AssetPath } from '../engine/AssetReader';

/** A worker keeps the language of its first request. */
export type RecognitionWorkerMethods = {
  recognizeImage(requestId: number, request: RecognitionRequest): Promise<WordPlacement[]>;
};

export type RecognitionProgressMethods = {
  reportRecognitionProgress(requestId: number, fraction: number): void;
};

export type RecognitionHostMethods = RecognitionProgressMethods & {
  readAsset(path: AssetPath): Promise<Uint8Array<ArrayBuffer>>;
};
