import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/display/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../theme/PaletteProvider';

interface NoticeProps {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

const TONES = {
  info: { icon: Info, color: 'accent', fill: 'accentTint', border: 'accentTint' },
  warning: { icon: TriangleAlert, color: 'warning', fill: 'warningTint', border: 'warningTint' },
  error: { icon: CircleAlert, color: 'danger', fill: 'surface', border: 'danger' },
} as const;

/** A message that stays on the screen, and is announced when it appears. */
export function Notice({ tone, title, message, action }: NoticeProps): ReactNode {
  const palette = usePalette();
  const { icon, color, fill, border } = TONES[tone];
  useAnnouncement(message);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'note'}
      style={[styles.notice, { backgroundColor: palette[fill], borderColor: palette[border] }]}
    >
      <Icon icon={icon} size={20} color={color} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" color={color} numberOfLines={3}>
            {title}
          </AppText>
        )}
        <AppText>{message}</AppText>
        {action && (
          <Button
            variant="secondary"
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: 12, borderWidth: 1 },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: 8 },
});
