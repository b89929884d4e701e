import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { DocumentRequest, PickedFile, Pickers } from '../device/device';
import { createReentryGuard } from '../utils/createReentryGuard';
import { sanitizeFileName } from '../utils/fileNames';
import { getUriFileName } from '../utils/uriPaths';
import { toDeviceError } from './nativeErrors';
import { phoneFileSystem } from './phoneFileSystem';
import { toNativePath } from './toNativePath';

// The image picker's codes for a photo that was chosen but could not be read or copied.
const PHOTO_READ_ERROR_PREFIX = 'ERR_FAILED_';

// A picker throws if it is opened twice, as by a double tap.
const presentPicker = createReentryGuard();

/** Measures the file, because the pickers may report no size. */
function describePickedFile(uri: string, name: string): PickedFile {
  return { uri, name, sizeBytes: new File(uri).size };
}

async function cacheDocument(pickedUri: string, cacheUri: string): Promise<void> {
  // iOS has already made a private copy.
  if (Platform.OS === 'ios') return phoneFileSystem.moveFile(pickedUri, cacheUri);
  // The picker's own copy blocks the UI thread, and File.copy reads nothing from a piped provider.
  new File(cacheUri).create({ intermediates: true });
  await BlobUtil.fs.cp(pickedUri, toNativePath(cacheUri));
}

async function cacheDocuments(assets: DocumentPickerAsset[]): Promise<PickedFile[]> {
  const copies = assets.map((asset) => ({
    asset,
    // The copy keeps the document's name, which is what the recipient of a share sees.
    uri: phoneFileSystem.resolveUri(
      'cache',
      `picked/${randomUUID()}/${sanitizeFileName(asset.name)}`,
    ),
  }));
  try {
    for (const { asset, uri } of copies) await cacheDocument(asset.uri, uri);
  } catch (error) {
    for (const { uri } of copies) await phoneFileSystem.deleteEntry(uri);
    throw error;
  }
  return copies.map(({ asset, uri }) => describePickedFile(uri, asset.name));
}

async function pickDocuments({ mimeTypes, multiple }: DocumentRequest): Promise<PickedFile[]> {
  try {
    const result = await presentPicker(() =>
      getDocumentAsync({ type: mimeTypes, multiple, copyToCacheDirectory: false }),
    );
    return await cacheDocuments(result?.assets ?? []);
  } catch (error) {
    throw toDeviceError(error, 'pickFailed');
  }
}

// No permission is requested: the picker needs none, and Android 12 and older would refuse it.
async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
  try {
    const result = await presentPicker(() =>
      launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
        quality: 1,
      }),
    );
    return (result?.assets ?? []).map(({ uri, fileName }) =>
      describePickedFile(uri, fileName ?? getUriFileName(uri)),
    );
  } catch (error) {
    const isReadError = (error as { code?: string }).code?.startsWith(PHOTO_READ_ERROR_PREFIX);
    throw toDeviceError(error, isReadError ? 'pickFailed' : 'photoAccessDenied');
  }
}

export const phonePickers: Pickers = { pickDocuments, pickPhotos };
