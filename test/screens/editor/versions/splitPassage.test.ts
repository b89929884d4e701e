import { splitPassage } from '../../../../src/screens/editor/versions/splitPassage';

it('keeps a short passage in one row', () => {
  const passage = [
    { kind: 'unchanged', text: 'a\nb ' },
    { kind: 'added', text: 'c' },
  ] as const;

  expect(splitPassage([...passage])).toEqual([passage]);
});

it.each([
  ['lines', 'a line\n'.repeat(1000) + 'end', '\n'],
  ['words', 'word '.repeat(1000) + 'end', ' '],
  ['characters', '😀'.repeat(5000), ''],
])('splits a long text between its %s', (_unit, text, separator) => {
  const rowTexts = splitPassage([{ kind: 'removed', text }]).map(([segment]) => segment!.text);

  expect(rowTexts.length).toBeGreaterThan(2);
  expect(rowTexts.join(separator)).toBe(text);
});
