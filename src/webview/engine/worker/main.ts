// The PDF engine's worker.
import { connectToMainThread } from '../../channel/bridge';
import type { Endpoint } from '../../channel/Endpoint';
import { SourceRegistry } from '../../channel/remoteSources';
import { createRemoteRecognizer } from '../../recognition/createRemoteRecognizer';
import { createRemoteRenderer } from '../../renderer/createRemoteRenderer';
import type { WorkerHostMethods, WorkerMethods } from '../messages';
import { runOperation } from './runOperation';

const sources = new SourceRegistry();
const renderer = createRemoteRenderer({
  sources,
  runCall: (call) => call(endpoint.callMethod),
  closeDocument: (sourceId) => endpoint.notify('closeDocument', sourceId),
});
const { recognizeImage, reportRecognitionProgress } = createRemoteRecognizer((...args) =>
  endpoint.callMethod('recognizeImage', ...args),
);
const endpoint: Endpoint<WorkerMethods, WorkerHostMethods> = connectToMainThread({
  readSource: sources.readSource,
  runOperation: (request) =>
    runOperation(request, endpoint.callMethod, { renderer, recognizeImage }),
  reportRecognitionProgress,
});
endpoint.signalReady();
