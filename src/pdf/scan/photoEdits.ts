import { mapCorners, shiftCorners, WHOLE_PHOTO, type Corners } from './quadrilateral';

export type ScanColor = 'color' | 'gray' | 'blackAndWhite';

export interface PhotoEdit {
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  /** In fractions of the turned photo. Without them, a scan is cropped to the page that is found. */
  corners?: Corners;
}

export const NO_EDIT: PhotoEdit = { quarterTurns: 0 };

/** Returns where `corners` lie once their photo has been turned clockwise. */
function turnCorners(corners: Corners, quarterTurns: number): Corners {
  if (quarterTurns === 0) return corners;
  const turnedCorners = mapCorners(shiftCorners(corners, -1), ({ x, y }) => ({ x: 1 - y, y: x }));
  return turnCorners(turnedCorners, quarterTurns - 1);
}

export function turnPhoto({ quarterTurns, corners }: PhotoEdit): PhotoEdit {
  return { quarterTurns: (quarterTurns + 1) % 4, corners: corners && turnCorners(corners, 1) };
}

/** `pageCorners` are those of the page in the photo before it was turned. */
export function getCropCorners(edit: PhotoEdit, pageCorners: Corners = WHOLE_PHOTO): Corners {
  return edit.corners ?? turnCorners(pageCorners, edit.quarterTurns);
}

export function isCropped(corners: Corners = WHOLE_PHOTO): boolean {
  return WHOLE_PHOTO.some(({ x, y }, index) => x !== corners[index]!.x || y !== corners[index]!.y);
}
