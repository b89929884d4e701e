import type { Renderer } from '../../src/pdf/renderer';
import type { PdfInput, ToolContext } from '../../src/pdf/toolContext';
import { createMemorySink, createMemorySource } from '../../src/utils/byteStreams';

interface RunOptions {
  /** Only the methods that the tool calls are needed. */
  renderer?: Partial<Renderer>;
}

interface ToolResult {
  outputs: Uint8Array[];
  /** The first output. */
  output: Uint8Array;
  progress: number[];
}

export function createPdfInput(bytes: Uint8Array, overrides: Partial<PdfInput> = {}): PdfInput {
  return { name: 'input.pdf', source: createMemorySource(bytes), ...overrides };
}

/** Runs a tool with its outputs in memory. */
export async function runTool(
  run: (context: ToolContext) => Promise<unknown>,
  { renderer = {} }: RunOptions = {},
): Promise<ToolResult> {
  const sinks: ReturnType<typeof createMemorySink>[] = [];
  const progress: number[] = [];
  await run({
    renderer: renderer as Renderer,
    recognizeImage: () => Promise.reject(new Error('recognition needs the hidden WebView')),
    reportProgress: (fraction) => progress.push(fraction),
    createOutput: async () => {
      const sink = createMemorySink();
      sinks.push(sink);
      return sink;
    },
    reopenOutput: () => sinks.at(-1)!.reopen(),
  });
  const outputs = sinks.map((sink) => sink.getBytes());
  return { outputs, output: outputs[0] ?? new Uint8Array(0), progress };
}
