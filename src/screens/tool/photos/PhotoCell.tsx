import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { PagePicture } from '../../../components/display/PagePicture';
import { Card } from '../../../components/layout/Card';
import { useRenderedImage } from '../../../hooks/useRenderedImage';
import type { InputList, ListedInput } from '../../../jobs/InputList';
import { renderPhotoPreview } from '../../../jobs/photoPreviews';
import { getCropCorners, type PhotoEdit, type ScanColor } from '../../../pdf/scan/photoEdits';
import { usePalette } from '../../../theme/PaletteProvider';
import { useJobServices } from '../useJobServices';
import { usePhotoInspection } from './usePhotoInspections';

interface PhotoCellProps {
  input: ListedInput;
  list: InputList;
  index: number;
  edit: PhotoEdit;
  scanColor: ScanColor | undefined;
  width: number;
  onCrop(): void;
  onTurn(): void;
  onOpenMenu(): void;
}

const PICTURE_INSET = 7;
const PICTURE_HEIGHT_RATIO = 1.2;
const BUTTON_ROW_HEIGHT = 44;

export function getPhotoCellHeight(width: number): number {
  return Math.round(width * PICTURE_HEIGHT_RATIO) + BUTTON_ROW_HEIGHT;
}

/** Shows a photo as its page will. */
export function PhotoCell({
  input,
  list,
  index,
  edit,
  scanColor,
  width,
  onCrop,
  onTurn,
  onOpenMenu,
}: PhotoCellProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const services = useJobServices();
  const { data: inspection, isFetching: isInspecting } = usePhotoInspection(input, list);
  const corners = getCropCorners(edit, scanColor && inspection?.pageCorners);
  const request = { edit: { ...edit, corners }, scanColor };
  const { data: image, isFetching } = useRenderedImage(
    [input.id, request],
    width * PICTURE_HEIGHT_RATIO,
    inspection &&
      ((maxEdgePixels, signal) =>
        renderPhotoPreview(
          input,
          { ...request, maxEdgePixels, smallCopy: inspection.smallCopy },
          services,
          signal,
        )),
  );
  const isBusy = isInspecting || isFetching;

  return (
    <Card
      role="group"
      aria-label={input.name}
      style={[styles.card, input.isDamaged && { borderColor: palette.danger }]}
    >
      <Touchable
        aria-label={
          input.isDamaged
            ? t('tools.photos.damaged')
            : t('tools.photos.cropNumber', { number: index + 1 })
        }
        aria-busy={isBusy}
        disabled={!inspection}
        onPress={onCrop}
        style={[styles.picture, input.isDamaged && styles.opaque]}
      >
        {image && (
          <PagePicture
            image={image}
            maxWidth={width - 2 * PICTURE_INSET}
            maxHeight={width * PICTURE_HEIGHT_RATIO - PICTURE_INSET - 2}
          />
        )}
        {isBusy && <ActivityIndicator aria-hidden color={palette.accent} style={styles.spinner} />}
        {!image && !isBusy && (
          <Icon
            icon={input.isDamaged ? ImageOff : ImageIcon}
            size={32}
            color={input.isDamaged ? 'danger' : 'secondaryText'}
          />
        )}
        {input.isDamaged && (
          <AppText variant="chip" color="danger" numberOfLines={1}>
            {t('tools.photos.damaged')}
          </AppText>
        )}
        <AppText
          variant="caption"
          color="onFill"
          style={[styles.number, { backgroundColor: palette.accentFill }]}
        >
          {index + 1}
        </AppText>
      </Touchable>
      <View style={styles.buttons}>
        <IconButton
          icon={RotateCw}
          size={18}
          color="secondaryText"
          label={t('tools.photos.turn')}
          isRepeatable
          disabled={input.isDamaged}
          onPress={onTurn}
        />
        <IconButton
          icon={Ellipsis}
          size={20}
          color="secondaryText"
          label={t('common.moreOptions')}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingTop: PICTURE_INSET,
  },
  opaque: { opacity: 1 },
  spinner: { position: 'absolute' },
  number: {
    position: 'absolute',
    top: 4,
    left: 4,
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 8,
    overflow: 'hidden',
    textAlign: 'center',
  },
  buttons: { height: BUTTON_ROW_HEIGHT, flexDirection: 'row', justifyContent: 'space-between' },
});
