import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileMutation, useOutputFiles } from '../../../hooks/fileData';
import { useStorage } from '../../../hooks/services';
import { useShowError } from '../../../hooks/toasts';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { Notice } from '../Notice';

interface StepFilesCardProps {
  fileIds: readonly string[];
  /** Called before the files go, since the job's input is among them. */
  onDelete(): void;
}

/** Offers to delete the files that a chain of tools made on the way to its result. */
export function StepFilesCard({ fileIds, onDelete }: StepFilesCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const showError = useShowError();
  const requestConfirmation = useConfirmation();
  const files = useOutputFiles().data?.filter(({ id }) => fileIds.includes(id)) ?? [];
  const deletion = useFileMutation<void, void>(async () => {
    for (const { id } of files) await storage.deleteFile(id);
  });
  const count = files.length;
  const names = files
    .map(({ name }) => name)
    .reverse()
    .join('\n');

  async function deleteStepFiles(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('files.deleteTitle', { count }),
      message: names,
      acceptLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete();
    // The screens between the tabs and this one show the deleted files.
    navigation.dispatch((state) => {
      const routes = state.routes.filter((_route, index) => index === 0 || index === state.index);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    deletion.mutate(undefined, { onError: showError });
  }

  if (count === 0) return null;
  return (
    <Notice
      tone="info"
      title={t('tools.result.steps', { count })}
      message={names}
      action={{ label: t('tools.result.deleteSteps', { count }), onPress: deleteStepFiles }}
    />
  );
}
