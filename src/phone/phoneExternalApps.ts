import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { ExternalApps } from '../device/device';
import { MIME_TYPES } from '../records/records';
import { createReentryGuard } from '../utils/createReentryGuard';
import { DeviceError } from '../utils/DeviceError';
import { getExistingFile } from './phoneFileSystem';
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

export const phoneExternalApps: ExternalApps = { shareFile, shareText, openFile, openLink };
