import { useWindowDimensions } from 'react-native';

const MIN_TWO_PANE_WIDTH = 700;
const MIN_FULL_HEIGHT = 500;

/** True if the window has room for two panes side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_TWO_PANE_WIDTH;
}

/** True if bars of the usual height would leave the content no room, as on a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_FULL_HEIGHT;
}

/** True if a panel leaves a page more room beside it than above it. */
export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
