import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerOutline';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorRole; fill?: ColorRole; border?: ColorRole }
> = {
  primary: { text: 'onFill', fill: 'accentFill' },
  secondary: { text: 'text', fill: 'surface', border: 'border' },
  text: { text: 'accent' },
  danger: { text: 'onFill', fill: 'dangerFill' },
  dangerOutline: { text: 'danger', fill: 'surface', border: 'border' },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { text, fill, border } = VARIANT_COLORS[variant];

  return (
    <Touchable
      {...touchableProps}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        fill && { backgroundColor: palette[fill] },
        border && [styles.outlined, { borderColor: palette[border] }],
        variant === 'text' && styles.compact,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[text]} />}
      {icon && !isBusy && <Icon icon={icon} size={18} color={text} strokeWidth={2} />}
      <AppText variant="button" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 8,
  },
  outlined: { borderWidth: 1 },
  compact: { paddingHorizontal: 12 },
  label: { flexShrink: 1, textAlign: 'center' },
});
