import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { EngineProvider } from '../../src/hooks/EngineProvider';
import { useFileIndexing } from '../../src/hooks/fileIndexData';
import { createQueryClient } from '../../src/hooks/queryCache';
import { DeviceContext, StorageContext } from '../../src/hooks/services';
import { ToastControllerContext } from '../../src/hooks/toasts';
import { useTaskRunner } from '../../src/hooks/useTaskRunner';
import { createTestDevice } from '../support/createTestDevice';
import { MemoryStorage } from '../support/MemoryStorage';
import { addOutputFile } from '../support/recordBuilders';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));

const FILE_COUNT = 3;
const CONVERSION_SECONDS = 5;
const TASK_SECONDS = 60;

function waitSeconds(seconds: number) {
  return new Promise((resolve) => setTimeout(resolve, seconds * 1000));
}

/** Advances in steps, because React renders only at the end of each `act`. */
async function advanceSeconds(seconds: number) {
  for (let step = 0; step < seconds; step++) await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderIndexing() {
  const storage = new MemoryStorage();
  for (let index = 0; index < FILE_COUNT; index++) await addOutputFile(storage, { kind: 'jpg' });
  const device = createTestDevice(storage.fileSystem);
  device.imageConverter.convertToJpeg.mockImplementation(async () => {
    await waitSeconds(CONVERSION_SECONDS);
    return storage.fileSystem.putFile('cache', 'small.jpg', 'small');
  });
  const queryClient = createQueryClient();
  const toasts = { showToast: jest.fn(), dismissToast: jest.fn(), addToastClearance: jest.fn() };
  const { result } = renderHook(
    () => {
      useFileIndexing();
      return useTaskRunner();
    },
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>
          <StorageContext value={storage}>
            <DeviceContext value={device}>
              <ToastControllerContext value={toasts}>
                <EngineProvider device={device}>{children}</EngineProvider>
              </ToastControllerContext>
            </DeviceContext>
          </StorageContext>
        </QueryClientProvider>
      ),
    },
  );
  return {
    startTask: () =>
      act(async () => void result.current.runTask({ run: () => waitSeconds(TASK_SECONDS) })),
    countIndexedFiles: async () => (await storage.getIndexProgress()).previewedFileIds.size,
  };
}

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('does not start indexing during a task', async () => {
  const { startTask, countIndexedFiles } = await renderIndexing();

  await startTask();
  await advanceSeconds(TASK_SECONDS - 1);

  expect(await countIndexedFiles()).toBe(0);
});

test('pauses after the current file when a task starts', async () => {
  const { startTask, countIndexedFiles } = await renderIndexing();
  await advanceSeconds(CONVERSION_SECONDS - 1);

  await startTask();
  await advanceSeconds(TASK_SECONDS - 1);

  expect(await countIndexedFiles()).toBe(1);
});

test('indexes the remaining files after the task', async () => {
  const { startTask, countIndexedFiles } = await renderIndexing();
  await advanceSeconds(CONVERSION_SECONDS - 1);

  await startTask();
  await advanceSeconds(TASK_SECONDS + FILE_COUNT * CONVERSION_SECONDS);

  expect(await countIndexedFiles()).toBe(FILE_COUNT);
});
