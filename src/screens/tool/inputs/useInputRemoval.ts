import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../hooks/toasts';
import type { InputList, ListedInput } from '../../../jobs/InputList';

/** Returns a function that takes an input off `list`, with Undo if it was one of several. */
export function useInputRemoval(list: InputList): (input: ListedInput) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return async (input) => {
    if (list.getState().inputs.length === 1) return list.removeInput(input);
    const restoreInput = list.unlistInput(input);
    showToast({
      tone: 'info',
      message: t('tools.inputs.removed', { name: input.name }),
      actions: [{ label: t('common.undo'), onPress: restoreInput }],
    });
  };
}
