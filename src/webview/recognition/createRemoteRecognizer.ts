import type { RecognizeImage } from '../../pdf/recognition/recognizer';
import type { RecognitionProgressMethods, RecognitionWorkerMethods } from './messages';

/** The engine worker's side of `RecognitionPool`. */
export function createRemoteRecognizer(
  sendRequest: RecognitionWorkerMethods['recognizeImage'],
): RecognitionProgressMethods & { recognizeImage: RecognizeImage } {
  const progressListeners = new Map<number, (fraction: number) => void>();
  let nextRequestId = 1;
  return {
    recognizeImage(request, onProgress) {
      const requestId = nextRequestId++;
      progressListeners.set(requestId, onProgress);
      return sendRequest(requestId, request).finally(() => progressListeners.delete(requestId));
    },
    reportRecognitionProgress: (requestId, fraction) =>
      progressListeners.get(requestId)?.(fraction),
  };
}
