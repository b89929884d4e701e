import type { AttachmentOptions } from '../pdf/attachments/optionalAttachments';
import type { FillEdits } from '../pdf/fill/fillModel';
import type { ImageQuality } from '../pdf/image/imageQuality';
import type { MarginPositions } from '../pdf/stamp/marginLayout';
import type { PdfInput } from '../pdf/toolContext';
import type { ImageFormatOptions } from '../pdf/tools/convertToImages';
import type { FileKind, LanguageCode, ToolId } from '../records/records';
import type { OperationResult, OperationOptions, RunOperation } from '../webview/engine/engine';
import type { InspectionContext } from './inspectors';
import type { InputFacts, JobInput } from './jobInput';
import type { PhotoOptions } from './photoOptions';
import type { RedactionForm } from './redactionForm';

type NoOptions = Record<never, never>;

/** Each tool's form values. Text fields hold what was typed; `optionRules.ts` interprets it. */
export interface ToolOptions {
  merge: NoOptions;
  split: AttachmentOptions & { page: string };
  rotate: { pages: string; angle: 90 | 180 | 270 };
  removePages: AttachmentOptions & { pages: string };
  watermark: { text: string; opacity: string; size: 'small' | 'medium' | 'large' };
  pageNumbers: { format: 'n' | 'n / total'; start: string; positions?: MarginPositions };
  headerFooter: { header: string; footer: string; positions?: MarginPositions };
  imagesToPdf: PhotoOptions;
  zip: NoOptions;
  removeMetadata: AttachmentOptions;
  protect: { password: string; confirmation: string; isShown: boolean };
  unlock: { method: 'text' | 'images'; password: string };
  compress: { goal: 'quality' | 'size'; quality: ImageQuality; targetMegabytes: string };
  reorder: { pageIndexes: readonly number[] };
  extractPages: AttachmentOptions & { pages: string };
  toImages: ImageFormatOptions & { pages: string };
  redact: RedactionForm;
  toText: NoOptions;
  ocr: { language: LanguageCode };
  fillSign: { edits: FillEdits; isFinal: boolean };
}

/** What each tool reports beside its files. */
interface ToolResults {
  compress: OperationResult<'compressPdf'>;
  imagesToPdf: OperationResult<'convertImagesToPdf' | 'convertImagesToSearchablePdf'>;
  ocr: OperationResult<'recognizeText'>;
  redact: OperationResult<'redactPdf'>;
  toText: OperationResult<'convertToText'>;
}

export type ToolResult<Id extends ToolId> = Id extends keyof ToolResults
  ? ToolResults[Id]
  : unknown;

export type OptionErrors<Options> = { [Field in keyof Options]?: Error };

export interface InputRules {
  kind: 'pdf' | 'image';
  minCount: number;
  maxCount: number;
  needsSeveralPages?: boolean;
  /** A locked input is added without a password prompt. */
  acceptsLockedInput?: boolean;
  /** The tool does not work on pages, so it can take a portfolio or a dynamic form. */
  acceptsPlaceholder?: boolean;
  inspect(input: PdfInput, context: InspectionContext): Promise<InputFacts>;
}

export interface OpenedInput extends JobInput, PdfInput {
  /** In a preview, `source` has only this page, and the facts are those of the whole file. */
  previewPageIndex?: number;
  convertToJpeg(): Promise<Uint8Array>;
  locateJpegScan(): Promise<Uint8Array>;
}

export interface ToolDefinition<Options, Result> {
  inputs: InputRules;
  defaults: Options;
  /** The defaults that follow the app's language. */
  getLanguageDefaults?(language: LanguageCode): Partial<Options>;
  /** Omitted for a tool that writes PDFs. */
  getOutputKind?(options: Options): FileKind;
  /** For a tool that replaces its input's password. Undefined means that it removes it. */
  getNewPassword?(options: Options): string | undefined;
  /** The options that are reset whenever the first input changes. */
  getInputDefaults?(input: JobInput): Partial<Options>;
  /** `input` is the first input. */
  validate?(options: Options, input: JobInput): OptionErrors<Options>;
  /** Called only with valid inputs and options. */
  run(
    inputs: [OpenedInput, ...OpenedInput[]],
    options: Options,
    runOperation: RunOperation,
    /** Those of `runOperation`, for a tool that writes its output without the engine. */
    operationOptions: OperationOptions,
  ): Promise<Result>;
}
