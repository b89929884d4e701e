import { NO_EDITS } from '../pdf/fill/fillModel';
import { PdfError } from '../pdf/PdfError';
import type { ToolId } from '../records/records';
import {
  inspectForArchiving,
  inspectForEditing,
  inspectForUnlocking,
  inspectImage,
} from './inspectors';
import { JobError } from './JobError';
import {
  findHeaderError,
  findPageOrderError,
  findTargetSizeError,
  findUnlockMethodError,
  parseHeaderFooterText,
  parseOpacityPercent,
  parsePagesOrAll,
  parseRemovedPages,
  parseSelectedPages,
  parseSplitPage,
  parseStartNumber,
  parseTargetSize,
  parseWatermarkText,
} from './optionRules';
import { listPageIndexes } from './pageRanges';
import { DEFAULT_PHOTO_OPTIONS, getPageOptions, getPhotoEdit } from './photoOptions';
import { EMPTY_REDACTION_FORM, listRedactedTerms } from './redactionForm';
import { findConfirmationError, findNewPasswordError } from './passwordRules';
import type { InputRules, ToolDefinition, ToolOptions, ToolResult } from './toolDefinition';

const ONE_PDF: InputRules = { kind: 'pdf', minCount: 1, maxCount: 1, inspect: inspectForEditing };
const ONE_MULTIPAGE_PDF: InputRules = { ...ONE_PDF, needsSeveralPages: true };

export const TOOLS: { [Id in ToolId]: ToolDefinition<ToolOptions[Id], ToolResult<Id>> } = {
  merge: {
    inputs: { ...ONE_PDF, minCount: 2, maxCount: Infinity },
    defaults: {},
    run: (inputs, _options, runOperation) => runOperation('mergePdfs', inputs),
  },

  split: {
    inputs: ONE_MULTIPAGE_PDF,
    defaults: { page: '1' },
    getInputDefaults: () => ({ page: '1', keepsAttachments: false }),
    validate: ({ page }, { pageCount }) => ({ page: parseSplitPage(page, pageCount).error }),
    run([input], { page, keepsAttachments }, runOperation) {
      const firstPartPageCount = parseSplitPage(page, input.pageCount).value;
      return runOperation('splitPdf', input, { firstPartPageCount, keepsAttachments });
    },
  },

  rotate: {
    inputs: ONE_PDF,
    defaults: { pages: '', angle: 90 },
    getInputDefaults: () => ({ pages: '' }),
    validate: ({ pages }, { pageCount }) => ({ pages: parsePagesOrAll(pages, pageCount).error }),
    run([input], { pages, angle }, runOperation) {
      const pageIndexes = parsePagesOrAll(pages, input.pageCount).value;
      return runOperation('rotatePages', input, { pageIndexes, angle });
    },
  },

  removePages: {
    inputs: ONE_MULTIPAGE_PDF,
    defaults: { pages: '' },
    getInputDefaults: () => ({ pages: '', keepsAttachments: false }),
    validate: ({ pages }, { pageCount }) => ({ pages: parseRemovedPages(pages, pageCount).error }),
    run([input], { pages, keepsAttachments }, runOperation) {
      const pageIndexes = parseRemovedPages(pages, input.pageCount).value;
      return runOperation('removePages', input, { pageIndexes, keepsAttachments });
    },
  },

  watermark: {
    inputs: ONE_PDF,
    defaults: { text: '', opacity: '30', size: 'medium' },
    validate: ({ text, opacity }) => ({
      text: parseWatermarkText(text).error,
      opacity: parseOpacityPercent(opacity).error,
    }),
    run([input], options, runOperation) {
      const text = parseWatermarkText(options.text).value;
      const opacity = parseOpacityPercent(options.opacity).value / 100;
      return runOperation('addWatermark', input, { text, opacity, size: options.size });
    },
  },

  pageNumbers: {
    inputs: ONE_PDF,
    defaults: { format: 'n', start: '1' },
    getInputDefaults: () => ({ positions: undefined }),
    validate: ({ start }) => ({ start: parseStartNumber(start).error }),
    run([input], { format, start, positions }, runOperation) {
      const firstNumber = parseStartNumber(start).value;
      return runOperation('addPageNumbers', input, {
        format,
        startNumber: firstNumber + (input.previewPageIndex ?? 0),
        lastNumber: firstNumber + input.pageCount - 1,
        position: positions?.Footer,
      });
    },
  },

  headerFooter: {
    inputs: ONE_PDF,
    defaults: { header: '', footer: '' },
    getInputDefaults: () => ({ positions: undefined }),
    validate: ({ header, footer }) => ({
      header: findHeaderError(header, footer),
      footer: parseHeaderFooterText(footer).error,
    }),
    run([input], options, runOperation) {
      const header = parseHeaderFooterText(options.header).value;
      const footer = parseHeaderFooterText(options.footer).value;
      return runOperation('addHeaderFooter', input, { ...options, header, footer });
    },
  },

  imagesToPdf: {
    inputs: { kind: 'image', minCount: 1, maxCount: 100, inspect: inspectImage },
    defaults: DEFAULT_PHOTO_OPTIONS,
    getLanguageDefaults: (language) => ({ language }),
    run(inputs, options, runOperation) {
      const edits = inputs.map((input) => getPhotoEdit(options, input));
      const conversion = { ...getPageOptions(options), edits };
      const { recognizesText, language } = options;
      return recognizesText
        ? runOperation('convertImagesToSearchablePdf', inputs, { ...conversion, language })
        : runOperation('convertImagesToPdf', inputs, conversion);
    },
  },

  zip: {
    inputs: {
      ...ONE_PDF,
      maxCount: Infinity,
      acceptsLockedInput: true,
      acceptsPlaceholder: true,
      inspect: inspectForArchiving,
    },
    getOutputKind: () => 'zip',
    defaults: {},
    async run(inputs, _options, _runOperation, operationOptions) {
      const { zipPdfs } = await import('./zipPdfs');
      return zipPdfs(inputs, operationOptions);
    },
  },

  removeMetadata: {
    inputs: { ...ONE_PDF, acceptsPlaceholder: true },
    defaults: {},
    getInputDefaults: () => ({ keepsAttachments: false }),
    run: ([input], options, runOperation) => runOperation('removeMetadata', input, options),
  },

  protect: {
    inputs: { ...ONE_PDF, acceptsPlaceholder: true },
    defaults: { password: '', confirmation: '', isShown: false },
    getInputDefaults: () => ({ password: '', confirmation: '', isShown: false }),
    getNewPassword: ({ password }) => password,
    validate: ({ password, confirmation, isShown }) => ({
      password: findNewPasswordError(password),
      confirmation: isShown ? undefined : findConfirmationError(password, confirmation),
    }),
    run: ([input], { password }, runOperation) => runOperation('protectPdf', input, { password }),
  },

  unlock: {
    inputs: {
      ...ONE_PDF,
      acceptsLockedInput: true,
      acceptsPlaceholder: true,
      inspect: inspectForUnlocking,
    },
    defaults: { method: 'text', password: '' },
    getInputDefaults: (input) => ({ method: input.isRenderOnly ? 'images' : 'text', password: '' }),
    getNewPassword: () => undefined,
    validate: ({ method, password }, input) => ({
      password:
        input.lock === 'needsPassword' && !password ? new PdfError('passwordRequired') : undefined,
      method: findUnlockMethodError(method, input),
    }),
    run([input], { method, password }, runOperation) {
      const name = method === 'text' ? 'unlockPdf' : 'unlockAsImages';
      return runOperation(name, input.lock === 'needsPassword' ? { ...input, password } : input);
    },
  },

  compress: {
    inputs: ONE_PDF,
    defaults: { goal: 'quality', quality: 'medium', targetMegabytes: '' },
    validate: ({ goal, targetMegabytes }, { sizeBytes }) =>
      goal === 'size' ? { targetMegabytes: findTargetSizeError(targetMegabytes, sizeBytes) } : {},
    run([input], { goal, quality, targetMegabytes }, runOperation) {
      if (goal === 'quality') return runOperation('compressPdf', input, { quality });
      return runOperation('compressPdf', input, {
        targetBytes: parseTargetSize(targetMegabytes).value,
      });
    },
  },

  reorder: {
    inputs: ONE_MULTIPAGE_PDF,
    defaults: { pageIndexes: [] },
    getInputDefaults: ({ pageCount }) => ({ pageIndexes: listPageIndexes(pageCount) }),
    validate: ({ pageIndexes }, { pageCount }) => ({
      pageIndexes: findPageOrderError(pageIndexes, pageCount),
    }),
    run: ([input], options, runOperation) => runOperation('reorderPages', input, options),
  },

  extractPages: {
    inputs: ONE_MULTIPAGE_PDF,
    defaults: { pages: '' },
    getInputDefaults: () => ({ pages: '', keepsAttachments: false }),
    validate: ({ pages }, { pageCount }) => ({ pages: parseSelectedPages(pages, pageCount).error }),
    run([input], { pages, keepsAttachments }, runOperation) {
      const pageIndexes = parseSelectedPages(pages, input.pageCount).value;
      return runOperation('extractPages', input, { pageIndexes, keepsAttachments });
    },
  },

  toImages: {
    inputs: ONE_PDF,
    getOutputKind: ({ format }) => format,
    defaults: { pages: '', format: 'jpg', dotsPerInch: 200 },
    getInputDefaults: () => ({ pages: '' }),
    validate: ({ pages }, { pageCount }) => ({ pages: parsePagesOrAll(pages, pageCount).error }),
    run([input], { pages, format, dotsPerInch }, runOperation) {
      const pageIndexes = parsePagesOrAll(pages, input.pageCount).value;
      return runOperation('convertToImages', input, { pageIndexes, format, dotsPerInch });
    },
  },

  fillSign: {
    inputs: ONE_PDF,
    defaults: { edits: NO_EDITS, isFinal: false },
    getInputDefaults: () => ({ edits: NO_EDITS, isFinal: false }),
    validate: ({ edits: { fieldChanges, items }, isFinal }) =>
      isFinal || fieldChanges.length + items.length > 0
        ? {}
        : { edits: new JobError('nothingFilledIn') },
    run: ([input], { edits, isFinal }, runOperation) =>
      runOperation('fillAndSign', input, { ...edits, isFinal }),
  },

  redact: {
    inputs: ONE_PDF,
    defaults: EMPTY_REDACTION_FORM,
    getInputDefaults: () => EMPTY_REDACTION_FORM,
    validate: (form) => ({
      areas:
        listRedactedTerms(form).length + form.areas.length === 0
          ? new JobError('nothingMarked')
          : undefined,
    }),
    run: ([input], form, runOperation) =>
      runOperation('redactPdf', input, { ...form, terms: listRedactedTerms(form) }),
  },

  ocr: {
    inputs: ONE_PDF,
    defaults: { language: 'en' },
    getLanguageDefaults: (language) => ({ language }),
    run: ([input], options, runOperation) => runOperation('recognizeText', input, options),
  },

  toText: {
    inputs: ONE_PDF,
    defaults: {},
    getOutputKind: () => 'txt',
    run: ([input], _options, runOperation) => runOperation('convertToText', input),
  },
};

export const TOOL_IDS = Object.keys(TOOLS) as ToolId[];
