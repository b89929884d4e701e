import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Button } from '../../components/controls/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GUTTER } from '../../theme/metrics';
import { toolStyles } from './toolStyles';

interface ToolFooterProps extends ComponentProps<typeof Button> {
  /** Says why the button is disabled. */
  hint?: string;
}

export function ToolFooter({ hint, ...buttonProps }: ToolFooterProps): ReactNode {
  useAnnouncement(hint);
  return (
    <View style={styles.footer}>
      {hint !== undefined && (
        <AppText variant="help" color="secondaryText" style={toolStyles.centeredText}>
          {hint}
        </AppText>
      )}
      <Button {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 8 },
});
