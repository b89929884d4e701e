// Import this first. It fakes the native code behind the adapters, whose libraries then run as they
// ship. Gestures, animation and safe areas use the mocks that their own packages provide.
import 'react-native-gesture-handler/jestSetup';

import { randomUUID } from 'node:crypto';

import { NativeModules } from 'react-native';

import { asyncStorageModule } from './asyncStorageModule';
import { blobUtilModule, multipleSharingModule, sharingModule } from './externalAppModules';
import { fakePhone } from './fakePhone';
import { fileSystemModule, legacyFileSystemModule } from './fileSystemModule';
import { imageManipulatorModule } from './imageManipulatorModule';
import { localizationModule } from './localizationModule';
import { NativePdfView } from './NativePdfView';
import { NativeWebView } from './NativeWebView';
import { documentPickerModule, imagePickerModule } from './pickerModules';
import { printModule } from './printModule';
import {
  localAuthenticationModule,
  resetFakeScreenLock,
  screenCaptureModule,
} from './screenLockModules';
import { closeBrowser } from './systemBrowser';

// The preset replaces this module with empty functions.
jest.mock('expo-file-system/legacy', () => jest.requireActual('expo-file-system/legacy'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  // The library's own mock lacks this hook.
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A view command calls the method of the same name on the fake view.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: (view: Record<string, Function>, command: string, args: unknown[]) =>
    view[command]?.(...args),
}));

/** Makes `registry[method](name)` return `fakes[name]`, and the preset's mock for other names. */
function registerFakes(
  registry: Record<string, any>,
  method: string,
  fakes: Record<string, unknown>,
): void {
  const getPresetMock = registry[method];
  registry[method] = (name: string, ...args: unknown[]) =>
    fakes[name] ?? getPresetMock(name, ...args);
}

registerFakes(jest.requireMock('expo-modules-core'), 'requireNativeModule', {
  ExpoAsset: { downloadAsync: async (fileUri: string) => fileUri },
  ExpoCrypto: { randomUUID },
  ExpoDocumentPicker: documentPickerModule,
  ExpoImageManipulator: imageManipulatorModule,
  ExpoLocalization: localizationModule,
  ExponentImagePicker: imagePickerModule,
  ExpoLocalAuthentication: localAuthenticationModule,
  ExpoScreenCapture: screenCaptureModule,
  ExpoPrint: printModule,
  ExpoSharing: sharingModule,
  FileSystem: fileSystemModule,
});
registerFakes(jest.requireMock('expo-modules-core'), 'requireOptionalNativeModule', {
  ExponentFileSystem: legacyFileSystemModule,
});
registerFakes(
  jest.requireMock('react-native/Libraries/NativeComponent/NativeComponentRegistry'),
  'get',
  {
    RNCWebView: NativeWebView,
    RNPDFPdfView: NativePdfView,
  },
);
Object.assign(NativeModules, {
  ReactNativeBlobUtil: blobUtilModule,
  RNCAsyncStorage: asyncStorageModule,
  RNShare: multipleSharingModule,
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
});

beforeEach(() => {
  jest.clearAllMocks();
  fakePhone.installApp();
  resetFakeScreenLock();
});
afterEach(() => fakePhone.uninstallApp());
afterAll(closeBrowser);
