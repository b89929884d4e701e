/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset that is required */

/** Returns Metro's module for each file that `scripts/buildEngineAssets.ts` writes. */
export const ASSET_PACK_MODULES = {
  scripts: () => require('../../assets/generated/scripts.pack'),
  pdfjs: () => require('../../assets/generated/pdfjs.pack'),
  tesseract: () => require('../../assets/generated/tesseract.pack'),
  'tesseract-en': () => require('../../assets/generated/tesseract-en.pack'),
  'tesseract-de': () => require('../../assets/generated/tesseract-de.pack'),
  'tesseract-es': () => require('../../assets/generated/tesseract-es.pack'),
  'tesseract-fr': () => require('../../assets/generated/tesseract-fr.pack'),
  'tesseract-it': () => require('../../assets/generated/tesseract-it.pack'),
  'tesseract-nl': () => require('../../assets/generated/tesseract-nl.pack'),
  'tesseract-pl': () => require('../../assets/generated/tesseract-pl.pack'),
  'tesseract-pt': () => require('../../assets/generated/tesseract-pt.pack'),
};

export type AssetPackName = keyof typeof ASSET_PACK_MODULES;
