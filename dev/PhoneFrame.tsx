import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

// A narrower window is treated as a phone or tablet, and the app fills it.
const MIN_DESKTOP_WIDTH = 1000;

/** Shows the app at phone size in a desktop browser. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  return (
    <View style={[styles.fill, isDesktop && styles.backdrop]}>
      <View style={[styles.fill, isDesktop && styles.phone]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    backgroundColor: '#475569',
  },
  phone: { width: 390, maxHeight: 844, borderRadius: 24, overflow: 'hidden' },
});
