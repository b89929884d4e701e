// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { LANGUAGE_CODES, type LanguageCode } from './src/records/records';

const APPLICATION_ID = 'app.deckle.mobile';
const BRAND_COLOR = '#2563eb';

// Declared by the template or a dependency, and never used. docs/privacy.md lists the rest.
const BLOCKED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

// iOS shows these texts in its own permission dialogs, so they cannot come from i18next.
const PHOTO_PERMISSION_TEXTS: Record<LanguageCode, string> = {
  en: 'Deckle turns the photos that you choose into a PDF, on this device.',
  de: 'Deckle wandelt die Fotos, die du auswählst, auf diesem Gerät in eine PDF um.',
  es: 'Deckle convierte las fotos que eliges en un PDF, en este dispositivo.',
  fr: 'Deckle convertit en PDF les photos que vous choisissez, sur cet appareil.',
  it: 'Deckle converte in PDF le foto che scegli, su questo dispositivo.',
  nl: 'Deckle zet de foto’s die je kiest op dit apparaat om in een pdf.',
  pl: 'Deckle zamienia wybrane przez Ciebie zdjęcia na plik PDF na tym urządzeniu.',
  pt: 'O Deckle converte as fotos que você escolhe em um PDF, neste dispositivo.',
};

const FACE_ID_PERMISSION_TEXTS: Record<LanguageCode, string> = {
  en: 'Face ID unlocks Deckle when the app lock is on.',
  de: 'Face ID entsperrt Deckle, wenn die App-Sperre eingeschaltet ist.',
  es: 'Face ID desbloquea Deckle cuando el bloqueo de la app está activado.',
  fr: 'Face ID déverrouille Deckle lorsque le verrouillage de l’app est activé.',
  it: 'Face ID sblocca Deckle quando il blocco app è attivo.',
  nl: 'Face ID ontgrendelt Deckle als de appvergrendeling aanstaat.',
  pl: 'Face ID odblokowuje Deckle, gdy blokada aplikacji jest włączona.',
  pt: 'O Face ID desbloqueia o Deckle quando o bloqueio do app está ativado.',
};

// The image picker links the camera's API, so the App Store asks for this text. It is never shown.
const CAMERA_PERMISSION_TEXT =
  'Deckle makes PDFs from photos, on this device. It takes no pictures itself.';

const config: ExpoConfig = {
  name: 'Deckle',
  slug: 'deckle',
  version,
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
  },
  locales: Object.fromEntries(
    LANGUAGE_CODES.map((code) => [
      code,
      {
        ios: {
          NSPhotoLibraryUsageDescription: PHOTO_PERMISSION_TEXTS[code],
          NSFaceIDUsageDescription: FACE_ID_PERMISSION_TEXTS[code],
        },
      },
    ]),
  ),
  plugins: [
    './plugins/withAsyncStorageSize.ts',
    './plugins/withDebugInternet.ts',
    './plugins/withWebViewPrivacy.ts',
    [
      'expo-build-properties',
      {
        ios: {
          // Without the scene life cycle, a build made with Xcode 27 exits at launch.
          enableSceneSupport: true,
          // A precompiled Expo module would not contain its fix in patches/.
          usePrecompiledModules: false,
        },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTO_PERMISSION_TEXTS.en,
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION_TEXTS.en }],
    ['expo-localization', { supportedLocales: LANGUAGE_CODES }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
