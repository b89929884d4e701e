/** Runs asynchronous tasks one at a time, in call order. A rejection does not stop later tasks. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
