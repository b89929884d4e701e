import { scanResourcePaths } from '../../../src/pdf/select/scanResourcePaths';
import { toBytes } from '../../support/buildPdf';

function scanText(content: string): string[] {
  return [...scanResourcePaths(toBytes(content))];
}

describe('scanResourcePaths', () => {
  it.each([
    ['q/Im1 Do Q', ['XObject/Im1']],
    ['/F1 -10.5 Tf', ['Font/F1']],
    ['/G\r\n\0gs/S sh', ['ExtGState/G', 'Shading/S']],
    ['/Pattern cs 0 1 0/P1 scn/P2 SCN', ['Pattern/P1', 'Pattern/P2']],
    ['/OC/Layer BDC/Tag/Point DP', ['Properties/Layer', 'Properties/Point']],
    ['(a (/Text Do) \\) 50%)Tj/Im1 Do', ['XObject/Im1']],
    ['% (/Comment Do\n/Im1 Do', ['XObject/Im1']],
    ['BI/W 2/H 1/BPC 8/CS/G ID (% EI/Im1 Do', ['XObject/Im1']],
  ])('finds the resources of %j', (content, expected) => {
    expect(scanText(content)).toEqual(expected);
  });

  it('finds a name that a comment separates from its operator', () => {
    expect(scanText('/Im1 % comment\nDo')).toContain('XObject/Im1');
  });

  it('finds every name in content that is longer than one scan step', () => {
    const names = Array.from({ length: 10_000 }, (_, index) => `Im${index}`);
    const paths = scanText(names.map((name) => `/${name} Do`).join(' '));
    expect(paths).toEqual(names.map((name) => `XObject/${name}`));
  });
});
