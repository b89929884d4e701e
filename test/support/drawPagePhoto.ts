import { mapCorners, WHOLE_PHOTO } from '../../src/pdf/scan/quadrilateral';

type Color = readonly number[];
/** Takes fractions of the page or of the photo. */
type Paint<Value> = (x: number, y: number) => Value;

export interface PhotoScene {
  width?: number;
  /** The page's width as a share of the photo's. */
  pageShare?: number;
  degrees?: number;
  /** How much nearer to the camera the bottom of the page is than its top. */
  tilt?: number;
  paintPage?: Paint<Color>;
  paintTable?: Paint<Color>;
  /** Returns the share of the light that reaches a point of the photo. */
  getLight?: Paint<number>;
}

export const PAPER = [235, 228, 210];
const INK = [40, 40, 45];

/** Forty lines of upright strokes inside a margin. */
export const paintPrint: Paint<Color> = (x, y) => {
  const line = y * 50;
  const column = Math.floor(x * 220);
  const isInText = Math.abs(x - 0.5) < 0.4 && Math.abs(y - 0.5) < 0.4 && line % 1 < 0.5;
  return isInText && column % 2 === 0 && (column * 7 + Math.floor(line) * 13) % 11 > 1
    ? INK
    : PAPER;
};

/** Draws a portrait photo of an A4 page, and returns it with the page's corners. */
export function drawPagePhoto({
  width = 360,
  pageShare = 0.6,
  degrees = 0,
  tilt = 0,
  paintPage = paintPrint,
  paintTable = () => [110, 70, 40],
  getLight = () => 1,
}: PhotoScene = {}) {
  const height = (width * 4) / 3;
  const pageWidth = pageShare * width;
  const pageHeight = pageWidth * Math.SQRT2;
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];

  function getPixel(pixelX: number, pixelY: number): Color {
    const [dx, dy] = [pixelX + 0.5 - width / 2, pixelY + 0.5 - height / 2];
    const [u, v] = [(dx * cos + dy * sin) / pageWidth, (dy * cos - dx * sin) / pageHeight];
    const [x, y] = [u / (1 + tilt * v), v / (1 + tilt * v)];
    const isOnPage = Math.abs(x) < 0.5 && Math.abs(y) < 0.5;
    const color = isOnPage
      ? paintPage(x + 0.5, y + 0.5)
      : paintTable(pixelX / width, pixelY / height);
    const light = getLight(pixelX / width, pixelY / height);
    return color.map((value) => (value * light) | 0);
  }
  const corners = mapCorners(WHOLE_PHOTO, (corner) => {
    const depth = 1 - tilt * (corner.y - 0.5);
    const [u, v] = [
      ((corner.x - 0.5) * pageWidth) / depth,
      ((corner.y - 0.5) * pageHeight) / depth,
    ];
    return { x: 0.5 + (u * cos - v * sin) / width, y: 0.5 + (u * sin + v * cos) / height };
  });
  return { width, height, getPixel, corners };
}
