// Rewrites bundledPackages.json from the source maps of `npm run build:phone`, the hidden WebView's
// scripts and Expo's autolinking. The dependency tree is no substitute: most of it is build tooling.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { ENGINE_SCRIPT_OPTIONS } from './buildEngineAssets';

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const OUTPUT_PATH = path.join(__dirname, 'bundledPackages.json');
const PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

function listScriptPaths(): string[] {
  const mapNames = readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (name) => name.endsWith('.map'),
  );
  if (mapNames.length === 0) throw new Error(`${BUNDLE_DIRECTORY} contains no source maps`);
  return mapNames.flatMap(
    (name) => JSON.parse(readFileSync(path.join(BUNDLE_DIRECTORY, name), 'utf8')).sources,
  );
}

function listEngineScriptPaths(): string[] {
  const options = { ...ENGINE_SCRIPT_OPTIONS, bundle: true, write: false, metafile: true } as const;
  return Object.keys(buildSync(options).metafile.inputs);
}

function listNativeModulePaths(platform: string): string[] {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'search', '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  return Object.values<{ path: string }>(JSON.parse(output)).map((module) => module.path);
}

const packageNames = [
  ...listScriptPaths(),
  ...listEngineScriptPaths(),
  ...listNativeModulePaths('android'),
  ...listNativeModulePaths('apple'),
].flatMap((sourcePath) => PACKAGE_NAME.exec(sourcePath.replaceAll(path.sep, '/'))?.[1] ?? []);

writeFileSync(OUTPUT_PATH, `${JSON.stringify([...new Set(packageNames)].sort(), null, 2)}\n`);
