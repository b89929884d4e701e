import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { IconButton } from '../../components/controls/IconButton';
import { TextField } from '../../components/controls/TextField';
import { parseIntegerInRange } from '../../jobs/optionRules';

interface PageControlsProps {
  pageNumber: number;
  pageCount: number;
  onGoToPage(pageNumber: number): void;
}

const FIELD_WIDTH = 164;

export function PageControls({ pageNumber, pageCount, onGoToPage }: PageControlsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(newText: string): void {
    setText(newText);
    setIsInvalid(false);
  }

  function submitPage(): void {
    const { value: requestedPage, error } = parseIntegerInRange(text, { min: 1, max: pageCount });
    if (error) {
      // On iOS, submitting the empty field is the only way to close the number pad.
      setIsInvalid(text !== '');
      return;
    }
    onGoToPage(requestedPage);
    changeText('');
    Keyboard.dismiss();
  }

  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.indicator}>
        {t('viewer.pageIndicator', { page: pageNumber, total: pageCount })}
      </AppText>
      <View style={[styles.field, { width: FIELD_WIDTH * fontScale }]}>
        <TextField
          label={t('viewer.goToPage')}
          isLabelHidden
          placeholder={t('viewer.goToPage')}
          inputMode="numeric"
          returnKeyType="go"
          value={text}
          error={isInvalid ? t('viewer.pageOutOfRange', { total: pageCount }) : undefined}
          onChangeText={changeText}
          onSubmitEditing={submitPage}
          accessory={
            <IconButton
              icon={ArrowRight}
              size={20}
              color="accent"
              label={t('viewer.go')}
              onPress={submitPage}
            />
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  indicator: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  field: { maxWidth: '100%' },
});
