import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { AssetPackName } from '../src/device/assetPacks';
import { INDEX_LENGTH_BYTES, type AssetPackIndex } from '../src/webview/engine/AssetReader';

/** Relative to the project's root, where npm runs every script. */
export function getAssetPackPath(name: AssetPackName): string {
  return path.join('assets', 'generated', `${name}.pack`);
}

/** Writes `files` in the format that `AssetReader` reads. */
export async function writeAssetPack(
  name: AssetPackName,
  files: Record<string, Uint8Array>,
): Promise<void> {
  const index: AssetPackIndex = {};
  let offset = 0;
  for (const [fileName, { length }] of Object.entries(files)) {
    index[fileName] = [offset, length];
    offset += length;
  }
  const indexBytes = Buffer.from(JSON.stringify(index));
  const header = Buffer.alloc(INDEX_LENGTH_BYTES);
  header.writeUInt32BE(indexBytes.length);
  const content = Buffer.concat([header, indexBytes, ...Object.values(files)]);

  // Another process may be reading the pack, so it is replaced atomically and only if it changed.
  const packPath = getAssetPackPath(name);
  if ((await readFile(packPath).catch(() => undefined))?.equals(content)) return;
  await mkdir(path.dirname(packPath), { recursive: true });
  await writeFile(`${packPath}.${process.pid}`, content);
  await rename(`${packPath}.${process.pid}`, packPath);
}
