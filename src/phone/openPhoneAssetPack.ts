import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { ASSET_PACK_MODULES, type AssetPackName } from '../device/assetPacks';
import type { ByteSource } from '../utils/byteStreams';
import { requireValue } from '../utils/requireValue';
import { phoneFileSystem } from './phoneFileSystem';

/** In a release, iOS reads the file in the app bundle, and Android a copy of the APK's resource. */
export async function openPhoneAssetPack(name: AssetPackName): Promise<ByteSource> {
  const asset = Asset.fromModule(ASSET_PACK_MODULES[name]());
  // Android keeps that copy in the cache, which the system may empty while the app runs.
  if (asset.localUri && !new File(asset.localUri).exists) asset.downloaded = false;
  await asset.downloadAsync();
  return phoneFileSystem.openSource(requireValue(asset.localUri, 'asset.localUri'));
}
