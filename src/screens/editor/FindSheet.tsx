import { useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Button } from '../../components/controls/Button';
import { CheckboxIndicator } from '../../components/controls/CheckboxIndicator';
import { IconButton } from '../../components/controls/IconButton';
import { TextField } from '../../components/controls/TextField';
import { Touchable } from '../../components/controls/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackAction } from '../../hooks/useBackAction';
import type { SearchQuery } from '../../notes/findMatches';
import { GUTTER } from '../../theme/metrics';
import type { ReplaceScope, SearchStatus } from '../../webview/editor/messages';
import type { EditorConnection } from '../../webview/editor/EditorConnection';

interface FindSheetProps {
  connection: EditorConnection;
  query: SearchQuery;
  /** null while there is no text to search for. */
  status: SearchStatus | null;
  /** Takes two rows instead of three, to leave room for the note in a short window. */
  isCompact: boolean;
  onQueryChange(query: SearchQuery): void;
  onClose(): void;
}

const LITERAL_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  blurOnSubmit: false,
};

/** Takes the toolbar's position below the note instead of covering it, so it hides no match. */
export function FindSheet({
  connection,
  query,
  status,
  isCompact,
  onQueryChange,
  onClose,
}: FindSheetProps): ReactNode {
  const { t } = useTranslation();
  const [replacement, setReplacement] = useState('');
  const isDisabled = !status?.matchCount;
  useBackAction(onClose, useIsFocused());

  function getSummary(): string {
    if (!status) return t('editor.find.title');
    const { matchCount, matchIndex, replacedCount } = status;
    if (replacedCount > 0) return t('editor.find.replacedCount', { count: replacedCount });
    if (matchCount === 0) return t('editor.find.noMatches');
    return t('editor.find.position', { position: matchIndex + 1, total: matchCount });
  }

  const summary = getSummary();
  useAnnouncement(summary);

  function stepMatch(step: 1 | -1): void {
    connection.sendRequest({ type: 'stepMatch', step });
  }

  function replaceMatches(scope: ReplaceScope): void {
    connection.sendRequest({ type: 'replaceMatches', scope, replacement });
  }

  return (
    <View role="dialog" aria-label={t('editor.find.title')} style={styles.sheet}>
      <View style={isCompact ? styles.sideBySide : styles.stacked}>
        <View style={[styles.header, isCompact && styles.fill]}>
          <AppText variant="cardTitle" role="status" style={styles.fill}>
            {summary}
          </AppText>
          <IconButton
            icon={ChevronUp}
            isRepeatable
            label={t('editor.find.previous')}
            disabled={isDisabled}
            onPress={() => stepMatch(-1)}
          />
          <IconButton
            icon={ChevronDown}
            isRepeatable
            label={t('editor.find.next')}
            disabled={isDisabled}
            onPress={() => stepMatch(1)}
          />
          <IconButton
            icon={X}
            size={20}
            color="secondaryText"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <View style={[styles.row, isCompact && styles.fill]}>
          <View style={styles.fill}>
            <TextField
              {...LITERAL_INPUT_PROPS}
              autoFocus
              isLabelHidden
              label={t('editor.find.findLabel')}
              placeholder={t('editor.find.findLabel')}
              enterKeyHint="search"
              value={query.text}
              onChangeText={(text) => onQueryChange({ ...query, text })}
              onSubmitEditing={() => stepMatch(1)}
            />
          </View>
          <View style={styles.fill}>
            <TextField
              {...LITERAL_INPUT_PROPS}
              isLabelHidden
              label={t('editor.find.replacementLabel')}
              placeholder={t('editor.find.replacementLabel')}
              value={replacement}
              onChangeText={setReplacement}
              onSubmitEditing={() => replaceMatches('current')}
            />
          </View>
        </View>
      </View>
      <View style={[styles.row, styles.actions]}>
        <Touchable
          role="checkbox"
          aria-checked={query.matchCase}
          onPress={() => onQueryChange({ ...query, matchCase: !query.matchCase })}
          style={styles.checkbox}
        >
          <CheckboxIndicator isChecked={query.matchCase} />
          <AppText>{t('editor.find.matchCase')}</AppText>
        </Touchable>
        <View style={styles.buttons}>
          <Button
            variant="text"
            label={t('editor.find.replace')}
            isRepeatable
            disabled={isDisabled}
            onPress={() => replaceMatches('current')}
            style={styles.button}
          />
          <Button
            variant="text"
            label={t('editor.find.replaceAll')}
            disabled={isDisabled}
            onPress={() => replaceMatches('all')}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: 4, paddingVertical: 4 },
  stacked: { gap: 4 },
  sideBySide: { flexDirection: 'row-reverse' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4 },
  row: { flexDirection: 'row', columnGap: 8, paddingHorizontal: GUTTER },
  actions: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingRight: 8 },
  fill: { flex: 1 },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: 8, marginRight: 'auto' },
  buttons: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', justifyContent: 'flex-end' },
  button: { paddingHorizontal: 8 },
});
