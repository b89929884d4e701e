// The contract between the host and the renderer page. Binary data crosses as base64 chunks: the
// page reads inputs with `readSource` and sends an operation's bytes with `appendOutput`.
import type {
  DocumentSummary,
  PageImage,
  PageImageRequest,
  PageThumbnail,
  PixelSize,
  ResampleRequest,
  TextMask,
  TextMaskRequest,
} from '../../pdf/renderer';
import type { Rect } from '../../utils/geometry';

export type AssetKind = 'cMap' | 'font' | 'wasm';

export interface SourceHandle {
  sourceId: number;
  size: number;
}

export type OpenResult = DocumentSummary | { failure: 'password' | 'unreadable' };

/** A document is identified by its `sourceId`. A `null` result means undecodable content. */
export type PageMethods = {
  openDocument(params: SourceHandle & { password?: string }): Promise<OpenResult>;
  closeDocument(params: { sourceId: number }): Promise<void>;
  renderThumbnail(params: {
    sourceId: number;
    pageIndex: number;
    maxEdgePixels: number;
    region?: Rect;
  }): Promise<PageThumbnail | null>;
  renderPageImage(
    params: PageImageRequest & { sourceId: number },
  ): Promise<Omit<PageImage, 'bytes'> | null>;
  drawTextMask(params: TextMaskRequest): Promise<Omit<TextMask, 'bytes'>>;
  flattenImage(params: SourceHandle): Promise<PixelSize | null>;
  resampleImage(params: SourceHandle & ResampleRequest): Promise<PixelSize | null>;
};

export type HostMethods = {
  signalReady(params: null): Promise<void>;
  readSource(params: { sourceId: number; offset: number; length: number }): Promise<string>;
  readAsset(params: { kind: AssetKind; fileName: string }): Promise<string>;
  appendOutput(params: { base64: string }): Promise<void>;
};
