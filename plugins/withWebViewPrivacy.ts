import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const WEBVIEW_META_DATA = {
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

/** Android's WebView reaches Google through Play services, even without the INTERNET permission. */
export default function withWebViewPrivacy(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    for (const [name, value] of Object.entries(WEBVIEW_META_DATA)) {
      addMetaDataItemToMainApplication(application, name, value);
    }
    return modConfig;
  });
}
