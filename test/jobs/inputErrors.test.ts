import { inspectInput } from '../../src/jobs/inspectInput';
import { listOptionErrors } from '../../src/jobs/listOptionErrors';
import { runJob } from '../../src/jobs/runJob';
import { TOOLS } from '../../src/jobs/tools';
import { buildLabeledPdf, formatFormXObject } from '../support/buildLabeledPdf';
import { formatStream, toText } from '../support/buildPdf';
import { buildJobInput, createJobHarness, getMessage } from './jobHarness';

const getOutputName = () => 'result';

describe.each([
  ['portfolio', '/Collection<<>>/Names<</EmbeddedFiles<</Names[]>>>>'],
  ['dynamic form', '/NeedsRendering true/AcroForm<</Fields[]/XFA[]>>'],
])('a %s', (kind, catalog) => {
  const pdf = buildLabeledPdf({ pageCount: 1, catalog });

  test.each(['merge', 'split', 'rotate', 'watermark', 'compress'] as const)(
    'is refused by %s when it is picked',
    async (toolId) => {
      const message = await createJobHarness().loadInput(toolId, pdf).catch(getMessage);

      expect(message).toMatch(`“input.pdf”: This is a ${kind}`);
    },
  );

  test.each(['zip', 'removeMetadata'] as const)('is accepted by %s', async (toolId) => {
    expect(await createJobHarness().loadInput(toolId, pdf)).toMatchObject({ pageCount: 1 });
  });
});

test('Merge names the file and the page in which bytes were zeroed', async () => {
  const harness = createJobHarness();
  const damagedPdf = buildLabeledPdf();
  const offset = toText(damagedPdf).indexOf('9 0 obj');
  damagedPdf.fill(0, offset, offset + 60);
  const files = [harness.putFile(buildLabeledPdf(), 'a.pdf'), harness.putFile(damagedPdf, 'b.pdf')];
  const inputs = await Promise.all(files.map((file) => inspectInput('merge', file, harness)));

  const job = runJob({ toolId: 'merge', inputs, options: {}, getOutputName }, harness);

  expect(await job.catch(getMessage)).toMatch("“b.pdf”, page 2: This file isn't a readable PDF");
});

test('Remove Pages names the file and the page that it cannot decode', async () => {
  const harness = createJobHarness();
  const pdf = buildLabeledPdf({
    resources: '/XObject<</Form @form>>',
    objects: { form: formatFormXObject(''), content3: formatStream('?', '/Filter/Unknown') },
  });
  const inputs = [await harness.loadInput('removePages', pdf)];

  const job = runJob(
    { toolId: 'removePages', inputs, options: { pages: '1' }, getOutputName },
    harness,
  );

  expect(await job.catch(getMessage)).toBe("“input.pdf”, page 3: This file isn't a readable PDF");
});

test('Compress refuses a target that the file already meets', () => {
  const options = { ...TOOLS.compress.defaults, goal: 'size', targetMegabytes: '2' } as const;

  const errors = listOptionErrors('compress', options, buildJobInput({ sizeBytes: 1_900_000 }));

  expect(errors.map(({ error }) => getMessage(error))).toEqual(['It is already under that size']);
});
