import { findSensitiveTexts } from '../../../src/pdf/text/findSensitiveTexts';

test.each([
  ['email', 'first.last+bank@mail.example.org'],
  ['account', 'GB29 NWBK 6016 1331 9268 19'],
  ['account', 'DE89370400440532013000'],
  ['account', '31926819'],
  ['card', '4111 1111 1111 1111'],
  ['card', '3782-822463-10005'],
  ['phone', '+44 20 7946 0958'],
  ['phone', '(555) 010-4477'],
  ['phone', '030/23125 123'],
  ['phone', '01.99.00.12.34'],
])('finds the %s %s', (kind, text) => {
  expect(findSensitiveTexts(`It is ${text}. Thanks`)).toEqual([{ kind, text }]);
});

test('ends an IBAN before the capitals that follow it', () => {
  expect(findSensitiveTexts('DE89 3704 0044 0532 0130 00 BIC COBADEFF')).toEqual([
    { kind: 'account', text: 'DE89 3704 0044 0532 0130 00' },
  ]);
});

test('separates a number from the date before it', () => {
  expect(findSensitiveTexts('01.02.2026 31926819')).toEqual([
    { kind: 'account', text: '31926819' },
  ]);
});

test.each([
  '24.12.2026',
  '2026-12-24 10:30',
  '2019-2026',
  '1,234,567.89',
  '12 345 678,90',
  '12.345.678',
  '123456.78',
  '1250.00 1300.00',
  '10 20 30 40 50',
])('does not offer %s', (text) => {
  expect(findSensitiveTexts(text)).toEqual([]);
});
