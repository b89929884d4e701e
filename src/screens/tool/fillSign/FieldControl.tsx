import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SignatureIcon from 'lucide-react-native/icons/signature';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { IconButton } from '../../../components/controls/IconButton';
import { SelectField } from '../../../components/controls/SelectField';
import { TextField, type TextFieldProps } from '../../../components/controls/TextField';
import { AppText } from '../../../components/display/AppText';
import {
  isValueTooLong,
  MAX_TEXT_LENGTH,
  type FieldValue,
  type FormField,
  type FormWidget,
} from '../../../pdf/fill/fillModel';
import { formatFieldValue } from '../../../pdf/fill/textLayout';
import { CheckboxRow } from './CheckboxRow';
import type { FillEditor } from './FillEditor';

/** Opens a list's entries, or the signatures for a signature field. */
export type OpenFieldSheet = (field: FormField, widget: FormWidget) => void;

interface FieldControlProps {
  editor: FillEditor;
  field: FormField;
  value: FieldValue;
  inputProps?: Partial<TextFieldProps>;
  onOpenSheet: OpenFieldSheet;
}

/** One of a form's fields as a labelled control. */
export const FieldControl = memo(function FieldControl({
  editor,
  field,
  value,
  inputProps,
  onOpenSheet,
}: FieldControlProps): ReactNode {
  const { t } = useTranslation();
  const {
    kind,
    options,
    maxLength = MAX_TEXT_LENGTH,
    widgets: [widget],
  } = field;
  const label = field.isRequired
    ? t('tools.fillSign.requiredField', { label: field.label })
    : field.label;
  const toggleOption = (option: string): void => editor.toggleOption(field, option);
  const openSheet = (): void => onOpenSheet(field, widget);

  if (kind === 'checkbox') {
    return (
      <CheckboxRow
        label={label}
        isChecked={value.length > 0}
        onPress={() => toggleOption(widget.onState ?? '')}
      />
    );
  }
  if (kind === 'radio') {
    return (
      <ChoiceGroup label={label} options={options} value={value[0] ?? ''} onChange={toggleOption} />
    );
  }
  if (kind === 'signature') {
    return (
      <View style={styles.field}>
        <AppText variant="label">{label}</AppText>
        <Button
          variant="secondary"
          icon={SignatureIcon}
          label={t('tools.fillSign.sign')}
          onPress={openSheet}
        />
      </View>
    );
  }
  if (options.length > 0 && !field.isEditable) {
    const choice = formatFieldValue(field, value).trim();
    const text = choice || t('tools.fillSign.choose');
    return <SelectField label={label} text={text} isPlaceholder={!choice} onPress={openSheet} />;
  }
  return (
    <TextField
      // A multi-line input is another native view, which the ref has to follow.
      key={String(kind === 'multiline')}
      label={label}
      value={formatFieldValue(field, value)}
      multiline={kind === 'multiline'}
      numberOfLines={kind === 'multiline' ? 3 : undefined}
      // Most fields take names and numbers, which a correction would spoil.
      autoCorrect={kind === 'multiline'}
      error={
        isValueTooLong(field, value) ? t('tools.fillSign.tooLong', { max: maxLength }) : undefined
      }
      onChangeText={(text) => editor.typeInField(field, text)}
      accessory={
        options.length > 0 ? (
          <IconButton
            icon={ChevronDown}
            size={20}
            label={t('tools.fillSign.choose')}
            onPress={openSheet}
          />
        ) : undefined
      }
      {...inputProps}
    />
  );
});

const styles = StyleSheet.create({ field: { gap: 8 } });
