import { Autosaver } from '../../../src/screens/editor/Autosaver';

const WRITE_ERROR = new Error('Simulated write failure');

function createFixture(writeDurationMs = 0) {
  const disk = { writtenTexts: [] as string[], isFailing: false, maxConcurrentWrites: 0 };
  let text = '';
  let concurrentWrites = 0;
  const onStatusChange = jest.fn();
  const autosaver = new Autosaver(async () => {
    const writtenText = text;
    if (disk.isFailing) throw WRITE_ERROR;
    concurrentWrites += 1;
    disk.maxConcurrentWrites = Math.max(disk.maxConcurrentWrites, concurrentWrites);
    if (writeDurationMs > 0) await new Promise((resolve) => setTimeout(resolve, writeDurationMs));
    concurrentWrites -= 1;
    disk.writtenTexts.push(writtenText);
  }, onStatusChange);

  async function typeText(addedText: string, pauseMs = 0) {
    text += addedText;
    autosaver.markChanged();
    await jest.advanceTimersByTimeAsync(pauseMs);
  }
  return { autosaver, disk, typeText, onStatusChange };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('writes 800 ms after the last change', async () => {
  const { disk, typeText } = createFixture();
  await typeText('a', 500);
  await typeText('b', 799);
  expect(disk.writtenTexts).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);

  expect(disk.writtenTexts).toEqual(['ab']);
});

it('never lags more than 5 s behind a minute of steady typing', async () => {
  const keyIntervalMs = 100;
  const { disk, typeText } = createFixture(300);

  for (let keyCount = 1; keyCount <= 600; keyCount += 1) {
    await typeText('a', keyIntervalMs);
    const unsavedKeyCount = keyCount - (disk.writtenTexts.at(-1)?.length ?? 0);
    expect(unsavedKeyCount * keyIntervalMs).toBeLessThanOrEqual(5000);
  }
});

it('writes text typed during a slow write after that write', async () => {
  const { disk, typeText } = createFixture(3000);
  await typeText('a', 900);
  await typeText('b', 900);
  await typeText('c', 10_000);

  expect(disk).toMatchObject({ writtenTexts: ['a', 'abc'], maxConcurrentWrites: 1 });
});

it('resolves a flush only when text typed during it is written too', async () => {
  const { autosaver, disk, typeText } = createFixture(100);
  await typeText('a');
  const textsAtFlush = autosaver.flushChanges().then(() => [...disk.writtenTexts]);
  await typeText('b', 200);

  expect(await textsAtFlush).toEqual(['a', 'ab']);
});

it('writes at once on entering the background', async () => {
  const { autosaver, disk, typeText } = createFixture();
  await typeText('abc');

  autosaver.setInBackground(true);

  expect(disk.writtenTexts).toEqual(['abc']);
});

it('writes a change that arrives in the background without a timer', async () => {
  const { autosaver, disk, typeText } = createFixture();
  autosaver.setInBackground(true);

  await typeText('abc');

  expect(disk.writtenTexts).toEqual(['abc']);
});

it('writes nothing without a change', async () => {
  const { autosaver, disk } = createFixture();

  expect(await autosaver.flushChanges()).toEqual({ state: 'saved' });
  expect(disk.writtenTexts).toEqual([]);
});

it('reports the error of a failed flush', async () => {
  const { autosaver, disk, typeText } = createFixture();
  disk.isFailing = true;
  await typeText('a');

  expect(await autosaver.flushChanges()).toEqual({ state: 'failed', error: WRITE_ERROR });
});

it('retries a failed write without a further change', async () => {
  const { disk, typeText, onStatusChange } = createFixture();
  disk.isFailing = true;
  await typeText('a', 800);

  disk.isFailing = false;
  await jest.advanceTimersByTimeAsync(5000);

  expect(disk.writtenTexts).toEqual(['a']);
  expect(onStatusChange).toHaveBeenLastCalledWith({ state: 'saved' });
});

it('writes nothing after it is stopped', async () => {
  const { autosaver, disk, typeText } = createFixture();
  await typeText('a');

  autosaver.stopSaving();
  await typeText('b', 10_000);
  await autosaver.flushChanges();

  expect(disk.writtenTexts).toEqual([]);
});
