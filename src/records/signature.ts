import type { Point } from '../utils/geometry';

/** Pen strokes in a box of any size. */
export interface Ink {
  /** In fractions of the box, from its top left. */
  strokes: Point[][];
  /** As a fraction of the box's width. */
  strokeWidth: number;
  /** The box's width divided by its height. */
  aspectRatio: number;
}

export interface Signature extends Ink {
  id: string;
  createdAt: string;
}
