import type { PagePlan } from '../../../src/pdf/redact/planRedaction';
import { verifyRedaction } from '../../../src/pdf/redact/verifyRedaction';
import type { RendererDocument } from '../../../src/pdf/renderer';
import { buildLabeledPdf } from '../../support/buildLabeledPdf';
import { readLayout } from '../../support/readLayout';

test('rejects an output in which a term can still be found', async () => {
  const layout = await readLayout(buildLabeledPdf({ pageText: 'Marlowe' }));
  const output = { readPageLayout: async () => layout } as unknown as RendererDocument;
  const plans = [{ pageIndex: 0, skippedMatchCount: 0 }] as PagePlan[];

  const verification = verifyRedaction(output, ['marlowe'], plans, { reportProgress() {} });

  await expect(verification).rejects.toMatchObject({
    code: 'redactionIncomplete',
    params: { page: 1 },
  });
});
