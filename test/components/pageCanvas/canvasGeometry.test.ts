import { findNearestBox, moveCorner } from '../../../src/components/pageCanvas/boxGeometry';
import { findDragTarget, getDraggedRect } from '../../../src/components/pageCanvas/dragTargets';
import {
  focusPlacement,
  getFitPlacement,
  getFullWidthPlacement,
  toPagePoint,
  toViewportRect,
  zoomPlacement,
} from '../../../src/components/pageCanvas/viewportGeometry';

const PAGE_SIZE = { width: 400, height: 400 };
const LAYOUT = { width: 400, height: 600, aspectRatio: 0.7, margin: 8, bottomMargin: 8 };
const BOX = {
  id: 'box',
  resizeMode: 'proportional',
  rect: { x: 0.25, y: 0.25, width: 0.25, height: 0.125 },
} as const;

test('zooming keeps the point between the fingers still', () => {
  const placement = getFitPlacement(LAYOUT);
  const focalPoint = { x: 150, y: 250 };
  const { x, y } = toPagePoint(focalPoint, placement);

  const zoomedPlacement = zoomPlacement(placement, 3, focalPoint, LAYOUT);

  expect(toPagePoint(focalPoint, zoomedPlacement)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('zooming out stops at the whole page', () => {
  const placement = getFitPlacement(LAYOUT);

  expect(zoomPlacement(placement, 0.1, { x: 0, y: 0 }, LAYOUT)).toEqual(placement);
});

test('a page at full width starts with its selected box in view', () => {
  const rect = { x: 0.6, y: 0.9, width: 0.3, height: 0.05 };

  const { y, height } = toViewportRect(
    rect,
    getFullWidthPlacement({ ...LAYOUT, height: 200 }, rect),
  );

  expect(Math.min(y, 200 - y - height)).toBeGreaterThan(0);
});

test("a focused field at the page's end is in view above the keyboard", () => {
  const rect = { x: 0.6, y: 0.95, width: 0.35, height: 0.02 };

  const placement = focusPlacement(getFitPlacement(LAYOUT), rect, { ...LAYOUT, height: 200 });

  const { x, y, width, height } = toViewportRect(rect, placement);
  expect(Math.min(x, y, 400 - x - width, 200 - y - height)).toBeGreaterThan(0);
});

test('a tap between two small boxes goes to the nearer one', () => {
  const boxes = [0.5, 0.54].map((x) => ({ rect: { x, y: 0.5, width: 0.01, height: 0.01 } }));

  expect(findNearestBox(boxes, { x: 0.52, y: 0.5 }, PAGE_SIZE, 16)).toBe(boxes[0]);
});

test.each([
  ['box', { x: 0.3, y: 0.3 }, false],
  ['resizeHandle', { x: 0.52, y: 0.4 }, false],
  ['page', { x: 0.9, y: 0.9 }, false],
  ['newBox', { x: 0.9, y: 0.9 }, true],
])('the drag target is %s at %j if canDraw is %s', (expectedKind, point, canDraw) => {
  const parts = { boxes: [BOX], selectedBoxId: BOX.id, cornerPoints: [], canDraw };

  expect(findDragTarget(parts, point, PAGE_SIZE).kind).toBe(expectedKind);
});

test("a dragged box stops at the page's edges", () => {
  const rect = getDraggedRect({ kind: 'box', box: BOX }, { x: 2, y: -2 }, PAGE_SIZE);

  expect(rect).toEqual({ ...BOX.rect, x: 0.75, y: 0 });
});

test("a box keeps its proportions as it grows to the page's width", () => {
  const rect = getDraggedRect({ kind: 'resizeHandle', box: BOX }, { x: 5, y: 0 }, PAGE_SIZE);

  expect(rect).toEqual({ x: 0, y: 0.25, width: 1, height: 0.5 });
});

test('a corner cannot be dragged across the diagonal', () => {
  const corners = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ];

  expect(moveCorner(corners, 0, { x: 0.6, y: 0.6 })).toBeUndefined();
});
