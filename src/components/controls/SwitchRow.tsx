import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { AppSwitch, type AppSwitchProps } from './AppSwitch';
import { Touchable } from './Touchable';

/** A switch with its label, for a form. */
export function SwitchRow(props: AppSwitchProps): ReactNode {
  const { label, help, value, onChange } = props;

  return (
    <View style={styles.row}>
      {/* The text enlarges the touch target; for a screen reader the switch is the one control. */}
      <View aria-hidden style={styles.text}>
        <Touchable
          isRepeatable
          tabIndex={-1}
          onPress={() => onChange(!value)}
          style={styles.target}
        >
          <AppText variant="label">{label}</AppText>
          {help !== undefined && (
            <AppText variant="help" color="secondaryText">
              {help}
            </AppText>
          )}
        </Touchable>
      </View>
      <AppSwitch {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: 2 },
});
