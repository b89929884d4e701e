import type {
  AuthenticationPrompt,
  AuthenticationResult,
  ScreenLock,
} from '../../device/screenLock';
import { ObservableState } from '../../utils/ObservableState';

export interface AppLockState {
  /** The owner has been confirmed since the launch or the last absence that was too long. */
  isUnlocked: boolean;
  /** The app is in the background or the app switcher. */
  isAway: boolean;
  /** The prompt should open by itself. After a refusal, it waits for the button. */
  isPromptDue: boolean;
  lastResult?: AuthenticationResult;
}

interface Departure {
  wallTime: number;
  monotonicTime: number;
  isForSystemDialog: boolean;
}

// The app cannot see whether the user went on from a picker to the home screen.
const MAX_DIALOG_TIME_MS = 5 * 60_000;

/** The wall clock can be set back, and the monotonic one can stop while the phone sleeps. */
function getAbsenceMs({ wallTime, monotonicTime }: Departure): number {
  const wallMs = Date.now() - wallTime;
  return wallMs < 0 ? Infinity : Math.max(wallMs, performance.now() - monotonicTime);
}

/** Decides when the app locks. It starts locked, which has no effect while the setting is off. */
export class AppLock extends ObservableState<AppLockState> {
  private readonly screenLock: Pick<ScreenLock, 'authenticateOwner' | 'isSystemDialogOpen'>;
  private departure: Departure | undefined;
  private promptCount = 0;

  constructor(screenLock: AppLock['screenLock']) {
    super({ isUnlocked: false, isAway: false, isPromptDue: true });
    this.screenLock = screenLock;
  }

  /** Unlocks if the phone confirms its owner. */
  async authenticateOwner(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
    this.updateState({ isPromptDue: false, lastResult: undefined });
    this.promptCount++;
    const result = await this.screenLock.authenticateOwner(prompt);
    this.promptCount--;
    this.updateState({ lastResult: result, ...(result === 'confirmed' && { isUnlocked: true }) });
    return result;
  }

  /** Also unlocks on a phone that has no screen lock, whose owner could otherwise never get in. */
  async unlockApp(prompt: AuthenticationPrompt): Promise<void> {
    const result = await this.authenticateOwner(prompt);
    if (result === 'noScreenLock') this.updateState({ isUnlocked: true });
  }

  handleAppState(appState: string, delaySeconds: number): void {
    if (appState === 'active') {
      this.handleReturn(delaySeconds * 1000);
    } else if (appState === 'background') {
      this.departure ??= {
        wallTime: Date.now(),
        monotonicTime: performance.now(),
        isForSystemDialog: this.screenLock.isSystemDialogOpen(),
      };
      this.updateState({ isAway: true });
    } else if (this.promptCount === 0) {
      // iOS is inactive in the app switcher, but also under its own prompt.
      this.updateState({ isAway: true });
    }
  }

  private handleReturn(delayMs: number): void {
    const { departure } = this;
    this.departure = undefined;
    const allowedMs = departure?.isForSystemDialog
      ? Math.max(delayMs, MAX_DIALOG_TIME_MS)
      : delayMs;
    if (departure && getAbsenceMs(departure) >= allowedMs) {
      this.updateState({
        isAway: false,
        isUnlocked: false,
        isPromptDue: true,
        lastResult: undefined,
      });
    } else {
      this.updateState({ isAway: false });
    }
  }
}
