import FileText from 'lucide-react-native/icons/file-text';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { useDevice } from '../../../hooks/services';
import { useBackAction } from '../../../hooks/useBackAction';
import { useIsShortWindow } from '../../../hooks/windowLayout';
import type { FillableDocument, FormField, FormWidget } from '../../../pdf/fill/fillModel';
import type { Ink } from '../../../records/signature';
import type { StepProps } from '../options/optionsProps';
import { ToolFooter } from '../ToolFooter';
import { getFieldValue } from './editHistory';
import { FieldBar } from './FieldBar';
import type { OpenFieldSheet } from './FieldControl';
import { FieldList } from './FieldList';
import { FillCanvas } from './FillCanvas';
import { FillEditor } from './FillEditor';
import { ItemBar } from './ItemBar';
import { ItemToolbar } from './ItemToolbar';
import { OptionSheet } from './OptionSheet';
import { SignatureSheet } from './SignatureSheet';

interface FillWorkspaceProps extends StepProps<'fillSign'> {
  document: FillableDocument;
}

type OpenSheet = { kind: 'options'; field: FormField } | { kind: 'signature'; widget?: FormWidget };

export function FillWorkspace({
  document,
  input,
  options,
  onChange,
  onClose,
}: FillWorkspaceProps): ReactNode {
  const { t } = useTranslation();
  const isWindowShort = useIsShortWindow();
  const { createId } = useDevice();
  const [editor] = useState(() => new FillEditor(document, options.edits, createId));
  const state = useSyncExternalStore(editor.subscribe, editor.getState);
  const [isListShown, setIsListShown] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet>();
  const { history, selection, template } = state;
  const edits = history.present;

  // Not in an effect on `edits`, which would miss the edit that is made as the step closes.
  const publishEdits = useEffectEvent(() => onChange({ edits: editor.getEdits() }));
  useEffect(() => editor.subscribe(() => publishEdits()), [editor]);
  useBackAction(() => editor.clearSelection(), Boolean(selection ?? template));
  useBackAction(() => setIsListShown(false), isListShown);

  const openFieldSheet = useCallback<OpenFieldSheet>((field, widget) => {
    setSheet(
      field.kind === 'signature' ? { kind: 'signature', widget } : { kind: 'options', field },
    );
  }, []);

  function applySignature(ink: Ink, widget: FormWidget | undefined): void {
    setSheet(undefined);
    setIsListShown(false);
    if (widget) editor.signField(widget, ink);
    else editor.chooseTemplate({ kind: 'signature', ink });
  }

  function closeStep(): void {
    editor.clearSelection();
    onClose();
  }

  function finishEditing(): void {
    const invalidField = editor.findInvalidField();
    if (!invalidField) return closeStep();
    setIsListShown(false);
    editor.selectField(invalidField);
  }

  function renderBar(): ReactNode {
    if (isListShown) {
      return (
        <ToolFooter
          variant="secondary"
          icon={FileText}
          label={t('tools.fillSign.showPage')}
          onPress={() => setIsListShown(false)}
        />
      );
    }
    if (selection?.kind === 'field') {
      const { field } = selection;
      return (
        <FieldBar
          editor={editor}
          field={field}
          value={getFieldValue(edits, field)}
          onOpenSheet={openFieldSheet}
        />
      );
    }
    const item = selection && editor.findItem(selection.itemId);
    if (item) return <ItemBar editor={editor} item={item} isTyping={selection.isTyping} />;
    return (
      <ItemToolbar
        editor={editor}
        state={state}
        onSign={() => setSheet({ kind: 'signature' })}
        onShowList={() => setIsListShown(true)}
      />
    );
  }

  return (
    <ScreenLayout
      kind="stack"
      maxHeaderWidth={isListShown ? undefined : '100%'}
      title={input.name}
      leadingAction={
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={isListShown ? () => setIsListShown(false) : closeStep}
        />
      }
      actions={
        <>
          <IconButton
            icon={Undo2}
            size={22}
            isRepeatable
            label={t('common.undo')}
            disabled={history.past.length === 0}
            onPress={() => editor.undoEdit()}
          />
          <IconButton
            icon={Redo2}
            size={22}
            isRepeatable
            label={t('editor.redo')}
            disabled={history.future.length === 0}
            onPress={() => editor.redoEdit()}
          />
          <Button
            variant={isWindowShort ? 'text' : 'primary'}
            label={t('tools.fillSign.next')}
            onPress={finishEditing}
            style={!isWindowShort && styles.next}
          />
        </>
      }
      footer={renderBar()}
    >
      {isListShown ? (
        <FieldList editor={editor} edits={edits} onOpenSheet={openFieldSheet} />
      ) : (
        <FillCanvas input={input} editor={editor} state={state} onOpenSheet={openFieldSheet} />
      )}
      {sheet?.kind === 'options' && (
        <OptionSheet
          field={sheet.field}
          value={getFieldValue(edits, sheet.field)}
          onToggle={(option) => editor.toggleOption(sheet.field, option)}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet?.kind === 'signature' && (
        <SignatureSheet
          onChoose={(ink) => applySignature(ink, sheet.widget)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  next: { margin: 4, marginRight: 8 },
});
