import { diffTexts } from '../../src/notes/diffTexts';

const BRACKETS = { unchanged: ['', ''], removed: ['[-', '-]'], added: ['[+', '+]'] };

function formatDiff(oldText: string, newText: string) {
  return diffTexts(oldText, newText).map((passage) =>
    passage.map(({ kind, text }) => BRACKETS[kind].join(text)).join(''),
  );
}

function createLines(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index}`).join('\n');
}

it.each([
  ['same', 'same', []],
  ['a\nb', 'a\n\nb', []],
  ['', 'new', ['[+new+]']],
  ['keep\nmeet at ten\nkeep', 'keep\nmeet at two\nkeep', ['meet at [-ten-][+two+]']],
  ['say one two now', 'say three four now', ['say [-one two-][+three four+] now']],
  ['a\ngone\nb\nc', 'a\nb\nc\nnew', ['[-gone-]', '[+new+]']],
  ['今天下雨', '今天下雪', ['今天下[-雨-][+雪+]']],
])('compares %j with %j', (oldText, newText, expected) => {
  expect(formatDiff(oldText, newText)).toEqual(expected);
});

it('shortens the unchanged part of a long paragraph', () => {
  const words = 'word '.repeat(500);

  expect(formatDiff(`${words}old`, `${words}new`)).toEqual([
    'word word word word word word … word word word word word word [-old-][+new+]',
  ]);
});

it('finds a deletion of thousands of lines between unchanged ones', () => {
  const removedText = createLines('gone', 3000);

  expect(formatDiff(`first\n${removedText}\nlast`, 'first\nlast')).toEqual([`[-${removedText}-]`]);
});
