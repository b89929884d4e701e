import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EDITOR_STYLESHEET } from '../src/webview/editor/script/editorStylesheet';
import { bundleScriptModule, writeValueModule } from './generatedModules';

type PellModule = typeof import('react-native-pell-rich-editor');

const EDITOR_DIRECTORY = path.join(__dirname, '../src/webview/editor');
const OUTPUT_DIRECTORY = path.join(EDITOR_DIRECTORY, 'generated');
// Other scripts use the system font, which keeps the page small.
const EMBEDDED_FONT_PATH = /\.\/files\/inter-latin(-ext)?-wght-\w+\.woff2/;

function createFontFaces(stylesheetName: string): string {
  const stylesheetPath = require.resolve(`@fontsource-variable/inter/${stylesheetName}`);
  const rules = readFileSync(stylesheetPath, 'utf8').match(/@font-face[^}]+}/g) ?? [];
  return rules
    .filter((rule) => EMBEDDED_FONT_PATH.test(rule))
    .map((rule) =>
      rule.replace(EMBEDDED_FONT_PATH, (fontPath) => {
        const base64 = readFileSync(path.join(path.dirname(stylesheetPath), fontPath), 'base64');
        return `data:font/woff2;base64,${base64}`;
      }),
    )
    .join('\n');
}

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
