import { Asset } from 'expo-asset';

import { ASSET_PACK_MODULES, type AssetPackName } from '../src/device/assetPacks';
import { createMemorySource, type ByteSource } from '../src/utils/byteStreams';

const loadedPacks = new Map<AssetPackName, ByteSource>();

async function fetchPack(name: AssetPackName): Promise<ByteSource> {
  const response = await fetch(Asset.fromModule(ASSET_PACK_MODULES[name]()).uri);
  if (!response.ok) throw new Error(`asset pack ${name} has HTTP status ${response.status}`);
  return createMemorySource(new Uint8Array(await response.arrayBuffer()));
}

export async function openBrowserAssetPack(name: AssetPackName): Promise<ByteSource> {
  const pack = loadedPacks.get(name) ?? (await fetchPack(name));
  loadedPacks.set(name, pack);
  return pack;
}
