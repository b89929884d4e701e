import { formatTransform, type Matrix } from '../contentStream';
import { transformBox } from '../geometry';
import type { Size } from '../pageSizes';
import type { TextLine } from './helvetica';
import {
  ASCENT_EM,
  DESCENT_EM,
  getDefaultPosition,
  layOutMarginLine,
  LINE_HEIGHT_EM,
  MARGIN_FONT_SIZE,
  type MarginKind,
  type MarginPosition,
} from './marginLayout';
import type { Stamp, StampTarget } from './PageStamper';

type ArtifactKind = MarginKind | 'Watermark';

export const MARGIN_OUTLINE_WIDTH_EM = 0.08;
export const MARGIN_TEXT_STYLE = {
  opacity: 1,
  outlineWidthEm: MARGIN_OUTLINE_WIDTH_EM,
  nominalFontSize: MARGIN_FONT_SIZE,
};
const MARGIN_GRAY = 0;
const WATERMARK_GRAY = 0.4;
// One box around a diagonal line would be mostly empty.
const WATERMARK_BOX_COUNT = 8;

/** Marking a stamp as an artifact keeps it out of a tagged document's reading order. */
function formatArtifactTag(kind: ArtifactKind): string {
  return `/Artifact<</Type/Pagination/Subtype/${kind}>>`;
}

function drawLine(line: TextLine, kind: ArtifactKind, gray: number, matrix: Matrix): Stamp {
  const operators = `q ${gray} g ${formatTransform(matrix)} ${line.operators} Q`;
  const boxCount = kind === 'Watermark' ? WATERMARK_BOX_COUNT : 1;
  const boxWidth = line.widthEm / boxCount;
  const boxes = Array.from({ length: boxCount }, (_, index) => {
    const left = index * boxWidth;
    const top = LINE_HEIGHT_EM - DESCENT_EM;
    return transformBox({ left, bottom: -DESCENT_EM, right: left + boxWidth, top }, matrix);
  });
  return { operators: `${formatArtifactTag(kind)} BDC ${operators} EMC`, boxes };
}

export function countMarginLines(earlierStamps: string, kind: MarginKind): number {
  return earlierStamps.split(formatArtifactTag(kind)).length - 1;
}

export function drawMarginLine(
  line: TextLine,
  kind: MarginKind,
  { frame, earlierStamps }: StampTarget,
  position: MarginPosition = getDefaultPosition(countMarginLines(earlierStamps, kind)),
): Stamp {
  const { fontSize, baseline, box } = layOutMarginLine(line.widthEm, kind, position, frame);
  return drawLine(line, kind, MARGIN_GRAY, [fontSize, 0, 0, fontSize, box.left, baseline]);
}

/** Centers `line` at 45 degrees, so that it spans `coverage` of the page's shorter edge. */
export function drawDiagonalLine(line: TextLine, coverage: number, frame: Size): Stamp {
  // One em, along the line or across it, covers this distance on each axis of the page.
  const step = (coverage * Math.min(frame.width, frame.height)) / (line.widthEm + LINE_HEIGHT_EM);
  const x = (frame.width - step * (line.widthEm - ASCENT_EM)) / 2;
  const y = (frame.height - step * (line.widthEm + ASCENT_EM)) / 2;
  return drawLine(line, 'Watermark', WATERMARK_GRAY, [step, step, -step, step, x, y]);
}
