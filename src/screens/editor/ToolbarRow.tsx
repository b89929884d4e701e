import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface ToolbarRowProps {
  role: 'toolbar' | 'radiogroup';
  label: string;
  children: ReactNode;
}

export function ToolbarRow({ role, label, children }: ToolbarRowProps): ReactNode {
  return (
    <View role={role} aria-label={label}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, padding: 4 },
});
