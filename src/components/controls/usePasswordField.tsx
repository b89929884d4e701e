import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import type { TextFieldProps } from './TextField';

/** The props that make a `TextField` take a PDF's password, with a button that reveals it. */
export function usePasswordField(): TextFieldProps {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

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
