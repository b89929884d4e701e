import { StyleSheet } from 'react-native';

import { GUTTER } from '../../../theme/metrics';

/** The bars below the page have two rows each, so that the page stays still as they change. */
export const barStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 4 },
  text: { flex: 1, paddingHorizontal: 12 },
  input: { paddingHorizontal: GUTTER, paddingTop: 12 },
});
