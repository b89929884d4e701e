import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsAppCovered } from '../../hooks/useIsAppCovered';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { useGuardedPress } from './PressGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Every tap counts, as on a stepper. The control must stay in place. True for a checkbox. */
  isRepeatable?: boolean;
}

/** The base of every control: the minimum target size, feedback, and the second-tap guard. */
export function Touchable({
  style,
  role = 'button',
  isRepeatable = role === 'checkbox',
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const handleGuardedPress = useGuardedPress((event: GestureResponderEvent) => onPress?.(event));
  // A hardware keyboard can still reach a control behind the app lock.
  const isAppCovered = useIsAppCovered();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={isAppCovered || pressableProps.disabled}
      onPress={onPress && !isRepeatable ? handleGuardedPress : onPress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
