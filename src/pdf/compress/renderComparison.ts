import type { ByteSource } from '../../utils/byteStreams';
import type { Rect } from '../../utils/geometry';
import { getPage } from '../core/pageTree';
import type { PdfDocument } from '../core/pdfDocument';
import { intersectBoxes, transformBox, type Box } from '../geometry';
import { getPageFrame } from '../getPageFrame';
import { POINTS_PER_INCH, type Size } from '../pageSizes';
import { PdfError } from '../PdfError';
import type { EncodedImage, Renderer, RendererDocument } from '../renderer';
import { RenderError } from '../RenderError';
import { runWithDocument } from '../runWithDocument';
import type { PdfInput } from '../toolContext';
import type { DrawnArea } from './measureDrawnImages';

/** One square of a page in the input and in the output, as `data:` URIs. */
export interface PageComparison {
  pageNumber: number;
  beforeUri: string;
  afterUri: string;
}

interface ComparedFiles {
  input: PdfInput;
  output: ByteSource;
  document: PdfDocument;
}

// A phone shows it at about its printed size, with 300 dpi.
const EDGE_POINTS = 108;
const EDGE_PIXELS = 450;
const SURVEY_EDGE_PIXELS = 400;
const CANDIDATES_PER_AXIS = 7;
const UNIT_BOX: Box = { left: 0, bottom: 0, right: 1, top: 1 };

/** Lists squares that are spread over `box`, and that lie inside it where it is large enough. */
function listSquares(box: Box, frame: Size): Rect[] {
  const edge = Math.min(EDGE_POINTS, frame.width, frame.height);
  function listStarts(min: number, max: number, length: number): number[] {
    return Array.from({ length: CANDIDATES_PER_AXIS }, (_, index) => {
      const slack = max - min - edge;
      const start = min + slack * (slack > 0 ? index / (CANDIDATES_PER_AXIS - 1) : 0.5);
      return Math.max(0, Math.min(length - edge, start)) / length;
    });
  }
  return listStarts(frame.height - box.top, frame.height - box.bottom, frame.height).flatMap((y) =>
    listStarts(box.left, box.right, frame.width).map((x) => ({
      x,
      y,
      width: edge / frame.width,
      height: edge / frame.height,
    })),
  );
}

/** Sums the differences in green between neighboring pixels. */
function measureDetail({ bytes, widthPixels, heightPixels }: EncodedImage, region: Rect): number {
  let sum = 0;
  for (
    let y = Math.ceil(region.y * heightPixels);
    y + 1 < (region.y + region.height) * heightPixels;
    y++
  ) {
    for (
      let x = Math.ceil(region.x * widthPixels);
      x + 2 < (region.x + region.width) * widthPixels;
      x++
    ) {
      const offset = 4 * (y * widthPixels + x) + 1;
      sum += Math.abs(bytes[offset]! - bytes[offset + 4]!);
    }
  }
  return sum;
}

/** Loss shows best where a picture has the most detail, such as the print of a scan. */
async function findDetailedSquare(
  document: RendererDocument,
  { pageIndex, matrix }: DrawnArea,
  frame: Size,
): Promise<Rect> {
  const dotsPerInch = (POINTS_PER_INCH * SURVEY_EDGE_PIXELS) / Math.max(frame.width, frame.height);
  const pixels = await document.renderPagePixels({ pageIndex, dotsPerInch });
  const pageBox = { left: 0, bottom: 0, right: frame.width, top: frame.height };
  const squares = listSquares(
    intersectBoxes(transformBox(UNIT_BOX, matrix), pageBox) ?? pageBox,
    frame,
  );
  const details = squares.map((square) => measureDetail(pixels, square));
  return squares[details.indexOf(Math.max(...details))]!;
}

/** Draws a part of `area` before and after. Resolves with undefined if pdf.js cannot. */
export async function renderComparison(
  { input, output, document }: ComparedFiles,
  area: DrawnArea,
  renderer: Renderer,
): Promise<PageComparison | undefined> {
  const { pageIndex } = area;
  const frame = getPageFrame(getPage(document, pageIndex));
  try {
    return await runWithDocument(renderer, { ...input, source: output }, async (outputDocument) => {
      const region = await findDetailedSquare(outputDocument, area, frame);
      const renderRegion = async (pdf: RendererDocument): Promise<string> =>
        (await pdf.renderThumbnail(pageIndex, EDGE_PIXELS, undefined, region)).uri;
      return {
        pageNumber: pageIndex + 1,
        afterUri: await renderRegion(outputDocument),
        beforeUri: await runWithDocument(renderer, input, renderRegion),
      };
    });
  } catch (error) {
    if (error instanceof RenderError || error instanceof PdfError) return undefined;
    throw error;
  }
}
