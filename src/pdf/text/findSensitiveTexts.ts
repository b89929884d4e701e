export interface SensitiveText {
  kind: 'email' | 'account' | 'card' | 'phone';
  text: string;
}

const EMAIL_ADDRESS = /[\p{L}\d._%+'-]{1,64}@[\p{L}\d-]+(?:\.[\p{L}\d-]+)*\.\p{L}{2,}/gu;
const IBAN_CANDIDATE = /\b[A-Z]{2}\d{2}(?:\s?[A-Z\d]){11,30}/g;
// Digits in groups, but not the whole part or the decimals of an amount.
const NUMBER_CANDIDATE =
  /(?<!\d[,.:]?)\+?(?:\((?=\d{1,5}\)))?\d(?:\)?[ ./\p{Pd}]?\(?\d){5,40}(?![,.:]?\d)/gu;
const DATE =
  /(?<!\d[./-]?)(?:\d{1,2}([./-])\d{1,2}\1(?:19|20)?\d\d|(?:19|20)\d\d([./-])\d\d\2\d\d)(?![./-]?\d)/g;
const AMOUNT = /^[^.]*\.\d\d(?: |$)|^\d{1,3}(?:\.\d{3})+$|^[1-9]\d?(?: \d{3})+$/;
// A span of years, or a short reference that starts with its year.
const YEARS = /^(?:19|20)\d\d\D.{4,5}$/;
const PHONE_NUMBER = /^[+(]|^0\d{1,4}\D|^(?:1\D)?\d{3}\D\d{3}\D\d{3,4}$/;
const MIN_IBAN_LENGTH = 15;
const MIN_DIGIT_COUNT = 8;
const MAX_PHONE_DIGIT_COUNT = 15;
const MAX_ACCOUNT_DIGIT_COUNT = 26;

/** ISO 13616: with its first four characters moved to the end, an IBAN is 1 modulo 97. */
function isIban(text: string): boolean {
  const compact = text.replace(/\s/g, '');
  const remainder = [...(compact.slice(4) + compact.slice(0, 4))].reduce(
    (value, character) => Number(`${value}${parseInt(character, 36)}`) % 97,
    0,
  );
  return compact.length >= MIN_IBAN_LENGTH && remainder === 1;
}

/** A candidate can run on into the capitals or digits that follow the IBAN. */
function trimToIban(candidate: string): string | undefined {
  const groups = candidate.split(/\s/);
  return groups.map((_group, index) => groups.slice(0, index + 1).join(' ')).findLast(isIban);
}

/** ISO/IEC 7812: a card number ends in a Luhn check digit. */
function isCardNumber(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 1 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return /^[2-6]\d{12,18}$/.test(digits) && sum % 10 === 0;
}

function classifyNumber(text: string): SensitiveText['kind'] | undefined {
  const digits = text.replace(/\D/g, '');
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_ACCOUNT_DIGIT_COUNT) return undefined;
  if (AMOUNT.test(text) || YEARS.test(text)) return undefined;
  if (isCardNumber(digits)) return 'card';
  if (digits.length <= MAX_PHONE_DIGIT_COUNT && PHONE_NUMBER.test(text)) return 'phone';
  // Without one long group it is a row of small numbers, as on the axis of a chart.
  return /\d{4}/.test(text) ? 'account' : undefined;
}

/** Finds the e-mail addresses and the account, card and phone numbers in a page's text. */
export function findSensitiveTexts(pageText: string): SensitiveText[] {
  const results: SensitiveText[] = [];
  const remainingText = pageText
    .replace(EMAIL_ADDRESS, (text) => {
      results.push({ kind: 'email', text });
      return '\t';
    })
    .replace(IBAN_CANDIDATE, (candidate) => {
      const text = trimToIban(candidate);
      if (text) results.push({ kind: 'account', text });
      return `\t${candidate.slice(text?.length)}`;
    })
    .replace(DATE, '\t');
  for (const [text] of remainingText.matchAll(NUMBER_CANDIDATE)) {
    const kind = classifyNumber(text);
    if (kind) results.push({ kind, text });
  }
  return results;
}
