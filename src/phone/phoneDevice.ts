import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useLocales } from 'expo-localization';
import { AccessibilityInfo, BackHandler } from 'react-native';

import type { Device } from '../device/device';
import { openPhoneAssetPack } from './openPhoneAssetPack';
import { PhoneEditorHost } from './PhoneEditorHost';
import { PhoneWebViewHost } from './PhoneWebViewHost';
import { phoneExternalApps } from './phoneExternalApps';
import { phoneFileSystem } from './phoneFileSystem';
import { phoneImageConverter } from './phoneImageConverter';
import { PhonePdfView } from './PhonePdfView';
import { phonePickers } from './phonePickers';
import { phonePrinter } from './phonePrinter';
import { phoneDialogTracker, phoneScreenLock } from './phoneScreenLock';
import { PhoneSystemAppearance } from './PhoneSystemAppearance';

function playHaptic(): void {
  // A phone without a vibrator must not fail the action that the tap accompanies.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

/** Android changes the language without restarting the app. */
function useLocaleTags(): string[] {
  return useLocales().map((locale) => locale.languageTag);
}

function interceptBackAction(handler: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}

export const phoneDevice: Device = {
  fileSystem: phoneFileSystem,
  ...phoneDialogTracker.wrapServices({
    pickers: phonePickers,
    externalApps: phoneExternalApps,
    printer: phonePrinter,
  }),
  screenLock: phoneScreenLock,
  imageConverter: phoneImageConverter,
  openAssetPack: openPhoneAssetPack,
  playHaptic,
  createId: randomUUID,
  useLocaleTags,
  interceptBackAction,
  focusForScreenReader: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  SystemAppearance: PhoneSystemAppearance,
  PdfView: PhonePdfView,
  EditorHost: PhoneEditorHost,
  WebViewHost: PhoneWebViewHost,
};
