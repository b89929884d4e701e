// The native halves of expo-local-authentication and expo-screen-capture.
import { setImmediate } from 'node:timers/promises';

import { IS_IOS } from './fakePhone';

const INITIAL_STATE = {
  hasPasscode: true,
  /** What the prompt ends with. Undefined means that the owner was recognised. */
  promptError: undefined as string | undefined,
  /** By Android's FLAG_SECURE, or by a full blur on iOS. */
  isHiddenInSwitcher: false,
};

export const fakeScreenLock = { ...INITIAL_STATE };

export function resetFakeScreenLock(): void {
  Object.assign(fakeScreenLock, INITIAL_STATE);
}

async function setHiddenInSwitcher(isHidden: boolean): Promise<void> {
  fakeScreenLock.isHiddenInSwitcher = isHidden;
}

export const localAuthenticationModule = {
  authenticateAsync: jest.fn(async (_options: object) => {
    await setImmediate();
    const noPasscodeError = IS_IOS ? 'passcode_not_set' : 'not_enrolled';
    const error = fakeScreenLock.hasPasscode ? fakeScreenLock.promptError : noPasscodeError;
    return { success: error === undefined, error };
  }),
  ...(!IS_IOS && { cancelAuthenticate: async () => {} }),
};

export const screenCaptureModule = IS_IOS
  ? {
      enableAppSwitcherProtection: (intensity: number) => setHiddenInSwitcher(intensity === 1),
      disableAppSwitcherProtection: () => setHiddenInSwitcher(false),
    }
  : {
      preventScreenCapture: () => setHiddenInSwitcher(true),
      allowScreenCapture: () => setHiddenInSwitcher(false),
    };
