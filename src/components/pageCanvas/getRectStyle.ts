import type { Size } from '../../pdf/pageSizes';
import type { Rect } from '../../utils/geometry';

interface RectStyle extends Size {
  position: 'absolute';
  left: number;
  top: number;
}

export function getRectStyle(rect: Rect, pageSize: Size): RectStyle {
  return {
    position: 'absolute',
    left: rect.x * pageSize.width,
    top: rect.y * pageSize.height,
    width: rect.width * pageSize.width,
    height: rect.height * pageSize.height,
  };
}
