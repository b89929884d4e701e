import { readFileSync } from 'node:fs';
import path from 'node:path';

// Other scripts use the system font, which keeps the HTML small.
const EMBEDDED_FONT_PATH = /\.\/files\/inter-latin(-ext)?-wght-\w+\.woff2/;

/** Returns the `@font-face` rules of one of Inter's stylesheets, with the fonts inline. */
export function createFontFaces(stylesheetName: string): string {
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
