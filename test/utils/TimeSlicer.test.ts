import { CancelledError, TimeSlicer } from '../../src/utils/TimeSlicer';

test('yielding runs timers that are due', async () => {
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await new TimeSlicer().yieldToEventLoop();

  expect(onTimer).toHaveBeenCalled();
});

test('yielding rejects once the signal is aborted', async () => {
  const controller = new AbortController();
  const slicer = new TimeSlicer(controller.signal);

  controller.abort();

  await expect(slicer.yieldToEventLoop()).rejects.toBeInstanceOf(CancelledError);
});
