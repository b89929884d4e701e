import fc from 'fast-check';

import { DeviceError } from '../../../src/utils/DeviceError';
import { summarizeError } from '../../../src/utils/errorLog/summarizeError';

const SECRET = 'Diary4711';

function catchError(action: () => unknown): unknown {
  try {
    return action();
  } catch (error) {
    return error;
  }
}

function createError(message: string, stack: string): Error {
  return Object.assign(new TypeError(message), { stack });
}

test.each<[string, unknown]>([
  ['a message', new Error(`ENOENT: /exports/${SECRET}.pdf`)],
  ['a message that looks like a stack', new Error(`\n    at ${SECRET} (pin:4711:4711)`)],
  ['a message that was changed later', createError('other', 'Error: x\n    at pin:4711:4711')],
  ['the text that JSON.parse quotes', catchError(() => JSON.parse(SECRET))],
  ["a function's name", { [SECRET]: () => new Error() }[SECRET]()],
  ["a CodedError's params", new DeviceError('pickFailed', { name: SECRET })],
  ['a cause', new Error('', { cause: SECRET })],
  ['a name and a code', Object.assign(new Error(), { name: SECRET, code: SECRET })],
  ['a thrown string', SECRET],
  ['a thrown object', { message: SECRET }],
])('copies nothing from %s', (_, error) => {
  expect(JSON.stringify(summarizeError(error))).not.toMatch(/Diary|4711/);
});

test('the summary is the same whatever text the message holds', () => {
  const line = fc.oneof(fc.string(), fc.constantFrom('    at a (b:3:4)', 'kim@example.org:5:6'));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const message = lines.join('\n');
      const error = createError(message, `TypeError: ${message}\n    at save (app.js:1:20)`);

      expect(summarizeError(error)).toEqual([{ type: 'TypeError', phrases: [], frames: ['1:20'] }]);
    }),
    { seed: 1 },
  );
});

test.each([
  [
    'Hermes',
    'TypeError: x is not a function\n    at save (address at index.android.bundle:1:20)\n    at apply (native)\n    at run (address at index.android.bundle:1:35)',
  ],
  ['V8', 'TypeError: x is not a function\n    at save (blob:null/a:1:20)\n    at blob:null/a:1:35'],
  ['JavaScriptCore', 'save@blob:null/a:1:20\nmap@[native code]\n@blob:null/a:1:35'],
])('keeps the type, the known phrase and the positions in a stack from %s', (_, stack) => {
  expect(summarizeError(createError('x is not a function', stack))).toEqual([
    { type: 'TypeError', phrases: ['is not a function'], frames: ['1:20', '1:35'] },
  ]);
});

test('keeps the codes of an error and its native cause', () => {
  const cause = Object.assign(new Error(SECRET), { code: 'ERR_PDF_WRITE' });

  const summaries = summarizeError(new DeviceError('printFailed', {}, { cause }));

  expect(summaries.map(({ type }) => type)).toEqual(['Error printFailed', 'Error ERR_PDF_WRITE']);
});

test('a cycle of causes ends', () => {
  const error = new Error();
  error.cause = error;

  expect(summarizeError(error)).toHaveLength(4);
});
