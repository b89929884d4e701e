import { DeviceError } from '../../../src/utils/DeviceError';
import {
  attachErrorLogWriter,
  flushErrorLog,
  logError,
  type ErrorLogEntry,
} from '../../../src/utils/errorLog/errorLog';
import { CancelledError } from '../../../src/utils/TimeSlicer';

const writeEntry = jest.fn(async (_entry: ErrorLogEntry) => {});
let detachWriter: () => void;

function listSources(): string[] {
  return writeEntry.mock.calls.map(([entry]) => entry.source);
}

beforeEach(() => {
  writeEntry.mockClear();
  detachWriter = attachErrorLogWriter(writeEntry);
});

test('an error is logged once, by its first source', () => {
  const error = new Error();

  logError('mutation', error);
  logError('action', error);

  expect(listSources()).toEqual(['mutation']);
});

test('a CodedError is logged only if it has a cause', () => {
  logError('action', new DeviceError('fileMissing'));
  logError('task', new DeviceError('printFailed', {}, { cause: new Error() }));

  expect(listSources()).toEqual(['task']);
});

test('a cancellation is not logged', () => {
  logError('task', new CancelledError());

  expect(listSources()).toEqual([]);
});

test('an entry waits until a writer is attached', () => {
  detachWriter();
  logError('query', new Error());

  attachErrorLogWriter(writeEntry);

  expect(listSources()).toEqual(['query']);
});

test('a failed write does not reject', async () => {
  writeEntry.mockRejectedValueOnce(new DeviceError('diskFull'));

  logError('engineCrash');

  await expect(flushErrorLog()).resolves.toBeUndefined();
});
