import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import type { FillEdits } from '../../../pdf/fill/fillModel';
import { toolStyles } from '../toolStyles';
import { getFieldValue } from './editHistory';
import { FieldControl, type OpenFieldSheet } from './FieldControl';
import type { FillEditor } from './FillEditor';

interface FieldListProps {
  editor: FillEditor;
  edits: FillEdits;
  onOpenSheet: OpenFieldSheet;
}

/** The form's fields as a plain list, under the number of their page. */
export function FieldList({ editor, edits, onOpenSheet }: FieldListProps): ReactNode {
  const { t } = useTranslation();
  const { fields } = editor.document;

  return (
    <FlatList
      data={fields}
      extraData={edits}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      // On Android, a focused field that is clipped away loses its keyboard.
      removeClippedSubviews={false}
      contentContainerStyle={toolStyles.scrollContent}
      renderItem={({ item: field, index }) => {
        const { pageIndex } = field.widgets[0];
        return (
          <View style={styles.row}>
            {pageIndex !== fields[index - 1]?.widgets[0].pageIndex && (
              <AppText variant="listHeading" color="secondaryText" role="heading">
                {t('tools.page', { page: pageIndex + 1 })}
              </AppText>
            )}
            <FieldControl
              editor={editor}
              field={field}
              value={getFieldValue(edits, field)}
              onOpenSheet={onOpenSheet}
            />
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, marginBottom: 16 },
});
