import type { ByteSource } from '../utils/byteStreams';
import type { Rect } from '../utils/geometry';
import type { PageMargins } from './stamp/marginSearch';
import type { PageLayout, PageText } from './text/pageLayout';

export interface PixelSize {
  widthPixels: number;
  heightPixels: number;
}

export interface PageThumbnail extends PixelSize {
  /** A `data:` URI for an Image component. */
  uri: string;
}

export interface EncodedImage extends PixelSize {
  bytes: Uint8Array;
}

export interface PagePixelsRequest {
  pageIndex: number;
  dotsPerInch: number;
}

export interface PageImageRequest extends PagePixelsRequest {
  /** From 0 to 1. */
  jpegQuality: number;
}

/** A page as a reader shows it, with the physical size of that page. */
export interface PageImage extends EncodedImage {
  widthPoints: number;
  heightPoints: number;
}

export interface ResampleRequest extends PixelSize {
  /** From 0 to 1. */
  jpegQuality: number;
}

export interface TextMaskRequest {
  text: string;
  pixelsPerEm: number;
}

/** One line of text as zlib-compressed rows of 1 bit per pixel, where 1 is ink. */
export interface TextMask extends EncodedImage {
  /** Lower than requested if the line would not fit a canvas. */
  pixelsPerEm: number;
  /** The distance from the baseline to the bottom edge. */
  descentPixels: number;
}

export interface DocumentSummary {
  pageCount: number;
  isEncrypted: boolean;
  /** The page tree declares pages that cannot be found. */
  hasMissingPages: boolean;
}

export interface DocumentOverview {
  /** One for each page, or none if the document defines no labels. */
  pageLabels: string[];
  hasForm: boolean;
}

export interface OutlineEntry {
  title: string;
  /** 0 at the top level. */
  depth: number;
  pageIndex: number;
}

export interface RendererDocument extends DocumentSummary {
  /** Draws whatever can be decoded of the page, or only of `region`. */
  renderThumbnail(
    pageIndex: number,
    maxEdgePixels: number,
    signal?: AbortSignal,
    region?: Rect,
  ): Promise<PageThumbnail>;
  /** An RGB JPEG. Rejects with `RenderError('pageUndecodable')` if any content would be missing. */
  renderPageImage(request: PageImageRequest, signal?: AbortSignal): Promise<PageImage>;
  /** Like `renderPageImage`, as RGBA rows. Too large for the bridge, so only for the worker. */
  renderPagePixels(request: PagePixelsRequest, signal?: AbortSignal): Promise<PageImage>;
  readPageMargins(pageIndex: number, signal?: AbortSignal): Promise<PageMargins>;
  readOverview(): Promise<DocumentOverview>;
  /** In display order, without the entries that lead to no page. */
  readOutline(): Promise<OutlineEntry[]>;
  readPageText(pageIndex: number, signal?: AbortSignal): Promise<PageText>;
  readPageLayout(pageIndex: number, signal?: AbortSignal): Promise<PageLayout>;
  close(): void;
}

/**
 * pdf.js and the canvas, on the hidden WebView's main thread. A call from the app rejects with
 * `CancelledError` as soon as `signal` is aborted. An image is smaller than requested where a
 * canvas cannot hold the requested size.
 */
export interface Renderer {
  /** Rejects with `PdfError`: `passwordRequired`, `incorrectPassword` or `unreadable`. */
  openDocument(
    source: ByteSource,
    password?: string,
    signal?: AbortSignal,
  ): Promise<RendererDocument>;
  /** Shapes text in any script with the system's fonts. */
  drawTextMask(request: TextMaskRequest, signal?: AbortSignal): Promise<TextMask>;
  /**
   * Composites an image file over white, without loss, into zlib-compressed 8-bit RGB rows with
   * PNG filter bytes. Resolves with `undefined` if the file cannot be decoded.
   */
  flattenImage(file: Uint8Array, signal?: AbortSignal): Promise<EncodedImage | undefined>;
  /**
   * Composites an image file over white into an RGB JPEG of the requested size. Resolves with
   * `undefined` if the file cannot be decoded.
   */
  resampleImage(
    file: Uint8Array,
    request: ResampleRequest,
    signal?: AbortSignal,
  ): Promise<EncodedImage | undefined>;
}
