import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';

/** Can be dismissed until the next launch. */
export function UnreadableNotesWarning({ count }: { count: number }): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);

  if (isDismissed) return null;
  return (
    <View style={styles.column}>
      <View role="alert" style={[styles.warning, { backgroundColor: palette.warningTint }]}>
        <Icon icon={TriangleAlert} size={20} color="warning" />
        <AppText variant="help" color="warning" style={styles.message}>
          {t('notes.unreadable', { count })}
        </AppText>
        <IconButton
          icon={X}
          size={18}
          color="warning"
          label={t('common.dismiss')}
          onPress={() => setIsDismissed(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingVertical: 4 },
  warning: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12, borderRadius: 12 },
  message: { flex: 1, paddingLeft: 12, paddingVertical: 8 },
});
