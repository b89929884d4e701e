import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { ErrorText } from '../../../components/display/ErrorText';
import { Sheet } from '../../../components/overlays/Sheet';
import { useDeleteSignature, useSignatures } from '../../../hooks/signatureData';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { describeError } from '../../../i18n/describeError';
import { INK_COLORS } from '../../../pdf/fill/fillModel';
import type { Ink } from '../../../records/signature';
import { LIGHT_PALETTE } from '../../../theme/palette';
import { InkView } from './InkView';
import { NewSignatureForm } from './NewSignatureForm';

interface SignatureSheetProps {
  onChoose(ink: Ink): void;
  onClose(): void;
}

const PREVIEW_SIZE = { width: 200, height: 56 };

/** Offers the kept signatures, or the pad if there are none. */
export function SignatureSheet({ onChoose, onClose }: SignatureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: signatures = [], isFetching, isFetchedAfterMount } = useSignatures();
  const deletion = useDeleteSignature();
  const requestConfirmation = useConfirmation();
  const [isDrawing, setIsDrawing] = useState(false);

  async function deleteSignature(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tools.fillSign.signature.deleteTitle'),
      message: t('tools.fillSign.signature.deleteMessage'),
      acceptLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  if (isFetching && !isFetchedAfterMount) return null;
  if (isDrawing || signatures.length === 0) {
    return (
      <Sheet title={t('tools.fillSign.signature.new')} hasOwnScroll hasUserInput onClose={onClose}>
        <NewSignatureForm onSubmit={onChoose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('tools.fillSign.signature.saved')} onClose={onClose}>
      <View style={styles.content}>
        {signatures.map(({ id, createdAt: _createdAt, ...ink }, index) => (
          <View key={id} style={styles.row}>
            <Touchable
              aria-label={t('tools.fillSign.signature.useNumber', { number: index + 1 })}
              onPress={() => onChoose(ink)}
              style={styles.preview}
            >
              <InkView
                ink={ink}
                color={INK_COLORS.black}
                width={Math.min(PREVIEW_SIZE.width, PREVIEW_SIZE.height * ink.aspectRatio)}
              />
            </Touchable>
            <IconButton
              icon={Trash}
              size={20}
              color="danger"
              label={t('tools.fillSign.signature.deleteNumber', { number: index + 1 })}
              onPress={() => deleteSignature(id)}
            />
          </View>
        ))}
        {deletion.isError && <ErrorText message={describeError(deletion.error, t)} />}
        <Button
          variant="secondary"
          icon={Plus}
          label={t('tools.fillSign.signature.new')}
          onPress={() => setIsDrawing(true)}
        />
        <AppText variant="help" color="secondaryText">
          {t('tools.fillSign.signature.notCertificate')}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  preview: {
    flex: 1,
    height: PREVIEW_SIZE.height + 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: LIGHT_PALETTE.border,
    backgroundColor: LIGHT_PALETTE.page,
  },
});
