import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/services';
import { useShowToast } from '../../hooks/toasts';
import { useIsAppCovered } from '../../hooks/useIsAppCovered';
import { MAX_NOTE_BYTES } from '../../storage/noteRules';
import { EDITOR_HTML } from '../../webview/editor/editorHtml';
import type { EditorEvent, EditorStatus } from '../../webview/editor/messages';
import type { EditorConnection } from '../../webview/editor/EditorConnection';
import type { NoteDraft } from './NoteDraft';
import { useEditorAppearance } from './useEditorAppearance';

interface BodyFieldProps {
  draft: NoteDraft;
  connection: EditorConnection;
  /** The WebView shows the draft. Called again after each recovery from a crash. */
  onLoad(): void;
  onStatusChange(status: EditorStatus): void;
}

// Covers the title at its maximum length and the record's other fields.
const NON_BODY_BYTES = 1500;

export function BodyField({
  draft,
  connection,
  onLoad,
  onStatusChange,
}: BodyFieldProps): ReactNode {
  const { EditorHost } = useDevice();
  const { t } = useTranslation();
  const showToast = useShowToast();
  const appearance = useEditorAppearance();
  const isAppCovered = useIsAppCovered();
  const [crashCount, setCrashCount] = useState(0);
  const { setHost } = connection;

  useEffect(
    () => connection.sendRequest({ type: 'setAppearance', appearance }),
    [connection, appearance],
  );
  // `Keyboard.dismiss` does not reach a WebView, whose keyboard would stay open over the app lock.
  useEffect(() => {
    if (isAppCovered) connection.blurBody();
  }, [connection, isAppCovered]);

  function loadDraft(): void {
    connection.sendRequest({ type: 'setAppearance', appearance });
    connection.sendRequest({
      type: 'loadLines',
      lines: draft.getSnapshot().lines,
      maxBodyBytes: MAX_NOTE_BYTES - NON_BODY_BYTES,
    });
    onLoad();
  }

  function handleEvent(event: EditorEvent): void {
    switch (event.type) {
      case 'linesChanged':
        return draft.patchLines(event.patch);
      case 'titleChanged':
        return draft.setTitle(event.title);
      case 'statusChanged':
        if (isAppCovered && event.status.isFocused) connection.blurBody();
        return onStatusChange(event.status);
      case 'editRejected':
        return showToast({ tone: 'warning', message: t(`editor.rejections.${event.reason}`) });
    }
  }

  function handleCrash(): void {
    connection.handleCrash();
    setCrashCount((count) => count + 1);
  }

  return (
    <EditorHost
      key={crashCount}
      ref={setHost}
      html={EDITOR_HTML}
      title={t('editor.frameLabel')}
      onMessage={(message) =>
        connection.receiveMessage(message, { onReady: loadDraft, onEvent: handleEvent })
      }
      onCrash={handleCrash}
    />
  );
}
