import type { OutputFile, ToolId } from '../records/records';
import type { Storage } from '../storage/storage';
import { withRangeCopy } from '../utils/byteStreams';
import { requireValue } from '../utils/requireValue';
import { throttleProgress } from '../utils/throttleProgress';
import { throwIfCancelled, TimeSlicer } from '../utils/TimeSlicer';
import { findInputError } from './inputRules';
import type { InputServices, JobInput } from './jobInput';
import { listOptionErrors } from './listOptionErrors';
import { mapOutOfMemoryError } from './mapOutOfMemoryError';
import { openInput } from './openInput';
import type { CompressionSummary, OpenedInput, ToolOptions } from './toolDefinition';
import { TOOLS } from './tools';

export interface JobRequest<Id extends ToolId> {
  toolId: Id;
  inputs: readonly JobInput[];
  options: ToolOptions[Id];
  getOutputName(outputIndex: number): string;
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface JobServices extends InputServices {
  storage: Pick<Storage, 'addFiles'>;
}

export interface JobResult {
  files: OutputFile[];
  compression?: CompressionSummary;
}

function assertValidRequest<Id extends ToolId>({ toolId, inputs, options }: JobRequest<Id>): void {
  const inputError = findInputError(toolId, inputs);
  if (inputError) throw inputError;
  const [invalidOption] = listOptionErrors(toolId, options, requireValue(inputs[0], 'inputs[0]'));
  if (invalidOption) throw invalidOption.error;
}

/**
 * Runs a tool and records its outputs. After a failure or a cancellation, which rejects with
 * `CancelledError`, no output file or record exists.
 */
export async function runJob<Id extends ToolId>(
  request: JobRequest<Id>,
  services: JobServices,
): Promise<JobResult> {
  assertValidRequest(request);
  const { toolId, options, signal } = request;
  const tool = TOOLS[toolId];
  const slicer = new TimeSlicer(signal);
  const reportProgress = throttleProgress((fraction) => request.onProgress?.(fraction));
  let compression: CompressionSummary | undefined;
  let outputCount = 0;

  try {
    // Otherwise the first slice would add to the caller's, and delay the display of the progress.
    await slicer.yieldToEventLoop();
    const inputs = await Promise.all(request.inputs.map((input) => openInput(input, services)));
    const files = await services.storage.addFiles(async (createFile) => {
      const summary = await tool.run(inputs as [OpenedInput, ...OpenedInput[]], options, {
        slicer,
        renderer: services.renderer,
        reportProgress: (fraction) => {
          throwIfCancelled(signal);
          reportProgress(fraction);
        },
        createOutput: async () => {
          const name = request.getOutputName(outputCount++);
          return withRangeCopy(await createFile({ name, kind: tool.outputKind, source: toolId }));
        },
      });
      throwIfCancelled(signal);
      if (summary) compression = summary;
    });
    return { files, compression };
  } catch (error) {
    throwIfCancelled(signal);
    throw mapOutOfMemoryError(error);
  }
}
