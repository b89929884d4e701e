// Inspects the output of `npm run build:phone`.
import fs from 'node:fs';
import path from 'node:path';

const APP_SOURCE = /^\/(index\.ts$|package\.json$|src\/|assets\/)/;
const BROWSER_PACKAGE = /\/node_modules\/(react-native-web|react-dom|idb-keyval)\//;
const ENGINE_PACKAGE = /\/node_modules\/(pdf-lib|pdfjs-dist|age-encryption|tesseract\.js-core)\//;

/** Returns the path of every module in the bundle, relative to the repository root. */
function listBundledPaths(platform: string): string[] {
  const directory = path.join(__dirname, '../dist/_expo/static/js', platform);
  const sourceMapName = fs.readdirSync(directory).find((name) => name.endsWith('.map'))!;
  return JSON.parse(fs.readFileSync(path.join(directory, sourceMapName), 'utf8')).sources;
}

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test("holds the phone's adapters", () => {
    expect(listBundledPaths(platform)).toContain('/src/phone/phoneDevice.ts');
  });

  test('holds nothing from dev/, test/ or other tooling', () => {
    const ownPaths = listBundledPaths(platform).filter(
      (source) => source.startsWith('/') && !source.includes('/node_modules/'),
    );

    expect(ownPaths.filter((source) => !APP_SOURCE.test(source))).toEqual([]);
  });

  test("holds none of the hidden WebView's libraries", () => {
    expect(listBundledPaths(platform).filter((source) => ENGINE_PACKAGE.test(source))).toEqual([]);
  });

  test("holds none of the browser preview's packages", () => {
    expect(listBundledPaths(platform).filter((source) => BROWSER_PACKAGE.test(source))).toEqual([]);
  });
});
