import { mergePdfs } from '../../../src/pdf/tools/mergePdfs';
import { buildLabeledPdf, formatAnnotation, type PdfSyntax } from '../../support/buildLabeledPdf';
import { toText } from '../../support/buildPdf';
import { readPages, readPdf } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';

interface TagSyntax {
  element?: string;
  root?: string;
  catalog?: string;
}

/** One page with one tagged paragraph and one tagged link. */
function describeTaggedPdf({ element = '/S/P', root = '', catalog = '' }: TagSyntax): PdfSyntax {
  return {
    pageCount: 1,
    catalog: `/StructTreeRoot @root/MarkInfo<</Marked true>>${catalog}`,
    pages: { 1: { entries: '/StructParents 5/Annots[@link]' } },
    objects: {
      root: `<</Type/StructTreeRoot/K[@element @linkElement]/ParentTree<</Nums[5[@element]9 @linkElement]>>${root}>>`,
      element: `<</Type/StructElem/P @root/Pg @page1/K 0${element}>>`,
      linkElement: '<</Type/StructElem/S/Link/P @root/Pg @page1/K<</Type/OBJR/Obj @link>>>>',
      link: formatAnnotation('Link', '/StructParent 9'),
    },
  };
}

async function mergeDocuments(...documents: PdfSyntax[]) {
  const inputs = documents.map((syntax) => createPdfInput(buildLabeledPdf(syntax)));
  return (await runTool((context) => mergePdfs(inputs, context))).output;
}

function mergeTagged(...documents: TagSyntax[]) {
  return mergeDocuments(...documents.map(describeTaggedPdf));
}

function readTags(bytes: Uint8Array) {
  return readPages(bytes, async (page) => {
    const element = (await page.getStructTree())?.children[0];
    return element && 'children' in element ? element.children : [];
  });
}

test('each page and each annotation finds its own tags', async () => {
  const output = await mergeTagged({ element: '/S/H1' }, { element: '/S/Figure/Alt(A chart)' });
  expect(await readTags(output)).toMatchObject([
    [{ role: 'H1' }, { role: 'Link' }],
    [{ role: 'Figure', alt: 'A chart' }, { role: 'Link' }],
  ]);
});

test('the output has one root', async () => {
  expect(toText(await mergeTagged({}, {})).match(/\/Type\/StructTreeRoot/g)).toHaveLength(1);
});

test('a role that two inputs map differently keeps both meanings', async () => {
  const output = await mergeTagged(
    { element: '/S/Lead', root: '/RoleMap<</Lead/Style/Style/H1>>' },
    { element: '/S/Lead', root: '/RoleMap<</Lead/Style/Style/P>>' },
  );
  expect((await readTags(output)).map(([first]) => first)).toMatchObject([
    { role: 'H1' },
    { role: 'P' },
  ]);
});

test('a class that two inputs define differently keeps both definitions', async () => {
  const text = toText(
    await mergeTagged(
      { element: '/S/P/C/Body', root: '/ClassMap<</Body<</TextAlign/Start>>>>' },
      { element: '/S/P/C[/Body 0]', root: '/ClassMap<</Body<</TextAlign/End>>>>' },
    ),
  );
  expect(text).toContain('/ClassMap<</Body<</TextAlign/Start>>/Body_2<</TextAlign/End>>>>');
  expect(text).toContain('/C[/Body_2 0]');
});

test('an id that two inputs use is renamed together with the references to it', async () => {
  const table = {
    element: '/S/TH/ID(a)/A<</O/Table/Headers[(a)]>>',
    root: '/IDTree<</Names[(a)@element]>>',
  };
  const text = toText(await mergeTagged(table, table));
  expect(text).toContain('/ID(a_2)/A<</O/Table/Headers[(a_2)]>>');
  expect(text).toMatch(/\/Names\[\(a\) \d+ 0 R\(a_2\) \d+ 0 R\]/);
});

test("a later input's tags keep its language", async () => {
  const output = await mergeTagged({ catalog: '/Lang(en)' }, { catalog: '/Lang(de)' });
  expect((await readTags(output))[1]).toMatchObject([{ lang: 'de' }, { lang: 'de' }]);
});

test("a leftover key of an untagged input does not find another input's tags", async () => {
  const untagged = { pageCount: 1, pages: { 1: { entries: '/StructParents 0' } } };
  const output = await mergeDocuments(untagged, describeTaggedPdf({}));
  expect((await readTags(output)).map((tags) => tags.length)).toEqual([0, 2]);
});

test('an untagged input marks the tags as incomplete', async () => {
  const output = await mergeDocuments(describeTaggedPdf({}), {});
  expect(await readPdf(output, (document) => document.getMarkInfo())).toMatchObject({
    Marked: true,
    Suspects: true,
  });
});
