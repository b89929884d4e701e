import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToolOpener } from '../../hooks/useToolOpener';
import { TOOL_IDS, TOOLS } from '../../jobs/tools';
import type { FileReference } from '../../storage/createFileReference';
import { MenuSheet } from '../overlays/MenuSheet';
import { TOOL_ICONS } from './toolIcons';

interface ToolPickerSheetProps {
  /** A PDF that exists for as long as the current screen is mounted. */
  file: FileReference;
  onClose(): void;
}

const PDF_TOOL_IDS = TOOL_IDS.filter((toolId) => TOOLS[toolId].inputs.kind === 'pdf');

export function ToolPickerSheet({ file, onClose }: ToolPickerSheetProps): ReactNode {
  const openTool = useToolOpener();
  const { t } = useTranslation();

  const items = PDF_TOOL_IDS.map((toolId) => ({
    label: t(`tools.names.${toolId}`),
    icon: TOOL_ICONS[toolId],
    onPress: () => openTool({ toolId, inputs: [file] }),
  }));
  return <MenuSheet title={t('tools.useInAnotherTool')} items={items} onClose={onClose} />;
}
