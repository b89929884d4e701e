import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useSettings } from '../../hooks/settingsData';
import { GUTTER } from '../../theme/metrics';
import { computeTextCounts } from '../../webview/editor/model/computeTextCounts';
import type { Line } from '../../webview/editor/model/lines';
import type { NoteDraft } from './NoteDraft';
import { useDraftValue } from './useNoteDraft';

interface StatusLineProps {
  draft: NoteDraft;
  /** Controls at the start of the line. */
  children: ReactNode;
}

const CountsText = memo(function CountsText({ lines }: { lines: readonly Line[] }): ReactNode {
  const { t } = useTranslation();
  const { wordCount, characterCount } = computeTextCounts(lines);
  return (
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {t('editor.wordCount', { count: wordCount })}
      {' · '}
      {t('editor.characterCount', { count: characterCount })}
    </AppText>
  );
});

export function StatusLine({ draft, children }: StatusLineProps): ReactNode {
  const { t } = useTranslation();
  const { showCounts } = useSettings();
  const saveStatus = useDraftValue(draft, 'saveStatus');
  const lines = useDeferredValue(useDraftValue(draft, 'lines'));
  return (
    <View style={styles.line}>
      {children}
      <View style={styles.texts}>
        {saveStatus.state === 'failed' && (
          <AppText variant="caption" color="danger" style={styles.text}>
            {t('editor.save.notSaved')}
          </AppText>
        )}
        {showCounts && <CountsText lines={lines} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingRight: GUTTER },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 12,
  },
  text: { flexShrink: 1, paddingVertical: 4, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
