import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { useSetting } from '../../hooks/settingsData';
import { GUTTER } from '../../theme/metrics';
import { computeTextCounts } from '../../webview/editor/model/computeTextCounts';
import type { NoteDraft } from './NoteDraft';
import { useDraftValue } from './useNoteDraft';

interface StatusLineProps {
  draft: NoteDraft;
  /** Controls at the start of the line. */
  children: ReactNode;
}

// Keeps the recount out of the frame that paints a keystroke.
const COUNT_DELAY_MS = 100;
// A second line of counts would take its room from the note.
const MAX_COUNT_SCALE = 1.4;

function CountsText({ draft }: { draft: NoteDraft }): ReactNode {
  const { t } = useTranslation();
  const [lines, setLines] = useState(draft.getSnapshot().lines);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = draft.subscribe(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setLines(draft.getSnapshot().lines);
      }, COUNT_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [draft]);

  const { wordCount, characterCount } = computeTextCounts(lines);
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={MAX_COUNT_SCALE}
      style={styles.text}
    >
      {t('editor.wordCount', { count: wordCount })}
      {' · '}
      {t('editor.characterCount', { count: characterCount })}
    </AppText>
  );
}

export function StatusLine({ draft, children }: StatusLineProps): ReactNode {
  const { t } = useTranslation();
  const showCounts = useSetting('showCounts');
  const saveStatus = useDraftValue(draft, 'saveStatus');
  return (
    <View style={styles.line}>
      {children}
      <View style={styles.texts}>
        {saveStatus.state === 'failed' && (
          <AppText variant="caption" color="danger" style={styles.text}>
            {t('editor.save.notSaved')}
          </AppText>
        )}
        {showCounts && <CountsText draft={draft} />}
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
