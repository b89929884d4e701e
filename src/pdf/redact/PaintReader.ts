import { PDFStream, type PDFContext, type PDFObject } from 'pdf-lib/cjs';

import { ContentScanner } from '../content/ContentScanner';
import { decodeContentStreams, joinContentStreams } from '../content/decodeContent';
import { listImageMasks } from '../content/listPageSources';
import type { Matrix } from '../contentStream';
import { checkNestingDepth } from '../core/limits';
import { getDict, getName } from '../core/pdfObjects';
import { readBox, readMatrix, type Box } from '../geometry';
import { multiplyMatrices } from '../matrix';
import { PdfError } from '../PdfError';
import type { Content } from '../select/resources';
import { applyStateOperator } from './applyStateOperator';
import { OperandReader, type ResourceChain } from './OperandReader';
import {
  changeSettings,
  clipState,
  intersectOptionalBoxes,
  type Paint,
  type PaintState,
  type TextureRole,
} from './paintState';
import { PathOutline } from './PathOutline';

const UNIT_BOX: Box = { left: 0, bottom: 0, right: 1, top: 1 };
const PATH_OPERATORS = new Set(['m', 'l', 'c', 'v', 'y', 're']);
const FILL_OPERATORS = new Set(['f', 'F', 'f*', 'B', 'B*', 'b', 'b*']);
const STROKE_OPERATORS = new Set(['S', 's', 'B', 'B*', 'b', 'b*']);
const TEXT_OPERATORS = new Set(['Tj', 'TJ', "'", '"']);
const TEXTURE_ROLES: readonly TextureRole[] = ['fill', 'stroke', 'mask'];
const FIRST_CLIPPING_TEXT_MODE = 4;
const MIN_COVERING_LINE_POINTS = 2;
// Forms that each draw the next one several times would take exponential time.
const MAX_FORM_COUNT = 50_000;

function createRectanglePath({ left, bottom, right, top }: Box, matrix: Matrix): PathOutline {
  const path = new PathOutline();
  path.addSegment('re', [left, bottom, right - left, top - bottom], matrix);
  return path;
}

/** Lists what content draws, in order. It errs toward larger bounds and smaller unclipped boxes. */
export class PaintReader {
  readonly paints: Paint[] = [];
  private readonly context: PDFContext;
  private readonly partsByForm = new Map<PDFObject | undefined, Uint8Array[]>();
  private formCount = 0;

  constructor(context: PDFContext) {
    this.context = context;
  }

  /** Rejects with a `PdfError` if the content cannot be decoded or exceeds a limit. */
  async readContent({ streams, resources }: Content, state: PaintState): Promise<void> {
    const parts = await decodeContentStreams(this.context, streams);
    await this.readOperators(streams, parts, state, [resources]);
  }

  async readForm(form: PDFStream, outerState: PaintState, chain: ResourceChain): Promise<void> {
    checkNestingDepth(chain.length);
    if (++this.formCount > MAX_FORM_COUNT) {
      throw new PdfError('unreadable', { reason: `more than ${MAX_FORM_COUNT} forms on a page` });
    }
    const matrix = multiplyMatrices(readMatrix(form.dict), outerState.matrix);
    const box = readBox(form.dict, 'BBox');
    const state = box ? clipState(outerState, createRectanglePath(box, matrix)) : outerState;
    const parts = this.partsByForm.get(form) ?? (await decodeContentStreams(this.context, [form]));
    this.partsByForm.set(form, parts);
    const resources = getDict(form.dict, 'Resources');
    await this.readOperators([form], parts, { ...state, matrix }, [resources, ...chain]);
  }

  /** Without `area`, the paint can be anywhere within the clip. */
  private addPaint(
    source: PDFObject,
    offset: number,
    state: PaintState,
    { area, canCover }: { area?: Box; canCover: boolean },
  ): void {
    const { matrix, clip, settings } = state;
    const bounds = intersectOptionalBoxes(clip.outer, area ?? clip.outer);
    const key = `${offset} ${Object.values(settings).join(' ')}`;
    this.paints.push({ source, key, matrix, bounds, unclippedBox: clip.inner, canCover });
  }

  /** Adds the textures of the last paint. `solidBoxes` are where it shows each without a gap. */
  private addTextures(state: PaintState, solidBoxes: Partial<Record<TextureRole, Box>> = {}): void {
    const { bounds } = this.paints.at(-1)!;
    for (const role of TEXTURE_ROLES) {
      const texture = state.textures[role];
      if (!texture) continue;
      const { sources, matrix } = texture;
      const key = `${texture.key} ${Object.values(state.settings).join(' ')}`;
      const unclippedBox = intersectOptionalBoxes(state.clip.inner, solidBoxes[role]);
      for (const source of sources) {
        this.paints.push({ source, key, matrix, bounds, unclippedBox, canCover: false });
      }
    }
  }

  private addImage(sources: readonly PDFObject[], offset: number, state: PaintState): void {
    const outline = createRectanglePath(UNIT_BOX, state.matrix);
    for (const [index, source] of sources.entries()) {
      // An image's masks follow it, and do not cover it.
      this.addPaint(source, offset, state, { area: outline.getBounds(), canCover: index === 0 });
    }
    this.addTextures(state, { mask: outline.getRectangle() });
  }

  private addPath(
    source: PDFObject,
    offset: number,
    state: PaintState,
    { path, operator }: { path: PathOutline; operator: string },
  ): void {
    const [a, b, c, d] = state.matrix;
    const scale = Math.max(Math.hypot(a, b), Math.hypot(c, d));
    const linePoints = STROKE_OPERATORS.has(operator) ? scale * Math.abs(state.lineWidth) : 0;
    const isFilled = FILL_OPERATORS.has(operator);
    this.addPaint(source, offset, state, {
      area: path.getBounds(isFilled ? linePoints : Math.max(linePoints, 1)),
      canCover: isFilled || linePoints >= MIN_COVERING_LINE_POINTS,
    });
    const solidBox = isFilled ? path.getRectangle() : undefined;
    this.addTextures(state, { fill: solidBox, mask: solidBox });
  }

  private async readOperators(
    entries: readonly PDFObject[],
    parts: readonly Uint8Array[],
    initialState: PaintState,
    chain: ResourceChain,
  ): Promise<void> {
    const streams = entries
      .map((entry) => this.context.lookup(entry))
      .filter((stream) => stream instanceof PDFStream);
    const scanner = new ContentScanner(joinContentStreams(parts));
    const operands = new OperandReader(scanner, chain);
    const savedStates: PaintState[] = [];
    const layerStack = [initialState.settings.layers ?? ''];
    let state = initialState;
    let path = new PathOutline();
    let isClipPending = false;
    let streamIndex = 0;
    let streamStart = 0;

    for (let operator = scanner.readOperator(); operator; operator = scanner.readOperator()) {
      while (scanner.getOperatorOffset() > streamStart + parts[streamIndex]!.length) {
        streamStart += parts[streamIndex++]!.length + 1;
      }
      const source = streams[streamIndex]!;
      const offset = scanner.getOperatorOffset() - streamStart;

      if (PATH_OPERATORS.has(operator))
        path.addSegment(operator, operands.readNumbers(), state.matrix);
      else if (operator === 'W' || operator === 'W*') isClipPending = true;
      else if (operator === 'n' || FILL_OPERATORS.has(operator) || STROKE_OPERATORS.has(operator)) {
        if (operator !== 'n') this.addPath(source, offset, state, { path, operator });
        if (isClipPending) state = clipState(state, path);
        isClipPending = false;
        path = new PathOutline();
      } else if (TEXT_OPERATORS.has(operator) || operator === 'sh') {
        this.addPaint(source, offset, state, { canCover: operator === 'sh' });
        this.addTextures(state);
        const isClipping = Number(state.settings.Tr) >= FIRST_CLIPPING_TEXT_MODE;
        if (isClipping) state = { ...state, clip: { outer: state.clip.outer } };
      } else if (operator === 'ID') this.addImage([source], offset, state);
      else if (operator === 'Do') {
        const xObject = operands.readResource('XObject');
        if (!(xObject instanceof PDFStream)) continue;
        if (getName(xObject.dict, 'Subtype') === 'Form') await this.readForm(xObject, state, chain);
        else this.addImage([xObject, ...listImageMasks(xObject)], 0, state);
      } else if (operator === 'q') savedStates.push(state);
      else if (operator === 'Q') state = savedStates.pop() ?? state;
      else if (operator === 'BDC' || operator === 'BMC') {
        const layer =
          scanner.getOperands()[0] === 'OC' ? operands.readResource('Properties') : undefined;
        layerStack.push(layerStack.at(-1)! + (layer?.toString() ?? ''));
      } else if (operator === 'EMC' && layerStack.length > 1) layerStack.pop();
      else state = applyStateOperator(state, operator, operands, initialState.matrix);

      // Marked content nests independently of the graphics state.
      const layers = layerStack.at(-1)!;
      if (layers !== state.settings.layers) state = changeSettings(state, { layers });
    }
  }
}
