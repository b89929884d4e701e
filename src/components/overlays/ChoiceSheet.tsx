import type { ReactNode } from 'react';

import type { ChoiceProps } from '../controls/ChoiceGroup';
import { MenuSheet } from './MenuSheet';

interface ChoiceSheetProps<Value> extends ChoiceProps<Value> {
  /** Also called just before `onChange`. */
  onClose(): void;
}

/** A menu with one choice among `options`, titled with `label`. */
export function ChoiceSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  const items = options.map((option) => ({
    label: option.label,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return <MenuSheet title={label} items={items} onClose={onClose} />;
}
