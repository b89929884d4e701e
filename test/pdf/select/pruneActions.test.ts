import { formatAnnotation, generateObjects, type PdfSyntax } from '../../support/buildLabeledPdf';
import {
  readAnnotations,
  readLinkTargets,
  readNamedDestinations,
  removeSecondPage,
} from '../../support/pageTools';
import { readAllContent, readPdf } from '../../support/readPdf';

const DESTINATIONS = `
  /Dests<</SecretName[@page2/Fit]/oldName<</D[@page3/Fit]>>>>
  /Names<</Dests<</Kids[<</Names[(SecretString)<</D[@page2/Fit]>>(newName)[@page3/Fit]]>>]>>>>`;

function createLinkSyntax(linkEntries: string): PdfSyntax {
  return {
    catalog: DESTINATIONS,
    pages: { 1: { entries: '/Annots[@link]' }, 2: { entries: '/Annots[@removedField]' } },
    objects: {
      link: formatAnnotation('Link', linkEntries),
      removedField: formatAnnotation('Widget', '/FT/Tx/T(Secret)'),
      element: '<</Type/StructElem/S/P/Pg @page2/K 0/Alt(Secret)>>',
      cyclicAction: '<</S/GoTo/D(SecretString)/Next<</S/GoTo/D[@page2/Fit]/Next @cyclicAction>>>>',
    },
  };
}

describe('destinations and actions of a removed page', () => {
  it.each([
    '/Dest[@page2/Fit]',
    '/Dest[1/Fit]',
    '/Dest[@element/Fit]',
    '/Dest/SecretName',
    '/Dest(SecretString)',
    '/A<</S/GoTo/D(SecretString)>>',
    '/A<</S/GoTo/D[@page2/Fit]>>/Contents(Go to Secret)',
    '/A @cyclicAction',
  ])('are removed from a link with %s', async (linkEntries) => {
    const output = await removeSecondPage(createLinkSyntax(linkEntries));
    expect(await readLinkTargets(output)).toEqual([undefined]);
    expect(readAllContent(output)).not.toMatch(/Secret|Page 2/);
  });

  it('are removed from the named destinations', async () => {
    const output = await removeSecondPage({ catalog: DESTINATIONS });
    expect(await readNamedDestinations(output)).toEqual({ oldName: 2, newName: 2 });
  });

  it('are removed from an action sequence whose other actions stay', async () => {
    const sequence = '<</S/GoTo/D(SecretString)/Next[<</D/SecretName>><</S/Named/N/Print>>]>>';
    const output = await removeSecondPage(createLinkSyntax(`/A${sequence}`));
    expect(readAllContent(output)).toContain('/Next[<</S/Named/N/Print>>]');
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it.each(['/OpenAction[@page2/Fit]', '/OpenAction<</S/GoTo/D[@page2/Fit]>>'])(
    'are removed from %s',
    async (catalog) => {
      const output = await removeSecondPage({ catalog });
      expect(await readPdf(output, (document) => document.getOpenAction())).toBeNull();
    },
  );

  it('are removed from the additional actions of a page', async () => {
    const output = await removeSecondPage({
      catalog: DESTINATIONS,
      pages: { 1: { entries: '/AA<</C<</S/GoTo/D(SecretString)>>>>' } },
    });
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it('do not include a destination of the same name in another file', async () => {
    const output = await removeSecondPage(
      createLinkSyntax('/A<</S/GoToR/F(other.pdf)/D(SecretString)>>'),
    );
    expect(await readAnnotations(output)).toMatchObject([{ unsafeUrl: 'other.pdf#SecretString' }]);
  });

  it('include a reset of only removed fields, which would otherwise reset all fields', async () => {
    const output = await removeSecondPage(
      createLinkSyntax('/A<</S/ResetForm/Fields[@removedField]>>'),
    );
    const links = await readAnnotations(output);
    expect(links.map((link) => link.resetForm)).toEqual([undefined]);
  });

  it('are removed from a deep name tree with a cycle, whose other names still resolve', async () => {
    const depth = 600;
    const output = await removeSecondPage({
      catalog: '/Names<</Dests @node0>>',
      pages: { 1: { entries: `/Annots[${formatAnnotation('Link', '/Dest(name599)')}]` } },
      objects: generateObjects(
        'node',
        depth,
        (index) => `<</Kids[@node${(index + 1) % depth}]
          /Names[(Secret${index})[@page2/Fit](name${index})[@page3/Fit]]>>`,
      ),
    });
    expect(await readLinkTargets(output)).toEqual([2]);
    expect(readAllContent(output)).not.toContain('Secret');
  });
});
