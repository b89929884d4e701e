import type { AssetPackName } from '../../device/assetPacks';
import type { Device } from '../../device/device';
import { readAsBase64 } from '../../utils/base64';
import type { ByteSource } from '../../utils/byteStreams';
import { decodeLatin1 } from '../../utils/latin1';

export type AssetPath = `${AssetPackName}/${string}`;

/** A pack is the length of its index (32 bits, big-endian), the index as JSON, and the files. */
export type AssetPackIndex = Record<string, [offsetAfterIndex: number, size: number]>;

export const INDEX_LENGTH_BYTES = 4;

interface PackLayout {
  index: AssetPackIndex;
  contentOffset: number;
}

async function readPackLayout(pack: ByteSource): Promise<PackLayout> {
  const header = await pack.read(0, INDEX_LENGTH_BYTES);
  const indexLength = new DataView(header.buffer, header.byteOffset).getUint32(0);
  const index = JSON.parse(decodeLatin1(await pack.read(INDEX_LENGTH_BYTES, indexLength)));
  return { index, contentOffset: INDEX_LENGTH_BYTES + indexLength };
}

/** Opens single files of the packs that `scripts/buildEngineAssets.ts` writes. */
export class AssetReader {
  private readonly openAssetPack: Device['openAssetPack'];
  private readonly layouts = new Map<AssetPackName, PackLayout>();

  constructor(openAssetPack: Device['openAssetPack']) {
    this.openAssetPack = openAssetPack;
  }

  async openAsset(path: AssetPath): Promise<ByteSource> {
    const [packName, fileName] = path.split('/') as [AssetPackName, string];
    const pack = await this.openAssetPack(packName);
    const layout = this.layouts.get(packName) ?? (await readPackLayout(pack));
    this.layouts.set(packName, layout);
    const entry = layout.index[fileName];
    if (!Array.isArray(entry)) throw new Error(`no asset has the path ${path}`);
    const [start, size] = entry;
    const getPackRange = (offset: number, length: number): [number, number] => [
      layout.contentOffset + start + offset,
      Math.min(length, size - offset),
    ];
    return {
      size,
      read: (...range) => pack.read(...getPackRange(...range)),
      readBase64: (...range) => readAsBase64(pack, ...getPackRange(...range)),
    };
  }
}
