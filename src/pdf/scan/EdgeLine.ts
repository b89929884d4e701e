import type { EdgePoint } from './findEdges';
import { getPosition, isOnLine, type Line } from './findLines';
import type { ColorPlanes } from './planes';

// How far to each side of a line its two colors are read.
const CONTRAST_DISTANCE = 4;

function accumulate(values: Float32Array): Float32Array {
  let total = 0;
  return values.map((value) => (total += value));
}

/** A line with running totals of what the photo shows along it. */
export class EdgeLine implements Line {
  readonly cos: number;
  readonly sin: number;
  readonly distance: number;
  private readonly maxPosition: number;
  private readonly supportTotals: Float32Array;
  private readonly contrastTotals: Float32Array[];

  constructor(line: Line, edges: readonly EdgePoint[], planes: ColorPlanes) {
    const { width, height } = planes[0];
    this.cos = line.cos;
    this.sin = line.sin;
    this.distance = line.distance;
    this.maxPosition = Math.ceil(Math.hypot(width, height));

    const weights = new Float32Array(2 * this.maxPosition + 1);
    for (const edge of edges) {
      if (!isOnLine(edge, line)) continue;
      const index = this.getIndex(getPosition(line, edge));
      weights[index] = Math.max(weights[index]!, Math.sqrt(edge.weight));
    }
    // The pixels of a slanted edge lie more than one unit apart.
    this.supportTotals = accumulate(
      weights.map((weight, index) => weight || (weights[index - 1] ?? 0)),
    );

    const getPixelIndex = (index: number, offset: number): number => {
      const position = index - this.maxPosition;
      const x = Math.floor((line.distance + offset) * line.cos - position * line.sin);
      const y = Math.floor((line.distance + offset) * line.sin + position * line.cos);
      return Math.min(Math.max(y, 0), height - 1) * width + Math.min(Math.max(x, 0), width - 1);
    };
    this.contrastTotals = planes.map(({ values }) =>
      accumulate(
        weights.map(
          (_weight, index) =>
            values[getPixelIndex(index, CONTRAST_DISTANCE)]! -
            values[getPixelIndex(index, -CONTRAST_DISTANCE)]!,
        ),
      ),
    );
  }

  /** Returns the length between two positions along which there is an edge. */
  measureSupport(start: number, end: number): number {
    return Math.abs(this.sumBetween(this.supportTotals, start, end));
  }

  /** Returns the distance between the mean colors on the two sides. A pattern averages out. */
  measureContrast(start: number, end: number): number {
    const differences = this.contrastTotals.map((totals) => this.sumBetween(totals, start, end));
    return Math.hypot(...differences) / Math.abs(end - start);
  }

  private sumBetween(totals: Float32Array, start: number, end: number): number {
    return totals[this.getIndex(end)]! - totals[this.getIndex(start)]!;
  }

  private getIndex(position: number): number {
    return (
      Math.min(Math.max(Math.round(position), -this.maxPosition), this.maxPosition) +
      this.maxPosition
    );
  }
}
