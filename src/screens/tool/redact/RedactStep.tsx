import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { AppText } from '../../../components/display/AppText';
import { BottomBar } from '../../../components/layout/BottomBar';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { useDevice } from '../../../hooks/services';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { useIsLandscape } from '../../../hooks/windowLayout';
import { CONTENT_COLUMN, GUTTER } from '../../../theme/metrics';
import type { Rect } from '../../../utils/geometry';
import { toggleMember } from '../../../utils/toggleMember';
import type { StepProps } from '../options/optionsProps';
import { MatchBar } from './MatchBar';
import { MatchListSheet } from './MatchListSheet';
import { RedactionCanvas } from './RedactionCanvas';
import { SearchPanel } from './SearchPanel';
import { useRedactionSearch } from './useRedactionSearch';

export function RedactStep({
  input,
  options,
  isValid,
  onChange,
  onSubmit,
  onClose,
}: StepProps<'redact'>): ReactNode {
  const { t } = useTranslation();
  const { createId } = useDevice();
  const offerUndo = useUndoToast();
  const isLandscape = useIsLandscape();
  const search = useRedactionSearch(input, options);
  const [pageIndex, setPageIndex] = useState(0);
  const [focusedMatchId, setFocusedMatchId] = useState<string>();
  const [selectedAreaId, setSelectedAreaId] = useState<string>();
  const [isDrawing, setIsDrawing] = useState(false);
  const [isListOpen, setIsListOpen] = useState(false);

  const { areas } = options;
  const { matches } = search;
  const skippedIds = new Set(options.skippedMatchIds);
  const focusedIndex = matches.findIndex(({ id }) => id === focusedMatchId);
  const selectedArea = areas.find(
    (area) => area.id === selectedAreaId && area.pageIndex === pageIndex,
  );

  function toggleMatch(matchId: string): void {
    onChange({ skippedMatchIds: [...toggleMember(skippedIds, matchId)] });
  }

  function stepToMatch(direction: 1 | -1): void {
    const match = matches.at(Math.max(focusedIndex + direction, -1) % matches.length);
    if (!match) return;
    Keyboard.dismiss();
    setFocusedMatchId(match.id);
    setPageIndex(match.pageIndex);
  }

  function addArea(rect: Rect): void {
    const id = createId();
    onChange({ areas: [...areas, { ...rect, id, pageIndex }] });
    setSelectedAreaId(id);
  }

  function moveArea(id: string, rect: Rect): void {
    onChange({ areas: areas.map((area) => (area.id === id ? { ...area, ...rect } : area)) });
  }

  function deleteSelectedArea(): void {
    onChange({ areas: areas.filter((area) => area !== selectedArea) });
    offerUndo(t('tools.redact.boxDeleted'), () => onChange({ areas }));
  }

  const footer = (
    <View style={styles.footer}>
      <Chip
        role="checkbox"
        icon={SquareDashed}
        label={t('tools.redact.drawBoxes')}
        isSelected={isDrawing}
        onPress={() => setIsDrawing(!isDrawing)}
      />
      <Button
        label={t('tools.names.redact')}
        disabled={!isValid}
        onPress={onSubmit}
        style={styles.submit}
      />
    </View>
  );

  return (
    <ScreenLayout
      kind="stack"
      title={input.name}
      maxHeaderWidth={isLandscape ? '100%' : undefined}
      leadingAction={<IconButton icon={ArrowLeft} label={t('common.back')} onPress={onClose} />}
      actions={
        selectedArea && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('tools.redact.deleteBox')}
            onPress={deleteSelectedArea}
          />
        )
      }
      footer={isLandscape ? undefined : footer}
    >
      <View style={[styles.content, isLandscape && styles.row]}>
        <View style={isLandscape ? styles.sidePanel : styles.topPanel}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <SearchPanel input={input} options={options} search={search} onChange={onChange} />
            {search.hasTerms && !search.error && (
              <MatchBar
                search={search}
                skippedIds={skippedIds}
                onStep={stepToMatch}
                onShowList={() => setIsListOpen(true)}
              />
            )}
            {isDrawing && (
              <AppText variant="help" color="secondaryText" style={styles.hint}>
                {t('tools.redact.drawHint')}
              </AppText>
            )}
          </ScrollView>
          {isLandscape && <BottomBar isPlain>{footer}</BottomBar>}
        </View>
        <RedactionCanvas
          input={input}
          paging={{ pageIndex, pageCount: input.pageCount, onChange: setPageIndex }}
          matches={matches}
          skippedIds={skippedIds}
          focusedMatch={matches[focusedIndex]}
          areas={areas}
          selectedBoxId={selectedArea?.id}
          onToggleMatch={toggleMatch}
          onSelectArea={setSelectedAreaId}
          onBoxChange={moveArea}
          onBoxDraw={isDrawing ? addArea : undefined}
        />
      </View>
      {isListOpen && (
        <MatchListSheet
          search={search}
          skippedIds={skippedIds}
          onToggle={toggleMatch}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  row: { flexDirection: 'row' },
  topPanel: { ...CONTENT_COLUMN, maxHeight: '55%' },
  sidePanel: { width: 320 },
  hint: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  submit: { flexGrow: 1 },
});
