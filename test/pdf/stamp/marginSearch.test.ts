import {
  findFreePosition,
  findTakenPage,
  type PageMargins,
} from '../../../src/pdf/stamp/marginSearch';

const FOOTER = { kind: 'Footer', widthEm: 3 } as const;

/** Each word is given by its left and right edges, and the distances of its bottom and top from the page's bottom. */
function createPage(...words: [number, number, number, number][]): PageMargins {
  const inkBounds = words.map(([left, right, bottom, top]) => ({
    left,
    right,
    top: 800 - top,
    bottom: 800 - bottom,
  }));
  return { width: 600, height: 800, inkBounds };
}

const CENTERED_FOOTER_PAGE = createPage([250, 350, 22, 32]);

test('finds the first page whose text is in the default place', () => {
  expect(findTakenPage([createPage([30, 90, 22, 32]), CENTERED_FOOTER_PAGE], FOOTER)).toBe(1);
});

test('text in the other margin takes nothing', () => {
  expect(findTakenPage([CENTERED_FOOTER_PAGE], { ...FOOTER, kind: 'Header' })).toBe(-1);
});

test('an earlier stamp takes nothing, because the next one goes beside it', () => {
  const page = { ...CENTERED_FOOTER_PAGE, earlierLineCounts: { Header: 0, Footer: 1 } };

  expect(findTakenPage([page], FOOTER)).toBe(-1);
});

test('the free position is free on every page', () => {
  const pages = [createPage([250, 350, 0, 80]), createPage([500, 580, 0, 80])];

  expect(findFreePosition(pages, FOOTER)).toEqual({ alignment: 'left', inset: 24 });
});

test('a line stays centered if a small step frees it', () => {
  expect(findFreePosition([createPage([20, 580, 30, 40])], FOOTER)).toEqual({
    alignment: 'center',
    inset: 18,
  });
});

test('a full margin has no free position', () => {
  expect(findFreePosition([createPage([0, 600, 0, 80])], FOOTER)).toBeUndefined();
});
