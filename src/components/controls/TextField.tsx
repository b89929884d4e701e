import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { TEXT_STYLES } from '../../theme/typography';
import { AppText } from '../display/AppText';
import { ErrorText } from '../display/ErrorText';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  help?: string;
  /** Replaces `help`. */
  error?: string;
  /** Drawn inside the border, after the text. */
  accessory?: ReactNode;
}

export function TextField({
  ref,
  label,
  isLabelHidden = false,
  help,
  error,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accent : palette.border;
  const borderColor = error ? palette.danger : validBorderColor;
  const { autoFocus, returnKeyType } = inputProps;

  useImperativeHandle(ref, () => inputRef.current!, []);
  useLayoutEffect(() => {
    // iOS applies `selectTextOnFocus` only in the focus command, which `autoFocus` bypasses.
    if (autoFocus) inputRef.current?.focus();
  }, [autoFocus]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.frame, { backgroundColor: palette.surface, borderColor }]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          disableFullscreenUI
          // The button above an iOS number pad, which is otherwise missing or in English.
          inputAccessoryViewButtonLabel={t(returnKeyType === 'go' ? 'viewer.go' : 'common.done')}
          placeholderTextColor={palette.secondaryText}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            accessory !== undefined && styles.beforeAccessory,
            { color: palette.text },
          ]}
        />
        {accessory}
      </View>
      {error ? (
        <ErrorText message={error} />
      ) : (
        help !== undefined && (
          <AppText variant="help" color="secondaryText">
            {help}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: 8, borderWidth: 1 },
  input: {
    ...TEXT_STYLES.field,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  beforeAccessory: { paddingRight: 0 },
});
