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

export const TOOL_ICONS: Record<ToolId, LucideIcon> = {
  merge: Merge,
  split: Scissors,
  rotate: RotateCw,
  removePages: FileMinus,
  watermark: Stamp,
  pageNumbers: Hash,
  headerFooter: PanelTopBottomDashed,
  imagesToPdf: Images,
  zip: FileArchive,
  removeMetadata: Eraser,
  protect: Lock,
  unlock: LockOpen,
  compress: Shrink,
  reorder: ArrowDownUp,
  extractPages: FileOutput,
  toImages: FileImage,
  redact: EyeOff,
  ocr: ScanText,
  toText: FileType,
  fillSign: Signature,
};
