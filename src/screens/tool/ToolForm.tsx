import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '../../hooks/windowLayout';
import { describeError } from '../../i18n/describeError';
import type { ListedInput } from '../../jobs/InputList';
import type { ToolOptions } from '../../jobs/toolDefinition';
import { TOOLS } from '../../jobs/tools';
import type { ToolId } from '../../records/records';
import { GUTTER } from '../../theme/metrics';
import { createOptionsProps } from './createOptionsProps';
import { InputSection } from './inputs/InputSection';
import { OrderedInputList } from './inputs/OrderedInputList';
import type { InputListProps } from './inputs/useInputList';
import { KeepLockCard } from './KeepLockCard';
import { Notice } from './Notice';
import { OutputNameSection } from './OutputNameSection';
import { LivePreview } from './pages/LivePreview';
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

function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[toolStyles.scrollContent, toolStyles.sections]}
    >
      {children}
    </ScrollView>
  );
}

/**
 * Inputs, preview, options and output name. On a phone, a tool's virtualised list scrolls them all.
 * In a wide layout the document has a pane of its own.
 */
export function ToolForm<Id extends ToolId>({
  toolId,
  inputList,
  firstInput,
  form,
  ...gridProps
}: ToolFormProps<Id>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const hasSeveralInputs = TOOLS[toolId].inputs.maxCount > 1;
  const isReadable = firstInput.pageCount > 0;
  const { Fields, Preview, PageList, InputGrid, getRetry }: ToolView<Id> = TOOL_VIEWS[toolId];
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

  const sections = (
    <View style={toolStyles.sections}>
      {inputSections}
      {settingSections}
    </View>
  );

  function renderList(): ReactNode {
    const listProps = { inputList, header: inputSections, footer: !isWide && settingSections };
    if (InputGrid) return <InputGrid {...optionsProps} {...gridProps} {...listProps} />;
    if (hasSeveralInputs) return <OrderedInputList {...listProps} />;
    // The pages come last, because nothing below a thousand of them would be found.
    return PageList && isReadable && <PageList {...optionsProps} header={!isWide && sections} />;
  }

  const list = renderList();
  const toolPreview = isReadable && Preview && <Preview {...optionsProps} />;
  const inputPreview = isReadable && !Preview && (
    <LivePreview key={firstInput.id} input={firstInput} />
  );

  if (isWide && (list || isReadable)) {
    return (
      <View style={styles.panes}>
        <View style={[styles.mainPane, !list && styles.previewPane]}>
          {list || toolPreview || inputPreview}
        </View>
        <View style={styles.sidePane}>
          <FormScrollView>{hasSeveralInputs ? settingSections : sections}</FormScrollView>
        </View>
      </View>
    );
  }
  if (list) return list;
  return (
    <FormScrollView>
      {inputSections}
      {toolPreview}
      {settingSections}
      {inputPreview}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  previewPane: { gap: 12, padding: GUTTER, paddingTop: 4, paddingRight: 0 },
  sidePane: { width: 360 },
});
