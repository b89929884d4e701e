import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runExpo } from './support/runExpo';

const APP_SOURCE = /^\/(index\.ts$|package\.json$|src\/|assets\/)/;
const BROWSER_PACKAGE = /\/node_modules\/(react-native-web|react-dom|idb-keyval)\//;

let outputDirectory: string;

/** Returns the path of every module in the bundle, relative to the repository root. */
function listBundledPaths(platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = fs.readdirSync(directory).find((name) => name.endsWith('.js.map'))!;
  return JSON.parse(fs.readFileSync(path.join(directory, sourceMapName), 'utf8')).sources;
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-bundle-'));
  // Bytecode and minification take most of the time and do not change which modules are bundled.
  runExpo([
    'export',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
}, 900_000);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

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

  test("holds none of the browser preview's packages", () => {
    expect(listBundledPaths(platform).filter((source) => BROWSER_PACKAGE.test(source))).toEqual([]);
  });
});
