import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { FormSection } from './FormSection';

interface OutputNameSectionProps {
  name: string;
  defaultName: string;
  extension: string;
  onChange(name: string): void;
}

export function OutputNameSection({
  name,
  defaultName,
  extension,
  onChange,
}: OutputNameSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection heading={t('tools.output.name')}>
      <TextField
        label={t('tools.output.name')}
        isLabelHidden
        value={name}
        placeholder={defaultName}
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onChange}
        accessory={
          <AppText color="secondaryText" style={styles.extension}>{`.${extension}`}</AppText>
        }
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  extension: { paddingRight: 12 },
});
