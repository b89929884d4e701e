import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { AppText } from '../../../components/display/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { GUTTER, MIN_TARGET_SIZE } from '../../../theme/metrics';
import type { RedactionSearch } from './useRedactionSearch';

interface MatchBarProps {
  search: RedactionSearch;
  skippedIds: ReadonlySet<string>;
  onStep(direction: 1 | -1): void;
  onShowList(): void;
}

/** The count of matches, with buttons that step through them and list them. */
export function MatchBar({ search, skippedIds, onStep, onShowList }: MatchBarProps): ReactNode {
  const { t } = useTranslation();
  const { matches, isSearching, pages, unsearchedPageIndexes } = search;
  const count = matches.length;

  function getStatus(): string | undefined {
    const markedCount = matches.filter(({ id }) => !skippedIds.has(id)).length;
    if (markedCount < count) return t('tools.redact.partlyMarked', { markedCount, total: count });
    if (isSearching) return t('tools.redact.searching', { total: count });
    if (count > 0) return t('tools.redact.matchCount', { count });
    if (unsearchedPageIndexes.length === pages.length) return undefined;
    return t(
      unsearchedPageIndexes.length > 0 ? 'tools.redact.noOtherMatches' : 'editor.find.noMatches',
    );
  }

  const status = getStatus();
  useAnnouncement(isSearching ? undefined : status);
  if (status === undefined) return null;

  return (
    <View style={styles.bar}>
      <AppText variant="label" style={styles.status}>
        {status}
      </AppText>
      {count > 0 && (
        <>
          <IconButton
            icon={ChevronUp}
            label={t('editor.find.previous')}
            isRepeatable
            onPress={() => onStep(-1)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('editor.find.next')}
            isRepeatable
            onPress={() => onStep(1)}
          />
          <IconButton
            icon={ListChecks}
            label={t('tools.redact.showMatches')}
            onPress={onShowList}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  status: { flex: 1 },
});
