// A placement is the page's rectangle in the viewport, in layout units.
import type { Size } from '../../pdf/pageSizes';
import type { Point, Rect } from '../../utils/geometry';
import { clampNumber, getCenter, spanRect } from './boxGeometry';

export interface ViewportLayout extends Size {
  /** The page's width divided by its height. */
  aspectRatio: number;
  margin: number;
  /** Leaves room for the controls. */
  bottomMargin: number;
}

const MAX_ZOOM = 8;
// A page of A4 or Letter that is this wide shows 10 pt type at 15 units.
const LEGIBLE_PAGE_WIDTH = 900;
const FOCUS_MARGIN = 24;

function getFitWidth(layout: ViewportLayout): number {
  'worklet';
  const { width, height, margin, bottomMargin, aspectRatio } = layout;
  return Math.max(1, Math.min(width - 2 * margin, (height - margin - bottomMargin) * aspectRatio));
}

/** A page that fits between `start` and `end` is centred, so its range has one value. */
function getAxisRange(pageLength: number, start: number, end: number): [number, number] {
  'worklet';
  const centeredOffset = (start + end - pageLength) / 2;
  return [Math.min(end - pageLength, centeredOffset), Math.max(start, centeredOffset)];
}

export function getPanRanges(
  pageWidth: number,
  layout: ViewportLayout,
): Record<'x' | 'y', [number, number]> {
  'worklet';
  const { width, height, margin, bottomMargin, aspectRatio } = layout;
  return {
    x: getAxisRange(pageWidth, margin, width - margin),
    y: getAxisRange(pageWidth / aspectRatio, margin, height - bottomMargin),
  };
}

export function movePlacement(placement: Rect, offset: Point, layout: ViewportLayout): Rect {
  'worklet';
  const ranges = getPanRanges(placement.width, layout);
  return {
    x: clampNumber(placement.x + offset.x, ranges.x[0], ranges.x[1]),
    y: clampNumber(placement.y + offset.y, ranges.y[0], ranges.y[1]),
    width: placement.width,
    height: placement.width / layout.aspectRatio,
  };
}

export function getFitPlacement(layout: ViewportLayout): Rect {
  const width = getFitWidth(layout);
  const placement = { x: 0, y: 0, width, height: width / layout.aspectRatio };
  return movePlacement(placement, { x: 0, y: 0 }, layout);
}

/** Fills the viewport's width, and shows `rect` or else the top of the page. */
export function getFullWidthPlacement(layout: ViewportLayout, rect: Rect | undefined): Rect {
  const width = layout.width - 2 * layout.margin;
  const height = width / layout.aspectRatio;
  const y = layout.height / 2 - (rect ? getCenter(rect).y * height : 0);
  return movePlacement({ x: 0, y, width, height }, { x: 0, y: 0 }, layout);
}

/** Keeps the part of the page under `focalPoint` still. */
export function zoomPlacement(
  placement: Rect,
  factor: number,
  focalPoint: Point,
  layout: ViewportLayout,
): Rect {
  'worklet';
  const width = clampNumber(placement.width * factor, getFitWidth(layout), layout.width * MAX_ZOOM);
  const growth = width / placement.width - 1;
  const { x, y } = placement;
  const offset = { x: (x - focalPoint.x) * growth, y: (y - focalPoint.y) * growth };
  return movePlacement({ x, y, width, height: width / layout.aspectRatio }, offset, layout);
}

export function toPagePoint(point: Point, placement: Rect): Point {
  'worklet';
  return {
    x: (point.x - placement.x) / placement.width,
    y: (point.y - placement.y) / placement.height,
  };
}

export function toViewportPoint(point: Point, placement: Rect): Point {
  'worklet';
  return {
    x: placement.x + point.x * placement.width,
    y: placement.y + point.y * placement.height,
  };
}

export function toViewportRect(rect: Rect, placement: Rect): Rect {
  'worklet';
  const { x, y } = toViewportPoint(rect, placement);
  return { x, y, width: rect.width * placement.width, height: rect.height * placement.height };
}

export function getVisibleRect(placement: Rect, viewportSize: Size): Rect {
  return spanRect(
    toPagePoint({ x: 0, y: 0 }, placement),
    toPagePoint({ x: viewportSize.width, y: viewportSize.height }, placement),
  );
}

/** Returns 0 for a span that is in view, and otherwise the offset that centres it. */
function getRevealOffset(start: number, length: number, viewportLength: number): number {
  const isInView = start >= FOCUS_MARGIN && start + length <= viewportLength - FOCUS_MARGIN;
  return isInView ? 0 : (viewportLength - length) / 2 - start;
}

/** Zooms in until text is legible, as far as the whole of `rect` stays in view. */
export function focusPlacement(placement: Rect, rect: Rect, layout: ViewportLayout): Rect {
  const freeHeight = layout.height - layout.bottomMargin + layout.margin;
  const width = Math.min(
    Math.max(placement.width, LEGIBLE_PAGE_WIDTH),
    (layout.width - 2 * FOCUS_MARGIN) / rect.width,
    ((freeHeight - 2 * FOCUS_MARGIN) / rect.height) * layout.aspectRatio,
  );
  const focalPoint = toViewportPoint(getCenter(rect), placement);
  const zoomed = zoomPlacement(placement, width / placement.width, focalPoint, layout);
  const origin = toViewportPoint(rect, zoomed);
  const offset = {
    x: getRevealOffset(origin.x, rect.width * zoomed.width, layout.width),
    y: getRevealOffset(origin.y, rect.height * zoomed.height, freeHeight),
  };
  return movePlacement(zoomed, offset, layout);
}
