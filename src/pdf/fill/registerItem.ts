import type { PDFContext, PDFRef } from 'pdf-lib/cjs';

import { formatNumbers, formatTransform } from '../contentStream';
import type { Box } from '../geometry';
import type { Size } from '../pageSizes';
import { drawInk } from './drawInk';
import { INK_COLORS, type PlacedItem } from './fillModel';
import { registerDrawing } from './registerDrawing';
import { layOutItemText } from './textLayout';
import type { Drawing, TextPainter } from './TextPainter';

/** In the coordinates of the page's frame. */
export function getItemBox({ rect }: PlacedItem, { width, height }: Size): Box {
  return {
    left: rect.x * width,
    bottom: (1 - rect.y - rect.height) * height,
    right: (rect.x + rect.width) * width,
    top: (1 - rect.y) * height,
  };
}

async function drawItem(item: PlacedItem, frame: Size, painter: TextPainter): Promise<Drawing> {
  const box = getItemBox(item, frame);
  if (item.kind !== 'text') return { operators: drawInk(item.ink, box), resources: {} };
  // Beyond Helvetica the box's width is an estimate, so only the page's edge limits the text.
  const size = { width: frame.width - box.left, height: box.top - box.bottom };
  const { operators, resources } = await painter.drawText(layOutItemText(item.lines, size));
  return {
    operators: `${formatTransform([1, 0, 0, 1, box.left, box.bottom])}\n${operators}`,
    resources,
  };
}

/** Registers a form that draws `item` in the page's frame. */
export async function registerItem(
  context: PDFContext,
  item: PlacedItem,
  frame: Size,
  painter: TextPainter,
): Promise<PDFRef> {
  const hex = INK_COLORS[item.color];
  const rgb = formatNumbers(
    [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255),
  );
  const { operators, resources } = await drawItem(item, frame, painter);
  return registerDrawing(
    context,
    { operators: `${rgb} rg ${rgb} RG ${operators}`, resources },
    frame,
  );
}
