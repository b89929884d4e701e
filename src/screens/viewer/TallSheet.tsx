import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Sheet } from '../../components/overlays/Sheet';

interface TallSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export const TALL_SHEET_HEIGHT_FRACTION = 0.8;

/** A sheet whose height does not follow its list, which loads or is filtered while it is open. */
export function TallSheet({ title, onClose, children }: TallSheetProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Sheet title={title} onClose={onClose} hasOwnScroll>
      <View style={[styles.content, { height: height * TALL_SHEET_HEIGHT_FRACTION }]}>
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { flexShrink: 1 } });
