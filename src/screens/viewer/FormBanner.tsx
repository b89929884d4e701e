import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToolOpener } from '../../hooks/useToolOpener';
import type { FileReference } from '../../storage/createFileReference';
import { ActionBanner } from './ActionBanner';

/** The viewer's form fields are read-only, so this offers the tool that fills them. */
export function FormBanner({ file }: { file: FileReference }): ReactNode {
  const { t } = useTranslation();
  const openTool = useToolOpener();
  const action = {
    label: t('tools.names.fillSign'),
    onPress: () => openTool({ toolId: 'fillSign', inputs: [file] }),
  };
  return <ActionBanner message={t('viewer.formHint')} action={action} />;
}
