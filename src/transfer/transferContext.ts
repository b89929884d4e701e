import type { Device } from '../device/device';
import type { FolderLabels } from '../storage/findFolderNameError';
import type { Storage } from '../storage/storage';
import type { ProgressContext } from '../utils/progress';
import type { TimeSlicer } from '../utils/TimeSlicer';
import type { Engine } from '../webview/engine/engine';

export interface SlicedContext extends ProgressContext {
  slicer: TimeSlicer;
}

export interface TransferContext extends SlicedContext {
  storage: Storage;
  device: Pick<Device, 'createId' | 'fileSystem'>;
  engine: Engine;
  folderLabels: FolderLabels;
}

/** Reports progress after a unit of work, and yields to the UI if the time slice has expired. */
export async function advanceProgress(context: SlicedContext, fraction: number): Promise<void> {
  context.reportProgress(fraction);
  if (context.slicer.isSliceExpired()) await context.slicer.yieldToEventLoop();
}

/** Returns a function that advances the progress by a finished share of `totalWeight`. */
export function createProgressMeter(
  context: SlicedContext,
  totalWeight: number,
): (weight: number) => Promise<void> {
  let finishedWeight = 0;
  return (weight) => {
    finishedWeight += weight;
    return advanceProgress(
      context,
      finishedWeight < totalWeight ? finishedWeight / totalWeight : 1,
    );
  };
}
