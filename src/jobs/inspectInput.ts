import { locateError } from '../pdf/errorLocation';
import { PdfError } from '../pdf/PdfError';
import type { FileReference } from '../storage/createFileReference';
import type { ToolId } from '../records/records';
import { JobError } from './JobError';
import type { InputServices, JobInput } from './jobInput';
import { mapOutOfMemoryError } from './mapOutOfMemoryError';
import { TOOLS } from './tools';

/** Rejects if the tool cannot use `file`, or if `file.password` is given and wrong. */
export async function inspectInput(
  toolId: ToolId,
  file: FileReference & { password?: string },
  { fileSystem, engine, renderer }: InputServices,
  signal?: AbortSignal,
): Promise<JobInput> {
  const rules = TOOLS[toolId].inputs;
  try {
    const source = await fileSystem.openSource(file.uri);
    const facts = await rules.inspect({ ...file, source }, { engine, renderer, signal });
    if (facts.placeholder && !rules.acceptsPlaceholder) throw new PdfError(facts.placeholder);
    if (rules.needsSeveralPages && facts.pageCount === 1) throw new JobError('singlePage');
    return { ...file, ...facts };
  } catch (error) {
    throw locateError(mapOutOfMemoryError(error), { fileName: file.name });
  }
}
