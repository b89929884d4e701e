import path from 'node:path';

import { createFontFaces } from './createFontFaces';
import { bundleScriptModule, writeValueModule } from './generatedModules';

const TEXT_VIEW_DIRECTORY = path.join(__dirname, '../src/webview/textView');
const OUTPUT_DIRECTORY = path.join(TEXT_VIEW_DIRECTORY, 'generated');

export async function buildTextViewHtml(shouldWatch: boolean): Promise<void> {
  await Promise.all([
    writeValueModule(
      path.join(OUTPUT_DIRECTORY, 'fontFaces.ts'),
      'string',
      createFontFaces('wght.css'),
    ),
    bundleScriptModule(
      path.join(OUTPUT_DIRECTORY, 'textViewScript.ts'),
      { entryPoints: [path.join(TEXT_VIEW_DIRECTORY, 'script/main.ts')] },
      shouldWatch,
    ),
  ]);
}
