import { encodeGroup4 } from '../../../src/pdf/image/encodeGroup4';
import { packSamples } from '../../support/buildImages';
import { formatStream, toText } from '../../support/buildPdf';
import { buildSinglePagePdf } from '../../support/buildSinglePagePdf';
import { renderPixels, setUpRenderer } from '../../support/pagePixels';

const renderer = setUpRenderer();

/** Between white rows, a white and a black run for each code. Below them, curves and noise. */
function isBlack(x: number, y: number): boolean {
  if (y >= 220) return y < 240 ? Math.sin(x / 9 + (y * y) / 150) > 0.3 : (x * x * y) % 7 < 3;
  const runLength = y < 128 ? y / 2 : (y / 2 - 63) * 64;
  return y % 2 === 0 && x >= runLength && x < 2 * runLength;
}

test('pdf.js decodes every pixel', async () => {
  const [width, height] = [5400, 260];
  const samples = packSamples({
    width,
    height,
    getPixel: (x, y) => [isBlack(x, y) ? 0 : 255, 0, 0, 0],
  });
  const data = encodeGroup4({ width, height, data: new Uint8ClampedArray(samples) });
  const entries = `/Subtype/Image/Width ${width}/Height ${height}/BitsPerComponent 1/ColorSpace/DeviceGray`;
  const pdf = buildSinglePagePdf({
    pageEntries: `/MediaBox[0 0 ${width} ${height}]/Resources<</XObject<</Image 5 0 R>>>>`,
    content: `${width} 0 0 ${height} 0 0 cm /Image Do`,
    objects: [
      formatStream(
        toText(data),
        `${entries}/Filter/CCITTFaxDecode/DecodeParms<</K -1/Columns ${width}>>`,
      ),
    ],
  });

  const { getPixel } = await renderPixels(renderer, pdf);

  const errors = packSamples({
    width,
    height,
    getPixel: (x, y) => [Number(getPixel(x, y)[1]! < 128 !== isBlack(x, y))],
  });
  expect(errors.indexOf(1)).toBe(-1);
});
