import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { FileSummary } from '../../../components/files/FileSummary';
import { ToolPickerSheet } from '../../../components/files/ToolPickerSheet';
import { useStorage } from '../../../hooks/services';
import { useFileOpener } from '../../../hooks/useFileOpener';
import { createFileReference } from '../../../storage/createFileReference';
import type { OutputFile } from '../../../records/records';
import { toolStyles } from '../toolStyles';

interface ResultFileCardProps {
  file: OutputFile;
  password: string | undefined;
  stepFileIds: string[];
}

export function ResultFileCard({ file, password, stepFileIds }: ResultFileCardProps): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  const { openFile, shareFile } = useFileOpener();
  const [isPickingTool, setIsPickingTool] = useState(false);

  return (
    <Card role="group" aria-label={file.name} style={styles.card}>
      <FileSummary file={file} />
      <View style={toolStyles.buttonRow}>
        <Button
          variant="secondary"
          icon={Eye}
          label={t('common.open')}
          onPress={() => openFile(file, undefined, password)}
          style={toolStyles.rowButton}
        />
        <Button
          icon={Share2}
          label={t('common.share')}
          onPress={() => shareFile(file)}
          style={toolStyles.rowButton}
        />
        {file.kind === 'pdf' && (
          <Button
            variant="secondary"
            icon={Wrench}
            label={t('tools.useInAnotherTool')}
            onPress={() => setIsPickingTool(true)}
            style={styles.wideButton}
          />
        )}
      </View>
      {isPickingTool && (
        <ToolPickerSheet
          file={{
            ...createFileReference(storage, file),
            password,
            stepFileIds: [...stepFileIds, file.id],
          }}
          onClose={() => setIsPickingTool(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  wideButton: { width: '100%' },
});
