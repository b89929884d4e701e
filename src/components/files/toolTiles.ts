import type { LucideIcon } from 'lucide-react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Eraser from 'lucide-react-native/icons/eraser';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileType from 'lucide-react-native/icons/file-type';
import FileOutput from 'lucide-react-native/icons/file-output';
import Hash from 'lucide-react-native/icons/hash';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Merge from 'lucide-react-native/icons/merge';
import PanelTopBottomDashed from 'lucide-react-native/icons/panel-top-bottom-dashed';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Shrink from 'lucide-react-native/icons/shrink';
import Signature from 'lucide-react-native/icons/signature';
import Stamp from 'lucide-react-native/icons/stamp';

import type { ToolId } from '../../records/records';
import type { Tone } from '../../theme/palette';

const GROUP_TONES = {
  organize: 'accent',
  write: 'violet',
  convert: 'success',
  secure: 'warning',
} as const;

type ToolGroup = keyof typeof GROUP_TONES;

/** In the order in which the tools are shown. */
export const TOOL_TILES: Record<ToolId, { icon: LucideIcon; group: ToolGroup }> = {
  merge: { icon: Merge, group: 'organize' },
  split: { icon: Scissors, group: 'organize' },
  rotate: { icon: RotateCw, group: 'organize' },
  reorder: { icon: ArrowDownUp, group: 'organize' },
  removePages: { icon: FileMinus, group: 'organize' },
  extractPages: { icon: FileOutput, group: 'organize' },
  fillSign: { icon: Signature, group: 'write' },
  watermark: { icon: Stamp, group: 'write' },
  pageNumbers: { icon: Hash, group: 'write' },
  headerFooter: { icon: PanelTopBottomDashed, group: 'write' },
  imagesToPdf: { icon: Images, group: 'convert' },
  ocr: { icon: ScanText, group: 'convert' },
  compress: { icon: Shrink, group: 'convert' },
  toImages: { icon: FileImage, group: 'convert' },
  toText: { icon: FileType, group: 'convert' },
  zip: { icon: FileArchive, group: 'convert' },
  redact: { icon: EyeOff, group: 'secure' },
  protect: { icon: Lock, group: 'secure' },
  unlock: { icon: LockOpen, group: 'secure' },
  removeMetadata: { icon: Eraser, group: 'secure' },
};

export function getToolTone(toolId: ToolId): Tone {
  return GROUP_TONES[TOOL_TILES[toolId].group];
}

/** Leaves out a group in which no tool is offered. */
export function listGroupedTools(
  isOffered: (toolId: ToolId) => boolean,
): { group: ToolGroup; toolIds: ToolId[] }[] {
  const offeredIds = (Object.keys(TOOL_TILES) as ToolId[]).filter(isOffered);
  return (Object.keys(GROUP_TONES) as ToolGroup[])
    .map((group) => ({ group, toolIds: offeredIds.filter((id) => TOOL_TILES[id].group === group) }))
    .filter(({ toolIds }) => toolIds.length > 0);
}
