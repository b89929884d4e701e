import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { PageThumbnail } from '../../pdf/renderer';
import { usePalette } from '../../theme/PaletteProvider';

interface PagePictureProps {
  image: PageThumbnail | undefined;
  maxWidth: number;
  maxHeight: number;
  /** Shown on an empty page while there is no image. */
  placeholder?: ReactNode;
}

const A4_ASPECT_RATIO = Math.SQRT1_2;

/** A page as a sheet of paper, as large as its limits allow. */
export function PagePicture({
  image,
  maxWidth,
  maxHeight,
  placeholder,
}: PagePictureProps): ReactNode {
  const palette = usePalette();
  const aspectRatio = image ? image.widthPixels / image.heightPixels : A4_ASPECT_RATIO;
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  const colors = {
    backgroundColor: image ? palette.paper : palette.page,
    borderColor: palette.border,
  };

  return (
    <View aria-hidden style={[styles.page, colors, { width, height: width / aspectRatio }]}>
      {image ? (
        <Image source={{ uri: image.uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
      ) : (
        placeholder
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
