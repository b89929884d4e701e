import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { useFormatters } from '../../i18n/LocaleProvider';
import type { FileMatch } from '../../jobs/fileIndex/searchFiles';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

interface FileTotalsProps {
  matches: FileMatch[];
  /** Undefined while a search or a filter is on. */
  onClearAll: (() => void) | undefined;
}

export function FileTotals({ matches, onClearAll }: FileTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const totalBytes = matches.reduce((total, { file }) => total + file.sizeBytes, 0);

  return (
    <View style={styles.row}>
      <AppText variant="help" color="secondaryText" style={styles.totals}>
        {t('files.totals', { count: matches.length, size: formatFileSize(totalBytes) })}
      </AppText>
      {onClearAll && (
        <Touchable onPress={onClearAll} style={styles.clearButton}>
          <AppText variant="help" color="danger">
            {t('files.clearAll')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TARGET_SIZE,
  },
  totals: { flex: 1 },
  clearButton: { flexShrink: 1, justifyContent: 'center' },
});
