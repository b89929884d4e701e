import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

const PAGE_BOX = { width: 110, height: 150 };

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

export function SplitFields({
  input,
  options,
  errors,
  onChange,
}: OptionsProps<'split'>): ReactNode {
  const { t } = useTranslation();
  const lineStyle = [styles.line, { backgroundColor: usePalette().border }];
  const range = getSplitPageRange(input.pageCount);
  const typedPage = parseSplitPage(options.page, input.pageCount).value;
  const page = clampToRange(typedPage, range);

  return (
    <>
      <OptionsCard>
        <View style={styles.parts}>
          <SplitPart title={t('tools.split.firstFile')} firstPage={1} lastPage={page}>
            <InputPage input={input} pageIndex={page - 1} {...PAGE_BOX} />
          </SplitPart>
          <View style={styles.cut}>
            <View style={lineStyle} />
            <Icon icon={Scissors} size={20} color="accent" />
            <View style={lineStyle} />
          </View>
          <SplitPart
            title={t('tools.split.secondFile')}
            firstPage={page + 1}
            lastPage={input.pageCount}
          >
            <InputPage input={input} pageIndex={page} {...PAGE_BOX} />
          </SplitPart>
        </View>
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
  part: { flex: 1, maxWidth: 180, alignItems: 'center' },
  title: { marginTop: 8 },
  cut: { height: PAGE_BOX.height, alignItems: 'center', gap: 8 },
  line: { flex: 1, width: 1 },
});
