import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import type { ListedInput } from '../../../jobs/InputList';
import { PagePicture } from '../../../components/display/PagePicture';
import { useRenderedImage } from '../../../hooks/useRenderedImage';

interface InputPageProps {
  input: ListedInput;
  pageIndex: number;
  width: number;
  height: number;
}

/** The thumbnail of one page, centred in a box. A page that cannot be drawn shows its number. */
export function InputPage({ input, pageIndex, width, height }: InputPageProps): ReactNode {
  const { data, isError, isPlaceholderData } = useRenderedImage(
    [input.id, pageIndex],
    Math.max(width, height),
    (maxEdgePixels, signal) => input.images.renderPage(pageIndex, maxEdgePixels, signal),
  );

  return (
    <View style={[styles.box, { width, height }]}>
      <PagePicture
        image={isPlaceholderData ? undefined : data}
        maxWidth={width}
        maxHeight={height}
        placeholder={
          isError && (
            <AppText variant="emptyTitle" color="secondaryText">
              {pageIndex + 1}
            </AppText>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
