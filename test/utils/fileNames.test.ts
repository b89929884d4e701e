import fc from 'fast-check';

import {
  createFileNamer,
  createUniqueFileName,
  formatFittedName,
  removeExtension,
  sanitizeBaseName,
  sanitizeFileName,
} from '../../src/utils/fileNames';

describe('createUniqueFileName', () => {
  test.each(['a (2)', '你好', '100% #1', '[draft]', 'v1.2 notes', "it's $& more", 'שלום', '👩‍👩‍👧'])(
    'keeps %s as typed',
    (name) => {
      expect(createUniqueFileName(name, 'pdf', [])).toBe(`${name}.pdf`);
    },
  );

  test.each([
    ['a/b\\c:d*e?f"g<h>i|j', 'abcdefghij.pdf'],
    ['../../secret', 'secret.pdf'],
    ['.hidden', 'hidden.pdf'],
    ['  padded . ', 'padded.pdf'],
    ['two\r\nlines', 'two lines.pdf'],
    ['null\u0000byte', 'nullbyte.pdf'],
    ['invoice\u202etxt', 'invoicetxt.pdf'],
    ['half\ud83d', 'half.pdf'],
    ['Re\u0301sume\u0301', 'R\u00e9sum\u00e9.pdf'],
  ])('sanitises %j to %s', (typedName, expected) => {
    expect(createUniqueFileName(typedName, 'pdf', [])).toBe(expected);
  });

  test.each(['???', '..', '', '   ', '.pdf', '\u200b', '\u200d\ufe0f'])(
    'uses the default name for %j',
    (name) => {
      expect(createUniqueFileName(name, 'pdf', [])).toBe('Untitled.pdf');
    },
  );

  test.each(['Report.pdf', 'Report.PDF', 'Report.pdf ', 'Report.pdf.pdf'])(
    'does not double the extension of %j',
    (name) => {
      expect(createUniqueFileName(name, 'pdf', [])).toBe('Report.pdf');
    },
  );

  test('keeps a different extension as part of the name', () => {
    expect(createUniqueFileName('notes.txt', 'pdf', [])).toBe('notes.txt.pdf');
  });

  test.each([
    ['Report', ['report.pdf'], 'Report (2).pdf'],
    ['Report', ['Report.pdf', 'Report (2).pdf'], 'Report (3).pdf'],
    ['Report', ['Report.txt'], 'Report.pdf'],
    ['caf\u00e9', ['cafe\u0301.pdf'], 'caf\u00e9 (2).pdf'],
  ])('names %s beside %j as %s', (typedName, existingNames, expected) => {
    expect(createUniqueFileName(typedName, 'pdf', existingNames)).toBe(expected);
  });

  test('truncates to 80 characters, including the suffix and the extension', () => {
    const firstName = createUniqueFileName('a'.repeat(200), 'pdf', []);
    const secondName = createUniqueFileName('a'.repeat(200), 'pdf', [firstName]);

    expect([firstName, secondName]).toEqual([`${'a'.repeat(76)}.pdf`, `${'a'.repeat(72)} (2).pdf`]);
  });

  test.each([
    ['😀', 61],
    ['👍🏽', 30],
    ['🇵🇱', 30],
    ['👩‍👩‍👧', 13],
  ])('fits 80 of %s in 255 bytes without splitting one', (emoji, expectedCount) => {
    const typedName = emoji.repeat(80);
    const existingName = createUniqueFileName(typedName, 'pdf', []);

    expect(createUniqueFileName(typedName, 'pdf', [existingName])).toBe(
      `${emoji.repeat(expectedCount)} (2).pdf`,
    );
  });

  test('returns a valid, stable name for any text', () => {
    const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
    const unit = fc.oneof(
      codeUnit,
      fc.constantFrom('.', ' ', '/', '\u0301', '\u200d', '😀', 'e', '.pdf'),
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 120, size: 'max' }), (typedName) => {
        const name = createUniqueFileName(typedName, 'pdf', []);

        expect(name).toMatch(/^[^./\\:*?"<>|\s][^/\\:*?"<>|]*\.pdf$/);
        expect([...name].length).toBeLessThanOrEqual(80);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
        expect(decodeURIComponent(encodeURIComponent(name)).normalize('NFC')).toBe(name);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test('sanitizeBaseName returns an empty string if nothing usable remains', () => {
  expect(sanitizeBaseName(' ?.pdf', 'pdf')).toBe('');
});

test.each([
  ['report.pdf', 'report'],
  ['archive.tar.gz', 'archive.tar'],
  ['Minutes 12.03.2026', 'Minutes 12.03.2026'],
  ['README', 'README'],
])('removeExtension maps %s to %s', (fileName, expected) => {
  expect(removeExtension(fileName)).toBe(expected);
});

test('createFileNamer never repeats a name', () => {
  const nameFile = createFileNamer('txt', ['a (3).txt']);

  expect(['a', 'A', 'a', 'a (2)', 'b'].map(nameFile)).toEqual([
    'a.txt',
    'A (2).txt',
    'a (4).txt',
    'a (2) (2).txt',
    'b.txt',
  ]);
});

test.each([
  ['100% [a].PDF', '100% [a].PDF'],
  ['../a/b.pdf', 'ab.pdf'],
  ['No extension', 'No extension'],
  ['..', 'Untitled'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(76)}.pdf`],
])('sanitizeFileName maps %s to %s', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

describe('formatFittedName', () => {
  it('cuts the base name, so that what is added to it survives a duplicate suffix', () => {
    const name = formatFittedName('a'.repeat(76), (baseName) => `${baseName} part 1`);
    expect(createUniqueFileName(name, 'pdf', [`${name}.pdf`])).toMatch(
      /^a{60,} part 1 \(2\)\.pdf$/,
    );
  });
});
