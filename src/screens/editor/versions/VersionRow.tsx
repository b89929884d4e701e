import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import { useVersionChanges, type VersionLocation } from '../../../hooks/noteVersionData';
import { useFormatters } from '../../../i18n/LocaleProvider';
import type { DiffPassage } from '../../../notes/diffTexts';
import { truncateText } from '../../../utils/truncateText';

interface VersionRowProps {
  location: VersionLocation;
  onPress(): void;
}

const MAX_EXCERPT_LENGTH = 160;
const CHANGE_KINDS = [
  { kind: 'removed', icon: Minus, color: 'danger' },
  { kind: 'added', icon: Plus, color: 'success' },
] as const;

function formatExcerpt(passages: DiffPassage[], kind: 'added' | 'removed'): string {
  const texts = passages
    .flat()
    .flatMap((segment) => (segment.kind === kind && segment.text.trim()) || []);
  return truncateText(texts.join(' … '), MAX_EXCERPT_LENGTH).replace(/\s*\n\s*/g, ' · ');
}

export function VersionRow({ location, onPress }: VersionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { data, isError } = useVersionChanges(location);
  const date = formatDateTime(location.entry.updatedAt);
  const changes = CHANGE_KINDS.map((change) => ({
    ...change,
    text: formatExcerpt(data?.passages ?? [], change.kind),
  })).filter(({ text }) => text !== '');

  function getPlaceholder(): string {
    if (isError) return t('versions.unreadable');
    return t(data ? 'versions.noTextChanges' : 'common.loading');
  }

  const spokenChanges = changes.map(({ kind, text }) => t(`versions.${kind}`, { text })).join(', ');
  return (
    <Touchable aria-label={`${date}, ${spokenChanges || getPlaceholder()}`} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="label">{date}</AppText>
          {changes.length === 0 && <AppText color="secondaryText">{getPlaceholder()}</AppText>}
          {changes.map(({ kind, icon, color, text }) => (
            <View key={kind} style={styles.change}>
              <Icon icon={icon} size={14} color={color} strokeWidth={2.5} />
              <AppText color={color} numberOfLines={1} style={styles.excerpt}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
        <Icon icon={ChevronRight} size={20} color="secondaryText" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1, gap: 4 },
  change: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  excerpt: { flex: 1 },
});
