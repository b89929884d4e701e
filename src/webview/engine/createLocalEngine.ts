import type { Renderer } from '../../pdf/renderer';
import type { ToolContext } from '../../pdf/toolContext';
import { withRangeCopy, type ReopenableSink } from '../../utils/byteStreams';
import { requireValue } from '../../utils/requireValue';
import { throttleProgress } from '../../utils/throttleProgress';
import { throwIfCancelled } from '../../utils/TimeSlicer';
import type { Engine } from './engine';

/** Runs the operations on the caller's thread. */
export function createLocalEngine(renderer: Renderer): Engine {
  return {
    async runOperation(name, args, { signal, onProgress, createOutput } = {}): Promise<never> {
      const operations = await import('../../pdf/operations');
      const reportProgress = throttleProgress((fraction) => onProgress?.(fraction));
      let output: ReopenableSink | undefined;
      const context: ToolContext = {
        renderer,
        reportProgress(fraction) {
          throwIfCancelled(signal);
          reportProgress(fraction);
        },
        async createOutput(description = {}) {
          output = await requireValue(createOutput, 'createOutput')(description);
          return withRangeCopy(output);
        },
        reopenOutput: () => requireValue(output, 'output').reopen(),
      };
      return (operations[name] as (...args: unknown[]) => Promise<never>)(...args, context);
    },
  };
}
