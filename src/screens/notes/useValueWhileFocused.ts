import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` while the screen is focused, and otherwise its value when it last was. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && value !== lastValue) setLastValue(value);
  return lastValue;
}
