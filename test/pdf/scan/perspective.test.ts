import { getStraightenedSize } from '../../../src/pdf/scan/perspective';
import { mapCorners, WHOLE_PHOTO } from '../../../src/pdf/scan/quadrilateral';

const PHOTO = { width: 3000, height: 4000 };

test('a whole photo keeps its size', () => {
  expect(getStraightenedSize(WHOLE_PHOTO, PHOTO)).toEqual(PHOTO);
});

test.each([0, 20, 40])(
  'an A4 page photographed at %i degrees has its true proportions',
  (degrees) => {
    const angle = (degrees * Math.PI) / 180;
    const focalLengthPixels = 3100;
    const corners = mapCorners(WHOLE_PHOTO, (corner) => {
      const [x, y] = [(corner.x - 0.5) * 210, (corner.y - 0.5) * 297];
      const scale = focalLengthPixels / (400 - y * Math.sin(angle));
      return {
        x: 0.5 + (x * scale) / PHOTO.width,
        y: 0.5 + (y * Math.cos(angle) * scale) / PHOTO.height,
      };
    });

    const { width, height } = getStraightenedSize(corners, PHOTO);

    expect(height / width).toBeCloseTo(Math.SQRT2, 1);
  },
);
