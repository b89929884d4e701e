import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { AppText } from '../../../components/display/AppText';
import { ErrorText } from '../../../components/display/ErrorText';
import { useSaveSignature } from '../../../hooks/signatureData';
import { describeError } from '../../../i18n/describeError';
import type { Ink } from '../../../records/signature';
import { GUTTER } from '../../../theme/metrics';
import type { Point } from '../../../utils/geometry';
import { toolStyles } from '../toolStyles';
import { createInk } from './signatureInk';
import { PEN_WIDTH, SignaturePad } from './SignaturePad';

interface NewSignatureFormProps {
  onSubmit(ink: Ink): void;
}

export function NewSignatureForm({ onSubmit }: NewSignatureFormProps): ReactNode {
  const { t } = useTranslation();
  const saving = useSaveSignature();
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const [padKey, setPadKey] = useState(0);
  const [isKept, setIsKept] = useState(true);
  const isBlank = strokes.length === 0;

  function clearPad(): void {
    setStrokes([]);
    setPadKey(padKey + 1);
  }

  function submitSignature(): void {
    const ink = createInk(strokes, PEN_WIDTH);
    if (isKept) saving.mutate(ink, { onSuccess: () => onSubmit(ink) });
    else onSubmit(ink);
  }

  return (
    <>
      {/* Outside the scroll view, which would take a vertical stroke for itself. */}
      <View style={styles.pad}>
        <SignaturePad
          key={padKey}
          onStroke={(stroke) => setStrokes((current) => [...current, stroke])}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <SwitchRow
          label={t('tools.fillSign.signature.keep')}
          help={t('tools.fillSign.signature.keepHelp')}
          value={isKept}
          onChange={setIsKept}
        />
        {saving.isError && <ErrorText message={describeError(saving.error, t)} />}
        <View style={toolStyles.buttonRow}>
          <Button
            variant="secondary"
            label={t('tools.fillSign.signature.clear')}
            disabled={isBlank}
            onPress={clearPad}
            style={toolStyles.rowButton}
          />
          <Button
            label={t('tools.fillSign.signature.use')}
            disabled={isBlank}
            isBusy={saving.isPending}
            onPress={submitSignature}
            style={toolStyles.rowButton}
          />
        </View>
        <AppText variant="help" color="secondaryText">
          {t('tools.fillSign.signature.notCertificate')}
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  pad: { paddingHorizontal: GUTTER },
  content: { gap: 12, padding: GUTTER, paddingTop: 12 },
});
