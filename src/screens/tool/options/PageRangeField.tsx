import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '../../../components/controls/TextField';

export function PageRangeField(props: TextFieldProps): ReactNode {
  // Android shows its full keyboard for this type. Its number pads can lack the comma.
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
