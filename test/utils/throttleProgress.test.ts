import { throttleProgress } from '../../src/utils/throttleProgress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('passes on at most one report in 250 ms', () => {
  const fractions: number[] = [];
  const reportProgress = throttleProgress((fraction) => fractions.push(fraction));

  for (let step = 1; step < 10; step++) {
    jest.advanceTimersByTime(100);
    reportProgress(step / 10);
  }

  expect(fractions).toEqual([0.3, 0.6, 0.9]);
});

test('reports completion at once, and only once', () => {
  const onProgress = jest.fn();
  const reportProgress = throttleProgress(onProgress);

  reportProgress(1);
  reportProgress(1);

  expect(onProgress.mock.calls).toEqual([[1]]);
});
