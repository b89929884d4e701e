// Each `run` imports its tool lazily, so that launch does not evaluate the PDF engine.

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
  parseHeaderFooterText,
  parseOpacityPercent,
  parseRemovedPages,
  parseRotatedPages,
  parseSplitPage,
  parseStartNumber,
  parseTargetSize,
  parseWatermarkText,
} from './optionRules';
import { listPageIndexes } from './pageRanges';
import type { InputRules, ToolDefinition, ToolOptions } from './toolDefinition';

const ONE_PDF: InputRules = { kind: 'pdf', minCount: 1, maxCount: 1, inspect: inspectForEditing };
const ONE_MULTIPAGE_PDF: InputRules = { ...ONE_PDF, needsSeveralPages: true };

/** In the order in which the tools are shown. */
export const TOOLS: { [Id in ToolId]: ToolDefinition<ToolOptions[Id]> } = {
  merge: {
    inputs: { ...ONE_PDF, minCount: 2, maxCount: Infinity },
    outputKind: 'pdf',
    defaults: {},
    async run(inputs, _options, context) {
      const { mergePdfs } = await import('../pdf/tools/mergePdfs');
      await mergePdfs(inputs, context);
    },
  },

  split: {
    inputs: ONE_MULTIPAGE_PDF,
    outputKind: 'pdf',
    defaults: { page: '1' },
    validate: ({ page }, { pageCount }) => ({ page: parseSplitPage(page, pageCount).error }),
    async run([input], { page }, context) {
      const { splitPdf } = await import('../pdf/tools/splitPdf');
      const firstPartPageCount = parseSplitPage(page, input.pageCount).value;
      await splitPdf(input, { firstPartPageCount }, context);
    },
  },

  rotate: {
    inputs: ONE_PDF,
    outputKind: 'pdf',
    defaults: { pages: '', angle: 90 },
    validate: ({ pages }, { pageCount }) => ({ pages: parseRotatedPages(pages, pageCount).error }),
    async run([input], { pages, angle }, context) {
      const { rotatePages } = await import('../pdf/tools/rotatePages');
      const pageIndexes = parseRotatedPages(pages, input.pageCount).value;
      await rotatePages(input, { pageIndexes, angle }, context);
    },
  },

  removePages: {
    inputs: ONE_MULTIPAGE_PDF,
    outputKind: 'pdf',
    defaults: { pages: '' },
    getInputDefaults: () => ({ pages: '' }),
    validate: ({ pages }, { pageCount }) => ({ pages: parseRemovedPages(pages, pageCount).error }),
    async run([input], { pages }, context) {
      const { removePages } = await import('../pdf/tools/removePages');
      const pageIndexes = parseRemovedPages(pages, input.pageCount).value;
      await removePages(input, { pageIndexes }, context);
    },
  },

  watermark: {
    inputs: ONE_PDF,
    outputKind: 'pdf',
    defaults: { text: '', opacity: '30', size: 'medium' },
    validate: ({ text, opacity }) => ({
      text: parseWatermarkText(text).error,
      opacity: parseOpacityPercent(opacity).error,
    }),
    async run([input], options, context) {
      const { addWatermark } = await import('../pdf/tools/addWatermark');
      const text = parseWatermarkText(options.text).value;
      const opacity = parseOpacityPercent(options.opacity).value / 100;
      await addWatermark(input, { text, opacity, size: options.size }, context);
    },
  },

  pageNumbers: {
    inputs: ONE_PDF,
    outputKind: 'pdf',
    defaults: { format: 'n', start: '1' },
    validate: ({ start }) => ({ start: parseStartNumber(start).error }),
    async run([input], { format, start }, context) {
      const { addPageNumbers } = await import('../pdf/tools/addPageNumbers');
      const startNumber = parseStartNumber(start).value;
      // In a preview, `input.source` has one page and `input.pageCount` is that of the whole file.
      const lastNumber = startNumber + input.pageCount - 1;
      await addPageNumbers(input, { format, startNumber, lastNumber }, context);
    },
  },

  headerFooter: {
    inputs: ONE_PDF,
    outputKind: 'pdf',
    defaults: { header: '', footer: '' },
    validate: ({ header, footer }) => ({
      header: findHeaderError(header, footer),
      footer: parseHeaderFooterText(footer).error,
    }),
    async run([input], options, context) {
      const { addHeaderFooter } = await import('../pdf/tools/addHeaderFooter');
      const header = parseHeaderFooterText(options.header).value;
      const footer = parseHeaderFooterText(options.footer).value;
      await addHeaderFooter(input, { header, footer }, context);
    },
  },

  imagesToPdf: {
    inputs: { kind: 'image', minCount: 1, maxCount: 100, inspect: inspectImage },
    outputKind: 'pdf',
    defaults: { pageSize: 'a4', quality: 'original' },
    async run(inputs, options, context) {
      const { convertImagesToPdf } = await import('../pdf/tools/convertImagesToPdf');
      await convertImagesToPdf(inputs, options, context);
    },
  },

  zip: {
    inputs: {
      ...ONE_PDF,
      maxCount: Infinity,
      acceptsLockedInput: true,
      inspect: inspectForArchiving,
    },
    outputKind: 'zip',
    defaults: {},
    async run(inputs, _options, context) {
      const { zipPdfs } = await import('./zipPdfs');
      await zipPdfs(inputs, context);
    },
  },

  removeMetadata: {
    inputs: ONE_PDF,
    outputKind: 'pdf',
    defaults: {},
    async run([input], _options, context) {
      const { removeMetadata } = await import('../pdf/tools/removeMetadata');
      await removeMetadata(input, context);
    },
  },

  unlock: {
    inputs: { ...ONE_PDF, acceptsLockedInput: true, inspect: inspectForUnlocking },
    outputKind: 'pdf',
    defaults: { method: 'text', password: '' },
    getInputDefaults: (input) => ({ method: input.isRenderOnly ? 'images' : 'text', password: '' }),
    validate: ({ method, password }, { lock, isRenderOnly }) => ({
      password:
        lock === 'needsPassword' && !password ? new PdfError('passwordRequired') : undefined,
      method: isRenderOnly && method === 'text' ? new JobError('keepTextUnavailable') : undefined,
    }),
    async run([input], { method, password }, context) {
      const unlock =
        method === 'text'
          ? (await import('../pdf/tools/unlockPdf')).unlockPdf
          : (await import('../pdf/tools/unlockAsImages')).unlockAsImages;
      await unlock(input.lock === 'needsPassword' ? { ...input, password } : input, context);
    },
  },

  compress: {
    inputs: ONE_PDF,
    outputKind: 'pdf',
    defaults: { goal: 'quality', quality: 'medium', targetMegabytes: '' },
    validate: ({ goal, targetMegabytes }) =>
      goal === 'size' ? { targetMegabytes: parseTargetSize(targetMegabytes).error } : {},
    async run([input], { goal, quality, targetMegabytes }, context) {
      const { compressPdf } = await import('../pdf/tools/compressPdf');
      if (goal === 'quality') return compressPdf(input, { quality }, context);
      return compressPdf(input, { targetBytes: parseTargetSize(targetMegabytes).value }, context);
    },
  },

  reorder: {
    inputs: ONE_MULTIPAGE_PDF,
    outputKind: 'pdf',
    defaults: { pageIndexes: [] },
    getInputDefaults: ({ pageCount }) => ({ pageIndexes: listPageIndexes(pageCount) }),
    validate: ({ pageIndexes }, { pageCount }) => ({
      pageIndexes: findPageOrderError(pageIndexes, pageCount),
    }),
    async run([input], options, context) {
      const { reorderPages } = await import('../pdf/tools/reorderPages');
      await reorderPages(input, options, context);
    },
  },
};

export const TOOL_IDS = Object.keys(TOOLS) as ToolId[];
