import { splitPdf } from '../../../src/pdf/tools/splitPdf';
import { buildLabeledPdf, formatFormXObject, type PdfSyntax } from '../../support/buildLabeledPdf';
import {
  readBookmarks,
  readFieldValues,
  readNamedDestinations,
  readPageLabels,
} from '../../support/pageTools';
import { readAllContent, readPageTexts } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';
import { SAMPLE_REPORT } from '../../support/sampleReport';

function splitAfterFirstPage(syntax: PdfSyntax) {
  const input = createPdfInput(buildLabeledPdf(syntax));
  return runTool((context) => splitPdf(input, { firstPartPageCount: 1 }, context));
}

async function readParts<Result>(
  read: (bytes: Uint8Array) => Result | Promise<Result>,
  syntax = SAMPLE_REPORT,
): Promise<Result[]> {
  const { outputs } = await splitAfterFirstPage(syntax);
  return Promise.all(outputs.map((output) => read(output)));
}

describe('splitPdf', () => {
  it('writes the pages up to the split, then the rest', async () => {
    expect(await readParts(readPageTexts)).toEqual([['Page 1'], ['Page 2', 'Page 3']]);
  });

  it('gives each part its own bookmarks', async () => {
    expect(await readParts(readBookmarks)).toEqual([['Start: 1'], ['End: 2']]);
  });

  it('gives each part its own named destinations', async () => {
    expect(await readParts(readNamedDestinations)).toEqual([{ start: 1 }, { end: 2 }]);
  });

  it('gives each part its own fields', async () => {
    expect(await readParts(readFieldValues)).toEqual([{ name: 'Ada' }, { date: '1 May' }]);
  });

  it('gives each part its own page labels', async () => {
    expect(await readParts(readPageLabels)).toEqual([['i'], ['A-7', 'A-8']]);
  });

  it('gives each part its own entries of a shared resource list', async () => {
    const figures = await readParts((part) => new Set(readAllContent(part).match(/Figure \d/g)), {
      resources: '/XObject<</One @figure1/Two @figure2>>',
      pages: { 1: { content: '/One Do' }, 2: { content: '/Two Do' } },
      objects: { figure1: formatFormXObject('%Figure 1'), figure2: formatFormXObject('%Figure 2') },
    });
    expect(figures).toEqual([new Set(['Figure 1']), new Set(['Figure 2'])]);
  });

  it('reports progress that rises to 1 across both parts', async () => {
    const { progress } = await splitAfterFirstPage(SAMPLE_REPORT);
    expect(progress).toEqual(progress.toSorted((left, right) => left - right));
    expect(progress.at(-1)).toBe(1);
  });
});
