import { setImmediate } from 'node:timers/promises';

import { SerialQueue } from '../../src/utils/SerialQueue';

test('starts a task only after the previous one has settled', async () => {
  const queue = new SerialQueue();
  const events: string[] = [];

  await Promise.all([
    queue.enqueue(() => setImmediate().then(() => events.push('slow'))),
    queue.enqueue(async () => events.push('fast')),
  ]);

  expect(events).toEqual(['slow', 'fast']);
});

test('a rejection reaches only its own caller', async () => {
  const queue = new SerialQueue();

  const failedTask = queue.enqueue(() => Promise.reject(new Error('failed')));
  const nextTask = queue.enqueue(async () => 'result');

  await expect(failedTask).rejects.toThrow('failed');
  await expect(nextTask).resolves.toBe('result');
});
