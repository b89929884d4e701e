import { getNotePreview } from '../../../src/notes/search/getNotePreview';
import { parseSearchTerms } from '../../../src/notes/search/searchNotes';

const FILLER = 'Größe déjà vu. '.repeat(2000);

describe('without a search', () => {
  test.each([
    ['joins the lines', 'Title', '\nMilk\n\nEggs\n', 'Milk · Eggs'],
    ['is empty without text', 'Title', ' \n', ''],
    ['skips the line that serves as the title', '', '\nShopping\nMilk', 'Milk'],
    ['is empty if the title shows all the text', '', 'Hello big world', ''],
    [
      'continues a first line that is too long for the title',
      '',
      'Remember to call the landlord about the boiler',
      '…about the boiler',
    ],
  ])('the preview %s', (_description, title, bodyText, expected) => {
    expect(getNotePreview({ title, bodyText }, [], 80)).toBe(expected);
  });

  test('a long preview is cut between code points', () => {
    const bodyText = `a${'😀'.repeat(500)}`;

    expect(getNotePreview({ title: 'Title', bodyText }, [], 6)).toBe('a😀😀');
  });
});

describe('with a search', () => {
  test.each([
    ['at the line of the match', `${FILLER}\nAt the Café`, 'At the Café'],
    ['a few words before the match', `${FILLER}We all met at the old Café`, '…met at the old Café'],
    ['at a match inside a long word', `${'字'.repeat(100)}Café`, '…Café'],
    ['at the start if only the title matches', 'First\nSecond', 'First · Second'],
  ])('the preview starts %s', (_description, bodyText, expected) => {
    expect(getNotePreview({ title: 'Cafe', bodyText }, parseSearchTerms('cafe'), 80)).toBe(
      expected,
    );
  });

  test('the preview starts at the earliest of several terms', () => {
    const note = { title: 'Title', bodyText: 'one\ntwo\nthree' };

    expect(getNotePreview(note, parseSearchTerms('three two'), 80)).toBe('two · three');
  });
});
