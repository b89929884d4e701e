import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { useToolOpener } from '../../hooks/useToolOpener';
import type { FileReference } from '../../storage/createFileReference';
import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';

/** The viewer's form fields are read-only, so this offers the tool that fills them. */
export function FormBanner({ file }: { file: FileReference }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const openTool = useToolOpener();
  return (
    <View style={{ backgroundColor: palette.accentTint }}>
      <View style={styles.row}>
        <AppText style={styles.text}>{t('viewer.formHint')}</AppText>
        <Button
          variant="text"
          label={t('tools.names.fillSign')}
          onPress={() => openTool({ toolId: 'fillSign', inputs: [file] })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  text: { flex: 1, paddingVertical: 4 },
  button: { maxWidth: '60%' },
});
