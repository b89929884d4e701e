import { convertGrayProfile } from '../../../src/pdf/compress/convertGrayProfile';
import { replaceText } from '../../support/buildPdf';
import { GAMMA_CURVE, GRAY_PROFILE } from '../../support/grayProfile';

const rgbProfile = Buffer.from(convertGrayProfile(GRAY_PROFILE)!);

function readTag(signature: string): Buffer {
  const entryOffset = rgbProfile.indexOf(signature);
  const start = rgbProfile.readUInt32BE(entryOffset + 4);
  return rgbProfile.subarray(start, start + rgbProfile.readUInt32BE(entryOffset + 8));
}

test('declares its length and the RGB color space', () => {
  expect(rgbProfile.readUInt32BE(0)).toBe(rgbProfile.length);
  expect(rgbProfile.toString('latin1', 16, 20)).toBe('RGB ');
});

test.each(['rTRC', 'gTRC', 'bTRC'])('uses the gray curve for %s', (signature) => {
  expect(readTag(signature).toString('latin1')).toBe(GAMMA_CURVE);
});

test('has primaries that add up to D50, so that gray stays neutral', () => {
  const primaries = ['rXYZ', 'gXYZ', 'bXYZ'].map(readTag);

  const white = [8, 12, 16].map((offset) =>
    primaries.reduce((sum, tag) => sum + tag.readUInt32BE(offset) / 0x10000, 0),
  );

  expect(white).toEqual([0.9642, 1, 0.8249].map((value) => expect.closeTo(value, 4)));
});

test.each([
  ['a truncated profile', GRAY_PROFILE.subarray(0, 140)],
  ['a profile without a curve', replaceText(GRAY_PROFILE, 'kTRC', 'A2B0')],
  ['a profile whose curve gives lightness', replaceText(GRAY_PROFILE, 'XYZ ', 'Lab ')],
])('does not convert %s', (_description, profile) => {
  expect(convertGrayProfile(profile)).toBeUndefined();
});
