import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckboxIndicator } from '../../../components/controls/CheckboxIndicator';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onPress(): void;
}

export function CheckboxRow({ label, isChecked, onPress }: CheckboxRowProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <CheckboxIndicator isChecked={isChecked} />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
