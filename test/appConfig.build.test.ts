// Generates the native projects, which needs no Android or Apple SDK, and inspects them.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { REPOSITORY_ROOT, runExpo } from './support/runExpo';

const { getMainApplicationOrThrow, getMainApplicationMetaDataValue, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'plugins',
  'src/records',
];
const INTERNET = 'android.permission.INTERNET';

let projectRoot: string;

function readProjectFile(relativePath: string): string {
  return fs.readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

function getManifestPath(sourceSet: string): string {
  return path.join(projectRoot, 'android/app/src', sourceSet, 'AndroidManifest.xml');
}

async function readPermissions(manifestPath: string) {
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  const elements = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  return elements.map(({ $ }) => ({
    name: $['android:name'],
    isRemoved: $['tools:node'] === 'remove',
  }));
}

/** Covers every installed package, transitive ones included. */
function listDependencyManifestPaths(): string[] {
  const lockfile = JSON.parse(
    fs.readFileSync(path.join(REPOSITORY_ROOT, 'package-lock.json'), 'utf8'),
  );
  return Object.keys(lockfile.packages)
    .map((packagePath) => path.join(REPOSITORY_ROOT, packagePath, 'android/src/main'))
    .filter((directory) => fs.existsSync(directory))
    .flatMap((directory) => fs.readdirSync(directory).map((name) => path.join(directory, name)))
    .filter((filePath) => /AndroidManifest\w*\.xml$/.test(filePath))
    .filter((filePath) => fs.readFileSync(filePath, 'utf8').includes('<uses-permission'));
}

beforeAll(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', projectRoot, '--no-install']);
}, 300_000);

afterAll(() => fs.rmSync(projectRoot, { recursive: true }));

describe('Android', () => {
  test('a release keeps only the permissions of haptics and the app lock', async () => {
    const appPermissions = await readPermissions(getManifestPath('main'));
    const dependencyPermissions = (
      await Promise.all(listDependencyManifestPaths().map(readPermissions))
    ).flat();
    const removedNames = appPermissions
      .filter(({ isRemoved }) => isRemoved)
      .map(({ name }) => name);

    const keptNames = [...appPermissions, ...dependencyPermissions]
      .map(({ name }) => name)
      .filter((name) => !removedNames.includes(name));

    expect(dependencyPermissions).toContainEqual({ name: INTERNET, isRemoved: false });
    expect(new Set(keptNames)).toEqual(
      new Set([
        'android.permission.VIBRATE',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        // Without it, expo-screen-capture crashes the app at launch on Android 14 and later.
        'android.permission.DETECT_SCREEN_CAPTURE',
      ]),
    );
  });

  test('only the debug build types request INTERNET', async () => {
    const onlineSourceSets = [];
    for (const sourceSet of fs.readdirSync(path.join(projectRoot, 'android/app/src'))) {
      const permissions = await readPermissions(getManifestPath(sourceSet));
      if (permissions.some(({ name, isRemoved }) => name === INTERNET && !isRemoved))
        onlineSourceSets.push(sourceSet);
    }

    expect(onlineSourceSets).toEqual(['debug', 'debugOptimized']);
  });

  test('cloud backup is off', async () => {
    const manifest = await readAndroidManifestAsync(getManifestPath('main'));

    expect(getMainApplicationOrThrow(manifest).$['android:allowBackup']).toBe('false');
  });

  test.each([
    ['android.webkit.WebView.MetricsOptOut', 'true'],
    ['android.webkit.WebView.EnableSafeBrowsing', 'false'],
    ['expo.modules.updates.ENABLED', 'false'],
  ])('%s is %s', async (name, expected) => {
    const manifest = await readAndroidManifestAsync(getManifestPath('main'));

    expect(getMainApplicationMetaDataValue(manifest, name)).toBe(expected);
  });

  test('every Expo module with an Android patch is built from its source', () => {
    const patchDirectory = path.join(REPOSITORY_ROOT, 'patches');
    const patchedNames = fs
      .readdirSync(patchDirectory)
      .map((name) => fs.readFileSync(path.join(patchDirectory, name), 'utf8'))
      .flatMap((patch) => /node_modules\/(expo[\w-]*)\/android\//.exec(patch)?.[1] ?? []);

    const { buildFromSource } = JSON.parse(readProjectFile('package.json')).expo.autolinking
      .android;

    expect(buildFromSource).toEqual(patchedNames);
  });

  test('the AsyncStorage limit is raised', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=16384$/m,
    );
  });
});

describe('iOS', () => {
  test('Info.plist describes only the protected APIs that the app links', () => {
    expect(
      readProjectFile('ios/Deckle/Info.plist')
        .match(/NS\w+UsageDescription/g)
        ?.sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each([
    'NSPhotoLibraryUsageDescription = "Deckle wandelt die Fotos',
    'NSFaceIDUsageDescription = "Face ID entsperrt',
  ])('the German permission texts have %s', (expectedText) => {
    expect(readProjectFile('ios/Deckle/Supporting/de.lproj/InfoPlist.strings')).toContain(
      expectedText,
    );
  });

  test('Info.plist neither backs up AsyncStorage nor exposes Documents', () => {
    expect(readProjectFile('ios/Deckle/Info.plist')).not.toMatch(
      /RCTAsyncStorageExcludeFromBackup|UIFileSharingEnabled/,
    );
  });

  test('the app has no entitlement, such as iCloud', () => {
    expect(readProjectFile('ios/Deckle/Deckle.entitlements')).not.toContain('<key>');
  });

  test('the scene life cycle is on', () => {
    expect(readProjectFile('ios/Deckle/Info.plist')).toContain('UIApplicationSceneManifest');
  });

  test('the image picker is built from its patched source', () => {
    expect(JSON.parse(readProjectFile('ios/Podfile.properties.json'))).toMatchObject({
      EXPO_USE_PRECOMPILED_MODULES: 'false',
    });
    expect(readProjectFile('node_modules/expo-image-picker/ios/MediaHandler.swift')).not.toContain(
      'itemProvider.canLoadObject(ofClass: PHLivePhoto.self)',
    );
  });
});
