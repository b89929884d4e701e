import { StyleSheet } from 'react-native';

import { GUTTER } from '../../../theme/metrics';

/** The bars below the page have two halves each, so that the page stays still as they change. */
export const barStyles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  // The halves share a row in landscape and on a tablet.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 4 },
  text: { flex: 1, paddingHorizontal: 12 },
  input: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 4 },
});
