import { averageBlocks } from '../../../src/pdf/scan/averageBlocks';

function toOpaqueGray(levels: number[]) {
  return Uint8ClampedArray.from(levels.flatMap((level) => [level, level, level, 255]));
}

test('each pixel is the mean of its block', () => {
  const data = toOpaqueGray([0, 200, 10, 10, 200, 0, 30, 30]);

  expect(averageBlocks({ width: 4, height: 2, data }, 2)).toEqual({
    width: 2,
    height: 1,
    data: toOpaqueGray([100, 20]),
  });
});
