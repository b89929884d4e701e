import { ObservableState } from '../../utils/ObservableState';

export interface Point {
  x: number;
  y: number;
}

/** A keyboard or a screen reader presses the control that has the focus, wherever that is. */
export type PressOrigin = Point | 'focus';

// Android and iOS take taps up to about 350 ms apart as a double tap. A slow one needs more.
export const DOUBLE_TAP_TIMEOUT_MS = 500;
/** How far the second tap may stray. It is less than the distance between two targets' centres. */
export const DOUBLE_TAP_SLOP = 32;

function isWithinSlop(first: Point, second: Point): boolean {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < DOUBLE_TAP_SLOP;
}

function isSameOrigin(first: PressOrigin, second: PressOrigin): boolean {
  return first === 'focus' || second === 'focus' ? first === second : isWithinSlop(first, second);
}

/** Decides, for all controls at once, which presses are second taps. */
export class PressFilter {
  private readonly store = new ObservableState<{ blockedOrigin?: PressOrigin }>({});
  private isRenderPending = false;
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  /**
   * Returns false for a press from the blocked origin, and for one that arrives before the render
   * that follows the last press, as taps do that were queued while the JavaScript thread was busy.
   */
  acceptPress(origin: PressOrigin | undefined): boolean {
    const { blockedOrigin } = this.getState();
    if (this.isRenderPending) return false;
    if (origin && blockedOrigin && isSameOrigin(origin, blockedOrigin)) return false;
    this.isRenderPending = true;
    this.store.updateState({ blockedOrigin: origin });
    return true;
  }

  markRendered(): void {
    this.isRenderPending = false;
  }

  clearBlockedOrigin(): void {
    this.store.updateState({ blockedOrigin: undefined });
  }
}
