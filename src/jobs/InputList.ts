import type { Device } from '../device/device';
import { PdfError } from '../pdf/PdfError';
import { attemptCleanup } from '../storage/attemptCleanup';
import type { FileReference } from '../storage/createFileReference';
import { MIME_TYPES, type ToolId } from '../records/records';
import { ObservableState } from '../utils/ObservableState';
import { throwIfCancelled } from '../utils/TimeSlicer';
import { InputImages } from './InputImages';
import { findLimitError, needsPasswordPrompt } from './inputRules';
import { inspectInput } from './inspectInput';
import type { InputServices, JobInput } from './jobInput';
import { TOOLS } from './tools';

export interface ListedInput extends JobInput {
  /** Unique, even if the same file is listed twice. */
  id: string;
  images: InputImages;
  /** Its password prompt was dismissed. No job starts until `unlockInput` has succeeded. */
  awaitsPassword: boolean;
  /** It proved unreadable after it was listed. No job starts until it is removed. */
  isDamaged?: boolean;
}

export interface InputRejection {
  fileName: string;
  error: unknown;
}

interface PasswordRequest {
  fileName: string;
  /** Rejects with `PdfError('incorrectPassword')`, and may then be called again. */
  submitPassword(password: string): Promise<void>;
  /** Leaves the file locked. */
  dismiss(): void;
}

export interface InputListState {
  inputs: ListedInput[];
  /** Files are being picked or inspected. */
  isLoading: boolean;
  /** The files of the latest batch that could not be added. */
  rejections: InputRejection[];
  passwordRequest?: PasswordRequest;
}

type ListServices = InputServices & Pick<Device, 'pickers' | 'createId'>;

/** The observable inputs of a job. It owns the pickers' copies, and deletes them once unlisted. */
export class InputList {
  private readonly toolId: ToolId;
  private readonly services: ListServices;
  private readonly ownedUris = new Set<string>();
  private readonly restorableInputs = new Set<ListedInput>();
  private batchController: AbortController | undefined;
  private readonly store = new ObservableState<InputListState>({
    inputs: [],
    isLoading: false,
    rejections: [],
  });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  constructor(toolId: ToolId, services: ListServices) {
    this.toolId = toolId;
    this.services = services;
  }

  /** Rejects only if the picker fails. */
  pickFiles(): Promise<void> {
    const { kind, maxCount } = TOOLS[this.toolId].inputs;
    const { pickers } = this.services;
    return this.loadBatch(async () => {
      const files = await (kind === 'image'
        ? pickers.pickPhotos(maxCount - this.getState().inputs.length)
        : pickers.pickDocuments({ mimeTypes: [MIME_TYPES.pdf], multiple: maxCount > 1 }));
      for (const { uri } of files) this.ownedUris.add(uri);
      return files;
    });
  }

  /** Adds files that belong to someone else, and are never deleted. */
  addFiles(files: readonly FileReference[]): Promise<void> {
    return this.loadBatch(async () => files);
  }

  /** Asks again for the password of an input that awaits it. */
  unlockInput(lockedInput: ListedInput): Promise<void> {
    return this.runLoading(async (signal) => {
      const input = await this.requestPassword(lockedInput, signal);
      if (input === lockedInput || signal.aborted) return;
      const inputs = this.getState().inputs.map((listed) =>
        listed.id === lockedInput.id ? this.createListedInput(input) : listed,
      );
      this.store.updateState({ inputs });
    });
  }

  markDamaged({ id }: ListedInput): void {
    const inputs = this.getState().inputs.map((input) =>
      input.id === id ? { ...input, isDamaged: true } : input,
    );
    this.store.updateState({ inputs });
  }

  moveInput(fromIndex: number, toIndex: number): void {
    const inputs = [...this.getState().inputs];
    inputs.splice(toIndex, 0, ...inputs.splice(fromIndex, 1));
    this.store.updateState({ inputs });
  }

  /** Keeps the picker's copy until `clear`, and returns a function that lists the input again. */
  unlistInput(input: ListedInput): () => void {
    const index = this.getState().inputs.findIndex(({ id }) => id === input.id);
    this.store.updateState({
      inputs: this.getState().inputs.filter(({ id }) => id !== input.id),
      rejections: [],
    });
    input.images.close();
    this.restorableInputs.add(input);
    return () => {
      if (!this.restorableInputs.delete(input)) return;
      const inputs = [...this.getState().inputs];
      inputs.splice(index, 0, input);
      this.store.updateState({ inputs });
    };
  }

  async removeInput(input: ListedInput): Promise<void> {
    this.unlistInput(input);
    this.restorableInputs.delete(input);
    await this.deleteUnlistedCopies([input]);
  }

  /** Cancels the batch that is loading, and removes every input. */
  async clear(): Promise<void> {
    const { inputs, passwordRequest } = this.getState();
    this.batchController?.abort();
    passwordRequest?.dismiss();
    this.store.updateState({ inputs: [], isLoading: false, rejections: [] });
    for (const { images } of inputs) images.close();
    const files = [...inputs, ...this.restorableInputs];
    this.restorableInputs.clear();
    await this.deleteUnlistedCopies(files);
  }

  private loadBatch(getFiles: () => Promise<readonly FileReference[]>): Promise<void> {
    return this.runLoading(async (signal) => {
      const files = await getFiles();
      if (files.length > 0) await this.inspectBatch(files, signal);
      await this.deleteUnlistedCopies(files);
    });
  }

  private async runLoading(load: (signal: AbortSignal) => Promise<void>): Promise<void> {
    if (this.getState().isLoading) return;
    this.batchController = new AbortController();
    const { signal } = this.batchController;
    this.store.updateState({ isLoading: true });
    try {
      await load(signal);
    } finally {
      if (!signal.aborted) this.store.updateState({ isLoading: false });
    }
  }

  private async inspectBatch(files: readonly FileReference[], signal: AbortSignal): Promise<void> {
    const addedInputs: ListedInput[] = [];
    const rejections: InputRejection[] = [];
    for (const file of files) {
      try {
        const limitError = findLimitError(this.toolId, [
          ...this.getState().inputs,
          ...addedInputs,
          file,
        ]);
        if (limitError) throw limitError;
        addedInputs.push(this.createListedInput(await this.inspectFile(file, signal)));
      } catch (error) {
        rejections.push({ fileName: file.name, error });
      }
      if (signal.aborted) return;
    }
    this.store.updateState({ inputs: [...this.getState().inputs, ...addedInputs], rejections });
  }

  private createListedInput(input: JobInput): ListedInput {
    return {
      ...input,
      id: this.services.createId(),
      images: new InputImages(input, this.services),
      awaitsPassword: needsPasswordPrompt(this.toolId, input),
    };
  }

  private async inspectFile(file: FileReference, signal: AbortSignal): Promise<JobInput> {
    const input = await inspectInput(this.toolId, file, this.services, signal);
    throwIfCancelled(signal);
    return needsPasswordPrompt(this.toolId, input) ? this.requestPassword(input, signal) : input;
  }

  /** Resolves with `lockedInput` itself if the user dismisses the prompt. */
  private async requestPassword(lockedInput: JobInput, signal: AbortSignal): Promise<JobInput> {
    const { toolId, services } = this;
    const input = await new Promise<JobInput>((resolve) => {
      async function submitPassword(password: string): Promise<void> {
        // The first inspection has already tried the empty password.
        if (password === '') throw new PdfError('passwordRequired');
        resolve(await inspectInput(toolId, { ...lockedInput, password }, services, signal));
      }
      const dismiss = (): void => resolve(lockedInput);
      this.store.updateState({
        passwordRequest: { fileName: lockedInput.name, submitPassword, dismiss },
      });
    });
    this.store.updateState({ passwordRequest: undefined });
    return input;
  }

  private async deleteUnlistedCopies(files: readonly FileReference[]): Promise<void> {
    const listedUris = new Set(this.getState().inputs.map(({ uri }) => uri));
    for (const { uri } of files) {
      if (listedUris.has(uri) || !this.ownedUris.delete(uri)) continue;
      await attemptCleanup(this.services.fileSystem.deleteEntry(uri));
    }
  }
}
