// The native halves of expo-sharing, react-native-share and react-native-blob-util.
import fs from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { fakePhone, IS_IOS, parseFileUri, toDiskPath } from './fakePhone';

const ANDROID_VIEWABLE_TYPES = ['application/pdf', 'text/html', 'text/plain'];
const IOS_PREVIEWABLE_EXTENSIONS = ['.html', '.pdf', '.txt'];

/** Called with each file that reaches another app. */
export const receiveFile = jest.fn();

function deliverFile(action: 'share' | 'view', diskPath: string, mimeType?: string): void {
  const name = path.basename(diskPath).normalize('NFC');
  receiveFile({ action, name, mimeType, content: fs.readFileSync(diskPath, 'utf8') });
}

export const sharingModule = {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string }): Promise<void> {
    await setImmediate();
    deliverFile('share', parseFileUri(uri), mimeType);
  },
};

export const multipleSharingModule = {
  getConstants: () => ({}),
  isBase64File: async () => false,

  async open({ urls }: { urls: string[] }) {
    for (const diskPath of urls.map((url) => parseFileUri(url))) {
      // On Android, a file outside the FileProvider's paths becomes a null URI.
      if (IS_IOS || diskPath.startsWith(fakePhone.getPath('cache'))) deliverFile('share', diskPath);
    }
    return { success: true, message: '' };
  },
};

function rejectNetworkRequest(): never {
  throw new Error('The app must make no network request');
}

export const blobUtilModule = {
  getConstants: () => ({
    CacheDir: fakePhone.getPath('cache'),
    DocumentDir: fakePhone.getPath('documents'),
  }),
  addListener: () => undefined,
  removeListeners: () => undefined,
  fetchBlob: rejectNetworkRequest,
  fetchBlobForm: rejectNetworkRequest,

  unlink: (filePath: string, callback: () => void) => fs.rm(filePath, { force: true }, callback),

  cp(contentUri: string, targetPath: string, callback: (message?: string) => void): void {
    setImmediate()
      .then(() => fakePhone.writeFile(targetPath, fakePhone.providerDocuments.get(contentUri)!))
      .then(
        () => callback(),
        ({ message }: Error) => callback(message),
      );
  },

  async excludeFromBackupKey(uri: string): Promise<void> {
    // Android's implementation is empty, so its promise never settles.
    if (!IS_IOS) return new Promise(() => undefined);
    fs.accessSync(parseFileUri(uri));
    fakePhone.backupExcludedPaths.add(parseFileUri(uri));
  },

  async actionViewIntent(filePath: string, mimeType: string, chooserTitle: string | null) {
    if (ANDROID_VIEWABLE_TYPES.includes(mimeType)) deliverFile('view', filePath, mimeType);
    else if (chooserTitle === null) throw new Error(`No app installed for ${mimeType}`);
  },

  /** `unescapedUri` is `file://` followed by the path as it is. */
  async presentPreview(unescapedUri: string): Promise<void> {
    if (!IOS_PREVIEWABLE_EXTENSIONS.includes(path.extname(unescapedUri))) {
      throw new Error('document is not supported');
    }
    deliverFile('view', toDiskPath(unescapedUri.replace('file://', '')));
  },
};
