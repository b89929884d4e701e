import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { MenuRow } from '../../../components/controls/MenuRow';
import { Sheet } from '../../../components/overlays/Sheet';
import type { FieldValue, FormField } from '../../../pdf/fill/fillModel';
import { GUTTER } from '../../../theme/metrics';
import { CheckboxRow } from './CheckboxRow';

interface OptionSheetProps {
  field: FormField;
  value: FieldValue;
  onToggle(option: string): void;
  onClose(): void;
}

/** The entries of a list or a dropdown. Tapping the chosen one takes it back. */
export function OptionSheet({ field, value, onToggle, onClose }: OptionSheetProps): ReactNode {
  function chooseOption(option: string): void {
    onToggle(option);
    onClose();
  }

  return (
    <Sheet title={field.label} hasOwnScroll onClose={onClose}>
      <FlatList
        data={field.options.filter(({ label }) => label.trim())}
        keyExtractor={(_option, index) => String(index)}
        initialNumToRender={20}
        contentContainerStyle={styles.content}
        renderItem={({ item: option }) =>
          field.isMultiSelect ? (
            <CheckboxRow
              label={option.label}
              isChecked={value.includes(option.value)}
              onPress={() => onToggle(option.value)}
            />
          ) : (
            <MenuRow
              label={option.label}
              isSelected={value.includes(option.value)}
              onPress={() => chooseOption(option.value)}
            />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
