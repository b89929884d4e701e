import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useToastClearance } from '../../hooks/toasts';

/** A second bar above a screen's bottom bar. Toasts stay clear of it. */
export function SelectionBar(viewProps: Omit<ViewProps, 'onLayout'>): ReactNode {
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View {...viewProps} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />
  );
}
