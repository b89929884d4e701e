import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { bundleScriptModule, writeValueModule } from './generatedModules';

const RENDERER_DIRECTORY = path.join(__dirname, '../src/webview/renderer');
const OUTPUT_DIRECTORY = path.join(RENDERER_DIRECTORY, 'generated');
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

/** Writes a module that maps the name of each matching pdf.js file to its base64 content. */
async function buildAssetModule(
  moduleName: string,
  directoryName: string,
  fileNamePattern: RegExp,
): Promise<void> {
  const directory = path.join(PDFJS_DIRECTORY, directoryName);
  const assets: Record<string, string> = {};
  for (const fileName of await readdir(directory)) {
    if (!fileNamePattern.test(fileName)) continue;
    assets[fileName] = await readFile(path.join(directory, fileName), 'base64');
  }
  await writeValueModule(path.join(OUTPUT_DIRECTORY, moduleName), 'Record<string, string>', assets);
}

export async function buildRendererPage(shouldWatch: boolean): Promise<void> {
  await Promise.all([
    bundleScriptModule(
      path.join(OUTPUT_DIRECTORY, 'pageScript.ts'),
      {
        entryPoints: [path.join(RENDERER_DIRECTORY, 'page/main.ts')],
        // pdf.js reads `import.meta.url` only to locate files, which the host supplies instead.
        define: { 'import.meta.url': '"about:blank"' },
      },
      shouldWatch,
    ),
    buildAssetModule('cMaps.ts', 'cmaps', /\.bcmap$/),
    buildAssetModule('fonts.ts', 'standard_fonts', /\.(pfb|ttf)$/),
    buildAssetModule('wasm.ts', 'wasm', /^(jbig2|openjpeg)\.wasm$/),
  ]);
}
