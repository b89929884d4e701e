import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../display/AppText';
import { TextField, type TextFieldProps } from '../controls/TextField';

interface FileNameFieldProps extends Omit<TextFieldProps, 'label' | 'accessory'> {
  /** Without the dot. */
  extension: string;
}

export function FileNameField({ extension, ...fieldProps }: FileNameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('files.fileName')}
      autoCorrect={false}
      selectTextOnFocus
      returnKeyType="done"
      {...fieldProps}
      accessory={
        <AppText variant="field" color="secondaryText" style={styles.extension}>
          .{extension}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  extension: { paddingLeft: 8, paddingRight: 12 },
});
