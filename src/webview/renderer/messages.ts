import type {
  DocumentOverview,
  DocumentSummary,
  EncodedImage,
  OutlineEntry,
  PageImage,
  PageImageRequest,
  PagePixelsRequest,
  PageThumbnail,
  ResampleRequest,
  TextMask,
  TextMaskRequest,
} from '../../pdf/renderer';
import type { PageMargins } from '../../pdf/stamp/marginSearch';
import type { PageLayout, PageText } from '../../pdf/text/pageLayout';
import type { Rect } from '../../utils/geometry';
import type { SourceHandle } from '../channel/remoteSources';

/** Enough to open the document again, so that it outlives a restart of the WebView. */
export interface DocumentHandle extends SourceHandle {
  password?: string;
}

export interface ThumbnailRequest {
  pageIndex: number;
  maxEdgePixels: number;
  region?: Rect;
}

export interface PageTextsRequest {
  firstPageIndex: number;
  maxPageCount: number;
}

/** `Renderer` as the hidden WebView's main thread offers it to the app and to the worker. */
export type RendererMethods = {
  openDocument(document: DocumentHandle): Promise<DocumentSummary>;
  closeDocument(sourceId: number): Promise<void>;
  renderThumbnail(document: DocumentHandle, request: ThumbnailRequest): Promise<PageThumbnail>;
  renderPageImage(document: DocumentHandle, request: PageImageRequest): Promise<PageImage>;
  renderPagePixels(document: DocumentHandle, request: PagePixelsRequest): Promise<PageImage>;
  readPageMargins(document: DocumentHandle, request: { pageIndex: number }): Promise<PageMargins>;
  readOverview(document: DocumentHandle): Promise<DocumentOverview>;
  readOutline(document: DocumentHandle): Promise<OutlineEntry[]>;
  readPageTexts(document: DocumentHandle, request: PageTextsRequest): Promise<PageText[]>;
  readPageLayout(document: DocumentHandle, request: { pageIndex: number }): Promise<PageLayout>;
  drawTextMask(request: TextMaskRequest): Promise<TextMask>;
  flattenImage(file: Uint8Array): Promise<EncodedImage | undefined>;
  resampleImage(file: Uint8Array, request: ResampleRequest): Promise<EncodedImage | undefined>;
};
