// On a page or a photo, coordinates are fractions of it as a reader shows it, from its top left.

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };
