import FolderIcon from 'lucide-react-native/icons/folder';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { useFolders } from '../../hooks/folderData';
import type { Note } from '../../records/records';
import { GUTTER } from '../../theme/metrics';
import { STRIPE_COLORS } from '../../theme/palette';

type PropertyLabelsProps = Pick<Note, 'colorIndex' | 'folderId' | 'pinned'>;

function renderLabel(symbol: ReactNode, text: string): ReactNode {
  return (
    <View style={styles.label}>
      {symbol}
      <AppText variant="chip" color="secondaryText" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** Shows what has been set from the menu. */
export function PropertyLabels({ colorIndex, folderId, pinned }: PropertyLabelsProps): ReactNode {
  const { t } = useTranslation();
  const folder = useFolders().data?.find(({ id }) => id === folderId);
  const color = colorIndex === null ? undefined : STRIPE_COLORS[colorIndex];
  return (
    <View style={styles.row}>
      {color &&
        renderLabel(
          <View style={[styles.dot, { backgroundColor: color.hex }]} />,
          t(`notes.colorNames.${color.name}`),
        )}
      {folder &&
        renderLabel(<Icon icon={FolderIcon} size={14} color="secondaryText" />, folder.name)}
      {pinned &&
        renderLabel(<Icon icon={Pin} size={14} color="secondaryText" />, t('notes.pinned'))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, paddingHorizontal: GUTTER },
  label: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  text: { flexShrink: 1 },
  dot: { width: 10, height: 10, marginRight: 2, borderRadius: 5 },
});
