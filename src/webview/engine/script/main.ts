// The hidden WebView's main thread: it runs pdf.js and the canvas, and joins the app to the worker.
import { createRendererMethods } from '../../renderer/script/createRendererMethods';
import { DocumentCache } from '../../renderer/script/DocumentCache';
import { readAppSource, serveApp } from './app';
import { EngineWorker } from './EngineWorker';

// pdf.js paces its drawing by animation frames, which a hidden WebView does not get. Its print
// intent needs none, but leaves out the annotations and layers that show only on screen.
window.requestAnimationFrame = (callback) => {
  queueMicrotask(() => callback(performance.now()));
  return 0;
};

const engineWorker = new EngineWorker();

serveApp({
  ...createRendererMethods(new DocumentCache(readAppSource)),
  runOperation: (request) => engineWorker.runOperation(request),
  startWorker: () => engineWorker.start(),
  restartWorker: () => engineWorker.restart(),
});
