import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { useShowError } from '../../../hooks/toasts';
import { TOOLS } from '../../../jobs/tools';
import { toolStyles } from '../toolStyles';
import { FromFilesSheet } from './FromFilesSheet';
import type { InputListProps } from './useInputList';

export function InputSourceButtons({ toolId, inputList }: InputListProps): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { list, inputs, isLoading } = inputList;
  const { kind, maxCount } = TOOLS[toolId].inputs;
  const pdfLabel = t(maxCount > 1 ? 'tools.inputs.choosePdfs' : 'tools.inputs.choosePdf');

  return (
    <>
      <Button
        variant={inputs.length === 0 ? 'primary' : 'secondary'}
        icon={Plus}
        label={kind === 'image' ? t('tools.inputs.choosePhotos') : pdfLabel}
        isBusy={isLoading}
        disabled={inputs.length >= maxCount}
        onPress={() => list.pickFiles().catch(showError)}
        style={toolStyles.rowButton}
      />
      {kind === 'pdf' && (
        <Button
          variant="secondary"
          icon={FolderOpen}
          label={t('tools.inputs.fromFiles')}
          disabled={isLoading}
          onPress={() => setIsSheetOpen(true)}
          style={toolStyles.rowButton}
        />
      )}
      {isSheetOpen && (
        <FromFilesSheet
          allowsMultiple={maxCount > 1}
          onChoose={(files) => void list.addFiles(files)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
