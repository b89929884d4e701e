import fc from 'fast-check';

import {
  ALIGNMENTS,
  appendRun,
  TEXT_SIZES,
  type Block,
  type NoteTree,
  type TextRun,
} from '../../src/notes/noteTree';

// Text that is syntax in HTML or Markdown, next to several scripts.
const TEXT_FRAGMENTS = [
  ...'ab1 \t*_`~|#>-+=.):![]\\<&"',
  ...['word', '  ', '1.', '---', '&amp;', '<b>', '<!--', '](x)', 'é', '你', '。', '\u3000'],
  ...['שלום', '😀', '€', '“'],
];

function createTextArbitrary(fragments: string[]) {
  return fc.string({ unit: fc.constantFrom(...fragments), maxLength: 5 });
}

export const noteTextArbitrary = createTextArbitrary(TEXT_FRAGMENTS);

const marksArbitrary = fc.record({
  bold: fc.boolean(),
  italic: fc.boolean(),
  underline: fc.boolean(),
  size: fc.constantFrom(...TEXT_SIZES),
});

export function createRunsArbitrary(fragments: string[]) {
  return fc
    .array(fc.tuple(createTextArbitrary(fragments), marksArbitrary), { maxLength: 4 })
    .map((pairs) => {
      const runs: TextRun[] = [];
      for (const [text, marks] of pairs) appendRun(runs, text, marks);
      return runs;
    });
}

const { block: blockArbitrary } = fc.letrec<{ block: Block }>((tie) => ({
  block: fc.oneof(
    { maxDepth: 3 },
    {
      weight: 4,
      arbitrary: fc.record({
        type: fc.constant('paragraph'),
        alignment: fc.constantFrom(null, null, ...ALIGNMENTS),
        runs: createRunsArbitrary(TEXT_FRAGMENTS),
      }),
    },
    { weight: 1, arbitrary: fc.constant({ type: 'divider' }) },
    {
      weight: 3,
      arbitrary: fc.record({
        type: fc.constant('list'),
        ordered: fc.boolean(),
        items: fc.array(fc.array(tie('block'), { minLength: 1, maxLength: 3 }), {
          minLength: 1,
          maxLength: 3,
        }),
      }),
    },
  ),
}));

export const noteTreeArbitrary: fc.Arbitrary<NoteTree> = fc.array(blockArbitrary, { maxLength: 6 });
