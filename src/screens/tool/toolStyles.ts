import { StyleSheet } from 'react-native';

import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';

export const toolStyles = StyleSheet.create({
  scrollContent: { ...CONTENT_COLUMN, padding: GUTTER, paddingTop: 4 },
  /** For the states that show one message and a few buttons. */
  centeredContent: {
    ...CONTENT_COLUMN,
    maxWidth: 480,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 16,
    padding: GUTTER,
  },
  sections: { gap: 20 },
  fields: { gap: 16, padding: 16 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  rowButton: { flexGrow: 1 },
  centeredText: { textAlign: 'center' },
});
