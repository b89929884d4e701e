import { createContext, runInContext } from 'node:vm';

import { formatAnnotation, type PdfSyntax } from '../../support/buildLabeledPdf';
import { formatStream } from '../../support/buildPdf';
import { mergeDocuments, readAnnotations, readFieldValues } from '../../support/pageTools';
import { readPdf } from '../../support/readPdf';

function createInvoice(price: string, calculation: string, documentScript: string): PdfSyntax {
  return {
    pageCount: 1,
    catalog: `/AcroForm<</Fields[@price @total]/CO[@total]>>
      /Names<</JavaScript<</Names[(library)<</S/JavaScript/JS @library>>]>>>>`,
    pages: { 1: { entries: '/Annots[@price @total]' } },
    objects: {
      price: formatAnnotation('Widget', `/FT/Tx/T(price1)/V(${price})`),
      total: formatAnnotation('Widget', '/FT/Tx/T(total)/AA<</C<</S/JavaScript/JS @script>>>>'),
      script: formatStream(calculation),
      library: formatStream(documentScript),
    },
  };
}

/** Merges invoices with the prices 10 and 20, and returns the result of each one's calculation. */
async function runCalculations(calculation: string, documentScript = ';'): Promise<unknown[]> {
  const output = await mergeDocuments(
    createInvoice('10', calculation, documentScript),
    createInvoice('20', calculation, documentScript),
  );
  const values = await readFieldValues(output);
  const viewer = createContext({
    getField: (name: string) => ({ name, value: values[name] }),
    AFSimple_Calculate: (_operation: string, names: string | string[]) =>
      String(names)
        .split(/, ?/)
        .reduce((sum, name) => sum + Number(values[name]), 0),
  });
  const documentScripts = await readPdf(output, (document) => document.getJSActions());
  for (const script of Object.values(documentScripts ?? {}).flat()) runInContext(script, viewer);
  return (await readAnnotations(output))
    .flatMap(({ actions }) => actions?.Calculate ?? [])
    .map((script) => runInContext(script, viewer));
}

describe('the scripts of one form merged twice', () => {
  it.each([
    'this.getField("price1").value',
    "getField('price' + 1).value",
    'getField(getField("price1").name).value',
    '// The customer\'s price\ngetField("price1").value',
  ])('read their own field with %j', async (calculation) => {
    expect(await runCalculations(calculation)).toEqual(['10', '20']);
  });

  it.each(['new Array ("price1", "price1")', '"price1, price1"'])(
    'sum their own fields in the list %s',
    async (fieldList) => {
      expect(await runCalculations(`AFSimple_Calculate("SUM", ${fieldList})`)).toEqual([20, 40]);
    },
  );

  it('call their own document functions', async () => {
    const documentScript = 'function price1() { return this.getField("price1").value; }';
    expect(await runCalculations('price1()', documentScript)).toEqual(['10', '20']);
  });

  it('keep other text that equals a field name', async () => {
    expect(await runCalculations('"price1"')).toEqual(['price1', 'price1']);
  });
});
