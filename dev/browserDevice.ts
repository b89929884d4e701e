import type { Device } from '../src/device/device';
import { DeviceError } from '../src/utils/DeviceError';
import { browserFileSystem, readBlob } from './browserFileSystem';
import { browserImageConverter } from './browserImageConverter';
import { browserPickers } from './browserPickers';
import { browserPrinter } from './browserPrinter';
import { browserDialogTracker, browserScreenLock } from './browserScreenLock';
import { IframeHost, IsolatedIframeHost } from './IframeHost';
import { openBrowserAssetPack } from './openBrowserAssetPack';
import { BrowserPdfView } from './pdfView/BrowserPdfView';

const backHandlers: (() => void)[] = [];

// Escape stands in for Android's back button. Text inputs stop the event from bubbling.
addEventListener('keydown', (event) => event.key === 'Escape' && backHandlers.at(-1)?.(), {
  capture: true,
});

function interceptBackAction(handler: () => void): () => void {
  backHandlers.push(handler);
  return () => void backHandlers.splice(backHandlers.indexOf(handler), 1);
}

async function createObjectUrl(uri: string, type: string): Promise<string> {
  return URL.createObjectURL(new Blob([await readBlob(uri)], { type }));
}

function downloadObjectUrl(url: string, name: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
  URL.revokeObjectURL(url);
}

async function downloadFile(uri: string, mimeType: string): Promise<void> {
  const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  downloadObjectUrl(await createObjectUrl(uri, mimeType), name);
}

async function downloadText(text: string): Promise<void> {
  downloadObjectUrl(URL.createObjectURL(new Blob([text])), 'Shared text.txt');
}

async function downloadFiles(uris: string[]): Promise<void> {
  for (const uri of uris) await downloadFile(uri, 'application/octet-stream');
}

/** A new tab stands in for another app, and like a phone's apps it cannot show every type. */
async function openInNewTab(uri: string, mimeType: string): Promise<void> {
  if (!mimeType.startsWith('text/')) throw new DeviceError('noAppForFile');
  open(await createObjectUrl(uri, `${mimeType};charset=utf-8`));
}

export const browserDevice: Device = {
  fileSystem: browserFileSystem,
  ...browserDialogTracker.wrapServices({
    pickers: browserPickers,
    externalApps: {
      shareFile: downloadFile,
      shareFiles: downloadFiles,
      shareText: downloadText,
      openFile: openInNewTab,
      openLink: async (url) => void open(url, '_blank', 'noopener'),
    },
    printer: browserPrinter,
  }),
  screenLock: browserScreenLock,
  imageConverter: browserImageConverter,
  openAssetPack: openBrowserAssetPack,
  playHaptic: () => void navigator.vibrate?.(10),
  createId: () => crypto.randomUUID(),
  useLocaleTags: () => [...navigator.languages],
  interceptBackAction,
  focusForScreenReader: () => {},
  SystemAppearance: () => null,
  PdfView: BrowserPdfView,
  EditorHost: IframeHost,
  WebViewHost: IsolatedIframeHost,
};
