import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '../../../components/display/Spinner';
import type { WebViewHostHandle } from '../../../device/webViewHost';
import { useDevice } from '../../../hooks/services';
import { getPageLabel } from '../../../jobs/reader/pageLabels';
import { usePalette } from '../../../theme/PaletteProvider';
import { logError } from '../../../utils/errorLog/errorLog';
import { Endpoint } from '../../../webview/channel/Endpoint';
import { decodeMessage, encodeMessage } from '../../../webview/channel/messageCodec';
import type {
  Passage,
  TextViewAppMethods,
  TextViewMethods,
  TextViewPage,
  TextViewTarget,
} from '../../../webview/textView/messages';
import { TEXT_VIEW_HTML } from '../../../webview/textView/textViewHtml';
import type { Reader } from '../useReader';
import { QuoteButton } from './QuoteButton';
import { useTextViewAppearance } from './useTextViewAppearance';

interface TextViewProps {
  reader: Reader;
  fileName: string;
  /** Each new object is scrolled to. */
  target: TextViewTarget;
  onPageChange(pageIndex: number): void;
  onTap(): void;
  /** The system has killed the WebView's process. */
  onCrash(): void;
}

/** The text is in a WebView because React Native's own text reports no selection. */
export function TextView({
  reader,
  fileName,
  target,
  onPageChange,
  onTap,
  onCrash,
}: TextViewProps): ReactNode {
  const { pdf, search, pageCount, pageLabels } = reader;
  const { WebViewHost } = useDevice();
  const { t } = useTranslation();
  const palette = usePalette();
  const appearance = useTextViewAppearance();
  const query = useSyncExternalStore(search.subscribe, () => search.getState().query);
  const hostRef = useRef<WebViewHostHandle>(null);
  const endpointRef = useRef<Endpoint<TextViewAppMethods, TextViewMethods>>(undefined);
  const [isReady, setIsReady] = useState(false);
  const [hasContent, setHasContent] = useState(false);
  const [passage, setPassage] = useState<Passage | null>(null);

  const reportPage = useEffectEvent(onPageChange);
  const reportTap = useEffectEvent(onTap);
  const readPage = useEffectEvent(async (pageIndex: number): Promise<TextViewPage> => {
    const heading = t('viewer.page', { label: getPageLabel(pageLabels, pageIndex) });
    const text = await pdf
      .readPageText(pageIndex)
      .catch((error: unknown) => logError('viewer', error));
    setHasContent(true);
    if (text) return { heading, text };
    return {
      heading,
      text: '',
      notice: t(text === '' ? 'viewer.text.emptyPage' : 'viewer.text.failedPage'),
    };
  });

  useEffect(() => {
    endpointRef.current = new Endpoint({
      methods: {
        readPage: (pageIndex) => readPage(pageIndex),
        reportPage: (pageIndex) => reportPage(pageIndex),
        reportSelection: setPassage,
        reportTap: () => reportTap(),
      },
      sendMessage: (message) => hostRef.current?.postMessage(encodeMessage(message)),
      onReady: () => setIsReady(true),
    });
  }, []);
  useEffect(() => {
    if (isReady) endpointRef.current?.notify('setAppearance', appearance);
  }, [isReady, appearance]);
  useEffect(() => {
    if (isReady) endpointRef.current?.notify('setQuery', query);
  }, [isReady, query]);
  useEffect(() => {
    if (isReady) endpointRef.current?.notify('showTarget', target, pageCount);
  }, [isReady, target, pageCount]);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.page }]}>
      {/* A WebView is white until its document has the theme. */}
      <View style={[styles.host, !hasContent && styles.transparent]}>
        <WebViewHost
          ref={hostRef}
          html={TEXT_VIEW_HTML}
          title={appearance.title}
          onMessage={(message) => endpointRef.current?.receiveMessage(decodeMessage(message))}
          onCrash={onCrash}
        />
      </View>
      {!hasContent && <Spinner label={t('common.loading')} style={StyleSheet.absoluteFill} />}
      <QuoteButton
        passage={passage}
        fileName={fileName}
        pageLabels={pageLabels}
        onQuoted={() => endpointRef.current?.notify('clearSelection')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 }, transparent: { opacity: 0 } });
