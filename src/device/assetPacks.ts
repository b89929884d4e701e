/** Returns Metro's module for each file that `scripts/buildEngineAssets.ts` writes. */
export const ASSET_PACK_MODULES = {
  scripts: () => require('../../assets/generated/scripts.pack'),
  pdfjs: () => require('../../assets/generated/pdfjs.pack'),
};

export type AssetPackName = keyof typeof ASSET_PACK_MODULES;
