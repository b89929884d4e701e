import { RecognitionPool } from '../../recognition/script/RecognitionPool';
import { createRendererMethods } from '../../renderer/script/createRendererMethods';
import { DocumentCache } from '../../renderer/script/DocumentCache';
import type { OperationRequest, WorkerHostMethods, WorkerMethods } from '../messages';
import { app } from './app';
import { startWorker, type RunningWorker } from './startWorker';

/** The PDF engine's worker. It is replaced after a cancellation or a failure. */
export class EngineWorker {
  private current: { worker: RunningWorker<WorkerMethods>; documents: DocumentCache } | undefined;
  private readonly recognitionPool = new RecognitionPool((...args) =>
    this.current?.worker.notify('reportRecognitionProgress', ...args),
  );

  async start(): Promise<void> {
    await this.getCurrent().worker.ready;
  }

  restart(): Promise<void> {
    this.current?.worker.terminate();
    return this.start();
  }

  async runOperation(request: OperationRequest): Promise<unknown> {
    const { worker, documents } = this.getCurrent();
    try {
      return await worker.callMethod('runOperation', request);
    } finally {
      void documents.closeAll();
      this.recognitionPool.terminateAll();
    }
  }

  private getCurrent(): NonNullable<typeof this.current> {
    if (this.current && !this.current.worker.isTerminated()) return this.current;
    const documents = new DocumentCache((...args) => worker.callMethod('readSource', ...args));
    const worker: RunningWorker<WorkerMethods> = startWorker<WorkerHostMethods, WorkerMethods>(
      'scripts/engineWorker.js',
      {
        ...app,
        ...createRendererMethods(documents),
        recognizeImage: this.recognitionPool.recognizeImage,
      },
    );
    this.current = { worker, documents };
    return this.current;
  }
}
