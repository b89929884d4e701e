import type { ReactNode } from 'react';

import { MenuRow, type MenuItem } from '../controls/MenuRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Also called just before an item's `onPress`. */
  onClose(): void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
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
