import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { Button } from '../../../components/controls/Button';
import { Icon } from '../../../components/display/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormatters } from '../../../i18n/LocaleProvider';
import type { InputList, ListedInput } from '../../../jobs/InputList';
import { usePalette } from '../../../theme/PaletteProvider';
import { createDiscardQuestion } from '../leaveQuestions';
import { useRenderedImage, type RenderImage } from '../../../hooks/useRenderedImage';
import { useInputRemoval } from './useInputRemoval';

interface InputPartProps {
  input: ListedInput;
}

interface InputButtonProps {
  input: ListedInput;
  list: InputList;
}

export interface RemoveInputButtonProps extends InputButtonProps {
  /** Work would be lost with the input, so the button asks first. */
  hasEdits?: boolean;
}

// Enough for a landscape picture to cover the frame.
const THUMBNAIL_EDGE = 80;

export function InputThumbnail({
  input,
  renderImage,
}: InputPartProps & { renderImage: RenderImage<{ uri: string }> | undefined }): ReactNode {
  const palette = usePalette();
  const isLocked = input.lock === 'needsPassword';
  const { data: image } = useRenderedImage(
    [input.id, 'cover'],
    THUMBNAIL_EDGE,
    isLocked ? undefined : renderImage,
  );

  return (
    <View
      aria-hidden
      style={[styles.thumbnail, { backgroundColor: palette.page, borderColor: palette.border }]}
    >
      {image ? (
        <Image source={{ uri: image.uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={isLocked ? Lock : FileText} size={20} color="secondaryText" />
      )}
    </View>
  );
}

export function InputName({ input }: { input: ListedInput }): ReactNode {
  return (
    <AppText variant="button" numberOfLines={2}>
      {input.name}
    </AppText>
  );
}

export function InputDetails({ input }: InputPartProps): ReactNode {
  const { t } = useTranslation();
  const size = useFormatters().formatFileSize(input.sizeBytes);
  const pages =
    input.lock === 'needsPassword'
      ? t('tools.inputs.locked')
      : t('tools.pageCount', { count: input.pageCount });
  return (
    <AppText variant="help" color="secondaryText">
      {`${pages} · ${size}`}
    </AppText>
  );
}

export function RemoveInputButton({
  input,
  list,
  hasEdits = false,
}: RemoveInputButtonProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const removeInput = useInputRemoval(list);

  async function requestRemoval(): Promise<void> {
    const message = t('tools.unsaved.removeMessage', { name: input.name });
    if (hasEdits && !(await requestConfirmation(createDiscardQuestion(message, t)))) return;
    await removeInput(input);
  }

  return (
    <IconButton
      icon={X}
      size={20}
      color="secondaryText"
      label={t('tools.inputs.remove', { name: input.name })}
      onPress={requestRemoval}
    />
  );
}

/** Shown only for an input that awaits its password. */
export function EnterPasswordButton({ input, list }: InputButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    input.awaitsPassword && (
      <Button
        variant="text"
        label={t('password.enter')}
        onPress={() => list.unlockInput(input)}
        style={styles.passwordButton}
      />
    )
  );
}

const styles = StyleSheet.create({
  passwordButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  thumbnail: {
    width: 44,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
