import type { FileReference } from '../storage/createFileReference';
import type { ToolId } from '../records/records';
import { BYTES_PER_GIGABYTE } from '../utils/byteUnits';
import { JobError } from './JobError';
import type { JobInput } from './jobInput';
import { TOOLS } from './tools';

const MAX_TOTAL_BYTES = BYTES_PER_GIGABYTE;
export const LARGE_FILE_BYTES = 50_000_000;
export const LARGE_TOTAL_BYTES = 200_000_000;

/** Something to tell the user before a job starts. It does not prevent the job. */
export interface InputWarning {
  code: 'largeFile' | 'largeTotal' | 'signed' | 'passwordRemoved' | 'passwordKept';
  inputs: readonly JobInput[];
}

export function sumInputBytes(files: readonly FileReference[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/** Checks the upper limits, which need no file access. */
export function findLimitError(
  toolId: ToolId,
  files: readonly FileReference[],
): JobError | undefined {
  const { maxCount } = TOOLS[toolId].inputs;
  if (files.length > maxCount) return new JobError('tooManyInputs', { count: maxCount });
  if (sumInputBytes(files) <= MAX_TOTAL_BYTES) return undefined;
  return new JobError('inputsTooLarge', { maxGigabytes: MAX_TOTAL_BYTES / BYTES_PER_GIGABYTE });
}

export function findInputError(
  toolId: ToolId,
  files: readonly FileReference[],
): JobError | undefined {
  const { kind, minCount } = TOOLS[toolId].inputs;
  if (files.length >= minCount) return findLimitError(toolId, files);
  return new JobError(kind === 'pdf' ? 'tooFewPdfs' : 'tooFewImages', { count: minCount });
}

export function needsPasswordPrompt(toolId: ToolId, { lock }: JobInput): boolean {
  return lock === 'needsPassword' && !TOOLS[toolId].inputs.acceptsLockedInput;
}

export function listInputWarnings(toolId: ToolId, inputs: readonly JobInput[]): InputWarning[] {
  const isArchive = toolId === 'zip';
  const changedInputs = isArchive ? [] : inputs;
  // Only a PDF can keep a password.
  const convertedInputs = TOOLS[toolId].getOutputKind ? changedInputs : [];
  const copiedInputs = isArchive ? inputs : [];
  // Most official forms have usage rights, which Fill & Sign removes without harm.
  const signedInputs = changedInputs.filter(
    ({ isSigned, hasOnlyUsageRights }) =>
      isSigned && !(hasOnlyUsageRights && toolId === 'fillSign'),
  );
  const warnings: InputWarning[] = [
    { code: 'largeFile', inputs: inputs.filter(({ sizeBytes }) => sizeBytes > LARGE_FILE_BYTES) },
    { code: 'largeTotal', inputs: sumInputBytes(inputs) > LARGE_TOTAL_BYTES ? inputs : [] },
    { code: 'signed', inputs: signedInputs },
    {
      code: 'passwordRemoved',
      inputs: convertedInputs.filter(({ lock }) => lock === 'openedWithPassword'),
    },
    {
      code: 'passwordKept',
      inputs: copiedInputs.filter(
        ({ lock }) => lock === 'needsPassword' || lock === 'openedWithPassword',
      ),
    },
  ];
  return warnings.filter((warning) => warning.inputs.length > 0);
}
