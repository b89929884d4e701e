import FolderIcon from 'lucide-react-native/icons/folder';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { useFolders } from '../../hooks/folderData';
import type { Note } from '../../records/records';
import { GUTTER } from '../../theme/metrics';
import { getOptionColors, STRIPE_COLORS } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';

interface PropertyLabelsProps {
  fields: Pick<Note, 'colorIndex' | 'folderId' | 'pinned'>;
  onOpenSheet(sheet: 'color' | 'folder'): void;
  onUnpin(): void;
}

interface PropertyLabelProps {
  symbol: ReactNode;
  text: string;
  /** Names what a press does. */
  hint: string;
  onPress(): void;
}

function PropertyLabel({ symbol, text, hint, onPress }: PropertyLabelProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable accessibilityHint={hint} onPress={onPress} style={styles.target}>
      <View style={[styles.label, getOptionColors(palette, false)]}>
        {symbol}
        <AppText variant="chip" color="secondaryText" numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Shows what has been set from the menu, as buttons that change it. */
export function PropertyLabels({ fields, onOpenSheet, onUnpin }: PropertyLabelsProps): ReactNode {
  const { t } = useTranslation();
  const folder = useFolders().data?.find(({ id }) => id === fields.folderId);
  const color = fields.colorIndex === null ? undefined : STRIPE_COLORS[fields.colorIndex];
  return (
    <View style={styles.row}>
      {color && (
        <PropertyLabel
          symbol={<View style={[styles.dot, { backgroundColor: color.hex }]} />}
          text={t(`notes.colorNames.${color.name}`)}
          hint={t('notes.color')}
          onPress={() => onOpenSheet('color')}
        />
      )}
      {folder && (
        <PropertyLabel
          symbol={<Icon icon={FolderIcon} size={14} color="secondaryText" />}
          text={folder.name}
          hint={t('folders.moveToFolder')}
          onPress={() => onOpenSheet('folder')}
        />
      )}
      {fields.pinned && (
        <PropertyLabel
          symbol={<Icon icon={Pin} size={14} color="secondaryText" />}
          text={t('notes.pinned')}
          hint={t('notes.unpin')}
          onPress={onUnpin}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: GUTTER },
  target: { justifyContent: 'center', maxWidth: '100%' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 999,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
  dot: { width: 10, height: 10, marginRight: 2, borderRadius: 5 },
});
