import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../theme/PaletteProvider';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

const ANNOUNCEMENT_STEP_PERCENT = 25;

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  const announcedPercent = percent - (percent % ANNOUNCEMENT_STEP_PERCENT);

  useAnnouncement(
    announcedPercent > 0 ? t('common.percent', { percent: announcedPercent }) : undefined,
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.border }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 4 },
});
