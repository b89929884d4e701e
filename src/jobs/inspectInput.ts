import type { FileReference } from '../storage/createFileReference';
import type { ToolId } from '../records/records';
import type { TimeSlicer } from '../utils/TimeSlicer';
import { JobError } from './JobError';
import type { InputServices, JobInput } from './jobInput';
import { mapOutOfMemoryError } from './mapOutOfMemoryError';
import { TOOLS } from './tools';

/**
 * Rejects if the tool cannot use `file`, or if `file.password` is given and wrong. Files that are
 * inspected in a row must share `slicer`, or none of them would use up a slice and yield.
 */
export async function inspectInput(
  toolId: ToolId,
  file: FileReference & { password?: string },
  { fileSystem, renderer }: InputServices,
  slicer: TimeSlicer,
): Promise<JobInput> {
  const rules = TOOLS[toolId].inputs;
  try {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const source = await fileSystem.openSource(file.uri);
    const facts = await rules.inspect({ ...file, source }, { renderer, slicer });
    if (rules.needsSeveralPages && facts.pageCount === 1) throw new JobError('singlePage');
    return { ...file, ...facts };
  } catch (error) {
    throw mapOutOfMemoryError(error);
  }
}
