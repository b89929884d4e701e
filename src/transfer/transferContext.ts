import type { Device } from '../device/device';
import type { Storage } from '../storage/storage';
import type { ProgressContext } from '../utils/progress';
import type { TimeSlicer } from '../utils/TimeSlicer';

export interface TransferContext extends ProgressContext {
  /** Carries the AbortSignal. */
  slicer: TimeSlicer;
  storage: Storage;
  device: Pick<Device, 'createId' | 'fileSystem'>;
}

/** Reports progress after a unit of work, and yields to the UI if the time slice has expired. */
export async function advanceProgress(context: TransferContext, fraction: number): Promise<void> {
  context.reportProgress(fraction);
  if (context.slicer.isSliceExpired()) await context.slicer.yieldToEventLoop();
}
