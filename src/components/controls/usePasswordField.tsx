import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import type { TextFieldProps } from './TextField';

interface Visibility {
  isVisible: boolean;
  setIsVisible(isVisible: boolean): void;
}

/**
 * The props that make a `TextField` take a PDF's password, with a button that reveals it. Pass
 * `visibility` to hold that state outside.
 */
export function usePasswordField(visibility?: Visibility): TextFieldProps {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const { isVisible = isRevealed, setIsVisible = setIsRevealed } = visibility ?? {};

  return {
    label: t('password.label'),
    secureTextEntry: !isVisible,
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'off',
    importantForAutofill: 'no',
    accessory: (
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        size={20}
        isRepeatable
        color="secondaryText"
        label={t(isVisible ? 'password.hide' : 'password.show')}
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
