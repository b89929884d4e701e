import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { toolStyles } from './toolStyles';

interface StatusHeaderProps {
  icon: LucideIcon;
  tone?: Tone;
  /** Replaces the icon. */
  picture?: ReactNode;
  title: string;
  message: string;
}

export function StatusHeader({
  icon,
  tone = 'accent',
  picture,
  title,
  message,
}: StatusHeaderProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.header}>
      {picture ?? (
        <View style={[styles.badge, { backgroundColor: palette[`${tone}Tint`] }]}>
          <Icon icon={icon} size={36} color={tone} />
        </View>
      )}
      <AppText variant="emptyTitle" role="heading" style={toolStyles.centeredText}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={toolStyles.centeredText}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: 16, paddingBottom: 8 },
  badge: { alignSelf: 'center', marginBottom: 8, padding: 18, borderRadius: 20 },
});
