import fc from 'fast-check';

import { formatAnnotation, formatFormXObject, type PdfSyntax } from '../../support/buildLabeledPdf';
import { mergeDocuments, removeSecondPage } from '../../support/pageTools';
import { readAllContent } from '../../support/readPdf';

const OBJECTS = {
  outline: '<</First @item>>',
  item: '<</Title(Item)/Next @item/First @item/A @action/SE @element>>',
  action: '<</S/GoTo/D @destination/Next[@action<</S/ResetForm/Fields[@field]/Next @action>>]>>',
  destination: '[@page2/Fit]',
  nameTree: '<</Kids[@nameTree]/Names[(name)@destination]>>',
  form: '<</Fields[@field]/CO[@field]/DR @resources/DA(/F 9 Tf)>>',
  field: '<</T(field)/FT/Btn/Kids[@widget1 @widget2]/Opt @destination/DR @resources>>',
  widget1: formatAnnotation('Widget', '/Parent @field/AP<</N @drawing>>/AA<</C @action>>'),
  widget2: formatAnnotation('Widget', '/Parent @field/P @page2'),
  drawing: formatFormXObject('/X Do', '/Resources @resources'),
  root: '<</K @element/ParentTree<</Nums[0[@element]]>>/IDTree @nameTree>>',
  element: '<</S/P/Pg @page2/K[0 @element<</Obj @widget1>>]/Ref[@element]/A @root>>',
  thread: '<</F @bead>>',
  bead: '<</T @thread/N @bead/V @bead/P @page1>>',
  layers: '<</OCGs[@item]/D @layers/Configs[@layers]/Order[@item]>>',
};
const SYNTAX: PdfSyntax = {
  catalog: `/Outlines @outline/Names<</Dests @nameTree/JavaScript @nameTree>>/AcroForm @form
    /StructTreeRoot @root/Threads[@thread]/OCProperties @layers/OpenAction @action
    /PageLabels<</Nums[0 @item]>>`,
  resources: '/XObject<</X @drawing>>',
  pages: { 1: { entries: '/Annots[@widget1]' }, 2: { entries: '/Annots[@widget2]' } },
  objects: OBJECTS,
};
const LABELS = [...Object.keys(OBJECTS), 'catalog', 'pages', 'page1', 'page2', 'resources'];
const REFERENCE_PATTERN = /@\w+/g;
const REFERENCE_COUNT = JSON.stringify(SYNTAX).match(REFERENCE_PATTERN)!.length;
const RUN_OPTIONS = { seed: 1, numRuns: 150 };

/** `SYNTAX` with some of its references pointing to other objects. */
const misdirectedSyntax = fc
  .array(fc.tuple(fc.nat(REFERENCE_COUNT - 1), fc.constantFrom(...LABELS)), { minLength: 1 })
  .map((changes): PdfSyntax => {
    const labelByIndex = new Map(changes);
    let index = 0;
    const text = JSON.stringify(SYNTAX).replace(REFERENCE_PATTERN, (reference) => {
      const label = labelByIndex.get(index++);
      return label ? `@${label}` : reference;
    });
    return JSON.parse(text);
  });

function findPageTexts(bytes: Uint8Array): Set<string> {
  return new Set(readAllContent(bytes).match(/\(\w+ \d\)Tj/g));
}

describe('a document with misdirected references', () => {
  it('loses exactly the removed page', async () => {
    const property = fc.asyncProperty(misdirectedSyntax, async (syntax) => {
      const pageTexts = findPageTexts(await removeSecondPage(syntax));
      expect(pageTexts).toEqual(new Set(['(Page 1)Tj', '(Page 3)Tj']));
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  it('loses no page in a merge', async () => {
    const property = fc.asyncProperty(misdirectedSyntax, async (syntax) => {
      const output = await mergeDocuments(syntax, { ...syntax, pageText: 'Other' });
      expect(findPageTexts(output).size).toBe(6);
    });
    await fc.assert(property, RUN_OPTIONS);
  });
});
