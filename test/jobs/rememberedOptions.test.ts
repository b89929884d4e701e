import { restoreOptions, selectRememberedOptions } from '../../src/jobs/rememberedOptions';
import { TOOLS } from '../../src/jobs/tools';
import { buildJobInput } from './jobHarness';

const INPUT = buildJobInput();

test("restores a tool's settings, but not the pages of its last input", () => {
  const rememberedOptions = selectRememberedOptions('rotate', { pages: '2-3', angle: 180 }, INPUT);

  expect(restoreOptions(TOOLS.rotate.defaults, rememberedOptions)).toEqual({
    pages: '',
    angle: 180,
  });
});

test.each([
  ['protect', { password: 'secret', confirmation: 'secret' }],
  ['unlock', { password: 'secret' }],
  ['redact', { query: 'secret', terms: ['secret'] }],
] as const)('never remembers what is secret in %s', (toolId, changes) => {
  const options = { ...TOOLS[toolId].defaults, ...changes };

  expect(selectRememberedOptions(toolId, options, INPUT)).toEqual({});
});

test('ignores a stored option of an unknown name or type', () => {
  expect(restoreOptions(TOOLS.rotate.defaults, { angle: 'left', speed: 2 })).toEqual(
    TOOLS.rotate.defaults,
  );
});
