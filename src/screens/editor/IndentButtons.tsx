import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import type { EditorConnection } from '../../webview/editor/EditorConnection';

interface IndentButtonsProps {
  connection: EditorConnection;
  canIndent: boolean;
}

/** A phone's keyboard has no Tab key with which to nest a list item. */
export function IndentButtons({ connection, canIndent }: IndentButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={ListIndentDecrease}
        isRepeatable
        size={20}
        label={t('editor.toolbar.outdent')}
        onPress={() => connection.applyFormat({ name: 'shiftListDepth', step: -1 })}
      />
      <IconButton
        icon={ListIndentIncrease}
        isRepeatable
        size={20}
        label={t('editor.toolbar.indent')}
        disabled={!canIndent}
        onPress={() => connection.applyFormat({ name: 'shiftListDepth', step: 1 })}
      />
    </>
  );
}
