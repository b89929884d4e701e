import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { describeError } from '../../i18n/describeError';
import type { ListedInput } from '../../jobs/InputList';
import type { ToolOptions } from '../../jobs/toolDefinition';
import { TOOLS } from '../../jobs/tools';
import type { ToolId } from '../../records/records';
import { createOptionsProps } from './createOptionsProps';
import { InputSection } from './inputs/InputSection';
import { OrderedInputList } from './inputs/OrderedInputList';
import type { InputListProps } from './inputs/useInputList';
import { KeepLockCard } from './KeepLockCard';
import { Notice } from './Notice';
import { OutputNameSection } from './OutputNameSection';
import { toolStyles } from './toolStyles';
import { TOOL_VIEWS, type ToolView } from './toolViews';
import type { ToolFormState } from './useToolForm';

interface ToolFormProps<Id extends ToolId> extends InputListProps {
  toolId: Id;
  firstInput: ListedInput;
  form: ToolFormState<ToolOptions[Id]>;
  lastEditedIndex: number;
  onEditInput(index: number): void;
}

/** Inputs, options and output name. A tool's virtualised list, if it has one, scrolls them all. */
export function ToolForm<Id extends ToolId>({
  toolId,
  inputList,
  firstInput,
  form,
  ...gridProps
}: ToolFormProps<Id>): ReactNode {
  const { t } = useTranslation();
  const tool = TOOLS[toolId];
  const { Fields, PageList, InputGrid, getRetry }: ToolView<Id> = TOOL_VIEWS[toolId];
  const optionsProps = createOptionsProps<Id>(firstInput, form);
  const retry = getRetry?.(form.failure, form.options);

  const inputSections = (
    <>
      {form.failure !== undefined && (
        <Notice
          tone="error"
          title={t('tools.job.failed')}
          message={describeError(form.failure, t)}
          action={
            retry && { label: t(retry.labelKey), onPress: () => form.submitForm(retry.changes) }
          }
        />
      )}
      <InputSection toolId={toolId} inputList={inputList} hasInputEdits={form.hasInputEdits} />
    </>
  );
  const settingSections = (
    <>
      {Fields && !firstInput.awaitsPassword && <Fields {...optionsProps} />}
      {form.lockedInput && (
        <KeepLockCard
          lockedInput={form.lockedInput}
          keepsLock={form.keepsLock}
          onChange={form.setKeepsLock}
        />
      )}
      <OutputNameSection
        name={form.outputName}
        defaultName={form.defaultName}
        extension={form.outputKind}
        onChange={form.changeOutputName}
      />
    </>
  );

  if (InputGrid) {
    return (
      <InputGrid
        {...optionsProps}
        {...gridProps}
        inputList={inputList}
        header={inputSections}
        footer={settingSections}
      />
    );
  }
  if (tool.inputs.maxCount > 1) {
    return (
      <OrderedInputList inputList={inputList} header={inputSections} footer={settingSections} />
    );
  }
  const sections = (
    <View style={toolStyles.sections}>
      {inputSections}
      {settingSections}
    </View>
  );
  // The pages come last, because nothing below a thousand of them would be found.
  if (PageList && !firstInput.awaitsPassword)
    return <PageList {...optionsProps} header={sections} />;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={toolStyles.scrollContent}
    >
      {sections}
    </ScrollView>
  );
}
