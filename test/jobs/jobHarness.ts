import { createTranslator } from '../../src/i18n/createTranslator';
import { describeError } from '../../src/i18n/describeError';
import { inspectInput } from '../../src/jobs/inspectInput';
import type { JobInput } from '../../src/jobs/jobInput';
import type { Renderer } from '../../src/pdf/renderer';
import { createStorage } from '../../src/storage/createStorage';
import type { ToolId } from '../../src/records/records';
import { createTestDevice } from '../support/createTestDevice';
import { createInProcessEngine } from '../support/inProcessEngine';
import { MemoryKeyValueStore } from '../support/MemoryKeyValueStore';

const { t } = createTranslator('en');

export function getMessage(error: unknown) {
  return describeError(error, t);
}

export function buildJobInput(fields: Partial<JobInput> = {}): JobInput {
  return {
    uri: 'memory://a',
    name: 'a.pdf',
    sizeBytes: 1000,
    lock: 'none',
    pageCount: 4,
    ...fields,
  };
}

/** The real storage over in-memory stores, with a test device. */
export function createJobHarness(renderer: Partial<Renderer> = {}) {
  const device = createTestDevice();
  const storage = createStorage({ ...device, keyValueStore: new MemoryKeyValueStore() });
  const services = {
    ...device,
    storage,
    renderer: renderer as Renderer,
    engine: createInProcessEngine(renderer),
  };

  function putFile(bytes: Uint8Array, name = 'input.pdf') {
    const uri = device.fileSystem.putFile('cache', name, bytes);
    return { uri, name, sizeBytes: bytes.length };
  }

  function loadInput(toolId: ToolId, bytes: Uint8Array, password?: string) {
    return inspectInput(toolId, { ...putFile(bytes), password }, services);
  }

  return { ...services, putFile, loadInput };
}
