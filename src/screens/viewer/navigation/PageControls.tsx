import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { TextField } from '../../../components/controls/TextField';
import { AppText } from '../../../components/display/AppText';
import { findPageNumber, getPageLabel } from '../../../jobs/reader/pageLabels';
import type { Reader } from '../useReader';

interface PageControlsProps {
  reader: Reader;
  pageIndex: number;
  onGoToPage(pageIndex: number): void;
}

const FIELD_WIDTH = 184;
const MIN_INDICATOR_WIDTH = 96;

export function PageControls({ reader, pageIndex, onGoToPage }: PageControlsProps): ReactNode {
  const { pageLabels, pageCount } = reader;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const hasTextLabels = useMemo(() => pageLabels.some((label) => /\D/.test(label)), [pageLabels]);
  const label = getPageLabel(pageLabels, pageIndex);
  const position = { page: pageIndex + 1, total: pageCount };
  const rangeMessage =
    pageLabels.length === 0
      ? t('viewer.pageOutOfRange', position)
      : t('viewer.labelOutOfRange', {
          first: getPageLabel(pageLabels, 0),
          last: getPageLabel(pageLabels, pageCount - 1),
        });

  function changeText(newText: string): void {
    setText(newText);
    setIsInvalid(false);
  }

  function submitPage(): void {
    const pageNumber = findPageNumber(text, pageLabels, pageCount);
    if (pageNumber === undefined) {
      // On iOS, submitting the empty field is the only way to close the number pad.
      setIsInvalid(text !== '');
      return;
    }
    onGoToPage(pageNumber - 1);
    changeText('');
    Keyboard.dismiss();
  }

  return (
    <View style={styles.row}>
      <AppText
        variant="label"
        style={[styles.indicator, { flexBasis: MIN_INDICATOR_WIDTH * fontScale }]}
      >
        {label === String(position.page)
          ? t('viewer.pageIndicator', position)
          : t('viewer.labelIndicator', { ...position, label })}
      </AppText>
      <View style={[styles.field, { width: FIELD_WIDTH * fontScale }]}>
        <TextField
          label={t('viewer.goToPage')}
          isLabelHidden
          placeholder={t('viewer.goToPage')}
          inputMode={hasTextLabels ? 'text' : 'numeric'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          value={text}
          error={isInvalid ? rangeMessage : undefined}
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
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  indicator: { flexGrow: 1, flexShrink: 1, fontVariant: ['tabular-nums'] },
  field: { maxWidth: '100%' },
});
