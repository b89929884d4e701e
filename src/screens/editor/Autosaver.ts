const IDLE_DELAY_MS = 800;
// Leaves time for the write itself, so that no change stays unsaved for more than 5 s.
const MAX_DELAY_MS = 4500;

export type SaveStatus =
  | { state: 'saved' }
  | { state: 'pending' }
  /** Lasts until a write succeeds. */
  | { state: 'failed'; error: unknown };

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Decides when to call `write`, which stores the latest data. Writes never overlap. */
export class Autosaver {
  private readonly write: () => Promise<void>;
  private readonly onStatusChange: (status: SaveStatus) => void;
  private status: SaveStatus = { state: 'saved' };
  private hasUnwrittenChanges = false;
  private isInBackground = false;
  private isStopped = false;
  private activeWrite: Promise<void> | null = null;
  private idleTimer: Timer;
  private deadlineTimer: Timer;

  constructor(write: () => Promise<void>, onStatusChange: (status: SaveStatus) => void) {
    this.write = write;
    this.onStatusChange = onStatusChange;
  }

  markChanged(): void {
    if (this.isStopped) return;
    this.hasUnwrittenChanges = true;
    if (this.status.state === 'saved') this.setStatus({ state: 'pending' });
    if (this.isInBackground) {
      void this.saveChanges();
      return;
    }
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => void this.saveChanges(), IDLE_DELAY_MS);
    this.startDeadlineTimer();
  }

  /** Android pauses timers in the background, so changes are then written without delay. */
  setInBackground(isInBackground: boolean): void {
    this.isInBackground = isInBackground;
    if (isInBackground) void this.saveChanges();
  }

  /** Resolves when every change is written, those made meanwhile included, or a write fails. */
  async flushChanges(): Promise<SaveStatus> {
    do {
      await this.saveChanges();
    } while (this.status.state === 'pending' && !this.isStopped);
    return this.status;
  }

  /** Starts no further write, even if there are unwritten changes. */
  stopSaving(): void {
    this.isStopped = true;
    this.clearTimers();
  }

  private async saveChanges(): Promise<void> {
    this.clearTimers();
    while (this.activeWrite) await this.activeWrite;
    if (!this.hasUnwrittenChanges || this.isStopped) return;
    this.activeWrite = this.writeChanges().finally(() => {
      this.activeWrite = null;
    });
    await this.activeWrite;
  }

  private async writeChanges(): Promise<void> {
    this.hasUnwrittenChanges = false;
    try {
      await this.write();
      this.setStatus({ state: this.hasUnwrittenChanges ? 'pending' : 'saved' });
    } catch (error) {
      this.hasUnwrittenChanges = true;
      this.setStatus({ state: 'failed', error });
      if (!this.isStopped) this.startDeadlineTimer();
    }
  }

  private setStatus(status: SaveStatus): void {
    this.status = status;
    this.onStatusChange(status);
  }

  private startDeadlineTimer(): void {
    this.deadlineTimer ??= setTimeout(() => void this.saveChanges(), MAX_DELAY_MS);
  }

  private clearTimers(): void {
    clearTimeout(this.idleTimer);
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;
  }
}
