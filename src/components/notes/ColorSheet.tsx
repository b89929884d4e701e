import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STRIPE_COLORS } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { Icon } from '../display/Icon';
import { MenuRow } from '../controls/MenuRow';
import { Sheet } from '../overlays/Sheet';
import { Touchable } from '../controls/Touchable';

interface ColorSheetProps {
  /** Null ticks the row without a colour. Undefined ticks nothing, for notes that differ. */
  colorIndex: number | null | undefined;
  /** Defaults to "Colour". */
  title?: string;
  /** Defaults to "No colour". */
  noColorLabel?: string;
  onSelect(colorIndex: number | null): void;
  /** Also called just before `onSelect`. */
  onClose(): void;
}

const SWATCH_SIZE = 44;

export function ColorSheet({
  colorIndex,
  title,
  noColorLabel,
  onSelect,
  onClose,
}: ColorSheetProps): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const sheetTitle = title ?? t('notes.color');

  function selectColor(selectedIndex: number | null): void {
    onClose();
    onSelect(selectedIndex);
  }

  return (
    <Sheet title={sheetTitle} onClose={onClose}>
      <View role="radiogroup" aria-label={sheetTitle}>
        <View style={styles.grid}>
          {STRIPE_COLORS.map(({ name, hex }, index) => (
            <Touchable
              key={name}
              role="radio"
              aria-checked={index === colorIndex}
              aria-label={t(`notes.colorNames.${name}`)}
              onPress={() => selectColor(index)}
              style={styles.cell}
            >
              <View style={[styles.swatch, { backgroundColor: hex }]}>
                {index === colorIndex && (
                  <View style={[styles.tick, { backgroundColor: palette.surface }]}>
                    <Icon icon={Check} size={16} strokeWidth={3} />
                  </View>
                )}
              </View>
            </Touchable>
          ))}
        </View>
        <MenuRow
          icon={CircleDashed}
          label={noColorLabel ?? t('notes.noColor')}
          isSelected={colorIndex === null}
          onPress={() => selectColor(null)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: 8 },
  cell: { width: '20%', alignItems: 'center', paddingVertical: 8 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // On its own disc, the tick has the same contrast on every swatch.
  tick: { padding: 4, borderRadius: 12 },
});
