import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from '../device/pdfView';
import { usePalette } from '../theme/PaletteProvider';

const FIT_WIDTH = 0;
const MAX_ZOOM = 5;
// The library's errors have no code. This text is the same on both platforms.
const PASSWORD_MESSAGE = 'Password required or incorrect password';
// For this long after a jump, a page event is an echo: the first page of a document that has just
// loaded, or on iOS the page at the centre, which would move a saved position on at each opening.
const JUMP_SETTLING_MS = 300;

function toSourceUri(uri: string): string {
  // The library decodes the path in JavaScript and again in its iOS view.
  return Platform.OS === 'ios' ? uri.replaceAll('%25', '%2525') : uri;
}

/**
 * Pages are changed by command, never by the `page` prop: every native prop change reloads the
 * document, and iOS returns to that prop's page at every layout.
 */
export function PhonePdfView({
  ref,
  uri,
  password,
  initialPageNumber,
  onLoad,
  onPageChange,
  onFailure,
  onTap,
  onExternalLink,
}: PdfViewProps): ReactElement {
  const palette = usePalette();
  const pdfRef = useRef<PdfRef>(null);
  const pageNumberRef = useRef(initialPageNumber);
  const settlingDeadlineRef = useRef(Infinity);
  const hasLoadedRef = useRef(false);

  function reportPage(pageNumber: number): void {
    pageNumberRef.current = pageNumber;
    onPageChange(pageNumber);
  }

  function goToPage(pageNumber: number): void {
    settlingDeadlineRef.current = Date.now() + JUMP_SETTLING_MS;
    pdfRef.current?.setPage(pageNumber);
    reportPage(pageNumber);
  }

  function handleLoad(pageCount: number): void {
    // A change of theme reloads the document. Android then keeps its page, and iOS does not.
    if (!hasLoadedRef.current || Platform.OS === 'ios') {
      goToPage(Math.min(pageNumberRef.current, pageCount));
    }
    hasLoadedRef.current = true;
    onLoad(pageCount);
  }

  function handlePageChange(pageNumber: number): void {
    if (Date.now() >= settlingDeadlineRef.current) reportPage(pageNumber);
  }

  useImperativeHandle(ref, () => ({ goToPage }));

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri: toSourceUri(uri) }}
      password={password}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_ZOOM}
      // The library gives it no default, which iOS reads as false.
      enableDoubleTapZoom
      // Android paints a transparent background white.
      style={[styles.pdf, { backgroundColor: palette.page }]}
      // The default is a download percentage, and the screen has its own indicator.
      renderActivityIndicator={() => <></>}
      onLoadComplete={handleLoad}
      onPageChanged={handlePageChange}
      onPageSingleTap={() => onTap()}
      onPressLink={onExternalLink}
      onError={({ message }) =>
        onFailure(message.includes(PASSWORD_MESSAGE) ? 'password' : 'unreadable')
      }
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, width: '100%' } });
