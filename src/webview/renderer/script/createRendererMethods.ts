import type { RendererMethods } from '../messages';
import type { DocumentCache } from './DocumentCache';
import { readOutline, readOverview } from './documentStructure';
import { drawTextMask } from './drawTextMask';
import { flattenImage, resampleImage } from './imageDecoding';
import { readPageMargins, renderPageImage, renderPagePixels, renderThumbnail } from './pageImages';
import { readPageLayout, readPageTexts } from './pageText';

export function createRendererMethods(documents: DocumentCache): RendererMethods {
  return {
    openDocument: documents.createDocumentMethod(async ({ summary }) => summary),
    closeDocument: (sourceId) => documents.closeDocument(sourceId),
    renderThumbnail: documents.createPageMethod(renderThumbnail),
    renderPageImage: documents.createPageMethod(renderPageImage),
    renderPagePixels: documents.createPageMethod(renderPagePixels),
    readPageMargins: documents.createPageMethod(readPageMargins),
    readOverview: documents.createDocumentMethod(({ pdf }) => readOverview(pdf)),
    readOutline: documents.createDocumentMethod(({ pdf }) => readOutline(pdf)),
    readPageTexts: documents.createDocumentMethod(readPageTexts, 'text'),
    readPageLayout: documents.createPageMethod(readPageLayout, 'text'),
    drawTextMask,
    flattenImage,
    resampleImage,
  };
}
