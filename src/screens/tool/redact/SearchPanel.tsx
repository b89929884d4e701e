import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { TextField } from '../../../components/controls/TextField';
import { useRecognitionAction } from '../../../hooks/useRecognitionAction';
import { describeError } from '../../../i18n/describeError';
import { listRedactedTerms } from '../../../jobs/redactionForm';
import { GUTTER } from '../../../theme/metrics';
import { toggleMember } from '../../../utils/toggleMember';
import { Notice } from '../Notice';
import type { OptionsProps } from '../options/optionsProps';
import { TermChips } from './TermChips';
import { UnsearchedPagesNotice } from './UnsearchedPagesNotice';
import type { RedactionSearch } from './useRedactionSearch';

interface SearchPanelProps extends Pick<OptionsProps<'redact'>, 'input' | 'options' | 'onChange'> {
  search: RedactionSearch;
}

const MAX_TERM_LENGTH = 200;

export function SearchPanel({ input, options, search, onChange }: SearchPanelProps): ReactNode {
  const { t } = useTranslation();
  const recognitionAction = useRecognitionAction(input, { nextToolId: 'redact' });
  const addTerm = (): void => onChange({ terms: listRedactedTerms(options), query: '' });

  return (
    <>
      <View style={styles.inset}>
        <TextField
          label={t('tools.redact.search')}
          placeholder={t('tools.redact.search')}
          isLabelHidden
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={MAX_TERM_LENGTH}
          value={options.query}
          onChangeText={(query) => onChange({ query })}
          onSubmitEditing={addTerm}
          accessory={
            options.query.trim() !== '' && (
              <IconButton
                icon={Plus}
                color="accent"
                label={t('tools.redact.addTerm')}
                onPress={addTerm}
              />
            )
          }
        />
      </View>
      <TermChips
        terms={options.terms}
        suggestions={search.suggestions}
        onToggle={(term) => onChange({ terms: [...toggleMember(options.terms, term)] })}
      />
      <View style={styles.inset}>
        {search.error !== undefined && (
          <Notice tone="error" message={describeError(search.error, t)} />
        )}
        {search.hasTerms && (
          <UnsearchedPagesNotice
            pageIndexes={search.unsearchedPageIndexes}
            action={recognitionAction}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingBottom: 4 },
});
