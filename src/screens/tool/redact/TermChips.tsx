import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '../../../components/controls/Chip';
import { AppText } from '../../../components/display/AppText';
import type { SensitiveText } from '../../../pdf/text/findSensitiveTexts';
import { GUTTER } from '../../../theme/metrics';

interface TermChipsProps {
  terms: readonly string[];
  suggestions: readonly SensitiveText[];
  onToggle(term: string): void;
}

const KIND_ICONS: Record<SensitiveText['kind'], LucideIcon> = {
  account: Landmark,
  card: CreditCard,
  email: AtSign,
  phone: Phone,
};

/** The terms that were typed, and then what Deckle found in the document. */
export function TermChips({ terms, suggestions, onToggle }: TermChipsProps): ReactNode {
  const { t } = useTranslation();
  const typedTerms = terms.filter((term) => !suggestions.some(({ text }) => text === term));
  const items: { text: string; kind?: SensitiveText['kind'] }[] = [
    ...typedTerms.toReversed().map((text) => ({ text })),
    ...suggestions,
  ];
  if (items.length === 0) return null;

  return (
    <FlatList
      horizontal
      data={items}
      extraData={terms}
      keyExtractor={({ text }) => text}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.row}
      renderItem={({ item: { text, kind }, index }) => (
        <>
          {index === typedTerms.length && (
            <AppText variant="help" color="secondaryText" style={styles.heading}>
              {t('tools.redact.found')}
            </AppText>
          )}
          <Chip
            role="checkbox"
            aria-label={kind ? t(`tools.redact.kinds.${kind}`, { text }) : text}
            label={text}
            icon={kind ? KIND_ICONS[kind] : X}
            isSelected={terms.includes(text)}
            onPress={() => onToggle(text)}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  row: { gap: 8, paddingHorizontal: GUTTER },
  heading: { alignSelf: 'center', marginRight: 8 },
});
