import type { PDFObject } from 'pdf-lib/cjs';

import { LazyContext } from '../../../../src/pdf/core/LazyContext';
import { ObjectParser } from '../../../../src/pdf/core/parse/ObjectParser';
import { RefTable } from '../../../../src/pdf/core/parse/RefTable';
import { getStringBytes } from '../../../../src/pdf/core/pdfObjects';
import { toBytes, toText } from '../../../support/buildPdf';

function createParser(text: string): ObjectParser {
  return new ObjectParser(toBytes(text), new RefTable(new LazyContext()));
}

function parseText(text: string): PDFObject | undefined {
  return createParser(text).readObject();
}

function reformatText(text: string): string | undefined {
  return parseText(text)?.toString().replaceAll('\n', ' ');
}

// The cases marked "patch" fail without patches/pdf-lib+1.17.1.patch.
describe('ObjectParser', () => {
  it.each([
    ['keywords', '[true false null]', '[ true false null ]'],
    ['integers beside a reference', '[1 2 7 0 R 3]', '[ 1 2 1 0 R 3 ]'],
    ['comments', '[1%a]\r2 % b\n%c\n3]', '[ 1 2 3 ]'],
    [
      'a dictionary without spaces',
      '<</A/B/C<41>/D<</E 1>>>>',
      '<< /A /B /C <41> /D << /E 1 >> >>',
    ],
    ['nested parentheses', '(a(b)\\))', '(a(b)\\))'],
    ['the empty name', '[/ /A]', '[ / /A ]'],
    ['a name with bytes above 127', '/\xcb\xce', '/#CB#CE'],
    ['a lower-case escape in a name (patch)', '/application#2fpdf', '/application#2Fpdf'],
    [
      'the digits of real numbers (patch)',
      '[1.0 -.002 +4. 3402823466385288598.0]',
      '[ 1.0 -.002 +4. 3402823466385288598.0 ]',
    ],
  ])('reads %s', (_, text, expected) => {
    expect(reformatText(text)).toBe(expected);
  });

  it.each([
    ['malformed numbers', '[--5 0.5-1 1e2 - .]', '[ -5 0.5 100 0 0 ]'],
    ['an integer that overflows', '18446744073709551615', '9007199254740991'],
    ['an unknown keyword', '[1 nan 2]', '[ 1 null 2 ]'],
    ['a name with a space', '<</Font/Arial Bold/Size 9>>', '<< /Font /Arial /Size 9 >>'],
    ['a key without a value', '<</A 1/B>>', '<< /A 1 >>'],
    ['a number that touches endobj', '42endobj', '42'],
    ['a keyword that touches endobj', 'trueendobj', 'true'],
  ])('tolerates %s', (_, text, expected) => {
    expect(reformatText(text)).toBe(expected);
  });

  it.each(['', '[1 2', '<</A 1', '<</A 1 endobj', '[1>>', '<</A]', '(open', '(open\\', '<41', ')'])(
    'returns undefined for %j',
    (text) => {
      expect(parseText(text)).toBeUndefined();
    },
  );

  it.each([
    ['whitespace in a hexadecimal string (patch)', '<41 42\r\n4 3>', 'ABC'],
    ['a line continuation with CR LF (patch)', '(A\\\r\nB)', 'AB'],
    ['escapes', '(\\101\\n\\\\\\()', 'A\n\\('],
  ])('decodes %s', (_, text, expected) => {
    expect(toText(getStringBytes(parseText(text))!)).toBe(expected);
  });
});
