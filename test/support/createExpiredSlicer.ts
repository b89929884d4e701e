import { TimeSlicer } from '../../src/utils/TimeSlicer';

/** Returns a slicer that makes its user yield at every opportunity. */
export function createExpiredSlicer(signal?: AbortSignal): TimeSlicer {
  return Object.assign(new TimeSlicer(signal), { isSliceExpired: () => true });
}
