import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { ExternalApps } from '../device/device';
import { MIME_TYPES } from '../records/records';
import { createReentryGuard } from '../utils/createReentryGuard';
import { DeviceError } from '../utils/DeviceError';
import { runNativeWrite } from './nativeErrors';
import { getExistingFile, phoneFileSystem } from './phoneFileSystem';
import { toNativePath } from './toNativePath';

// The share sheet throws if it is opened twice, as by a double tap.
const presentShareSheet = createReentryGuard();

async function shareFile(uri: string, mimeType: string): Promise<void> {
  const file = getExistingFile(uri);
  try {
    await presentShareSheet(() => shareAsync(file.uri, { mimeType }));
  } catch (error) {
    throw new DeviceError('noAppForFile', {}, { cause: error });
  }
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** The receiving app may read the copies at any time, so they stay until the next call or launch. */
async function copyToCache(uris: string[]): Promise<string[]> {
  const directoryUri = phoneFileSystem.resolveUri('cache', 'shared/');
  await phoneFileSystem.deleteEntry(directoryUri);
  new Directory(directoryUri).create({ intermediates: true });
  const copyUris: string[] = [];
  for (const uri of uris) {
    const copyUri = directoryUri + uri.slice(uri.lastIndexOf('/') + 1);
    await runNativeWrite(() => new File(uri).copy(new File(copyUri)));
    copyUris.push(copyUri);
  }
  return copyUris;
}

async function shareFiles(uris: string[]): Promise<void> {
  const fileUris = uris.map((uri) => getExistingFile(uri).uri);
  await presentShareSheet(async () => {
    // expo-sharing takes one file. On Android, this library's FileProvider serves only the cache.
    const { default: Share } = await import('react-native-share');
    const urls = Platform.OS === 'android' ? await copyToCache(fileUris) : fileUris;
    await Share.open({ urls, failOnCancel: false }).catch((cause: unknown) => {
      throw new DeviceError('noAppForFile', {}, { cause });
    });
  });
}

async function openOnAndroid(uri: string, mimeType: string): Promise<void> {
  try {
    // With a chooser title, the call would resolve even if no app accepts the file.
    await BlobUtil.android.actionViewIntent(toNativePath(uri), mimeType);
  } catch (error) {
    // Few apps declare Markdown, but every text viewer can show it.
    if (mimeType === MIME_TYPES.md) return openOnAndroid(uri, MIME_TYPES.txt);
    throw new DeviceError('noAppForFile', {}, { cause: error });
  }
}

async function openOnIos(uri: string, mimeType: string): Promise<void> {
  try {
    await BlobUtil.ios.openDocument(toNativePath(uri));
  } catch {
    // The system cannot preview this type. Its share sheet lists the apps that can open it.
    await shareFile(uri, mimeType);
  }
}

async function openFile(uri: string, mimeType: string): Promise<void> {
  const file = getExistingFile(uri);
  await (Platform.OS === 'ios' ? openOnIos(file.uri, mimeType) : openOnAndroid(file.uri, mimeType));
}

async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (error) {
    throw new DeviceError('noAppForLink', {}, { cause: error });
  }
}

export const phoneExternalApps: ExternalApps = {
  shareFile,
  shareFiles,
  shareText,
  openFile,
  openLink,
};
