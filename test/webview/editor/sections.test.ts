import { diffLines } from '../../../src/webview/editor/model/lines';
import { mapSectionStart, splitIntoSections } from '../../../src/webview/editor/model/sections';
import { parseLines } from './stateNotation';

describe('splitIntoSections', () => {
  function getSectionLengths(html: string) {
    return splitIntoSections(parseLines(html)).map((section) => section.length);
  }

  it('keeps a short note in one section', () => {
    expect(getSectionLengths('<p>a</p>'.repeat(79))).toEqual([79]);
  });

  it('halves a section that has grown too long', () => {
    expect(getSectionLengths('<p>a</p>'.repeat(80))).toEqual([40, 40]);
  });

  it('puts fewer long paragraphs in a section', () => {
    expect(getSectionLengths(`<p>${'word '.repeat(200)}</p>`.repeat(6))).toEqual([2, 2, 2]);
  });

  it('splits a list between its outermost items only', () => {
    const item = `<li>a<ul>${'<li>b</li>'.repeat(99)}</ul></li>`;

    expect(getSectionLengths(`<ol>${item.repeat(2)}</ol>`)).toEqual([100, 100]);
  });
});

describe('mapSectionStart, for a section that starts at line 2', () => {
  const lines = parseLines('<ul><li>a</li><li>b</li><li>c</li><li>d</li></ul>');
  const [item, nestedItem] = parseLines('<ul><li>x<ul><li>y</li></ul></li></ul>');

  it.each([
    ['follows an insertion above it', lines.toSpliced(1, 0, item!), 3],
    ['follows a deletion above it', lines.slice(1), 1],
    ['stays after an edit below it', lines.slice(0, 3), 2],
    ['stays when every line is replaced', lines.map((line) => ({ ...line })), 2],
    ['is dropped with its line', lines.toSpliced(2, 1), null],
    ['is dropped when its line is indented', lines.with(2, nestedItem!), null],
  ])('%s', (_name, editedLines, expectedIndex) => {
    expect(mapSectionStart(2, editedLines, diffLines(lines, editedLines)!)).toBe(expectedIndex);
  });
});
