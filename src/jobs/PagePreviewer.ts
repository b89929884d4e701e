import type { PageThumbnail } from '../pdf/renderer';
import type { ToolId } from '../records/records';
import { createMemorySink, type ByteSource } from '../utils/byteStreams';
import { throwIfCancelled } from '../utils/TimeSlicer';
import {
  bindOperationOptions,
  type OperationOptions,
  type RunOperation,
} from '../webview/engine/engine';
import { renderFirstPage } from './InputImages';
import type { InputServices, JobInput } from './jobInput';
import { openInput } from './openInput';
import type { OpenedInput, ToolOptions } from './toolDefinition';
import { TOOLS } from './tools';

interface Extraction {
  pageIndex: number;
  controller: AbortController;
  pageInput: Promise<OpenedInput>;
}

/** Shows a tool's result by running it on one page, which is extracted once into memory. */
export class PagePreviewer {
  private readonly input: JobInput;
  private readonly services: InputServices;
  private extraction: Extraction | undefined;

  constructor(input: JobInput, services: InputServices) {
    this.input = input;
    this.services = services;
  }

  /** `options` must be valid for a document that has only the page at `pageIndex`. */
  async renderPreview<Id extends ToolId>(
    request: { toolId: Id; options: ToolOptions[Id]; pageIndex: number; maxEdgePixels: number },
    signal: AbortSignal,
  ): Promise<PageThumbnail> {
    const pageInput = await this.getPageInput(request.pageIndex);
    throwIfCancelled(signal);
    // Without `signal`: one page takes less time than the restart of a cancelled worker.
    const source = await this.runInMemory(undefined, (...engineArguments) =>
      TOOLS[request.toolId].run([pageInput], request.options, ...engineArguments),
    );
    return renderFirstPage(this.services.renderer, { source }, request.maxEdgePixels, signal);
  }

  /** Cancels a running extraction and frees the extracted page. */
  releasePage(): void {
    this.extraction?.controller.abort();
    this.extraction = undefined;
  }

  private getPageInput(pageIndex: number): Promise<OpenedInput> {
    if (this.extraction?.pageIndex !== pageIndex) {
      this.releasePage();
      // Not the preview's signal: an extraction outlives the keystroke that cancels a preview.
      const controller = new AbortController();
      const pageInput = this.extractPageInput(pageIndex, controller.signal);
      this.extraction = { pageIndex, controller, pageInput };
    }
    return this.extraction.pageInput;
  }

  private async extractPageInput(pageIndex: number, signal: AbortSignal): Promise<OpenedInput> {
    const input = await openInput(this.input, this.services);
    const source = await this.runInMemory(signal, (runOperation) =>
      runOperation('extractPage', input, { pageIndex }),
    );
    return {
      ...input,
      source,
      previewPageIndex: pageIndex,
      password: undefined,
      encryptionKey: undefined,
    };
  }

  private async runInMemory(
    signal: AbortSignal | undefined,
    run: (runOperation: RunOperation, options: OperationOptions) => Promise<unknown>,
  ): Promise<ByteSource> {
    const sink = createMemorySink();
    const options: OperationOptions = { signal, createOutput: async () => sink };
    await run(bindOperationOptions(this.services.engine, options), options);
    return sink.reopen();
  }
}
