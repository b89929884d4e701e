import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { clampToRange, getSplitPageRange, parseSplitPage } from '../../../jobs/optionRules';
import { usePalette } from '../../../theme/PaletteProvider';
import { InputPage } from '../pages/InputPage';
import { toolStyles } from '../toolStyles';
import { AttachmentSwitch } from './AttachmentSwitch';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';
import { StepperField } from './StepperField';

interface SplitPartProps {
  title: string;
  firstPage: number;
  lastPage: number;
  children: ReactNode;
}

const MIN_ROW_WIDTH = 280;
const CUT_WIDTH = 32;

function SplitPart({ title, firstPage, lastPage, children }: SplitPartProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="group" style={styles.part}>
      {children}
      <AppText variant="label" style={[toolStyles.centeredText, styles.title]}>
        {title}
      </AppText>
      <AppText variant="help" color="secondaryText" style={toolStyles.centeredText}>
        {firstPage === lastPage
          ? t('tools.page', { page: firstPage })
          : t('tools.pageRange', { first: firstPage, last: lastPage })}
      </AppText>
    </View>
  );
}

/** The last page of the first file beside the first page of the second. */
export function SplitPreview({ input, options }: OptionsProps<'split'>): ReactNode {
  const { t } = useTranslation();
  const lineStyle = [styles.line, { backgroundColor: usePalette().border }];
  const maxHeight = useWindowDimensions().height / 2;
  const [rowWidth, setRowWidth] = useState(MIN_ROW_WIDTH);
  const width = Math.floor((rowWidth - CUT_WIDTH) / 2);
  const pageBox = { width, height: Math.min(width * Math.SQRT2, maxHeight) };
  const typedPage = parseSplitPage(options.page, input.pageCount).value;
  const page = clampToRange(typedPage, getSplitPageRange(input.pageCount));

  return (
    <View
      onLayout={({ nativeEvent }) => setRowWidth(Math.max(nativeEvent.layout.width, MIN_ROW_WIDTH))}
      style={styles.parts}
    >
      <SplitPart title={t('tools.split.firstFile')} firstPage={1} lastPage={page}>
        <InputPage input={input} pageIndex={page - 1} {...pageBox} />
      </SplitPart>
      <View style={[styles.cut, { height: pageBox.height }]}>
        <View style={lineStyle} />
        <Icon icon={Scissors} size={20} color="accent" />
        <View style={lineStyle} />
      </View>
      <SplitPart
        title={t('tools.split.secondFile')}
        firstPage={page + 1}
        lastPage={input.pageCount}
      >
        <InputPage input={input} pageIndex={page} {...pageBox} />
      </SplitPart>
    </View>
  );
}

export function SplitFields({
  input,
  options,
  errors,
  onChange,
}: OptionsProps<'split'>): ReactNode {
  const { t } = useTranslation();
  const range = getSplitPageRange(input.pageCount);
  const typedPage = parseSplitPage(options.page, input.pageCount).value;

  return (
    <>
      <OptionsCard>
        <StepperField
          label={t('tools.split.page')}
          text={options.page}
          value={typedPage}
          range={range}
          error={errors.page}
          onChangeText={(text) => onChange({ page: text })}
        />
      </OptionsCard>
      <AttachmentSwitch input={input} options={options} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', justifyContent: 'center' },
  part: { flex: 1, alignItems: 'center' },
  title: { marginTop: 8 },
  cut: { width: CUT_WIDTH, alignItems: 'center', gap: 8 },
  line: { flex: 1, width: 1 },
});
