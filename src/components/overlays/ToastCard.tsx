import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ToastRequest } from '../../hooks/toasts';
import { SHADOWS } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../display/AppText';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { Icon } from '../display/Icon';
import { IconButton } from '../controls/IconButton';

interface ToastCardProps {
  toast: ToastRequest;
  message: string;
  onDismiss(): void;
}

// The actions move to a second row if they would leave the message less than this.
const MIN_SUMMARY_WIDTH = 200;

const TONE_ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  info: { icon: Info, color: 'accent' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

export function ToastCard({ toast, message, onDismiss }: ToastCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { icon, color } = TONE_ICONS[toast.tone];

  return (
    <Card
      role="status"
      aria-label={t('common.notification')}
      style={[styles.card, toast.actions && styles.wrapping, { borderColor: palette[color] }]}
    >
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <Icon icon={icon} color={color} size={20} />
        <AppText style={styles.message}>{message}</AppText>
      </View>
      <View style={styles.actions}>
        {toast.actions?.map((action) => (
          <Button
            key={action.label}
            variant="text"
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        ))}
        <IconButton
          icon={X}
          size={18}
          color="secondaryText"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 4,
    boxShadow: SHADOWS.floating,
  },
  wrapping: { flexWrap: 'wrap' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 12,
    padding: 8,
  },
  message: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
});
