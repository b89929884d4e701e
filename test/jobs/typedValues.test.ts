import { parseDecimal, parseInteger, parseLine } from '../../src/jobs/typedValues';

test.each([
  ['12', 12],
  [' 12\u00a0', 12],
  ['１２', 12],
  ['١٢', 12],
  ['१२', 12],
  ['\u200e12', 12],
  ['012', 12],
  ['1,000', 1000],
  ['1.000', 1000],
  ['1\u202f000', 1000],
])('parseInteger reads %j as %d', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test.each(['', ' ', '1.5', '1,5', '0.500', '-1', '1e3', '0x10', '1 2', 'Infinity'])(
  'parseInteger rejects %j',
  (text) => {
    expect(parseInteger(text)).toBeNaN();
  },
);

test.each(['1.5', '1,5', ' 1,50 MB ', '1.5mb', '１．５'])(
  'parseDecimal reads %j as 1.5',
  (text) => {
    expect(parseDecimal(text, 'MB')).toBe(1.5);
  },
);

test.each(['.', '1.2.3', '500 KB', 'MB'])('parseDecimal rejects %j', (text) => {
  expect(parseDecimal(text, 'MB')).toBeNaN();
});

test('parseLine turns pasted whitespace into plain spaces', () => {
  expect(parseLine(' Top\nsecret\u00a0copy\t', 50)).toEqual({ value: 'Top secret copy' });
});

test('parseLine treats invisible characters alone as empty', () => {
  expect(parseLine('\u200b \u200e', 50)).toEqual({ value: '' });
});

test('parseLine counts an emoji and a decomposed letter as one character each', () => {
  expect(parseLine('😀e\u0301', 2)).toEqual({ value: '😀é' });
});
