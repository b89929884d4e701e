import { ContentScanner } from '../content/ContentScanner';

/** Content to put before and after a page's own, so that it ends in the initial graphics state. */
export interface Isolation {
  prefix: string;
  suffix: string;
}

const CLOSERS_BY_OPENER = new Map([
  ['q', 'Q'],
  ['BT', 'ET'],
  ['BMC', 'EMC'],
  ['BDC', 'EMC'],
  ['BX', 'EX'],
]);
const CLOSERS = new Set(CLOSERS_BY_OPENER.values());
const PATH_OPERATORS = ['m', 'l', 'c', 'v', 'y', 'h', 're', 'W', 'W*'];

/**
 * Content may leave a transformation or a clip in force, restore more often than it saves, or end
 * inside a saved state, a text object, a hidden layer, a path or an operand.
 */
export function planIsolation(content: Uint8Array): Isolation {
  const scanner = new ContentScanner(content);
  const missingClosers: string[] = [];
  let excessRestoreCount = 0;
  let changesInitialState = false;
  let lastOperator = '';
  for (let operator = scanner.readOperator(); operator; operator = scanner.readOperator()) {
    lastOperator = operator;
    changesInitialState ||= operator !== 'q' && missingClosers.length === 0;
    const closer = CLOSERS_BY_OPENER.get(operator);
    if (closer) missingClosers.push(closer);
    else if (operator === missingClosers.at(-1)) missingClosers.pop();
    else if (CLOSERS.has(operator)) {
      const index = missingClosers.lastIndexOf(operator);
      if (index !== -1) missingClosers.splice(index, 1);
      else if (operator === 'Q') excessRestoreCount++;
    }
  }

  const closers = [
    ...(changesInitialState ? ['Q'] : []),
    ...missingClosers,
    ...(PATH_OPERATORS.includes(lastOperator) ? ['n'] : []),
    ...scanner.missingDelimiters,
  ].reverse();
  return {
    prefix: changesInitialState ? 'q\n'.repeat(1 + excessRestoreCount) : '',
    // The leading line feed ends a comment or a token at the very end of the content.
    suffix: `\n${closers.join('\n')}\n`,
  };
}
