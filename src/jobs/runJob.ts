import { locateError } from '../pdf/errorLocation';
import type { OutputDescription } from '../pdf/toolContext';
import type { OutputFile, ToolId } from '../records/records';
import type { Storage } from '../storage/storage';
import { requireValue } from '../utils/requireValue';
import { throwIfCancelled } from '../utils/TimeSlicer';
import { bindOperationOptions, type OperationOptions } from '../webview/engine/engine';
import { getOutputKind } from './getOutputKind';
import { findInputError } from './inputRules';
import type { InputServices, JobInput } from './jobInput';
import { listOptionErrors } from './listOptionErrors';
import { mapOutOfMemoryError } from './mapOutOfMemoryError';
import { openInput } from './openInput';
import { getOutputPassword } from './outputLock';
import type { OpenedInput, ToolOptions, ToolResult } from './toolDefinition';
import { TOOLS } from './tools';

export interface JobRequest<Id extends ToolId> {
  toolId: Id;
  inputs: readonly JobInput[];
  options: ToolOptions[Id];
  /** The outputs get neither the inputs' password nor their restrictions. */
  dropsLock?: boolean;
  getOutputName(output: OutputDescription): string;
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface JobServices extends InputServices {
  storage: Pick<Storage, 'addFiles'>;
}

export interface JobResult<Id extends ToolId = ToolId> {
  files: OutputFile[];
  summary: ToolResult<Id>;
  /** Opens `files`, so that the next tool need not ask for it. */
  password?: string;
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
): Promise<JobResult<Id>> {
  assertValidRequest(request);
  const { toolId, options, dropsLock, signal, onProgress } = request;
  try {
    const inputs: OpenedInput[] = await Promise.all(
      request.inputs.map(async (input) => ({ ...(await openInput(input, services)), dropsLock })),
    );
    let summary!: ToolResult<Id>;
    const files = await services.storage.addFiles(async (createFile) => {
      const operationOptions: OperationOptions = {
        signal,
        onProgress,
        createOutput: (output) =>
          createFile({
            name: output.isTemporary ? 'temporary' : request.getOutputName(output),
            isTemporary: output.isTemporary,
            kind: output.kind ?? getOutputKind(toolId, options),
            source: toolId,
          }),
      };
      const runOperation = bindOperationOptions(services.engine, operationOptions);
      summary = await TOOLS[toolId].run(
        inputs as [OpenedInput],
        options,
        runOperation,
        operationOptions,
      );
      throwIfCancelled(signal);
    });
    return { files, summary, password: getOutputPassword(request) };
  } catch (error) {
    throwIfCancelled(signal);
    // A tool that takes several inputs names the one at fault itself.
    const fileName = request.inputs.length === 1 ? request.inputs[0]?.name : undefined;
    throw locateError(mapOutOfMemoryError(error), { fileName });
  }
}
