import { readAsset } from '../../engine/script/app';
import { startWorker, type RunningWorker } from '../../engine/script/startWorker';
import type { RecognitionHostMethods, RecognitionWorkerMethods } from '../messages';

type RecognitionWorker = RunningWorker<RecognitionWorkerMethods>;

/** The recognition workers of one operation: one for each request that overlaps another. */
export class RecognitionPool {
  private readonly hostMethods: RecognitionHostMethods;
  private readonly workers: RecognitionWorker[] = [];
  private readonly idleWorkers: RecognitionWorker[] = [];
  private readonly assets = new Map<string, ReturnType<typeof readAsset>>();

  constructor(reportRecognitionProgress: RecognitionHostMethods['reportRecognitionProgress']) {
    this.hostMethods = {
      reportRecognitionProgress,
      readAsset: (path) => {
        const asset = this.assets.get(path) ?? readAsset(path);
        this.assets.set(path, asset);
        return asset;
      },
    };
  }

  readonly recognizeImage: RecognitionWorkerMethods['recognizeImage'] = async (...args) => {
    const worker = this.idleWorkers.pop() ?? this.addWorker();
    const words = await worker.callMethod('recognizeImage', ...args);
    this.idleWorkers.push(worker);
    return words;
  };

  /** WebAssembly's memory never shrinks, so only ending a worker frees it. */
  terminateAll(): void {
    for (const worker of this.workers.splice(0)) worker.terminate();
    this.idleWorkers.length = 0;
    this.assets.clear();
  }

  private addWorker(): RecognitionWorker {
    const worker: RecognitionWorker = startWorker('scripts/recognitionWorker.js', this.hostMethods);
    this.workers.push(worker);
    return worker;
  }
}
