import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useRenderer } from '../../hooks/EngineProvider';
import { CACHE_KEYS } from '../../hooks/queryCache';
import { useDevice } from '../../hooks/services';
import { useToolOpener } from '../../hooks/useToolOpener';
import { isToolApplicable, readPdfTraits } from '../../jobs/toolApplicability';
import type { FileReference } from '../../storage/createFileReference';
import { Spinner } from '../display/Spinner';
import { Sheet } from '../overlays/Sheet';
import { ToolGroups } from './ToolGroups';

interface ToolPickerSheetProps {
  /** A PDF that exists for as long as the current screen is mounted. */
  file: FileReference;
  onClose(): void;
}

export function ToolPickerSheet({ file, onClose }: ToolPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const openTool = useToolOpener();
  const renderer = useRenderer();
  const { fileSystem } = useDevice();
  const { data: traits, isPending } = useQuery({
    queryKey: [...CACHE_KEYS.inputFacts, 'traits', file.uri],
    queryFn: async () =>
      readPdfTraits(renderer, { ...file, source: await fileSystem.openSource(file.uri) }),
    gcTime: 0,
  });

  return (
    <Sheet title={t('tools.useInAnotherTool')} hasOwnScroll isFullHeight onClose={onClose}>
      {isPending ? (
        <Spinner label={t('common.loading')} style={styles.spinner} />
      ) : (
        <ScrollView>
          <ToolGroups
            isOffered={(toolId) => isToolApplicable(toolId, traits)}
            onSelect={(toolId) => {
              onClose();
              openTool({ toolId, inputs: [file] });
            }}
          />
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 48 },
});
