import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import type { EditorStatus } from '../../webview/editor/messages';
import type { EditorConnection } from '../../webview/editor/EditorConnection';

interface HistoryButtonsProps {
  connection: EditorConnection;
  status: EditorStatus | null;
}

export function HistoryButtons({ connection, status }: HistoryButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={Undo2}
        isRepeatable
        label={t('common.undo')}
        disabled={!status?.canUndo}
        onPress={() => connection.sendRequest({ type: 'stepHistory', direction: 'undo' })}
      />
      <IconButton
        icon={Redo2}
        isRepeatable
        label={t('editor.redo')}
        disabled={!status?.canRedo}
        onPress={() => connection.sendRequest({ type: 'stepHistory', direction: 'redo' })}
      />
    </>
  );
}
