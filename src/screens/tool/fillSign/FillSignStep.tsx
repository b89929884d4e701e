import { useFonts } from 'expo-font';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/controls/IconButton';
import { ErrorState } from '../../../components/display/ErrorState';
import { Spinner } from '../../../components/display/Spinner';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import type { StepProps } from '../options/optionsProps';
import { toolStyles } from '../toolStyles';
import { FillWorkspace } from './FillWorkspace';
import { PREVIEW_FONT_ASSETS } from './TextLayoutView';
import { useFillableDocument } from './useFillableDocument';

export function FillSignStep(props: StepProps<'fillSign'>): ReactNode {
  const { input, onClose } = props;
  const { t } = useTranslation();
  const { data: document, error, refetch } = useFillableDocument(input);
  const [isFontLoaded, fontError] = useFonts(PREVIEW_FONT_ASSETS);
  if (document && (isFontLoaded || fontError)) {
    return <FillWorkspace key={input.id} {...props} document={document} />;
  }

  return (
    <ScreenLayout
      kind="stack"
      maxHeaderWidth="100%"
      title={input.name}
      leadingAction={<IconButton icon={ArrowLeft} label={t('common.back')} onPress={onClose} />}
    >
      {error ? (
        <ErrorState title={t('tools.fillSign.openFailed')} error={error} onRetry={refetch} />
      ) : (
        <Spinner label={t('common.loading')} style={toolStyles.centeredContent} />
      )}
    </ScreenLayout>
  );
}
