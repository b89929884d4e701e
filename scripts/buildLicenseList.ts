import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import type { LicenseNotice } from '../src/screens/about/licenseNotice';
import bundledPackages from './bundledPackages.json';
import { writeValueModule } from './generatedModules';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/screens/about/generated/licenseNotices.ts');
const LICENSE_FILE_NAME = /^licen[cs]e/i;
// Meta publishes these under the same MIT notice as React Native, without the file.
const META_PACKAGE_NAME = /^(@react-native\/|metro-runtime$|deprecated-react-native-prop-types$)/;

// No source map shows these: they are inside the WebViews' assets and JSZip's prebuilt file.
const EMBEDDED_PACKAGES = [
  '@expo-google-fonts/arimo',
  '@fontsource-variable/inter',
  'immediate',
  'lie',
  'setimmediate',
];

// What pdf.js and Tesseract bring with them, as name, licence and file.
const EMBEDDED_COMPONENTS = [
  ['Adobe CMaps', 'BSD-3-Clause', 'node_modules/pdfjs-dist/cmaps/LICENSE'],
  ['Foxit fonts', 'BSD-3-Clause', 'node_modules/pdfjs-dist/standard_fonts/LICENSE_FOXIT'],
  ['PDFium JBIG2 decoder', 'BSD-3-Clause', 'node_modules/pdfjs-dist/wasm/LICENSE_JBIG2'],
  ['OpenJPEG', 'BSD-2-Clause', 'node_modules/pdfjs-dist/wasm/LICENSE_OPENJPEG'],
  ['OpenJPEG bindings', 'BSD-2-Clause', 'node_modules/pdfjs-dist/wasm/LICENSE_PDFJS_OPENJPEG'],
  ['PDFium JBIG2 bindings', 'Apache-2.0', 'node_modules/pdfjs-dist/wasm/LICENSE_PDFJS_JBIG2'],
  ['core-js', 'MIT', 'node_modules/core-js-compat/LICENSE'],
  ['Tesseract language data', 'Apache-2.0', 'node_modules/tesseract.js-core/LICENSE'],
  ['GIFLIB', 'MIT', 'scripts/licenses/giflib.txt'],
  ['Leptonica', 'BSD-2-Clause', 'scripts/licenses/leptonica.txt'],
  ['libjpeg', 'IJG', 'scripts/licenses/libjpeg.txt'],
  ['LibTIFF', 'libtiff', 'scripts/licenses/libtiff.txt'],
  ['libwebp', 'BSD-3-Clause', 'scripts/licenses/libwebp.txt'],
  ['OpenLibm', 'MIT AND BSD-2-Clause AND ISC', 'scripts/licenses/openlibm.txt'],
] as const;

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

/** Removes comment markers, rules and hard line wraps, which would not fit a phone's width. */
function readLicenseText(relativePath: string): string {
  return readProjectFile(relativePath)
    .replace(/^(\/\/| ?\/?\*\/?(?= |$)|%%Copyright:)/gm, '')
    .replace(/[-=]{10,}/g, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function listLicensePaths(name: string, directory: string): string[] {
  if (META_PACKAGE_NAME.test(name)) return ['node_modules/react-native/LICENSE'];
  const fileNames = readdirSync(path.join(ROOT_DIRECTORY, directory)).filter((fileName) =>
    LICENSE_FILE_NAME.test(fileName),
  );
  if (fileNames.length === 0) throw new Error(`${directory} contains no licence file`);
  return fileNames.map((fileName) => `${directory}/${fileName}`);
}

function createPackageNotice(name: string, installedDirectories: string[]): LicenseNotice {
  const directory = installedDirectories.find((entry) => entry.endsWith(`node_modules/${name}`));
  if (!directory) throw new Error(`${name} is not installed; remove it from bundledPackages.json`);
  return {
    name,
    license: JSON.parse(readProjectFile(`${directory}/package.json`)).license,
    text: listLicensePaths(name, directory).map(readLicenseText).join('\n\n'),
  };
}

/** `listBundledPackages.ts` keeps `bundledPackages.json` up to date. */
export async function buildLicenseList(): Promise<void> {
  // Shortest first, so that a hoisted copy is preferred over a nested one.
  const installedDirectories = Object.keys(
    JSON.parse(readProjectFile('package-lock.json')).packages,
  ).sort((first, second) => first.length - second.length);
  const names = new Set([...Object.keys(dependencies), ...bundledPackages, ...EMBEDDED_PACKAGES]);
  const notices: LicenseNotice[] = [
    ...[...names].map((name) => createPackageNotice(name, installedDirectories)),
    ...EMBEDDED_COMPONENTS.map(([name, license, filePath]) => ({
      name,
      license,
      text: readLicenseText(filePath),
    })),
  ];
  const collator = new Intl.Collator('en', { ignorePunctuation: true });
  notices.sort((first, second) => collator.compare(first.name, second.name));
  await writeValueModule(OUTPUT_PATH, "import('../licenseNotice').LicenseNotice[]", notices);
}
