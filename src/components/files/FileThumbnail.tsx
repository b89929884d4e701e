import type { LucideIcon } from 'lucide-react-native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCode from 'lucide-react-native/icons/file-code';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileImage from 'lucide-react-native/icons/file-image';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import Lock from 'lucide-react-native/icons/lock';
import { useDeferredValue, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { FilePreview } from '../../records/fileIndex';
import type { FileKind, OutputFile } from '../../records/records';
import { usePalette } from '../../theme/PaletteProvider';
import { Icon } from '../display/Icon';

interface FileThumbnailProps {
  file: OutputFile;
  /** Undefined while loading, which leaves the frame empty. */
  preview: FilePreview | null | undefined;
  style?: StyleProp<ViewStyle>;
}

const KIND_ICONS: Record<FileKind, LucideIcon> = {
  pdf: FileText,
  zip: FileArchive,
  txt: FileType,
  html: FileCode,
  md: FilePenLine,
  jpg: FileImage,
  png: FileImage,
  age: FileLock,
};

function getTone({ kind, mimeType }: OutputFile): 'accent' | 'success' | 'warning' {
  if (kind === 'zip' || kind === 'age') return 'warning';
  return mimeType.startsWith('text/') ? 'success' : 'accent';
}

/** A new `uri` is drawn after its row's text, and the previous picture is removed at once. */
function DeferredImage({ uri }: { uri: string }): ReactNode {
  if (useDeferredValue(uri) !== uri) return null;
  return <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />;
}

/** The first page of a PDF or the picture itself, and otherwise the icon of the file's kind. */
export function FileThumbnail({ file, preview, style }: FileThumbnailProps): ReactNode {
  const palette = usePalette();
  const tone = getTone(file);
  const colors = { backgroundColor: palette[`${tone}Tint`], borderColor: palette.border };
  const uri = preview?.thumbnailUri;
  const icon = preview?.status === 'locked' ? Lock : KIND_ICONS[file.kind];

  return (
    <View aria-hidden style={[styles.frame, colors, uri && styles.bordered, style]}>
      {uri && <DeferredImage uri={uri} />}
      {!uri && preview !== undefined && <Icon icon={icon} size={22} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 46,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    overflow: 'hidden',
  },
  bordered: { borderWidth: 1 },
});
