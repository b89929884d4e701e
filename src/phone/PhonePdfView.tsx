import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from '../device/pdfView';
import { usePalette } from '../theme/PaletteProvider';

const FIT_WIDTH = 0;
const MAX_ZOOM = 5;
// The library's errors have no code. This text is the same on both platforms.
const PASSWORD_MESSAGE = 'Password required or incorrect password';

function toSourceUri(uri: string): string {
  // The library decodes the path in JavaScript and again in its iOS view.
  return Platform.OS === 'ios' ? uri.replaceAll('%25', '%2525') : uri;
}

/** Every native prop change reloads the document, so pages are changed by command, not by prop. */
export function PhonePdfView({
  ref,
  uri,
  password,
  onLoad,
  onPageChange,
  onFailure,
}: PdfViewProps): ReactElement {
  const palette = usePalette();
  const pdfRef = useRef<PdfRef>(null);

  useImperativeHandle(
    ref,
    () => ({ goToPage: (pageNumber) => pdfRef.current?.setPage(pageNumber) }),
    [],
  );

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri: toSourceUri(uri) }}
      password={password}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_ZOOM}
      // Android paints a transparent background white.
      style={[styles.pdf, { backgroundColor: palette.page }]}
      // The default is a download percentage, and the screen has its own indicator.
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={({ message }) =>
        onFailure(message.includes(PASSWORD_MESSAGE) ? 'password' : 'unreadable')
      }
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, width: '100%' } });
