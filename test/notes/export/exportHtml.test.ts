import fc from 'fast-check';

import { exportHtml } from '../../../src/notes/export/exportHtml';
import { getBodyText } from '../../../src/notes/noteTree';
import { parseForeignHtml } from '../../../src/notes/foreign/parseForeignHtml';
import { noteTreeArbitrary } from '../../support/noteArbitraries';

test('keeps markup in a title as text', () => {
  const title = '</title><script>run()</script>';
  const html = exportHtml([{ title, tree: [] }], { pageTitle: title, fontSize: 16 });
  expect(html).not.toContain('<script');
  expect(getBodyText(parseForeignHtml(html))).toBe(title);
});

test('an exported page parses back to the same tree', () => {
  const property = fc.property(noteTreeArbitrary, (tree) => {
    const html = exportHtml([{ title: '', tree }], { pageTitle: 'Page', fontSize: 16 });
    expect(parseForeignHtml(html)).toEqual(tree);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
