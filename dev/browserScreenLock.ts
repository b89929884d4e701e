import { Fragment } from 'react';

import type { ScreenLock } from '../src/device/screenLock';
import { SystemDialogTracker } from '../src/device/SystemDialogTracker';

export const browserDialogTracker = new SystemDialogTracker();

/** The browser's own question stands in for the phone's prompt, and hiding the tab for leaving. */
export const browserScreenLock: ScreenLock = {
  authenticateOwner: async ({ message }) =>
    confirm(`${message}\n\nOK stands in for the phone's passcode.`) ? 'confirmed' : 'cancelled',
  hideInAppSwitcher: () => () => {},
  isSystemDialogOpen: () => browserDialogTracker.isDialogOpen(),
  TopLayer: Fragment,
};
