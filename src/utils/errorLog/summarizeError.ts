import { CodedError } from '../CodedError';

/**
 * What the error log keeps of a thrown value. A message, a function name or a `CodedError`'s params
 * can contain note text, a file name or a password, so none of them is copied.
 */
export interface ErrorSummary {
  /** The class and the code, such as `TypeError` or `Error diskFull`. */
  type: string;
  /** The members of `KNOWN_PHRASES` that the message contains. */
  phrases: string[];
  /** `line:column` in the bundle, innermost first. */
  frames: string[];
}

const MAX_CHAIN_LENGTH = 4;
const MAX_FRAME_COUNT = 10;

// From the messages of Hermes, V8, JavaScriptCore, React, Expo's modules and the two systems.
const KNOWN_PHRASES = [
  'Cannot read',
  'Cannot set',
  'of undefined',
  'of null',
  'Cannot convert',
  'is not a function',
  'is not a constructor',
  'is not an object',
  'is not iterable',
  'is not callable',
  'is not defined',
  "doesn't exist",
  "Can't find variable",
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
  'Invalid array length',
  'Invalid typed array length',
  'Invalid RegExp',
  'Invalid time value',
  'JSON Parse error',
  'Unexpected token',
  'allocation failed',
  'OutOfMemoryError',
  'Out of memory',
  'Text strings must be rendered',
  'Element type is invalid',
  'Cannot find native module',
  'TurboModuleRegistry',
  'Content Security Policy',
  'has been rejected',
  'FileNotFoundException',
  'IllegalArgumentException',
  'IllegalStateException',
  'NullPointerException',
  'SecurityException',
  'SQLiteException',
  'CursorWindow',
  'No space left on device',
  'No such file',
  'Permission denied',
  'already exists',
  'timed out',
];

const CLASS_NAME = /^[A-Za-z]{0,40}(?:Error|Exception)$/;
// Expo derives these from the class of the native exception.
const NATIVE_CODE = /^ERR_[A-Z_]{1,60}$/;
// `at name (file:1:2)` in Hermes and V8, and `name@file:1:2` in JavaScriptCore.
const STACK_FRAME = /^(?:\s+at |[^@\n]*@).*:(\d+:\d+)\)?$/gm;
const INDENTED_FRAME = /^\s+at /m;

function getErrorCode(error: Error): string | undefined {
  if (error instanceof CodedError) return error.code;
  return 'code' in error ? NATIVE_CODE.exec(String(error.code))?.[0] : undefined;
}

/** Hermes and V8 start a stack with the message, whose lines can look like frames. */
function removeMessage(stack: string, message: string): string {
  if (!INDENTED_FRAME.test(stack)) return stack.replace(message, '');
  const messageIndex = stack.indexOf(`${message}\n`);
  return messageIndex < 0 ? '' : stack.slice(messageIndex + message.length);
}

function listFrames({ stack = '', message }: Error): string[] {
  const matches = removeMessage(stack, message).matchAll(STACK_FRAME);
  return Array.from(matches, ([, position]) => position!).slice(0, MAX_FRAME_COUNT);
}

function summarizeValue(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error, phrases: [], frames: [] };
  const className = CLASS_NAME.test(error.name) ? error.name : 'Error';
  const code = getErrorCode(error);
  return {
    type: code ? `${className} ${code}` : className,
    phrases: KNOWN_PHRASES.filter((phrase) => error.message.includes(phrase)),
    frames: listFrames(error),
  };
}

/** Returns a summary of `error`, followed by one for each of its causes. */
export function summarizeError(error: unknown): ErrorSummary[] {
  const summaries: ErrorSummary[] = [];
  let current = error;
  while (current !== undefined && summaries.length < MAX_CHAIN_LENGTH) {
    summaries.push(summarizeValue(current));
    current = current instanceof Error ? current.cause : undefined;
  }
  return summaries;
}
