import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions, OutputFile } from 'esbuild';

import type { AssetPackName } from '../src/device/assetPacks';
import { writeAssetPack } from './assetPacks';
import { bundleScripts } from './generatedModules';

const WEBVIEW_DIRECTORY = path.join(__dirname, '../src/webview');
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; worker-src blob:; base-uri 'none'; form-action 'none'";

export const ENGINE_SCRIPT_OPTIONS: BuildOptions = {
  entryPoints: {
    main: path.join(WEBVIEW_DIRECTORY, 'engine/script/main.ts'),
    engineWorker: path.join(WEBVIEW_DIRECTORY, 'engine/worker/main.ts'),
    recognitionWorker: path.join(WEBVIEW_DIRECTORY, 'recognition/worker/main.ts'),
  },
  // Tesseract's loader requires these only under Node.
  external: ['crypto', 'fs'],
  outdir: 'unwritten',
  legalComments: 'none',
  // pdf.js reads `import.meta.url` only to locate files, which the app supplies instead.
  define: { 'import.meta.url': '"about:blank"' },
};

// pdf.js substitutes Liberation Sans 1.07 for Helvetica. That version is under the GPL, whatever
// its licence file says, so Arimo, which has the same design under the OFL, takes its file names.
const ARIMO_PATHS = {
  'LiberationSans-Regular.ttf':
    require.resolve('@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf'),
  'LiberationSans-Italic.ttf':
    require.resolve('@expo-google-fonts/arimo/400Regular_Italic/Arimo_400Regular_Italic.ttf'),
  'LiberationSans-Bold.ttf': require.resolve('@expo-google-fonts/arimo/700Bold/Arimo_700Bold.ttf'),
  'LiberationSans-BoldItalic.ttf':
    require.resolve('@expo-google-fonts/arimo/700Bold_Italic/Arimo_700Bold_Italic.ttf'),
};

/** Returns the path of each matching pdf.js file, keyed by its name. */
async function listPdfJsFiles(
  directoryName: string,
  fileNamePattern: RegExp,
): Promise<Record<string, string>> {
  const directory = path.join(PDFJS_DIRECTORY, directoryName);
  const fileNames = (await readdir(directory)).filter((name) => fileNamePattern.test(name));
  return Object.fromEntries(fileNames.map((name) => [name, path.join(directory, name)]));
}

function listLanguageFiles(code: string): Record<string, string> {
  const modulePath = `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`;
  return { 'traineddata.gz': require.resolve(modulePath) };
}

/** The files of each data pack, as paths by name. */
async function listDataPacks(): Promise<
  Record<Exclude<AssetPackName, 'scripts'>, Record<string, string>>
> {
  return {
    pdfjs: {
      ...(await listPdfJsFiles('cmaps', /\.bcmap$/)),
      ...(await listPdfJsFiles('standard_fonts', /\.pfb$/)),
      ...(await listPdfJsFiles('wasm', /^(jbig2|openjpeg)\.wasm$/)),
      ...ARIMO_PATHS,
    },
    tesseract: { 'core.wasm': require.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm') },
    'tesseract-en': listLanguageFiles('eng'),
    'tesseract-de': listLanguageFiles('deu'),
    'tesseract-es': listLanguageFiles('spa'),
    'tesseract-fr': listLanguageFiles('fra'),
    'tesseract-it': listLanguageFiles('ita'),
    'tesseract-nl': listLanguageFiles('nld'),
    'tesseract-pl': listLanguageFiles('pol'),
    'tesseract-pt': listLanguageFiles('por'),
  };
}

async function writeDataPacks(): Promise<void> {
  for (const [packName, pathsByName] of Object.entries(await listDataPacks())) {
    const files: Record<string, Uint8Array> = {};
    for (const [name, filePath] of Object.entries(pathsByName))
      files[name] = await readFile(filePath);
    await writeAssetPack(packName as AssetPackName, files);
  }
}

/** The app reads the HTML as Latin-1. esbuild escapes everything but regular expressions. */
function escapeNonAscii(script: string): string {
  return script.replace(
    /[^\0-\x7f]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function createHtml(script: string): Uint8Array {
  const head = `<meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`;
  return Buffer.from(
    `<!doctype html><html><head>${head}</head><body><script>${escapeNonAscii(script)}</script></body></html>`,
  );
}

function writeScriptPack(scripts: OutputFile[]): Promise<void> {
  const files = scripts.map(({ path: scriptPath, contents, text }) => {
    const name = path.basename(scriptPath);
    return name === 'main.js' ? ['main.html', createHtml(text)] : [name, contents];
  });
  return writeAssetPack('scripts', Object.fromEntries(files));
}

/** Writes the asset packs of the hidden WebView. */
export async function buildEngineAssets(shouldWatch: boolean): Promise<void> {
  await Promise.all([
    bundleScripts(ENGINE_SCRIPT_OPTIONS, writeScriptPack, shouldWatch),
    writeDataPacks(),
  ]);
}
