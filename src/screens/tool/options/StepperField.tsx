import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/controls/IconButton';
import { TextField } from '../../../components/controls/TextField';
import { clampToRange, type NumberRange } from '../../../jobs/optionRules';

interface StepperFieldProps {
  label: string;
  text: string;
  /** What `text` means, or NaN. */
  value: number;
  range: NumberRange;
  step?: number;
  error: string | undefined;
  onChangeText(text: string): void;
}

/** A number that can be typed, or changed in steps. */
export function StepperField({
  label,
  text,
  value,
  range,
  step = 1,
  error,
  onChangeText,
}: StepperFieldProps): ReactNode {
  const { t } = useTranslation();

  function changeBy(difference: number): void {
    onChangeText(String(clampToRange(Math.round(value + difference), range)));
  }

  return (
    <TextField
      label={label}
      value={text}
      error={error}
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={onChangeText}
      accessory={
        <>
          <IconButton
            icon={Minus}
            isRepeatable
            size={20}
            color="accent"
            label={t('tools.decrease', { label })}
            disabled={value <= range.min}
            onPress={() => changeBy(-step)}
          />
          <IconButton
            icon={Plus}
            isRepeatable
            size={20}
            color="accent"
            label={t('tools.increase', { label })}
            disabled={value >= range.max}
            onPress={() => changeBy(step)}
          />
        </>
      }
    />
  );
}
