import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../theme/PaletteProvider';
import { Dialog } from './Dialog';

/** Blocks input during a write that cannot be cancelled. */
export function BusyDialog({ title }: { title: string }): ReactNode {
  const palette = usePalette();
  return (
    <Dialog title={title} buttons={null} onClose={() => {}}>
      <ActivityIndicator size="large" color={palette.accent} aria-label={title} />
    </Dialog>
  );
}
