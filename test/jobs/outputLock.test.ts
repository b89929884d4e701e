import type { JobInput } from '../../src/jobs/jobInput';
import { getOutputPassword } from '../../src/jobs/outputLock';
import { TOOLS } from '../../src/jobs/tools';

const inputs = [
  { lock: 'opensWithoutPassword' },
  { lock: 'openedWithPassword', password: 'first' },
  { lock: 'openedWithPassword', password: 'second' },
] as JobInput[];

test('Merge passes on the first password among its inputs', () => {
  expect(getOutputPassword({ toolId: 'merge', inputs, options: {} })).toBe('first');
});

test('no password is passed on once the lock is dropped', () => {
  expect(
    getOutputPassword({ toolId: 'merge', inputs, options: {}, dropsLock: true }),
  ).toBeUndefined();
});

test('Protect passes on the new password', () => {
  const options = { ...TOOLS.protect.defaults, password: 'new' };
  expect(getOutputPassword({ toolId: 'protect', inputs, options })).toBe('new');
});

test.each(['unlock', 'zip'] as const)('%s passes on no password', (toolId) => {
  expect(getOutputPassword({ toolId, inputs, options: TOOLS[toolId].defaults })).toBeUndefined();
});
