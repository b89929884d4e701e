import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { LabeledIconButton } from '../../../components/controls/LabeledIconButton';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import type { CanvasPicture } from '../../../components/pageCanvas/canvasProps';
import { PageCanvas } from '../../../components/pageCanvas/PageCanvas';
import { getPhotoEdit, setPhotoEdit } from '../../../jobs/photoOptions';
import { renderPhotoPreview } from '../../../jobs/photoPreviews';
import { getCropCorners, turnPhoto, type PhotoEdit } from '../../../pdf/scan/photoEdits';
import { mapCorners, WHOLE_PHOTO } from '../../../pdf/scan/quadrilateral';
import type { InputEditorProps } from '../options/optionsProps';
import { useJobServices } from '../useJobServices';
import { usePhotoInspection, usePhotoInspections } from './usePhotoInspections';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** Turns a photo and crops it by four corners. Each change applies at once. */
export function PhotoEditor({
  inputList: { list, inputs },
  index,
  options,
  onChange,
  onEditInput,
  onClose,
}: InputEditorProps<'imagesToPdf'>): ReactNode {
  const { t } = useTranslation();
  const services = useJobServices();
  const input = inputs[index]!;
  const pageCorners = usePhotoInspection(input, list).data?.pageCorners;
  const edit = getPhotoEdit(options, input);
  const { quarterTurns } = edit;
  const corners = getCropCorners(edit, options.isScan ? pageCorners : undefined);
  usePhotoInspections(inputs, list);

  const changeEdit = (changes: Partial<PhotoEdit>): void =>
    onChange(setPhotoEdit(options, input, { ...edit, ...changes }));
  const picture: CanvasPicture = {
    key: [input.id, 'crop', quarterTurns],
    label: input.name,
    render: (maxEdgePixels, signal) =>
      renderPhotoPreview(input, { edit: { quarterTurns }, maxEdgePixels }, services, signal),
  };

  const footer = (
    <View style={styles.toolbar}>
      <LabeledIconButton
        icon={RotateCw}
        label={t('tools.photos.turn')}
        isRepeatable
        onPress={() => changeEdit(turnPhoto(edit))}
      />
      <LabeledIconButton
        icon={ScanLine}
        label={t('tools.photos.findPage')}
        disabled={!pageCorners}
        onPress={() => changeEdit({ corners: getCropCorners({ quarterTurns }, pageCorners) })}
      />
      <LabeledIconButton
        icon={Maximize}
        label={t('tools.photos.wholePhoto')}
        onPress={() => changeEdit({ corners: WHOLE_PHOTO })}
      />
    </View>
  );
  return (
    <ScreenLayout
      kind="stack"
      maxHeaderWidth="100%"
      title={t('tools.photos.crop')}
      actions={<Button variant="text" label={t('common.done')} onPress={onClose} />}
      footer={footer}
      leadingAction={<IconButton icon={ArrowLeft} label={t('common.back')} onPress={onClose} />}
    >
      <PageCanvas
        picture={picture}
        paging={{ pageIndex: index, pageCount: inputs.length, onChange: onEditInput }}
        corners={{
          points: corners,
          labels: CORNER_NAMES.map((name) => t(`tools.photos.corners.${name}`)),
          onChange: (points) =>
            changeEdit({
              corners: mapCorners(corners, (_corner, cornerIndex) => points[cornerIndex]!),
            }),
        }}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', padding: 4 },
});
