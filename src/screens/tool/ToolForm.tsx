import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsWideLayout } from '../../hooks/windowLayout';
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
import { LivePreview } from './pages/LivePreview';
import { ToolFooter } from './ToolFooter';
import { ToolLayout } from './ToolLayout';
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

interface FormScrollViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function FormScrollView({ style, children }: FormScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[toolStyles.scrollContent, toolStyles.sections, style]}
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
  const { Fields, Preview, PageList, InputGrid, actionKey, getRetry }: ToolView<Id> =
    TOOL_VIEWS[toolId];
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
  const hasTwoPanes = isWide && (Boolean(list) || isReadable);
  const title = t(`tools.names.${toolId}`);

  return (
    <ToolLayout
      title={title}
      mainPane={
        list || (
          <FormScrollView style={hasTwoPanes && styles.previewPane}>
            {!hasTwoPanes && inputSections}
            {isReadable && Preview && <Preview {...optionsProps} />}
            {isReadable && !Preview && (
              <LivePreview key={firstInput.id} input={firstInput} isCompact />
            )}
            {!hasTwoPanes && settingSections}
          </FormScrollView>
        )
      }
      sidePane={
        hasTwoPanes && (
          <FormScrollView>{hasSeveralInputs ? settingSections : sections}</FormScrollView>
        )
      }
      footer={
        <ToolFooter
          label={actionKey ? t(actionKey) : title}
          hint={form.hint}
          disabled={!form.canSubmit}
          onPress={() => form.submitForm()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  previewPane: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    paddingRight: 0,
    paddingBottom: 8,
  },
});
