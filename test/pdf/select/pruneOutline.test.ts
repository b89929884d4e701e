import { generateObjects } from '../../support/buildLabeledPdf';
import { readBookmarks, removeSecondPage } from '../../support/pageTools';
import { readAllContent, readPdf } from '../../support/readPdf';

/** The first top-level bookmark has the label `item0`. */
function pruneBookmarks(objects: Record<string, string>): Promise<Uint8Array> {
  return removeSecondPage({ catalog: '/Outlines<</First @item0>>', objects });
}

describe('the outline after a page is removed', () => {
  it('has the children of a removed bookmark one level higher', async () => {
    const output = await pruneBookmarks({
      item0: '<</Title(Part)/Dest[@page1/Fit]/First @item1>>',
      item1: '<</Title(Secret)/Dest[@page2/Fit]/First @item2/Next @item3>>',
      item2: '<</Title(Section)/Dest[@page3/Fit]>>',
      item3: '<</Title(Index)/Dest[@page3/Fit]>>',
    });
    expect(await readBookmarks(output)).toEqual([
      'Part: 1',
      'Part > Section: 2',
      'Part > Index: 2',
    ]);
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it('has a heading without a target only while it has a descendant', async () => {
    const output = await pruneBookmarks({
      item0: '<</Title(Emptied)/First @item1/Next @item2>>',
      item1: '<</Title(Removed)/Dest[@page2/Fit]>>',
      item2: '<</Title(Heading)/First @item3>>',
      item3: '<</Title(Removed)/Dest[@page2/Fit]/First @item4>>',
      item4: '<</Title(Kept)/Dest[@page3/Fit]>>',
    });
    expect(await readBookmarks(output)).toEqual(['Heading', 'Heading > Kept: 2']);
  });

  it('keeps a bookmark that leads to no page', async () => {
    const output = await pruneBookmarks({ item0: '<</Title(Print)/A<</S/Named/N/Print>>>>' });
    expect(await readBookmarks(output)).toEqual(['Print']);
  });

  it.each([
    [2, 1],
    [-2, -1],
  ])('updates a count of %i to %i', async (count, expectedCount) => {
    const output = await pruneBookmarks({
      item0: `<</Title(Part)/Dest[@page1/Fit]/First @item1/Count ${count}>>`,
      item1: '<</Title(Removed)/Dest[@page2/Fit]/Next @item2>>',
      item2: '<</Title(Kept)/Dest[@page3/Fit]>>',
    });
    const outline = await readPdf(output, (document) => document.getOutline());
    expect(outline).toMatchObject([{ count: expectedCount }]);
  });

  it('has each bookmark of a cycle once', async () => {
    const output = await pruneBookmarks({
      item0: '<</Title(One)/Dest[@page1/Fit]/Next @item1/First @item0>>',
      item1: '<</Title(Three)/Dest[@page3/Fit]/Next @item0>>',
    });
    expect(await readBookmarks(output)).toEqual(['One: 1', 'Three: 2']);
  });

  it('keeps a bookmark below 5,000 levels of removed bookmarks', async () => {
    const output = await pruneBookmarks({
      ...generateObjects('item', 5000, (index) => `<</Dest[@page2]/First @item${index + 1}>>`),
      item5000: '<</Title(Deep)/Dest[@page3/Fit]>>',
    });
    expect(await readBookmarks(output)).toEqual(['Deep: 2']);
  });
});
