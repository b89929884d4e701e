import { PDFDict, PDFName, PDFStream, type PDFObject } from 'pdf-lib/cjs';

import { listContentSources } from '../content/listPageSources';
import type { Matrix } from '../contentStream';
import { getDict, getNumber, getStream } from '../core/pdfObjects';
import { readMatrix } from '../geometry';
import { multiplyMatrices } from '../matrix';
import type { OperandReader, ResourceChain } from './OperandReader';
import { changeSettings, DEFAULT_SETTINGS, type PaintState, type Texture } from './paintState';

const FILL_COLOR_OPERATORS = new Set(['g', 'rg', 'k', 'sc', 'scn']);
const STROKE_COLOR_OPERATORS = new Set(['G', 'RG', 'K', 'SC', 'SCN']);

function createTexture(
  stream: PDFObject | undefined,
  matrix: Matrix,
  chain: ResourceChain,
): Texture | undefined {
  if (!(stream instanceof PDFStream)) return undefined;
  const { dict } = stream;
  const resources = getDict(dict, 'Resources') ?? chain.find(Boolean);
  return {
    sources: listContentSources(dict, [{ streams: [stream], resources }]),
    key: dict.toString(),
    matrix: multiplyMatrices(readMatrix(dict), matrix),
  };
}

function applyParameters(
  state: PaintState,
  dict: PDFObject | undefined,
  chain: ResourceChain,
): PaintState {
  if (!(dict instanceof PDFDict)) return state;
  const entries = Object.keys(DEFAULT_SETTINGS).flatMap((key) => {
    const value = dict.lookup(PDFName.of(key));
    return value ? [[key, value.toString()] as const] : [];
  });
  const mask = dict.has(PDFName.of('SMask'))
    ? createTexture(getStream(getDict(dict, 'SMask'), 'G'), state.matrix, chain)
    : state.textures.mask;
  return {
    ...changeSettings(state, Object.fromEntries(entries)),
    lineWidth: getNumber(dict, 'LW') ?? state.lineWidth,
    textures: { ...state.textures, mask },
  };
}

/** `patternMatrix` maps the content's initial space, to which a pattern is anchored. */
export function applyStateOperator(
  state: PaintState,
  operator: string,
  operands: OperandReader,
  patternMatrix: Matrix,
): PaintState {
  if (FILL_COLOR_OPERATORS.has(operator) || STROKE_COLOR_OPERATORS.has(operator)) {
    const role = FILL_COLOR_OPERATORS.has(operator) ? 'fill' : 'stroke';
    const pattern = operator.toLowerCase() === 'scn' ? operands.readResource('Pattern') : undefined;
    const texture = createTexture(pattern, patternMatrix, operands.chain);
    return { ...state, textures: { ...state.textures, [role]: texture } };
  }
  switch (operator) {
    case 'cm': {
      const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = operands.readNumbers().slice(-6);
      return { ...state, matrix: multiplyMatrices([a, b, c, d, e, f], state.matrix) };
    }
    case 'gs':
      return applyParameters(state, operands.readResource('ExtGState'), operands.chain);
    case 'w':
      return { ...state, lineWidth: operands.readNumbers().at(-1) ?? 1 };
    case 'Tr':
      return changeSettings(state, { Tr: String(operands.readNumbers().at(-1)) });
    default:
      return state;
  }
}
