import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CheckboxIndicator } from '../../../components/controls/CheckboxIndicator';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { MatchText } from '../../../components/display/MatchText';
import { Sheet } from '../../../components/overlays/Sheet';
import type { TextRange } from '../../../pdf/text/findTextRanges';
import { GUTTER } from '../../../theme/metrics';
import type { RedactionSearch } from './useRedactionSearch';

interface MatchListSheetProps {
  search: RedactionSearch;
  skippedIds: ReadonlySet<string>;
  onToggle(matchId: string): void;
  onClose(): void;
}

const CONTEXT_LENGTH = 32;
const EXCERPT_LINE_COUNT = 2;

function MatchExcerpt({ text, range }: { text: string; range: TextRange }): ReactNode {
  // Larger text gets more lines, so that the match is not cut off.
  const lineCount = Math.ceil(EXCERPT_LINE_COUNT * useWindowDimensions().fontScale);
  const getPart = (start: number, end: number): string =>
    text.slice(Math.max(0, start), end).replace(/\s+/g, ' ');
  return (
    <AppText color="secondaryText" numberOfLines={lineCount}>
      {getPart(text.lastIndexOf(' ', range.start - CONTEXT_LENGTH) + 1, range.start).slice(
        -2 * CONTEXT_LENGTH,
      )}
      <MatchText>{getPart(range.start, range.end)}</MatchText>
      {getPart(range.end, range.end + 4 * CONTEXT_LENGTH)}
    </AppText>
  );
}

export function MatchListSheet({
  search,
  skippedIds,
  onToggle,
  onClose,
}: MatchListSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('tools.redact.matchesTitle')} hasOwnScroll onClose={onClose}>
      <FlatList
        data={search.matches}
        extraData={skippedIds}
        contentContainerStyle={styles.list}
        renderItem={({ item: match }) => (
          <Touchable
            role="checkbox"
            aria-checked={!skippedIds.has(match.id)}
            onPress={() => onToggle(match.id)}
            style={styles.row}
          >
            <CheckboxIndicator isChecked={!skippedIds.has(match.id)} />
            <View style={styles.text}>
              <AppText variant="caption" color="secondaryText">
                {t('tools.redact.page', { page: match.pageIndex + 1 })}
              </AppText>
              <MatchExcerpt text={search.pages[match.pageIndex]?.text ?? ''} range={match} />
            </View>
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  text: { flex: 1 },
});
