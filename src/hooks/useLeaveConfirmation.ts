import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useConfirmation, type ConfirmationRequest } from './useConfirmation';

/** While there is a `question`, asks it before any button or gesture removes the screen. */
export function useLeaveConfirmation(question: ConfirmationRequest | undefined): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const controllerRef = useRef<AbortController>(undefined);

  // An open dialog must not outlast its question, as when the job that it offers to stop ends.
  useEffect(() => () => controllerRef.current?.abort(), [question?.title]);

  usePreventRemove(question !== undefined, async ({ data }) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const canLeave = !question || (await requestConfirmation({ ...question, signal }));
    if (canLeave) navigation.dispatch(data.action);
  });
}
