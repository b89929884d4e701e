import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import type { TextMatch } from '../../../jobs/reader/DocumentSearch';
import { getPageLabel } from '../../../jobs/reader/pageLabels';
import { GUTTER } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteProvider';
import { SnippetText } from './SnippetText';

interface MatchListProps {
  matches: readonly TextMatch[];
  activeIndex: number | undefined;
  pageLabels: readonly string[];
  onSelect(matchIndex: number): void;
}

interface MatchRowProps extends Pick<MatchListProps, 'pageLabels' | 'onSelect'> {
  match: TextMatch;
  index: number;
  isActive: boolean;
}

const MatchRow = memo(function MatchRow({
  match,
  index,
  isActive,
  pageLabels,
  onSelect,
}: MatchRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Touchable
      accessibilityState={{ selected: isActive }}
      onPress={() => onSelect(index)}
      style={[
        styles.row,
        { borderColor: palette.border },
        isActive && { backgroundColor: palette.accentTint },
      ]}
    >
      <AppText variant="chip" color="accent">
        {t('viewer.page', { label: getPageLabel(pageLabels, match.pageIndex) })}
      </AppText>
      <SnippetText {...match.snippet} />
    </Touchable>
  );
});

export function MatchList({ matches, activeIndex, ...rowProps }: MatchListProps): ReactNode {
  return (
    <FlatList
      data={matches}
      renderItem={({ item, index }) => (
        <MatchRow match={item} index={index} isActive={index === activeIndex} {...rowProps} />
      )}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: 10, borderTopWidth: 1 },
});
