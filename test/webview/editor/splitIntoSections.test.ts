import { splitIntoSections } from '../../../src/webview/editor/model/splitIntoSections';
import { parseLines } from './stateNotation';

function getSectionLengths(html: string) {
  return splitIntoSections(parseLines(html)).map((section) => section.length);
}

it('keeps a short note in one section', () => {
  expect(getSectionLengths('<p>a</p>'.repeat(80))).toEqual([80]);
});

it('splits a section that has grown too long into equal halves', () => {
  expect(getSectionLengths('<p>a</p>'.repeat(82))).toEqual([41, 41]);
});

it('puts fewer long paragraphs in a section', () => {
  expect(getSectionLengths(`<p>${'word '.repeat(300)}</p>`.repeat(6))).toEqual([2, 2, 2]);
});

it('splits a list between its outermost items only', () => {
  const item = `<li>a<ul>${'<li>b</li>'.repeat(99)}</ul></li>`;

  expect(getSectionLengths(`<ol>${item.repeat(2)}</ol>`)).toEqual([100, 100]);
});
