import {
  printAsync,
  printToFileAsync,
  type FilePrintOptions,
  type FilePrintResult,
} from 'expo-print';
import { Platform } from 'react-native';

import type { Printer } from '../device/device';
import { SerialQueue } from '../utils/SerialQueue';
import { toDeviceError } from './nativeErrors';
import { getExistingFile } from './phoneFileSystem';

const A4_POINTS = { width: 595, height: 842 };
// Android never settles the call if its WebView fails to load.
const PRINT_TIMEOUT_MS = 120_000;
// iOS rejects with this code when the user cancels the print dialog.
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

// Concurrent calls hang on Android.
const printQueue = new SerialQueue();

function createPrintOptions(html: string, margin: number): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return {
      ...A4_POINTS,
      html,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    };
  }
  // Android reads margins only from CSS, and without textZoom prints at the system font scale.
  const pageRule = `<style>@page { margin: ${margin}pt; }</style>`;
  return { ...A4_POINTS, html: html.replace('</head>', `${pageRule}</head>`), textZoom: 100 };
}

function printWithTimeout(options: FilePrintOptions): Promise<FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    printToFileAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function printToPdf(html: string, marginPoints: number): Promise<string> {
  try {
    const options = createPrintOptions(html, marginPoints);
    const { uri } = await printQueue.enqueue(() => printWithTimeout(options));
    // One of iOS's error paths resolves instead of rejecting.
    if (!uri) throw new Error('printToFileAsync resolved without a uri');
    return uri;
  } catch (error) {
    throw toDeviceError(error, 'printFailed');
  }
}

async function printPdf(uri: string): Promise<void> {
  try {
    // Android resolves before it reads the file, so it would not report a missing one.
    await printAsync({ uri: getExistingFile(uri).uri });
  } catch (error) {
    if ((error as { code?: string }).code === CANCELLATION_CODE) return;
    throw toDeviceError(error, 'printerFailed');
  }
}

export const phonePrinter: Printer = { printToPdf, printPdf };
