import { createSnippet } from '../../../src/jobs/reader/createSnippet';

function createSnippetAround(before: string, after: string) {
  return createSnippet(`${before}cat${after}`, { start: before.length, end: before.length + 3 });
}

test('long context is cut between words', () => {
  const { before, after } = createSnippetAround('yesterday '.repeat(9), ' overnight'.repeat(20));

  expect([before, after]).toEqual([`…${'yesterday '.repeat(3)}`, `${' overnight'.repeat(7)}…`]);
});

test('text without spaces is cut between characters', () => {
  const { before, after } = createSnippetAround(`${'𠮷'.repeat(50)}x`, `x${'𠮷'.repeat(50)}`);

  expect([before, after]).toEqual([`…${'𠮷'.repeat(15)}x`, `x${'𠮷'.repeat(39)}…`]);
});
