import { createFormatters, type Formatters } from '../../src/i18n/createFormatters';
import { createTranslator } from '../../src/i18n/createTranslator';

// Without a UTC offset these are local times, so the tests pass in any time zone.
const NOW = '2026-10-20T18:00:00';
const EARLIER_TODAY = '2026-10-20T14:05:00';
const EARLIER_THIS_YEAR = '2026-03-05T14:05:00';
const PREVIOUS_YEAR = '2025-03-05T14:05:00';

function createLocaleFormatters(localeTag: string): Formatters {
  return createFormatters(createTranslator(localeTag));
}

beforeAll(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

afterAll(() => {
  jest.useRealTimers();
});

test.each([
  ['en-GB', ['14:05', '5 Mar', '5 Mar 2025']],
  ['de', ['14:05', '5. März', '5. März 2025']],
  ['es', ['14:05', '5 mar', '5 mar 2025']],
  ['fr', ['14:05', '5 mars', '5 mars 2025']],
  ['it', ['14:05', '5 mar', '5 mar 2025']],
  ['nl', ['14:05', '5 mrt', '5 mrt 2025']],
  ['pl', ['14:05', '5 mar', '5 mar 2025']],
  ['pt', ['14:05', '5 de mar.', '5 de mar. de 2025']],
])('%s formats a date of today, of this year and of a previous year', (localeTag, expected) => {
  const { formatDate } = createLocaleFormatters(localeTag);

  expect([EARLIER_TODAY, EARLIER_THIS_YEAR, PREVIOUS_YEAR].map(formatDate)).toEqual(expected);
});

test('the region decides the order of day and month', () => {
  expect(createLocaleFormatters('en-US').formatDate(PREVIOUS_YEAR)).toBe('Mar 5, 2025');
});

test('formatDateTime includes the full date even for today', () => {
  expect(createLocaleFormatters('de').formatDateTime(EARLIER_TODAY)).toBe('20. Okt. 2026, 14:05');
});

test.each([
  ['en', ['1.5 KB', '2.5 MB']],
  ['de', ['1,5 KB', '2,5 MB']],
  ['de-CH', ['1.5 KB', '2.5 MB']],
  ['es', ['1,5 KB', '2,5 MB']],
  ['fr', ['1,5\u00a0Ko', '2,5\u00a0Mo']],
  ['it', ['1,5 KB', '2,5 MB']],
  ['nl', ['1,5 kB', '2,5 MB']],
  ['pl', ['1,5 KB', '2,5 MB']],
  ['pt', ['1,5 KB', '2,5 MB']],
])('%s formats sizes with its decimal separator and units', (localeTag, expected) => {
  const { formatFileSize } = createLocaleFormatters(localeTag);

  expect([1_500, 2_500_000].map(formatFileSize)).toEqual(expected);
});

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1_000, '1 KB'],
  [123_456, '123 KB'],
  [999_999, '1 MB'],
  [1_250_000_000, '1.3 GB'],
])('%i bytes are formatted as %s', (byteCount, expected) => {
  expect(createLocaleFormatters('en').formatFileSize(byteCount)).toBe(expected);
});
