import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { RenderImage } from '../../hooks/useRenderedImage';
import type { Size } from '../../pdf/pageSizes';
import type { PageThumbnail } from '../../pdf/renderer';
import type { Point, Rect } from '../../utils/geometry';

export interface CanvasPicture {
  /** Identifies the picture in the image cache. A new key resets the zoom. */
  key: readonly (string | number)[];
  /** The accessible name. */
  label: string;
  render: RenderImage<PageThumbnail>;
  /** Draws the visible part when zoomed in. Without it, `render` draws the whole more finely. */
  renderRegion?(maxEdgePixels: number, signal: AbortSignal, region: Rect): Promise<{ uri: string }>;
}

export interface CanvasBox {
  id: string;
  rect: Rect;
  /** The accessible name. */
  label: string;
  /** Lets the box be dragged, and says how it resizes. Without it, the box is fixed. */
  resizeMode?: 'free' | 'proportional';
  /** Defaults to `checkbox` if `isChecked` is given, and to `button` otherwise. */
  role?: 'radio';
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
  /** `size` is the box's layout size at the last zoom that came to rest. */
  renderContent?(size: Size): ReactNode;
}

export interface CanvasCorners {
  /** Clockwise. Dragging keeps the shape convex. */
  points: readonly Point[];
  /** The accessible name of each point. */
  labels: readonly string[];
  onChange(points: Point[]): void;
}

export interface CanvasPaging {
  pageIndex: number;
  pageCount: number;
  onChange(pageIndex: number): void;
}

/** Every callback is called once, when its gesture ends. */
export interface CanvasProps {
  picture: CanvasPicture;
  paging?: CanvasPaging;
  /** Later boxes lie on top of earlier ones, and draggable ones on top of fixed ones. */
  boxes?: readonly CanvasBox[];
  /** This box has a frame, and a resize handle if it can be dragged. */
  selectedBoxId?: string;
  corners?: CanvasCorners;
  /** Is brought into view at a legible size, and kept there when the keyboard opens. */
  focusRect?: Rect;
  /** Makes room while the keyboard is open. */
  areControlsHidden?: boolean;
  onBoxPress?(id: string): void;
  onBoxChange?(id: string, rect: Rect): void;
  /** While this is set, one finger draws a box and two fingers move the page. */
  onBoxDraw?(rect: Rect): void;
  /** A tap that is near no box. */
  onPagePress?(point: Point): void;
}

export interface CanvasHandle {
  zoomBy(factor: number): void;
  getVisibleRect(): Rect;
}
