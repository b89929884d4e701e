import type { PDFObject, PDFStream } from 'pdf-lib/cjs';

import type { Matrix } from '../contentStream';
import { intersectBoxes, type Box } from '../geometry';
import type { PathOutline } from './PathOutline';

/** Estimates of an area in a page's frame. Each is undefined if it is empty. */
interface Region {
  /** Contains the area. */
  outer?: Box;
  /** Lies within the area. */
  inner?: Box;
}

/** One thing that a page draws: a path, a text, an image or an annotation. */
export interface Paint {
  /** The object that holds its data. */
  source: PDFObject;
  /** Equal for two paints of one source if they draw the same part of it in the same manner. */
  key: string;
  /** Maps the paint's own space to the page's frame. */
  matrix: Matrix;
  /** Where it can leave ink. Undefined if it is clipped away. */
  bounds?: Box;
  /** Where no clip hides it. */
  unclippedBox?: Box;
  /** It can hide earlier paints within its bounds, which text and thin lines cannot. */
  canCover: boolean;
}

export type TextureRole = 'fill' | 'stroke' | 'mask';

/** A tiling pattern or a soft mask, which shows through other paints. */
export interface Texture {
  sources: PDFStream[];
  key: string;
  matrix: Matrix;
}

/** The part of the graphics state that decides where and whether a paint shows. */
export interface PaintState {
  matrix: Matrix;
  clip: Region;
  lineWidth: number;
  /** The settings that can make a paint invisible, such as its opacity and its layers. */
  settings: Readonly<Record<string, string>>;
  textures: Readonly<Partial<Record<TextureRole, Texture>>>;
}

/** By their keys in a graphics state parameter dictionary. */
export const DEFAULT_SETTINGS = { ca: '1', CA: '1', BM: '/Normal', SMask: '/None' };

export function createPaintState(matrix: Matrix, pageBox: Box): PaintState {
  const settings = { ...DEFAULT_SETTINGS, Tr: '0', layers: '' };
  return { matrix, clip: { outer: pageBox, inner: pageBox }, lineWidth: 1, settings, textures: {} };
}

export function intersectOptionalBoxes(first?: Box, second?: Box): Box | undefined {
  return first && second && intersectBoxes(first, second);
}

export function clipState(state: PaintState, path: PathOutline): PaintState {
  const outer = intersectOptionalBoxes(state.clip.outer, path.getBounds());
  const inner = intersectOptionalBoxes(state.clip.inner, path.getRectangle());
  return { ...state, clip: { outer, inner } };
}

export function changeSettings(state: PaintState, settings: Record<string, string>): PaintState {
  return { ...state, settings: { ...state.settings, ...settings } };
}
