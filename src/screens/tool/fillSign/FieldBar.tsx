import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type TextInput } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { AppText } from '../../../components/display/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { FieldValue, FormField } from '../../../pdf/fill/fillModel';
import { barStyles } from './barStyles';
import { FieldControl, type OpenFieldSheet } from './FieldControl';
import type { FillEditor } from './FillEditor';

interface FieldBarProps {
  editor: FillEditor;
  field: FormField;
  value: FieldValue;
  onOpenSheet: OpenFieldSheet;
}

// A long label or many radio buttons must leave room for the page and the keyboard.
const MAX_HEIGHT_FRACTION = 0.25;

/** Fills in the selected field, with Previous and Next directly above the keyboard. */
export function FieldBar({ editor, field, value, onOpenSheet }: FieldBarProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const { fields } = editor.document;
  const previousField = editor.findAdjacentField(field, -1);
  const nextField = editor.findAdjacentField(field, 1);
  useAnnouncement(field.label);
  // One input serves every text field, so that the keyboard stays open between them.
  useEffect(() => inputRef.current?.focus(), [field]);

  function moveToField(target: FormField | undefined): void {
    if (target) editor.selectField(target);
    else editor.clearSelection();
  }

  const submitProps = {
    returnKeyType: nextField ? 'next' : 'done',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: () => moveToField(nextField),
  } as const;

  return (
    <View style={barStyles.bar}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        style={[barStyles.half, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
        contentContainerStyle={barStyles.input}
      >
        <FieldControl
          editor={editor}
          field={field}
          value={value}
          inputProps={{ ref: inputRef, ...(field.kind !== 'multiline' && submitProps) }}
          onOpenSheet={onOpenSheet}
        />
      </ScrollView>
      <View style={[barStyles.half, barStyles.row]}>
        <IconButton
          icon={ChevronLeft}
          isRepeatable
          color="accent"
          label={t('tools.fillSign.previousField')}
          disabled={!previousField}
          onPress={() => moveToField(previousField)}
        />
        <IconButton
          icon={ChevronRight}
          isRepeatable
          color="accent"
          label={t('tools.fillSign.nextField')}
          disabled={!nextField}
          onPress={() => moveToField(nextField)}
        />
        <AppText variant="help" color="secondaryText" style={barStyles.text}>
          {t('tools.fillSign.fieldPosition', {
            number: fields.indexOf(field) + 1,
            total: fields.length,
          })}
        </AppText>
        <Button
          variant="text"
          label={t('tools.fillSign.done')}
          onPress={() => editor.clearSelection()}
        />
      </View>
    </View>
  );
}
