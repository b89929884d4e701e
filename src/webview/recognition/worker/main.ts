// A text recognition worker.
import type { LanguageCode } from '../../../records/records';
import { connectToMainThread } from '../../channel/bridge';
import type { Endpoint } from '../../channel/Endpoint';
import type { RecognitionHostMethods, RecognitionWorkerMethods } from '../messages';
import { recognizeImage } from './recognizeImage';
import { Tesseract } from './Tesseract';

let tesseract: Tesseract | undefined;

async function loadTesseract(language: LanguageCode): Promise<Tesseract> {
  const [wasmBinary, compressedData] = await Promise.all([
    endpoint.callMethod('readAsset', 'tesseract/core.wasm'),
    endpoint.callMethod('readAsset', `tesseract-${language}/traineddata.gz`),
  ]);
  const data = new Blob([compressedData]).stream().pipeThrough(new DecompressionStream('gzip'));
  return Tesseract.load(wasmBinary, new Uint8Array(await new Response(data).arrayBuffer()));
}

const endpoint: Endpoint<RecognitionWorkerMethods, RecognitionHostMethods> = connectToMainThread({
  async recognizeImage(requestId, { image, language }) {
    tesseract ??= await loadTesseract(language);
    return recognizeImage(tesseract, image, (fraction) =>
      endpoint.notify('reportRecognitionProgress', requestId, fraction),
    );
  },
});
endpoint.signalReady();
