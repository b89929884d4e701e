import { printToFileAsync, type FilePrintOptions, type FilePrintResult } from 'expo-print';
import { Platform } from 'react-native';

import type { Printer } from '../device/device';
import { SerialQueue } from '../utils/SerialQueue';
import { toDeviceError } from './nativeErrors';

const A4_POINTS = { width: 595, height: 842 };
// Android never settles the call if its WebView fails to load.
const PRINT_TIMEOUT_MS = 120_000;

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

export const phonePrinter: Printer = { printToPdf };
