import type { ViewStyle } from 'react-native';

export const GUTTER = 16;
export const CARD_GAP = 10;
export const MIN_TARGET_SIZE = 44;
/** The search results that a phone shows while its keyboard is open. */
export const ROW_COUNT_ABOVE_KEYBOARD = 3;

/** Keeps content at a readable width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 760,
  alignSelf: 'center',
} as const satisfies ViewStyle;
