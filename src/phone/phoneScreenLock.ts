import {
  authenticateAsync,
  cancelAuthenticate,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Fragment } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { AuthenticationPrompt, AuthenticationResult, ScreenLock } from '../device/screenLock';
import { SystemDialogTracker } from '../device/SystemDialogTracker';
import { logError } from '../utils/errorLog/errorLog';

const IS_IOS = Platform.OS === 'ios';
// On iOS, `not_enrolled` means only that there are no biometrics.
const NO_SCREEN_LOCK_ERROR: LocalAuthenticationError = IS_IOS ? 'passcode_not_set' : 'not_enrolled';
const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'app_cancel',
  'system_cancel',
];
const FULL_BLUR_INTENSITY = 1;

export const phoneDialogTracker = new SystemDialogTracker();

function logFailure(error: unknown): void {
  logError('action', error);
}

async function authenticateOwner({
  message,
  cancelLabel,
}: AuthenticationPrompt): Promise<AuthenticationResult> {
  try {
    // Android refuses every new prompt for as long as an earlier one has not reported back.
    if (!IS_IOS) await cancelAuthenticate();
    const options = { promptMessage: message, cancelLabel, requireConfirmation: false };
    const result = await phoneDialogTracker.trackDialog(authenticateAsync(options));
    if (result.success) return 'confirmed';
    if (result.error === NO_SCREEN_LOCK_ERROR) return 'noScreenLock';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  } catch (error) {
    logFailure(error);
    return 'failed';
  }
}

/** Android has no setting for the switcher alone, so this also blocks screenshots there. */
function hideInAppSwitcher(): () => void {
  if (IS_IOS) {
    enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY).catch(logFailure);
    return () => void disableAppSwitcherProtectionAsync().catch(logFailure);
  }
  preventScreenCaptureAsync().catch(logFailure);
  return () => void allowScreenCaptureAsync().catch(logFailure);
}

export const phoneScreenLock: ScreenLock = {
  authenticateOwner,
  hideInAppSwitcher,
  // iOS shows its dialogs inside the app, so there the background always means that the user left.
  isSystemDialogOpen: () => !IS_IOS && phoneDialogTracker.isDialogOpen(),
  TopLayer: IS_IOS ? FullWindowOverlay : Fragment,
};
