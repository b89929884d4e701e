import { findInputError, listInputWarnings } from '../../src/jobs/inputRules';
import type { JobInput } from '../../src/jobs/jobInput';
import type { ToolId } from '../../src/records/records';
import { buildJobInput, getMessage } from './jobHarness';

function buildInputs(count: number, fields: Partial<JobInput> = {}) {
  return Array.from({ length: count }, () => buildJobInput(fields));
}

test.each<[ToolId, number, string]>([
  ['merge', 1, 'Choose at least 2 PDFs'],
  ['zip', 0, 'Choose at least 1 PDF'],
  ['rotate', 2, 'This tool takes 1 file at a time'],
  ['imagesToPdf', 0, 'Choose at least 1 photo'],
  ['imagesToPdf', 101, 'This tool takes up to 100 files at a time'],
])('%s refuses %d inputs', (toolId, count, expectedMessage) => {
  expect(getMessage(findInputError(toolId, buildInputs(count)))).toBe(expectedMessage);
});

test('1 GB in total is the limit', () => {
  expect(findInputError('merge', buildInputs(2, { sizeBytes: 500_000_000 }))).toBeUndefined();
  expect(getMessage(findInputError('merge', buildInputs(2, { sizeBytes: 500_000_001 })))).toBe(
    'File too large to process. One job can take up to 1 GB.',
  );
});

test.each<[ToolId, number, Partial<JobInput>, string[]]>([
  ['merge', 4, { sizeBytes: 50_000_000 }, []],
  ['merge', 2, { sizeBytes: 50_000_001 }, ['largeFile']],
  ['merge', 5, { sizeBytes: 40_000_001 }, ['largeTotal']],
  ['rotate', 1, { isSigned: true }, ['signed']],
  ['rotate', 1, { lock: 'openedWithPassword' }, []],
  ['rotate', 1, { lock: 'opensWithoutPassword' }, []],
  ['fillSign', 1, { isSigned: true }, ['signed']],
  ['fillSign', 1, { isSigned: true, hasOnlyUsageRights: true }, []],
  ['zip', 1, { isSigned: true }, []],
  ['zip', 1, { lock: 'needsPassword' }, ['passwordKept']],
])('%s with %d inputs of %j warns of %j', (toolId, count, fields, expectedCodes) => {
  const warnings = listInputWarnings(toolId, buildInputs(count, fields));
  expect(warnings.map(({ code }) => code)).toEqual(expectedCodes);
});
