import type { Declarations } from '../../html/elementStyle';

interface Counter {
  name: string;
  value: number;
  /** The depth of the element that created it. Its later siblings are in its scope too. */
  depth: number;
}

const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const GREEK_LETTERS = 'αβγδεζηθικλμνξοπρστυφχψω';
const MAX_ROMAN_VALUE = 3999;
const ROMAN_DIGITS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const COUNTER_CHANGE = /([a-z_][\w-]*)(?: (-?\d+))?/g;

function formatAlphabetic(value: number, letters: string): string {
  if (value === 0) return '';
  const quotient = Math.floor((value - 1) / letters.length);
  return formatAlphabetic(quotient, letters) + letters.charAt((value - 1) % letters.length);
}

function formatRoman(value: number): string {
  const digit = ROMAN_DIGITS.find(([, digitValue]) => digitValue <= value);
  return digit ? digit[0] + formatRoman(value - digit[1]) : '';
}

function formatLowerCaseCounter(value: number, counterStyle: string): string {
  if (value < 1 || !Number.isSafeInteger(value)) return String(value);
  if (/-(?:alpha|latin)/.test(counterStyle)) return formatAlphabetic(value, LATIN_LETTERS);
  if (counterStyle.includes('-greek')) return formatAlphabetic(value, GREEK_LETTERS);
  if (counterStyle.includes('-roman') && value <= MAX_ROMAN_VALUE) return formatRoman(value);
  return String(value).padStart(counterStyle.includes('leading-zero') ? 2 : 1, '0');
}

/** `counterStyle` is a value of `list-style-type`. An unknown one is decimal, as in CSS. */
export function formatCounter(value: number, counterStyle: string): string {
  const text = formatLowerCaseCounter(value, counterStyle);
  return counterStyle.includes('upper-') ? text.toUpperCase() : text;
}

function parseChanges(value: string | undefined, defaultAmount: number): [string, number][] {
  if (value === undefined) return [];
  return Array.from(value.matchAll(COUNTER_CHANGE), ([, name = '', amount]) => [
    name,
    Number(amount ?? defaultAmount),
  ]);
}

/** The CSS counters in scope during a traversal. Google Docs numbers exported lists with them. */
export class CounterScope {
  /** Outermost first. */
  private counters: Counter[] = [];

  /** Returns the values of the nested counters called `name`, outermost first. */
  getValues(name: string): number[] {
    return this.counters.filter((counter) => counter.name === name).map(({ value }) => value);
  }

  applyChanges(declarations: Declarations, depth: number): void {
    for (const [name, value] of parseChanges(declarations.get('counter-reset'), 0)) {
      this.createCounter(name, depth).value = value;
    }
    for (const [name, amount] of parseChanges(declarations.get('counter-increment'), 1)) {
      this.resolveCounter(name, depth).value += amount;
    }
    for (const [name, value] of parseChanges(declarations.get('counter-set'), 0)) {
      this.resolveCounter(name, depth).value = value;
    }
  }

  /** Ends the counters that the descendants of the element at `depth` created. */
  leaveElement(depth: number): void {
    while ((this.counters.at(-1)?.depth ?? 0) > depth) this.counters.pop();
  }

  private resolveCounter(name: string, depth: number): Counter {
    const counter = this.counters.findLast((candidate) => candidate.name === name);
    return counter ?? this.createCounter(name, depth);
  }

  /** Replaces a counter of the same name that an earlier sibling created. */
  private createCounter(name: string, depth: number): Counter {
    const counter = { name, depth, value: 0 };
    this.counters = this.counters.filter((other) => other.name !== name || other.depth !== depth);
    this.counters.push(counter);
    return counter;
  }
}
