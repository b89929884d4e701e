import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { bundleScriptModule, writeValueModule } from './generatedModules';

const RENDERER_DIRECTORY = path.join(__dirname, '../src/webview/renderer');
const OUTPUT_DIRECTORY = path.join(RENDERER_DIRECTORY, 'generated');
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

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

/** Writes a module that maps each name to the base64 content of its file. */
async function buildAssetModule(
  moduleName: string,
  pathsByName: Record<string, string>,
): Promise<void> {
  const assets: Record<string, string> = {};
  for (const [name, filePath] of Object.entries(pathsByName)) {
    assets[name] = await readFile(filePath, 'base64');
  }
  await writeValueModule(path.join(OUTPUT_DIRECTORY, moduleName), 'Record<string, string>', assets);
}

export async function buildRendererPage(shouldWatch: boolean): Promise<void> {
  await Promise.all([
    bundleScriptModule(
      path.join(OUTPUT_DIRECTORY, 'pageScript.ts'),
      {
        entryPoints: [path.join(RENDERER_DIRECTORY, 'script/main.ts')],
        // pdf.js reads `import.meta.url` only to locate files, which the host supplies instead.
        define: { 'import.meta.url': '"about:blank"' },
      },
      shouldWatch,
    ),
    buildAssetModule('cMaps.ts', await listPdfJsFiles('cmaps', /\.bcmap$/)),
    buildAssetModule('fonts.ts', {
      ...(await listPdfJsFiles('standard_fonts', /\.pfb$/)),
      ...ARIMO_PATHS,
    }),
    buildAssetModule('wasm.ts', await listPdfJsFiles('wasm', /^(jbig2|openjpeg)\.wasm$/)),
  ]);
}
