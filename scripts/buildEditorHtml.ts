import path from 'node:path';

import { EDITOR_STYLESHEET } from '../src/webview/editor/script/editorStylesheet';
import { createFontFaces } from './createFontFaces';
import { bundleScriptModule, writeValueModule } from './generatedModules';

type PellModule = typeof import('react-native-pell-rich-editor');

const EDITOR_DIRECTORY = path.join(__dirname, '../src/webview/editor');
const OUTPUT_DIRECTORY = path.join(EDITOR_DIRECTORY, 'generated');

function createPellHtml(): string {
  // createHTML reads `window.__DEV__`.
  Object.assign(globalThis, { window: { __DEV__: false } });
  // The package's index exports createHTML too, but it imports React Native, which Node cannot load.
  const modulePath = require.resolve('react-native-pell-rich-editor/src/editor');
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- tsx transforms it on require
  const { createHTML } = require(modulePath) as PellModule;
  return createHTML({
    backgroundColor: 'var(--background)',
    color: 'var(--text)',
    caretColor: 'var(--accent)',
    initialCSSText: createFontFaces('wght.css') + createFontFaces('wght-italic.css'),
    cssText: EDITOR_STYLESHEET,
    autoCapitalize: 'sentences',
    autoCorrect: true,
    defaultParagraphSeparator: 'p',
    firstFocusEnd: false,
    useContainer: false,
  });
}

export async function buildEditorHtml(shouldWatch: boolean): Promise<void> {
  await Promise.all([
    writeValueModule(path.join(OUTPUT_DIRECTORY, 'pellHtml.ts'), 'string', createPellHtml()),
    bundleScriptModule(
      path.join(OUTPUT_DIRECTORY, 'editorScript.ts'),
      { entryPoints: [path.join(EDITOR_DIRECTORY, 'script/main.ts')] },
      shouldWatch,
    ),
  ]);
}
