import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useSettings } from '../../hooks/settingsData';
import { GUTTER } from '../../theme/metrics';
import { computeTextCounts } from '../../webview/editor/model/computeTextCounts';
import type { DraftSnapshot } from './NoteDraft';

interface StatusLineProps {
  snapshot: DraftSnapshot;
  /** Controls at the start of the line. */
  children: ReactNode;
}

export function StatusLine({ snapshot, children }: StatusLineProps): ReactNode {
  const { t } = useTranslation();
  const { showCounts } = useSettings();
  const counts = showCounts && computeTextCounts(snapshot.lines);
  return (
    <View style={styles.line}>
      {children}
      <View style={styles.texts}>
        {snapshot.saveStatus.state === 'failed' && (
          <AppText variant="caption" color="danger" style={styles.text}>
            {t('editor.save.notSaved')}
          </AppText>
        )}
        {counts && (
          <AppText variant="caption" color="secondaryText" style={styles.text}>
            {t('editor.wordCount', { count: counts.wordCount })}
            {' · '}
            {t('editor.characterCount', { count: counts.characterCount })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', paddingLeft: 4, paddingRight: GUTTER },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 12,
  },
  text: { flexShrink: 1, paddingVertical: 4, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
