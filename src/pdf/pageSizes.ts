/** In points. */
export interface Size {
  width: number;
  height: number;
}

export const POINTS_PER_INCH = 72;

export const PAPER_SIZES = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
} satisfies Record<string, Size>;
