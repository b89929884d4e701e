import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Sheet } from '../../components/overlays/Sheet';
import { Touchable } from '../../components/controls/Touchable';
import { usePalette } from '../../theme/PaletteProvider';
import type { LicenseNotice } from './licenseNotice';

export function LicenseRow({ name, license, text }: LicenseNotice): ReactNode {
  const palette = usePalette();
  const [isTextShown, setIsTextShown] = useState(false);

  return (
    <>
      <Touchable
        onPress={() => setIsTextShown(true)}
        style={[styles.row, { borderColor: palette.border }]}
      >
        <View style={styles.summary}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="help" color="secondaryText">
            {license}
          </AppText>
        </View>
        <Icon icon={ChevronRight} size={20} color="secondaryText" />
      </Touchable>
      {isTextShown && (
        <Sheet title={name} onClose={() => setIsTextShown(false)}>
          {/* Focusable, so that a hardware keyboard can scroll it. */}
          <View tabIndex={0}>
            <AppText variant="help" selectable>
              {text}
            </AppText>
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    borderTopWidth: 1,
  },
  summary: { flex: 1 },
});
