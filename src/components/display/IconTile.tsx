import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

/** An icon on a tinted square. */
export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Icon icon={icon} size={22} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
