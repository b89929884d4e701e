import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MenuRow, type MenuItem } from '../controls/MenuRow';
import { AppText } from '../display/AppText';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  /** Shown between the title and the items. */
  details?: string;
  items: MenuItem[];
  /** Also called just before an item's `onPress`. */
  onClose(): void;
}

export function MenuSheet({ title, details, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {details !== undefined && (
        <AppText variant="help" color="secondaryText" style={styles.details}>
          {details}
        </AppText>
      )}
      {items.map((item) => (
        <MenuRow
          key={item.label}
          {...item}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { marginBottom: 8 },
});
