import type { Point } from '../../utils/geometry';
import type { Matrix } from '../contentStream';
import type { Box } from '../geometry';

const CORNER_TOLERANCE = 0.01;

/** Follows the operators that build a path, as far as is needed to tell where it lies. */
export class PathOutline {
  private readonly points: Point[] = [];
  private subpathCount = 0;
  private hasCurve = false;

  /** `matrix` maps the operands to the space of the results. */
  addSegment(operator: string, operands: readonly number[], [a, b, c, d, e, f]: Matrix): void {
    const [left = 0, bottom = 0, width = 0, height = 0] = operands;
    const [right, top] = [left + width, bottom + height];
    const coordinates =
      operator === 're' ? [left, bottom, right, bottom, right, top, left, top] : operands;
    for (let index = 1; index < coordinates.length; index += 2) {
      const [x, y] = [coordinates[index - 1]!, coordinates[index]!];
      this.points.push({ x: a * x + c * y + e, y: b * x + d * y + f });
    }
    if (operator === 're' || operator === 'm') this.subpathCount++;
    else if (operator !== 'l') this.hasCurve = true;
  }

  getBounds(margin = 0): Box {
    const bounds = { left: Infinity, bottom: Infinity, right: -Infinity, top: -Infinity };
    for (const { x, y } of this.points) {
      bounds.left = Math.min(bounds.left, x - margin);
      bounds.bottom = Math.min(bounds.bottom, y - margin);
      bounds.right = Math.max(bounds.right, x + margin);
      bounds.top = Math.max(bounds.top, y + margin);
    }
    return bounds;
  }

  /** Returns undefined unless the path is one upright rectangle. */
  getRectangle(): Box | undefined {
    const { points } = this;
    if (this.subpathCount !== 1 || this.hasCurve || points.length > 5) return undefined;
    const isUpright = points.every(({ x, y }, index) => {
      const next = points[(index + 1) % points.length]!;
      return Math.min(Math.abs(next.x - x), Math.abs(next.y - y)) < CORNER_TOLERANCE;
    });
    return isUpright ? this.getBounds() : undefined;
  }
}
