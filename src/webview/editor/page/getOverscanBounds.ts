/** The viewport, with one more on each side to cover scrolling until the next frame. */
export function getOverscanBounds(): { top: number; bottom: number } {
  return { top: -innerHeight, bottom: 2 * innerHeight };
}
