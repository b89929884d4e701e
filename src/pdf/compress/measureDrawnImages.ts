import { PDFName, PDFRef, PDFStream, type PDFContext, type PDFDict } from 'pdf-lib/cjs';

import { listAnnotations, listAppearanceStreams } from '../catalog/annotations';
import { getAppearancePlacement } from '../catalog/appearances';
import { ContentScanner } from '../content/ContentScanner';
import { decodeContent } from '../content/decodeContent';
import type { Matrix } from '../contentStream';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getName } from '../core/pdfObjects';
import { readMatrix } from '../geometry';
import { IDENTITY_MATRIX, invertMatrix, multiplyMatrices } from '../matrix';
import { getPageFrame } from '../getPageFrame';
import type { Size } from '../pageSizes';
import { isUnreadablePdfError } from '../PdfError';
import { getPageContent, getResource, type Content } from '../select/resources';

/** The largest size at which an image is drawn, in points along its own axes. */
export interface DrawnArea extends Size {
  pageIndex: number;
  /** Maps the image's unit square to the frame of that page. */
  matrix: Matrix;
}

/** A resource that content draws, with the transformation from its space to that of the content. */
interface ResourceUse {
  category: string;
  name: PDFName;
  matrix: Matrix;
}

const CATEGORIES_BY_OPERATOR = new Map([
  ['Do', 'XObject'],
  ['gs', 'ExtGState'],
  ['scn', 'Pattern'],
  ['SCN', 'Pattern'],
]);
const CATEGORIES = [...new Set(CATEGORIES_BY_OPERATOR.values())];
// Content that cannot be read may draw its images at any size, so they keep all their pixels.
const UNKNOWN_MATRIX: Matrix = [1e6, 0, 0, 1e6, 0, 0];

/** Lists the images, forms, soft masks and tiling patterns of `resources`. */
function listStreamResources(resources: PDFDict | undefined): ResourceUse[] {
  return CATEGORIES.flatMap((category) => {
    const list = getDict(resources, category);
    return (list?.keys() ?? [])
      .filter((name) => getResource(list, name) instanceof PDFStream)
      .map((name) => ({ category, name, matrix: UNKNOWN_MATRIX }));
  });
}

function scanResourceUses(bytes: Uint8Array): ResourceUse[] {
  const scanner = new ContentScanner(bytes);
  const uses: ResourceUse[] = [];
  const savedMatrices: Matrix[] = [];
  let matrix = IDENTITY_MATRIX;
  for (let operator = scanner.readOperator(); operator; operator = scanner.readOperator()) {
    const category = CATEGORIES_BY_OPERATOR.get(operator);
    if (category) {
      const name = PDFName.of(scanner.getOperands().at(-1) ?? '');
      // A pattern is anchored to the content's initial space.
      uses.push({ category, name, matrix: category === 'Pattern' ? IDENTITY_MATRIX : matrix });
    } else if (operator === 'q') savedMatrices.push(matrix);
    else if (operator === 'Q') matrix = savedMatrices.pop() ?? matrix;
    else if (operator === 'cm') {
      const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = scanner
        .getOperands()
        .slice(-6)
        .map(parseFloat);
      const isValid = Number.isFinite(a + b + c + d + e + f);
      matrix = isValid ? multiplyMatrices([a, b, c, d, e, f], matrix) : UNKNOWN_MATRIX;
    }
  }
  return uses;
}

class ImageMeasurer {
  readonly areasByImage = new Map<PDFRef, DrawnArea>();
  pageIndex = 0;
  private readonly context: PDFContext;
  /** The largest length, in points, of a unit along each axis of a form, a pattern or an image. */
  private readonly unitSizesByStream = new Map<PDFStream, Size>();
  private readonly streamResourcesByDict = new Map<PDFDict | undefined, ResourceUse[]>();
  private readonly activeStreams = new Set<PDFStream>();

  constructor(context: PDFContext) {
    this.context = context;
  }

  /** Readers look for a name that the content's resources lack in `outerResources`. */
  async visitContent(
    content: Content,
    matrix: Matrix,
    outerResources: readonly (PDFDict | undefined)[] = [],
  ): Promise<void> {
    const resourceDicts = [content.resources, ...outerResources];
    for (const use of await this.listResourceUses(content, resourceDicts)) {
      const list = resourceDicts
        .map((resources) => getDict(resources, use.category))
        .find((candidate) => candidate?.has(use.name));
      const stream = getResource(list, use.name);
      if (!(stream instanceof PDFStream)) continue;
      const useMatrix = multiplyMatrices(use.matrix, matrix);
      const ref = list?.get(use.name);
      if (use.category !== 'XObject' || getName(stream.dict, 'Subtype') !== 'Image') {
        await this.visitStream(stream, useMatrix, resourceDicts);
      } else if (ref instanceof PDFRef && this.enlargeUnitSize(stream, useMatrix)) {
        this.areasByImage.set(ref, {
          ...this.unitSizesByStream.get(stream)!,
          pageIndex: this.pageIndex,
          matrix: useMatrix,
        });
      }
    }
  }

  /** Visits a form or a tiling pattern, unless it has already been drawn at least as large. */
  async visitStream(
    stream: PDFStream,
    outerMatrix: Matrix,
    outerResources: readonly (PDFDict | undefined)[],
  ): Promise<void> {
    const matrix = multiplyMatrices(readMatrix(stream.dict), outerMatrix);
    if (this.activeStreams.has(stream) || !this.enlargeUnitSize(stream, matrix)) return;
    this.activeStreams.add(stream);
    const content = { streams: [stream], resources: getDict(stream.dict, 'Resources') };
    await this.visitContent(content, matrix, outerResources);
    this.activeStreams.delete(stream);
  }

  /** Returns whether `matrix` draws `stream` larger than any earlier one. */
  private enlargeUnitSize(stream: PDFStream, [a, b, c, d]: Matrix): boolean {
    const previous = this.unitSizesByStream.get(stream) ?? { width: 0, height: 0 };
    const width = Math.max(previous.width, Math.hypot(a, b));
    const height = Math.max(previous.height, Math.hypot(c, d));
    this.unitSizesByStream.set(stream, { width, height });
    return width > previous.width || height > previous.height;
  }

  /** Content that has no stream to draw, such as a page of text, is not decoded. */
  private async listResourceUses(
    { streams }: Content,
    resourceDicts: readonly (PDFDict | undefined)[],
  ): Promise<ResourceUse[]> {
    const possibleUses = resourceDicts.map((resources) => {
      const uses = this.streamResourcesByDict.get(resources) ?? listStreamResources(resources);
      this.streamResourcesByDict.set(resources, uses);
      return uses;
    });
    if (possibleUses.every((uses) => uses.length === 0)) return [];
    try {
      return scanResourceUses(await decodeContent(this.context, streams));
    } catch (error) {
      if (isUnreadablePdfError(error)) return possibleUses.flat();
      throw error;
    }
  }
}

/** Measures each image that a page, a form, a pattern or an annotation draws. */
export async function measureDrawnImages({
  catalog,
  context,
  pages,
}: PdfDocument): Promise<Map<PDFRef, DrawnArea>> {
  const measurer = new ImageMeasurer(context);
  const defaultResources = getDict(getDict(catalog, 'AcroForm'), 'DR');
  for (const [pageIndex, page] of pages.entries()) {
    measurer.pageIndex = pageIndex;
    const pageMatrix = invertMatrix(getPageFrame(page).matrix);
    await measurer.visitContent(getPageContent(page.dict), pageMatrix);
    for (const { dict } of listAnnotations([page])) {
      for (const stream of listAppearanceStreams(dict)) {
        const placement = getAppearancePlacement(dict, stream);
        if (!placement) continue;
        const matrix = multiplyMatrices(placement, pageMatrix);
        await measurer.visitStream(stream, matrix, [defaultResources]);
      }
    }
  }
  return measurer.areasByImage;
}
