import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withDangerousMod } from 'expo/config-plugins';

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/** `blockedPermissions` removes INTERNET from every build type, but debug builds must reach Metro. */
export default function withDebugInternet(config: ExpoConfig): ExpoConfig {
  // Expo has a typed mod only for the main manifest.
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(sourceDirectory, buildType, 'AndroidManifest.xml');
        const manifest = await readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);
}
