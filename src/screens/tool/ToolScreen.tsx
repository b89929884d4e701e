import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordDialog } from '../../components/overlays/PasswordDialog';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useEngineWarmUp } from '../../hooks/EngineProvider';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import type { RouteProps } from '../../navigation/routes';
import { useInputList } from './inputs/useInputList';
import { JobProgress } from './job/JobProgress';
import { JobResultView } from './job/JobResultView';
import { useJob } from './job/useJob';
import { createDiscardQuestion, createStopQuestion } from './leaveQuestions';
import { ToolForm } from './ToolForm';
import { ToolInputEditor } from './ToolInputEditor';
import { ToolIntroduction } from './ToolIntroduction';
import { ToolStep } from './ToolStep';
import { TOOL_VIEWS } from './toolViews';
import { useToolForm } from './useToolForm';

/** The screen of every tool. It shows the introduction, the form, the progress or the result. */
export function ToolScreen({ route }: RouteProps<'Tool'>): ReactNode {
  const { toolId } = route.params;
  const { t } = useTranslation();
  const inputList = useInputList(toolId, route.params.inputs);
  const job = useJob(toolId, inputList.inputs);
  const form = useToolForm(toolId, inputList, job);
  const [inputEditor, setInputEditor] = useState({ index: 0, isOpen: false });
  const editInput = (index: number): void => setInputEditor({ index, isOpen: true });
  const title = t(`tools.names.${toolId}`);
  const {
    inputs: [firstInput],
    passwordRequest,
  } = inputList;

  const discardQuestion =
    form.hasUnsavedWork && !job.result
      ? createDiscardQuestion(t('tools.unsaved.leaveMessage', { tool: title }), t)
      : undefined;
  useEngineWarmUp();
  useLeaveConfirmation(job.task ? createStopQuestion(t) : discardQuestion);

  function changeJob(): void {
    job.resetJob();
    form.setStepOpen(true);
  }

  function startAgain(): Promise<void> {
    job.resetJob();
    return inputList.list.clear();
  }

  if (job.result) {
    return (
      <JobResultView
        toolId={toolId}
        result={job.result}
        stepFileIds={job.stepFileIds}
        onChange={changeJob}
        onStartAgain={startAgain}
      />
    );
  }

  if (job.task) {
    return (
      <ScreenLayout kind="stack" title={title}>
        <JobProgress
          toolId={toolId}
          task={job.task}
          pageCount={TOOL_VIEWS[toolId].showsPageProgress ? firstInput?.pageCount : undefined}
        />
      </ScreenLayout>
    );
  }

  if (TOOL_VIEWS[toolId].Step && firstInput && form.isStepOpen) {
    return <ToolStep toolId={toolId} firstInput={firstInput} form={form} />;
  }

  if (inputEditor.isOpen && firstInput) {
    return (
      <ToolInputEditor
        toolId={toolId}
        inputList={inputList}
        index={inputEditor.index}
        options={form.options}
        onChange={form.changeOptions}
        onEditInput={editInput}
        onClose={() => setInputEditor({ ...inputEditor, isOpen: false })}
      />
    );
  }

  return (
    <>
      {firstInput ? (
        <ToolForm
          toolId={toolId}
          inputList={inputList}
          firstInput={firstInput}
          form={form}
          lastEditedIndex={inputEditor.index}
          onEditInput={editInput}
        />
      ) : (
        <ScreenLayout kind="stack" title={title}>
          <ToolIntroduction toolId={toolId} inputList={inputList} />
        </ScreenLayout>
      )}
      {passwordRequest && (
        <PasswordDialog
          fileName={passwordRequest.fileName}
          onSubmit={passwordRequest.submitPassword}
          onCancel={passwordRequest.dismiss}
        />
      )}
    </>
  );
}
