import type { ByteSource } from '../utils/byteStreams';

export interface PageThumbnail {
  /** A `data:` URI for an Image component. */
  uri: string;
  widthPixels: number;
  heightPixels: number;
}

export interface RendererDocument {
  pageCount: number;
  renderThumbnail(
    pageIndex: number,
    maxEdgePixels: number,
    signal?: AbortSignal,
  ): Promise<PageThumbnail>;
  close(): void;
}

/** The work that needs a browser engine. */
export interface Renderer {
  openDocument(source: ByteSource, password?: string): Promise<RendererDocument>;
}
