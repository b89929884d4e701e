import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TOOL_IDS, TOOLS } from '../jobs/tools';
import type { FileReference } from '../storage/createFileReference';
import type { ToolId } from '../storage/records';
import { MenuSheet } from './MenuSheet';
import { TOOL_ICONS } from './toolIcons';

interface ToolPickerSheetProps {
  /** A PDF that exists for as long as the current screen is mounted. */
  file: FileReference;
  onClose(): void;
}

const PDF_TOOL_IDS = TOOL_IDS.filter((toolId) => TOOLS[toolId].inputs.kind === 'pdf');

export function ToolPickerSheet({ file, onClose }: ToolPickerSheetProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslation();

  function openTool(toolId: ToolId): void {
    const params: ReactNavigation.RootParamList['Tool'] = { toolId, inputs: [file] };
    // On a tool's result, `navigate` would reuse that screen and its state.
    navigation.dispatch(StackActions.push('Tool', params));
  }

  const items = PDF_TOOL_IDS.map((toolId) => ({
    label: t(`tools.names.${toolId}`),
    icon: TOOL_ICONS[toolId],
    onPress: () => openTool(toolId),
  }));
  return <MenuSheet title={t('tools.useInAnotherTool')} items={items} onClose={onClose} />;
}
