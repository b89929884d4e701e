import { throttleProgress } from '../../src/utils/throttleProgress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('passes on at most one report in 250 ms', () => {
  const fractions: number[] = [];
  const reportProgress = throttleProgress((fraction) => fractions.push(fraction));

  for (let step = 1; step <= 10; step++) {
    jest.advanceTimersByTime(100);
    reportProgress(step / 10);
  }

  expect(fractions).toEqual([0.3, 0.6, 0.9]);
});
