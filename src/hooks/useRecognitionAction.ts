import { useTranslation } from 'react-i18next';

import type { ToolId } from '../records/records';
import type { FileReference } from '../storage/createFileReference';
import { useToolOpener } from './useToolOpener';

/** Returns a button's action that opens Recognise Text on a file, and leads on to `nextToolId`. */
export function useRecognitionAction(
  { uri, name, sizeBytes, password, stepFileIds }: FileReference,
  { nextToolId, onOpen }: { nextToolId?: ToolId; onOpen?(): void } = {},
): { label: string; onPress(): void } {
  const { t } = useTranslation();
  const openTool = useToolOpener();
  const inputs = [{ uri, name, sizeBytes, password, stepFileIds }];
  return {
    label: t('tools.names.ocr'),
    onPress() {
      onOpen?.();
      openTool({ toolId: 'ocr', inputs, nextToolId });
    },
  };
}
