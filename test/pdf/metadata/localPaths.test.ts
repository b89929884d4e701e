import { removeLocalPaths, shortenLocalPaths } from '../../../src/pdf/metadata/localPaths';

test.each([
  String.raw`C:\Users\kim.lee\My Pictures (old)\cat.jpg`,
  String.raw`\\server\home$\kim\cat.jpg`,
  '/Users/kim/Desktop/cat.jpg',
  '/home/kim/cat.jpg',
  '/C/Users/kim/cat.jpg',
  'file:///D:/kim/cat.jpg',
  'Macintosh HD:Users:kim:Desktop:cat.jpg',
])('%s is shortened to its file name', (path) => {
  expect(shortenLocalPaths(path)).toBe('cat.jpg');
});

test('the text around a path stays', () => {
  expect(removeLocalPaths('A cat, from /home/kim/cat.jpg last year')).toBe(
    'A cat, from  last year',
  );
});

test.each(['https://example.org/home/index.html', 'Income and/or rent: 3/4', 'Plan A: go home'])(
  '"%s" is not a path',
  (text) => {
    expect(removeLocalPaths(text)).toBe(text);
  },
);
