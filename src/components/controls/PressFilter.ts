import { ObservableState } from '../../utils/ObservableState';

export interface Point {
  x: number;
  y: number;
}

// Android and iOS take taps up to about 350 ms apart as a double tap. A slow one needs more.
export const DOUBLE_TAP_TIMEOUT_MS = 500;
/** How far the second tap may stray. It is less than the distance between two targets' centres. */
export const DOUBLE_TAP_SLOP = 32;

function isWithinSlop(first: Point, second: Point): boolean {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < DOUBLE_TAP_SLOP;
}

/** Decides, for all controls at once, which presses are second taps. */
export class PressFilter {
  private readonly store = new ObservableState<{ blockedPoint?: Point }>({});
  private isRenderPending = false;
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  /**
   * Returns false for a press at the blocked point, and for one that arrives before the render
   * that follows the last press, as taps do that were queued while the JavaScript thread was busy.
   */
  acceptPress(point: Point | undefined): boolean {
    const { blockedPoint } = this.getState();
    if (this.isRenderPending) return false;
    if (point && blockedPoint && isWithinSlop(point, blockedPoint)) return false;
    this.isRenderPending = true;
    this.store.updateState({ blockedPoint: point });
    return true;
  }

  markRendered(): void {
    this.isRenderPending = false;
  }

  clearBlockedPoint(): void {
    this.store.updateState({ blockedPoint: undefined });
  }
}
