import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

// A limit, not an allocation.
const DATABASE_SIZE_MB = 16_384;

/** Raises the limit on Android's AsyncStorage database, which is 6 MB by default. */
export default function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
}
