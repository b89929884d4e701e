import { listOptionErrors } from '../../src/jobs/listOptionErrors';
import { TOOLS } from '../../src/jobs/tools';
import type { ToolId } from '../../src/records/records';
import { buildJobInput, getMessage } from './jobHarness';

function listMessages(toolId: ToolId, changes: object, input = buildJobInput({ pageCount: 4 })) {
  const options = { ...TOOLS[toolId].defaults, ...changes };
  return listOptionErrors(toolId, options, input).map(({ error }) => getMessage(error));
}

test.each<[ToolId, object]>([
  ['split', { page: '1' }],
  ['split', { page: '3' }],
  ['rotate', { pages: ' ' }],
  ['removePages', { pages: '2-' }],
  ['watermark', { text: 'W'.repeat(50), opacity: '12,5 %' }],
  ['pageNumbers', { start: '0' }],
  ['headerFooter', { footer: 'W'.repeat(100) }],
  ['compress', { goal: 'quality', targetMegabytes: 'x' }],
  ['compress', { goal: 'size', targetMegabytes: '0,0005' }],
  ['reorder', { pageIndexes: [1, 0, 2, 3] }],
])('%s accepts %j for 4 pages', (toolId, changes) => {
  expect(listMessages(toolId, changes)).toEqual([]);
});

test.each<[ToolId, object, string]>([
  ['split', { page: '0' }, 'from 1 to 3'],
  ['split', { page: '4' }, 'from 1 to 3'],
  ['split', { page: '1.5' }, 'from 1 to 3'],
  ['rotate', { pages: ',' }, 'Select at least 1 page'],
  ['removePages', { pages: '' }, 'Select at least 1 page'],
  ['removePages', { pages: '1-2, 3-' }, 'At least 1 page must stay'],
  ['watermark', { text: ' ' }, 'Enter the watermark text'],
  ['watermark', { text: 'W'.repeat(51) }, 'up to 50 characters. This has 51.'],
  ['watermark', { text: 'Draft', opacity: '101' }, 'from 5 to 100'],
  ['pageNumbers', { start: '-1' }, 'from 0 to 999,999'],
  ['headerFooter', { header: ' ' }, 'Enter a header, a footer or both'],
  ['headerFooter', { footer: 'W'.repeat(101) }, 'up to 100 characters'],
  ['compress', { goal: 'size', targetMegabytes: '0' }, 'Enter a size in MB'],
  ['reorder', { pageIndexes: [0, 1, 2, 3] }, 'Select pages, then move them'],
  ['reorder', { pageIndexes: [1, 1, 2, 3] }, 'each page exactly once'],
])('%s refuses %j for 4 pages', (toolId, changes, expectedMessage) => {
  expect(listMessages(toolId, changes)).toEqual([expect.stringContaining(expectedMessage)]);
});

test('Unlock requires a password only if the file does', () => {
  expect(listMessages('unlock', {}, buildJobInput({ lock: 'opensWithoutPassword' }))).toEqual([]);
  expect(listMessages('unlock', {}, buildJobInput({ lock: 'needsPassword' }))).toEqual([
    'This PDF needs its password',
  ]);
});
