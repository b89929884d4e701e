import { formatAnnotation, generateObjects } from '../../support/buildLabeledPdf';
import { removeSecondPage } from '../../support/pageTools';
import { readAllContent, readPages } from '../../support/readPdf';

/** Each page has one tagged figure, unless `objects` replaces it. */
function pruneTags(objects: Record<string, string> = {}): Promise<Uint8Array> {
  return removeSecondPage({
    catalog: '/StructTreeRoot @root/MarkInfo<</Marked true>>',
    pages: {
      1: { entries: '/StructParents 0' },
      2: { entries: '/StructParents 1/Annots[@link]' },
      3: { entries: '/StructParents 2' },
    },
    objects: {
      root: '<</Type/StructTreeRoot/K @section/ParentTree @parentTree/IDTree @idTree>>',
      parentTree: '<</Nums[0[@figure1]1[@figure2]2[@figure3]]>>',
      idTree: '<</Names[(Secret id)@figure2(kept id)@figure3]>>',
      section: '<</S/Sect/P @root/K[@figure1 @figure2 @figure3]>>',
      figure1: '<</S/Figure/P @section/Pg @page1/K 0/Alt(First)>>',
      figure2: '<</S/Figure/P @section/Pg @page2/K 0/Alt(Secret)>>',
      figure3: '<</S/Figure/P @section/Pg @page3/K 0/Alt(Third)/Ref[@figure2]>>',
      link: formatAnnotation('Link', '/Contents(Secret link)'),
      ...objects,
    },
  });
}

/** Returns the children of the section on each page. */
function readFigures(bytes: Uint8Array): Promise<unknown[]> {
  return readPages(bytes, async (page) => {
    const { children } = await page.getStructTree();
    return children.flatMap((section) => ('children' in section ? section.children : []));
  });
}

describe('the structure tree after a page is removed', () => {
  it('keeps the tags of the other pages', async () => {
    expect(await readFigures(await pruneTags())).toMatchObject([
      [{ role: 'Figure', alt: 'First', children: [{ type: 'content' }] }],
      [{ role: 'Figure', alt: 'Third', children: [{ type: 'content' }] }],
    ]);
  });

  it('keeps the ids of kept elements', async () => {
    expect(readAllContent(await pruneTags())).toContain('kept id');
  });

  it.each([
    ['a marked-content id', '/Pg @page2/K 0'],
    ['a marked-content reference', '/K<</Type/MCR/Pg @page2/MCID 0>>'],
    ['an object reference', '/K<</Type/OBJR/Obj @link>>'],
    ['no content', '/Pg @page2'],
    ['a page that only the parent tree gives', '/K 0'],
    ['a child that inherits its page', '/Pg @page2/K<</S/Span/K 0/E(Secret)>>'],
  ])('has no trace of a removed element with %s', async (_description, entries) => {
    const output = await pruneTags({
      figure2: `<</S/Figure/P @section/Alt(Secret)/ActualText(Secret)${entries}>>`,
    });
    expect(readAllContent(output)).not.toMatch(/Secret|null/);
  });

  it('keeps only the kept content of an element that spans pages', async () => {
    const output = await pruneTags({
      parentTree: '<</Nums[0[@figure1]1[@figure3]2[@figure3]]>>',
      figure3: `<</S/Figure/P @section/Pg @page2/K[0<</Type/MCR/Pg @page3/MCID 0>>]
        /ActualText(Secret and public)/A<</O/Table/Summary(Secret)>>>>`,
    });
    expect((await readFigures(output))[1]).toMatchObject([{ children: [{ type: 'content' }] }]);
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it('keeps a blank cell of a table that starts on the removed page', async () => {
    const output = await pruneTags({
      section: '<</S/TR/P @root/Pg @page2/K[@figure2 @figure3<</S/TD>>]>>',
    });
    expect(readAllContent(output)).toContain('/TD');
  });

  it('has no text from below a cycle of 5,000 nested elements', async () => {
    const output = await pruneTags({
      ...generateObjects('span', 5000, (index) => `<</K @span${index + 1}>>`),
      span5000: '<</Pg @page2/K[0 @span0 @section]/Alt(Secret)>>',
      section: '<</S/Sect/P @root/K[@figure1 @span0 @figure3]>>',
    });
    expect(await readFigures(output)).toMatchObject([[{ alt: 'First' }], [{ alt: 'Third' }]]);
    expect(readAllContent(output)).not.toContain('Secret');
  });
});
