// Whatever the damage, a tool ends in a complete, readable output or in one of the app's messages.

import fc from 'fast-check';
import { deflateSync } from 'node:zlib';

import { convertImagesToPdf } from '../../src/pdf/tools/convertImagesToPdf';
import { inspectPdf } from '../../src/pdf/inspectPdf';
import type { ToolContext } from '../../src/pdf/toolContext';
import { unlockAsImages } from '../../src/pdf/tools/unlockAsImages';
import { CodedError } from '../../src/utils/CodedError';
import { DeviceError } from '../../src/utils/DeviceError';
import { appendRevision } from '../support/appendRevision';
import {
  buildJpeg,
  buildPng,
  createJpegSegment,
  createQuadrants,
  formatExif,
} from '../support/buildImages';
import { buildLabeledPdf, formatFormXObject, generateObjects } from '../support/buildLabeledPdf';
import { formatStream, toBytes, toText } from '../support/buildPdf';
import { readEncryptedPdf } from '../support/encryptedPdfs';
import { setUpRenderer } from '../support/pagePixels';
import { PDF_TOOLS, type PdfTool } from '../support/pdfTools';
import { readPages, readPageTexts } from '../support/readPdf';
import { createPdfInput, runTool } from '../support/runTool';
import { TAGGED_REPORT } from '../support/taggedReport';

/** Resolves with whether the tool wrote outputs, which it has then checked. */
type OutputCheck = (tool: PdfTool, bytes: Uint8Array) => Promise<boolean>;

// For a longer search: MUTATION_SEED=2 MUTATION_RUN_COUNT=5000 npx jest mutation
const SEED = Number(process.env.MUTATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.MUTATION_RUN_COUNT ?? 150);
// A tool that refused every damaged file would otherwise pass without any output being checked.
const MIN_OUTPUT_FRACTION = 0.1;
// A file is refused unless all that it lacks is about this much: its last offset and end marker.
const TAIL_LENGTH = 24;
const CHAIN_LENGTH = 5000;

const JPEG = buildJpeg(createQuadrants(), [createJpegSegment(0xe1, `Exif\0\0${formatExif(6)}`)]);
const PNG_IMAGES = {
  RGB: buildPng(createQuadrants()),
  RGBA: buildPng(
    createQuadrants((gray) => [gray, gray, gray, 128]),
    { colorType: 6 },
  ),
};
const IMAGE_ENTRIES = '/Subtype/Image/Width 96/Height 64/ColorSpace/DeviceRGB/BitsPerComponent 8';
const ENCRYPTED_PDF = readEncryptedPdf('owner-password-only');
const renderer = setUpRenderer();

function buildReport(objects: Record<string, string> = {}): Uint8Array {
  return buildLabeledPdf({
    ...TAGGED_REPORT,
    resources: '/XObject<</Form @form/Image @image>>',
    pages: { ...TAGGED_REPORT.pages, 2: { ...TAGGED_REPORT.pages?.[2], content: '/Form Do' } },
    objects: {
      ...TAGGED_REPORT.objects,
      form: formatFormXObject('/Image Do'),
      image: formatStream(toText(JPEG), `${IMAGE_ENTRIES}/Filter/DCTDecode`),
      ...objects,
    },
  });
}

/** Redefines every dictionary in an object stream. */
function addCompressedRevision(pdf: Uint8Array): Uint8Array {
  const matches = toText(pdf).matchAll(/(\d+) 0 obj\n(.*)\nendobj/g);
  const compressedObjects = Object.fromEntries(Array.from(matches, (match) => match.slice(1)));
  return appendRevision(pdf, { compressedObjects, xrefType: 'stream' });
}

function generateOffsets(length: number): fc.Arbitrary<number> {
  return fc.noBias(fc.nat(length - 1));
}

function generateTruncations(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const tailOffsets = generateOffsets(TAIL_LENGTH).map((offset) => bytes.length - 1 - offset);
  return fc
    .oneof(generateOffsets(bytes.length), tailOffsets)
    .map((length) => bytes.slice(0, length));
}

function generateByteChanges(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const values = fc.oneof(fc.nat(255), fc.constantFrom(...toBytes('0129 -./()<>[]%R\xff')));
  const changes = fc.array(fc.tuple(generateOffsets(bytes.length), values), {
    minLength: 1,
    maxLength: 4,
  });
  return changes.map((entries) => Object.assign(bytes.slice(), Object.fromEntries(entries)));
}

/** Redirected references make cycles and values of the wrong type. The offsets stay valid. */
function generateReferenceChanges(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const references = [...toText(bytes).matchAll(/[ \d]\d 0 R/g)];
  const indexes = generateOffsets(references.length);
  return fc.array(fc.tuple(indexes, indexes), { minLength: 1, maxLength: 3 }).map((changes) => {
    const result = bytes.slice();
    for (const [target, source] of changes) {
      result.set(toBytes(references[source]![0]), references[target]!.index);
    }
    return result;
  });
}

/** Resolves with undefined if the tool fails with an error that the app has a message for. */
async function tryTool(
  run: (context: ToolContext) => Promise<unknown>,
): Promise<Uint8Array[] | undefined> {
  try {
    return (await runTool(run, { renderer })).outputs;
  } catch (error) {
    if (error instanceof CodedError) return undefined;
    throw error;
  }
}

async function expectPageCounts(outputs: Uint8Array[], expectedCounts: number[]): Promise<void> {
  const pageLists = await Promise.all(
    outputs.map((bytes) => readPages(bytes, (page) => page.view)),
  );
  expect(pageLists.map((pages) => pages.length)).toEqual(expectedCounts);
}

const expectAllPagesOrMessage: OutputCheck = async (tool, bytes) => {
  const input = createPdfInput(bytes);
  await tryTool(() => inspectPdf(input));
  const outputs = await tryTool((context) => tool.run(input, context));
  if (!outputs) return false;
  await expectPageCounts(
    outputs,
    tool.outputPages.map((pages) => pages.length),
  );
  return true;
};

const expectAllTextOrMessage: OutputCheck = async (tool, bytes) => {
  const outputs = await tryTool((context) => tool.run(createPdfInput(bytes), context));
  if (!outputs) return false;
  expect(await Promise.all(outputs.map((output) => readPageTexts(output)))).toEqual(
    tool.outputPages.map((pages) => pages.map((page) => expect.stringContaining(`Page ${page}`))),
  );
  return true;
};

async function checkTools(
  files: fc.Arbitrary<Uint8Array>,
  check: OutputCheck,
  tools = PDF_TOOLS,
  runCount = RUN_COUNT,
): Promise<void> {
  let outputCount = 0;
  // Text makes a counterexample readable.
  const property = fc.asyncProperty(
    fc.noBias(fc.constantFrom(...tools)),
    files.map(toText),
    async (tool, text) => {
      if (await check(tool, toBytes(text))) outputCount++;
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: runCount });
  expect(outputCount / runCount).toBeGreaterThanOrEqual(MIN_OUTPUT_FRACTION);
}

describe.each([
  ['a plain PDF', buildReport()],
  ['a PDF with an object stream', addCompressedRevision(buildReport())],
  ['an encrypted PDF', ENCRYPTED_PDF],
])('the PDF tools on %s', (_, pdf) => {
  it('succeed while it is intact', async () => {
    for (const tool of PDF_TOOLS.filter(({ name }) => pdf === ENCRYPTED_PDF || name !== 'unlock')) {
      const { outputs } = await runTool((context) => tool.run(createPdfInput(pdf), context), {
        renderer,
      });
      expect(outputs).toHaveLength(tool.outputPages.length);
    }
  });

  it('lose no text when it is cut short', () =>
    checkTools(generateTruncations(pdf), expectAllTextOrMessage));

  it('lose no page when bytes are changed', () =>
    checkTools(generateByteChanges(pdf), expectAllPagesOrMessage));

  it('lose no page when references are redirected', () =>
    checkTools(generateReferenceChanges(pdf), expectAllPagesOrMessage));
});

describe('the PDF tools on a pathological structure', () => {
  const refusedStructures = [
    'a cycle in the page tree',
    'a deep page tree',
    'deeply nested arrays',
    'deeply nested dictionaries',
  ];
  const inflatingData = toText(deflateSync(Buffer.alloc(40 * 1024 * 1024, ' ')));
  const inflatingStream = formatStream(inflatingData, '/Filter/FlateDecode');

  function generateChain(
    formatBody: (next: string) => string,
    length = CHAIN_LENGTH,
  ): Record<string, string> {
    const objects = generateObjects('link', length, (index) => formatBody(`@link${index + 1}`));
    return { ...objects, [`link${length}`]: '<<>>' };
  }

  function formatPageTree(extraKid: string): string {
    return `<</Type/Pages/Count 3/Kids[@page1 @page2 @page3 ${extraKid}]>>`;
  }

  it.each<[string, Record<string, string>]>([
    ['a cycle in the page tree', { pages: formatPageTree('@pages') }],
    ['a page that is its own parent', { page1: '<</Type/Page/Parent @page1>>' }],
    ['cycles in the outline', { endItem: '<</Title(A)/Next @startItem/First @endItem>>' }],
    ['cycles in the fields', { nameField: '<</T(a)/Parent @nameField/Kids[@nameField]>>' }],
    ['cycles in the tags', { heading: '<</S/H1/P @heading/Pg @page1/K[@heading @tags 0]>>' }],
    ['a form that draws itself', { form: formatFormXObject('/Form Do', '/Resources @resources') }],
    ['an object that refers to itself', { layer: '@layer', content1: '@content1' }],
    ['deeply nested arrays', { layer: '['.repeat(100_000) }],
    ['deeply nested dictionaries', { layer: '<</A'.repeat(100_000) }],
    [
      'a deep page tree',
      { pages: formatPageTree('@link0'), ...generateChain((next) => `<</Kids[${next}]>>`) },
    ],
    [
      'a deep outline',
      { outline: '<</First @link0>>', ...generateChain((next) => `<</Title(A)/First ${next}>>`) },
    ],
    [
      'deep fields',
      { nameField: '<</Kids[@link0]>>', ...generateChain((next) => `<</T(a)/Kids[${next}]>>`) },
    ],
    [
      'deep tags',
      { heading: '<</S/P/K @link0>>', ...generateChain((next) => `<</S/P/K ${next}>>`) },
    ],
    [
      'fields and tags with 2^100 paths',
      {
        nameField: '<</Kids[@link0]>>',
        heading: '<</S/P/K @link0>>',
        ...generateChain((next) => `<</S/P/K[${next}${next}]/Kids[${next}${next}]>>`, 100),
      },
    ],
    ['page content that inflates past the limit', { content2: inflatingStream }],
    [
      'an image that inflates past the limit',
      { image: formatStream(inflatingData, `${IMAGE_ENTRIES}/Filter[/FlateDecode/DCTDecode]`) },
    ],
  ])('lose no page to %s', async (structure, objects) => {
    const pdf = buildReport(objects);
    const hasOutputs: Record<string, boolean> = {};
    for (const tool of PDF_TOOLS) hasOutputs[tool.name] = await expectAllPagesOrMessage(tool, pdf);
    expect(hasOutputs.rotate).toBe(!refusedStructures.includes(structure));
  });
});

describe('the tools that need the renderer', () => {
  const runCount = Math.ceil(RUN_COUNT / 5);

  function generateDamage(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
    return fc.oneof(generateTruncations(bytes), generateByteChanges(bytes));
  }

  it('lose no page of a damaged PDF that is rebuilt as images', () => {
    const tool = { name: 'unlockAsImages', run: unlockAsImages, outputPages: [[1, 2, 3]] };
    return checkTools(generateDamage(ENCRYPTED_PDF), expectAllPagesOrMessage, [tool], runCount);
  });

  const convertToJpeg = () => Promise.reject(new DeviceError('imageConversionFailed'));
  const imageTools = (['original', 'medium'] as const).map<PdfTool>((quality) => ({
    name: `imagesToPdf at ${quality} quality`,
    run: (input, context) =>
      convertImagesToPdf([{ ...input, convertToJpeg }], { pageSize: 'fit', quality }, context),
    outputPages: [[1]],
  }));

  it('lose no page of a damaged JPEG', () =>
    checkTools(generateDamage(JPEG), expectAllPagesOrMessage, imageTools, runCount));

  // Unlike a JPEG, a PNG has checksums.
  it.each(Object.entries(PNG_IMAGES))('refuse an %s PNG in which bytes are changed', (_, png) => {
    const property = fc.asyncProperty(
      fc.constantFrom(...imageTools),
      generateByteChanges(png).filter((bytes) => toText(bytes) !== toText(png)),
      async (tool, bytes) => expect(await expectAllPagesOrMessage(tool, bytes)).toBe(false),
    );
    return fc.assert(property, { seed: SEED, numRuns: runCount });
  });
});
