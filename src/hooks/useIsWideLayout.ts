import { useWindowDimensions } from 'react-native';

const MIN_TWO_PANE_WIDTH = 700;

/** True if the window has room for two panes side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_TWO_PANE_WIDTH;
}
