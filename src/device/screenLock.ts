import type { ComponentType, ReactNode } from 'react';

/** `noScreenLock` means that the phone has no passcode, and so cannot check anyone. */
export type AuthenticationResult = 'confirmed' | 'cancelled' | 'failed' | 'noScreenLock';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

/** What the app lock needs from the platform. */
export interface ScreenLock {
  /** Asks for the phone's biometrics or its passcode. Never rejects. */
  authenticateOwner(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher until the result is called. */
  hideInAppSwitcher(): () => void;
  /** True if a picker or sheet that the app has opened would explain going to the background. */
  isSystemDialogOpen(): boolean;
  /** Shows its children above everything in the app's window, the system's own sheets included. */
  TopLayer: ComponentType<{ children: ReactNode }>;
}
