import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import { hasPdfErrorCode } from '../../jobs/inspectors';
import type { JobResult } from '../../jobs/runJob';
import type { ToolOptions } from '../../jobs/toolDefinition';
import { isUnreadablePdfError } from '../../pdf/PdfError';
import type { ToolId } from '../../records/records';
import { FillSignFields } from './fillSign/FillSignFields';
import { FillSignPreview } from './fillSign/FillSignPreview';
import { FillSignStep } from './fillSign/FillSignStep';
import { CompressionCard, MissedTargetNotice } from './job/CompressionCard';
import { TextResult } from './job/TextResult';
import { AttachmentSwitch } from './options/AttachmentSwitch';
import { CompressFields } from './options/CompressFields';
import { HeaderFooterFields, HeaderFooterPreview } from './options/HeaderFooterFields';
import { ImagesToPdfFields } from './options/ImagesToPdfFields';
import type {
  InputEditorProps,
  InputGridProps,
  OptionsProps,
  PageListProps,
  StepProps,
} from './options/optionsProps';
import { PageNumbersFields, PageNumbersPreview } from './options/PageNumbersFields';
import {
  ExtractPagesList,
  RemovePagesList,
  RotatePagesList,
  ToImagesPagesList,
} from './options/pageRangeLists';
import { ProtectFields } from './options/ProtectFields';
import { RemoveMetadataSummary } from './options/RemoveMetadataSummary';
import { ReorderPagesList } from './options/ReorderPagesList';
import { RotateFields } from './options/RotateFields';
import { SplitFields, SplitPreview } from './options/SplitFields';
import { ToImagesFields } from './options/ToImagesFields';
import { UnlockFields } from './options/UnlockFields';
import { WatermarkFields, WatermarkPreview } from './options/WatermarkFields';
import { PhotoEditor } from './photos/PhotoEditor';
import { PhotoGrid } from './photos/PhotoGrid';
import { RecognitionFields } from './recognition/RecognitionFields';
import { RecognitionOffer } from './recognition/RecognitionOffer';
import { RecognitionResult } from './recognition/RecognitionResult';
import { RedactFields } from './redact/RedactFields';
import { RedactionResult } from './redact/RedactionResult';
import { RedactStep } from './redact/RedactStep';

/** What the tool screen shows for one tool, beyond what it shows for all. */
export interface ToolView<Id extends ToolId> {
  Fields?: ComponentType<OptionsProps<Id>>;
  /** Replaces the unchanged pages of a tool's only input. */
  Preview?: ComponentType<OptionsProps<Id>>;
  PageList?: ComponentType<PageListProps<Id>>;
  /** Replaces the list of a tool's several inputs. */
  InputGrid?: ComponentType<InputGridProps<Id>>;
  /** Replaces the whole screen while one of several inputs is edited. */
  InputEditor?: ComponentType<InputEditorProps<Id>>;
  /** Replaces the whole screen. It opens as soon as there is an input. */
  Step?: ComponentType<StepProps<Id>>;
  /** Shown above the files of a successful job. */
  Result?: ComponentType<JobResult<Id> & { stepFileIds: string[] }>;
  /** Shown below the files, whose buttons it would otherwise push out of sight. */
  ResultPicture?: ComponentType<JobResult<Id>>;
  /** The job takes about as long for each page, and its progress names the page. */
  showsPageProgress?: boolean;
  /** The main button's label, for a tool whose name is not a verb. */
  actionKey?: ParseKeys;
  /** Returns the field beside which a job's `failure` is shown. */
  getFailedField?(failure: unknown): keyof ToolOptions[Id] | undefined;
  /** Returns other options with which a failed job may succeed. */
  getRetry?(
    failure: unknown,
    options: ToolOptions[Id],
  ): { labelKey: ParseKeys; changes: Partial<ToolOptions[Id]> } | undefined;
  /** Returns the message of a toast that follows a successful job. */
  getResultWarning?(options: ToolOptions[Id]): ParseKeys | undefined;
}

export const TOOL_VIEWS: { [Id in ToolId]: ToolView<Id> } = {
  merge: {},
  split: { Fields: SplitFields, Preview: SplitPreview },
  rotate: { Fields: RotateFields, PageList: RotatePagesList },
  removePages: { Fields: AttachmentSwitch, PageList: RemovePagesList },
  watermark: {
    actionKey: 'tools.actions.watermark',
    Fields: WatermarkFields,
    Preview: WatermarkPreview,
  },
  pageNumbers: {
    actionKey: 'tools.actions.pageNumbers',
    Fields: PageNumbersFields,
    Preview: PageNumbersPreview,
  },
  headerFooter: {
    actionKey: 'tools.actions.headerFooter',
    Fields: HeaderFooterFields,
    Preview: HeaderFooterPreview,
  },
  imagesToPdf: {
    actionKey: 'tools.actions.imagesToPdf',
    Fields: ImagesToPdfFields,
    InputGrid: PhotoGrid,
    InputEditor: PhotoEditor,
    Result: RecognitionResult,
  },
  zip: { actionKey: 'tools.actions.zip' },
  removeMetadata: { Fields: RemoveMetadataSummary },
  protect: { Fields: ProtectFields },
  unlock: {
    Fields: UnlockFields,
    getFailedField: (failure) =>
      hasPdfErrorCode(failure, 'incorrectPassword') ? 'password' : undefined,
    getRetry: (failure, { method }) =>
      method === 'text' && isUnreadablePdfError(failure)
        ? { labelKey: 'tools.unlock.methods.images', changes: { method: 'images' } }
        : undefined,
    getResultWarning: ({ method }) =>
      method === 'images' ? 'tools.unlock.imagesToast' : undefined,
  },
  compress: { Fields: CompressFields, Result: MissedTargetNotice, ResultPicture: CompressionCard },
  fillSign: {
    actionKey: 'common.save',
    Step: FillSignStep,
    Fields: FillSignFields,
    Preview: FillSignPreview,
  },
  reorder: { PageList: ReorderPagesList },
  extractPages: { Fields: AttachmentSwitch, PageList: ExtractPagesList },
  toImages: {
    actionKey: 'tools.actions.toImages',
    Fields: ToImagesFields,
    PageList: ToImagesPagesList,
  },
  redact: { Fields: RedactFields, Step: RedactStep, Result: RedactionResult },
  ocr: { Fields: RecognitionFields, Result: RecognitionResult, showsPageProgress: true },
  toText: { actionKey: 'tools.actions.toText', Fields: RecognitionOffer, Result: TextResult },
};
