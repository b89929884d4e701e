import { EMPTY_REDACTION_FORM, type RedactionForm } from '../../../src/jobs/redactionForm';
import { runJob } from '../../../src/jobs/runJob';
import { createTermFinder } from '../../../src/pdf/redact/marks';
import { createJobHarness } from '../../jobs/jobHarness';
import {
  buildLabeledPdf,
  formatAnnotation,
  formatFormXObject,
  type PdfSyntax,
} from '../../support/buildLabeledPdf';
import { formatStream } from '../../support/buildPdf';
import { setUpEngine } from '../../support/engineClients';
import { renderPixels } from '../../support/pagePixels';
import { readBookmarks, readFieldValues, readLinkTargets } from '../../support/pageTools';
import { readAllContent, readPageTexts } from '../../support/readPdf';

const engine = setUpEngine();
const TERM = 'Marlowe';
/** Covers "Page" in the heading of the first page, and leaves its number. */
const HEADING_AREA = { id: 'area', pageIndex: 0, x: 0.11, y: 0.12, width: 0.085, height: 0.04 };

function formatText(operands: string, y = 600) {
  return `BT/F 18 Tf 72 ${y} Td[${operands}]TJ ET`;
}

async function redact(syntax: PdfSyntax, form: Partial<RedactionForm> = { terms: [TERM] }) {
  const harness = createJobHarness();
  const inputs = [await harness.loadInput('redact', buildLabeledPdf(syntax))];
  const { files, summary } = await runJob(
    {
      toolId: 'redact',
      inputs,
      options: { ...EMPTY_REDACTION_FORM, ...form },
      getOutputName: () => 'output',
    },
    { ...harness, engine },
  );
  const source = await harness.fileSystem.openSource(harness.storage.getFileUri(files[0]));
  return { output: await source.read(0, source.size), summary };
}

describe('a term on a page', () => {
  let output: Uint8Array;
  beforeAll(async () => {
    ({ output } = await redact({
      catalog: '/Outlines<</First @bookmark>>/Dests<</start[@page1/Fit]>>',
      pages: {
        1: {
          content: formatText('(iiiiiiii Mar)-10(lowe signed)'),
          entries: '/Annots[<</Subtype/Link/Rect[0 0 9 9]/Dest[@page3/Fit]>>]',
        },
        2: { entries: `/Annots[${formatAnnotation('Link', '/Dest/start')}]` },
      },
      objects: { bookmark: '<</Title(Start)/Dest[@page1/Fit]>>' },
    }));
  });

  test('is gone, and the other words can still be searched', async () => {
    expect(await readPageTexts(output)).toEqual(['Page 1 iiiiiiii signed', 'Page 2', 'Page 3']);
  });

  test("leaves nothing of the page's content in the file", () => {
    expect(readAllContent(output)).not.toContain('lowe');
  });

  test('is black from its first glyph to its last', async () => {
    const { getPixel } = await renderPixels(engine.renderer, output);

    // The term extends from 109 to 176 points, and this row is just below its baseline.
    const isBlack = [105, 110, 175, 179].map((x) => getPixel(x, 244)[1] < 40);

    expect(isBlack).toEqual([false, true, true, false]);
  });

  test('keeps the bookmarks to its page', async () => {
    expect(await readBookmarks(output)).toEqual(['Start: 1']);
  });

  test('keeps the links from and to its page', async () => {
    expect(await readLinkTargets(output)).toEqual([3, 1]);
  });
});

function describeField(entries: string, appearanceText = TERM): PdfSyntax {
  return {
    catalog: '/AcroForm<</Fields[@field]>>',
    pages: { 2: { entries: '/Annots[@field]' } },
    objects: {
      field: formatAnnotation('Widget', `/T(name)${entries}`),
      appearance: formatStream(
        `BT/F 9 Tf 2 5 Td(${appearanceText})Tj ET`,
        '/Subtype/Form/BBox[0 0 200 20]/Resources @resources',
      ),
    },
  };
}

function describeAnnotation(subtype: string, entries: string): PdfSyntax {
  return { pages: { 2: { entries: `/Annots[${formatAnnotation(subtype, entries)}]` } } };
}

test.each<[string, PdfSyntax]>([
  ['a field', describeField(`/FT/Tx/V(${TERM})/AP<</N @appearance>>`)],
  ['a hidden field', describeField(`/FT/Tx/F 2/V(${TERM})/AP<</N @appearance>>`)],
  [
    'the state of a check box',
    describeField(`/FT/Btn/V/${TERM}/AS/${TERM}/AP<</N<</${TERM} @appearance>>>>`, 'x'),
  ],
  ['a comment', describeAnnotation('Text', `/Contents(Ask ${TERM})/RC(<b>Mar</b>lowe)`)],
  [
    'an escaped address',
    describeAnnotation('Link', '/A<</S/URI/URI(https://example.org/%4Darlowe)>>'),
  ],
  ['a bookmark', { catalog: `/Outlines<</First<</Title(${TERM.toUpperCase()})>>>>` }],
  ['a destination name', { catalog: `/Names<</Dests<</Names[(${TERM})[@page3/Fit]]>>>>` }],
  ['a tag', { catalog: `/StructTreeRoot<</K<</S/P/Pg @page2/K 0/Alt(${TERM})>>>>` }],
  ['the title', { info: `/Title(${TERM})` }],
  ['a script', { catalog: '/OpenAction<</S/JavaScript/JS @data>>' }],
  ['an attachment', { catalog: '/Names<</EmbeddedFiles<</Names[(a)<</F(a)/EF<</F @data>>>>]>>>>' }],
  ['a thumbnail', { pages: { 2: { entries: '/Thumb @data' } } }],
  ['text outside a page', { pages: { 2: { content: formatText(`(${TERM})`, -100) } } }],
  [
    'a shared form',
    {
      resources: '/XObject<</Header @form>>',
      pages: { 2: { content: '/Header Do' } },
      objects: { form: formatFormXObject(formatText(`(${TERM})`)) },
    },
  ],
])('removes the term from %s', async (_name, syntax) => {
  const { output } = await redact({
    ...syntax,
    pages: { 1: { content: formatText(`(${TERM})`) }, ...syntax.pages },
    objects: { data: formatStream(TERM), ...syntax.objects },
  });

  expect(readAllContent(output)).not.toMatch(/lowe/i);
});

test('a link still arrives after its destination name is removed', async () => {
  const { output } = await redact({
    ...describeAnnotation('Link', `/Dest(${TERM})`),
    objects: { content1: formatStream(formatText(`(${TERM})`)) },
    catalog: `/Names<</Dests<</Names[(${TERM})[@page3/Fit]]>>>>`,
  });

  expect(await readLinkTargets(output)).toEqual([3]);
});

test('an unticked match stays, with the value of its field', async () => {
  const syntax = describeField(`/FT/Tx/V(${TERM})/AP<</N @appearance>>`);
  const [match] = createTermFinder([TERM])(`Page 2\n\n${TERM}`, 1);

  const { output } = await redact(
    { ...syntax, pages: { ...syntax.pages, 1: { content: formatText(`(${TERM})`) } } },
    { terms: [TERM], skippedMatchIds: [match.id] },
  );

  expect(await readFieldValues(output)).toEqual({ name: TERM });
});

describe('a drawn area', () => {
  test('removes the words under it', async () => {
    const { output } = await redact({}, { areas: [HEADING_AREA] });

    expect(await readPageTexts(output)).toEqual(['1', 'Page 2', 'Page 3']);
  });

  test('removes them from a bookmark to its page', async () => {
    const syntax = {
      catalog: '/Outlines<</First @first>>',
      objects: {
        first: '<</Title(The page)/Dest[@page1/Fit]/Next @second>>',
        second: '<</Title(Next page)/Dest[@page2/Fit]>>',
      },
    };

    const { output } = await redact(syntax, { areas: [HEADING_AREA] });

    expect(await readBookmarks(output)).toEqual(['The █: 1', 'Next page: 2']);
  });

  test('also removes text that an earlier black box only covered', async () => {
    const content = `${formatText(`(${TERM})`)} 60 590 120 30 re f`;

    const { output } = await redact(
      { pageCount: 1, pages: { 1: { content } } },
      { areas: [HEADING_AREA] },
    );

    expect(await readPageTexts(output)).toEqual(['1']);
  });
});

describe('a page without text', () => {
  const objects = { content2: formatStream('0 0 99 99 re f') };

  test('is reported beside the matches on other pages', async () => {
    const { summary } = await redact({ objects }, { terms: ['Page'] });

    expect(summary).toEqual({ markCount: 2, unsearchedPageIndexes: [1] });
  });

  test('is never reported as having no matches', async () => {
    await expect(redact({ objects })).rejects.toMatchObject({
      code: 'pageNotSearchable',
      params: { page: 2 },
    });
  });
});

test('fails if the term is nowhere', async () => {
  await expect(redact({})).rejects.toMatchObject({ code: 'nothingToRedact' });
});
