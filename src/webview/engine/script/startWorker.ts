import { Endpoint, type CallMethod, type Methods } from '../../channel/Endpoint';
import type { AssetPath } from '../AssetReader';
import { EngineError } from '../EngineError';
import { readAsset } from './app';

export interface RunningWorker<Remote extends Methods> {
  /** Resolves once the worker's script has run. */
  ready: Promise<void>;
  /** Waits for `ready`. */
  callMethod: CallMethod<Remote>;
  notify: Endpoint<Methods, Remote>['notify'];
  /** Rejects the pending calls. */
  terminate(): void;
  /** Also true after the worker has failed. */
  isTerminated(): boolean;
}

const scriptUrls = new Map<AssetPath, string>();

async function loadScriptUrl(path: AssetPath): Promise<string> {
  const url =
    scriptUrls.get(path) ??
    URL.createObjectURL(new Blob([await readAsset(path)], { type: 'text/javascript' }));
  scriptUrls.set(path, url);
  return url;
}

/** Runs the script at `path` in a worker, which may call `methods`. */
export function startWorker<Local extends Methods, Remote extends Methods>(
  path: AssetPath,
  methods: Local,
): RunningWorker<Remote> {
  let worker: Worker | undefined;
  let isTerminated = false;
  let startup: { resolve(): void; reject(reason: Error): void };
  const ready = new Promise<void>((resolve, reject) => {
    startup = { resolve, reject };
  });
  const endpoint = new Endpoint<Local, Remote>({
    methods,
    sendMessage: (message) => worker?.postMessage(message),
    onReady: () => startup.resolve(),
  });

  function terminate(reason: Error): void {
    isTerminated = true;
    worker?.terminate();
    endpoint.close(reason);
    startup.reject(new EngineError('startFailed', {}, { cause: reason }));
  }

  function runScript(url: string): void {
    if (isTerminated) return;
    worker = new Worker(url);
    worker.onmessage = ({ data }) => endpoint.receiveMessage(data);
    worker.onerror = ({ message }) => terminate(new Error(`${path} failed: ${message}`));
  }

  loadScriptUrl(path).then(runScript).catch(terminate);
  return {
    ready,
    callMethod: (method, ...args) => ready.then(() => endpoint.callMethod(method, ...args)),
    notify: (method, ...args) => endpoint.notify(method, ...args),
    terminate: () => terminate(new Error(`${path} was terminated`)),
    isTerminated: () => isTerminated,
  };
}
