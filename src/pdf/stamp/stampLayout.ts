import { formatTransform, type Matrix } from '../contentStream';
import type { Size } from '../pageSizes';
import type { TextLine } from './helvetica';
import type { StampTarget } from './stampPages';

export type MarginKind = 'Header' | 'Footer';
type ArtifactKind = MarginKind | 'Watermark';

export const MARGIN_FONT_SIZE = 10;
export const MARGIN_OUTLINE_WIDTH_EM = 0.08;
const MARGIN_POINTS = 24;
// On a page whose shorter edge is below this, the margin and the font shrink in proportion.
const MIN_FULL_SIZE_EDGE_POINTS = 144;
const MARGIN_GRAY = 0;
const WATERMARK_GRAY = 0.4;

const ASCENT_EM = 0.73;
const DESCENT_EM = 0.21;
const LINE_HEIGHT_EM = 1.3;

/** Marking a stamp as an artifact keeps it out of a tagged document's reading order. */
function formatArtifactTag(kind: ArtifactKind): string {
  return `/Artifact<</Type/Pagination/Subtype/${kind}>>`;
}

function drawLine(line: TextLine, kind: ArtifactKind, gray: number, matrix: Matrix): string {
  const operators = `q ${gray} g ${formatTransform(matrix)} ${line.operators} Q`;
  return `${formatArtifactTag(kind)} BDC ${operators} EMC`;
}

/** Centers `line` in the top or bottom margin, one line further in for each earlier stamp there. */
export function drawMarginLine(
  line: TextLine,
  kind: MarginKind,
  { frame, earlierStamps }: StampTarget,
): string {
  const scale = Math.min(1, Math.min(frame.width, frame.height) / MIN_FULL_SIZE_EDGE_POINTS);
  const margin = MARGIN_POINTS * scale;
  const maxFontSize = MARGIN_FONT_SIZE * scale;
  const fontSize = Math.min(maxFontSize, (frame.width - 2 * margin) / line.widthEm);
  const earlierLineCount = earlierStamps.split(formatArtifactTag(kind)).length - 1;
  const inset = margin + earlierLineCount * LINE_HEIGHT_EM * maxFontSize;

  const x = (frame.width - line.widthEm * fontSize) / 2;
  const y =
    kind === 'Header' ? frame.height - inset - ASCENT_EM * fontSize : inset + DESCENT_EM * fontSize;
  return drawLine(line, kind, MARGIN_GRAY, [fontSize, 0, 0, fontSize, x, y]);
}

/** Centers `line` at 45 degrees, so that it spans `coverage` of the page's shorter edge. */
export function drawDiagonalLine(line: TextLine, coverage: number, frame: Size): string {
  // One em, along the line or across it, covers this distance on each axis of the page.
  const step = (coverage * Math.min(frame.width, frame.height)) / (line.widthEm + LINE_HEIGHT_EM);
  const x = (frame.width - step * (line.widthEm - ASCENT_EM)) / 2;
  const y = (frame.height - step * (line.widthEm + ASCENT_EM)) / 2;
  return drawLine(line, 'Watermark', WATERMARK_GRAY, [step, step, -step, step, x, y]);
}
