import type { TFunction } from 'i18next';

import { TOOL_IDS } from '../../jobs/tools';
import type { ToolId } from '../../records/records';
import type { FileReference } from '../../storage/createFileReference';
import { formatFittedName, removeExtension } from '../../utils/fileNames';

const DUPLICATE_NUMBER = / \(\d+\)$/;

/** Returns the name of `input` without what the tool that made it has appended. */
function getPlainName({ name, madeBy }: FileReference, t: TFunction): string {
  const baseName = removeExtension(name);
  const toolId = TOOL_IDS.find((id) => id === madeBy);
  const suffix = toolId && t(`tools.outputNames.${toolId}`, { name: '' });
  const unnumberedName = baseName.replace(DUPLICATE_NUMBER, '');
  if (!suffix?.startsWith(' ') || !unnumberedName.endsWith(suffix)) return baseName;
  return unnumberedName.slice(0, -suffix.length);
}

/** In a chain of tools, each tool's word replaces that of the one before it. */
export function getDefaultOutputName(toolId: ToolId, input: FileReference, t: TFunction): string {
  return formatFittedName(getPlainName(input, t), (name) =>
    t(`tools.outputNames.${toolId}`, { name }),
  );
}
