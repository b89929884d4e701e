import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/layout/Card';
import { IconTile } from '../../components/display/IconTile';
import { RowMenuButton } from '../../components/controls/RowMenuButton';
import { Touchable } from '../../components/controls/Touchable';
import { CARD_GAP } from '../../theme/metrics';

interface FolderRowProps {
  name: string;
  /** Undefined until the notes have loaded. */
  noteCount: number | undefined;
  onOpenMenu(): void;
}

export function FolderRow({ name, noteCount, onOpenMenu }: FolderRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="listitem" style={styles.card}>
      <Touchable onPress={onOpenMenu} style={styles.content}>
        <IconTile icon={FolderIcon} />
        <View style={styles.text}>
          <AppText variant="cardTitle">{name}</AppText>
          {noteCount !== undefined && (
            <AppText variant="help" color="secondaryText">
              {t('folders.noteCount', { count: noteCount })}
            </AppText>
          )}
        </View>
      </Touchable>
      <RowMenuButton onPress={onOpenMenu} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: CARD_GAP, padding: 0 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  text: { flex: 1 },
});
