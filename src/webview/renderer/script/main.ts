import { closeDocument, openDocument, renderPageImage, renderThumbnail } from './documents';
import { drawTextMask } from './drawTextMask';
import { connectToHost } from './host';
import { flattenImage, resampleImage } from './imageDecoding';

// pdf.js paces its drawing by animation frames, which a hidden page does not get. Its print
// intent needs none, but leaves out the annotations and layers that show only on screen.
window.requestAnimationFrame = (callback) => {
  queueMicrotask(() => callback(performance.now()));
  return 0;
};

void connectToHost({
  openDocument,
  closeDocument,
  renderThumbnail,
  renderPageImage,
  drawTextMask,
  flattenImage,
  resampleImage,
});
