import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

import type { ByteSource } from '../utils/byteStreams';
import type { AssetPackName } from './assetPacks';
import type { FileSystem } from './fileSystem';
import type { PdfViewProps } from './pdfView';
import type { ScreenLock } from './screenLock';
import type { WebViewHostProps } from './webViewHost';

/** A private copy under the cache root. The caller deletes it with `FileSystem.deleteEntry`. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentRequest {
  mimeTypes: string[];
  multiple: boolean;
}

/** A cancelled pick resolves with an empty array. */
export interface Pickers {
  /** Rejects with `DeviceError('pickFailed')` or `DeviceError('diskFull')`. */
  pickDocuments(request: DocumentRequest): Promise<PickedFile[]>;
  /** Rejects with `DeviceError('photoAccessDenied')` if the picker cannot be opened. */
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
}

/** If no app accepts, a method rejects with the `DeviceError` `noAppForFile` or `noAppForLink`. */
export interface ExternalApps {
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Hands over all of `uris` in one share sheet, each as its own file. */
  shareFiles(uris: string[]): Promise<void>;
  openFile(uri: string, mimeType: string): Promise<void>;
  openLink(url: string): Promise<void>;
}

export interface Printer {
  /**
   * Prints `html` on A4 pages and resolves with the URI of a PDF under the cache root, which the
   * caller deletes. The adapter applies the margin, so `html` must declare no `@page` rule.
   * Rejects with `DeviceError('printFailed')`.
   */
  printToPdf(html: string, marginPoints: number): Promise<string>;
  /**
   * Opens the system's print dialog for a PDF that needs no password. The file may still be read
   * after this has resolved. Rejects with `DeviceError('printerFailed')`, but not if cancelled.
   */
  printPdf(uri: string): Promise<void>;
}

export interface JpegConversion {
  /** The longer edge is scaled down to at most this. Omit it to keep the size. */
  maxEdgePixels?: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageConverter {
  /**
   * Resolves with the URI of an upright JPEG without metadata under the cache root, which the
   * caller deletes. Rejects with `DeviceError('imageConversionFailed')`.
   */
  convertToJpeg(uri: string, conversion: JpegConversion): Promise<string>;
}

export interface SystemAppearanceProps {
  theme: 'system' | 'light' | 'dark';
}

/** Everything that the app needs from the platform, apart from `Storage`. */
export interface Device {
  fileSystem: FileSystem;
  pickers: Pickers;
  externalApps: ExternalApps;
  printer: Printer;
  imageConverter: ImageConverter;
  screenLock: ScreenLock;
  /** Opens a file that is bundled with the app. */
  openAssetPack(name: AssetPackName): Promise<ByteSource>;
  /** Plays a light tap. Never throws. */
  playHaptic(): void;
  /** Returns a random UUID. */
  createId(): string;
  /** A hook that returns the system's BCP 47 tags, most preferred first. */
  useLocaleTags(): string[];
  /** Routes the system back action to the newest `handler` until the result is called. */
  interceptBackAction(handler: () => void): () => void;
  focusForScreenReader(view: HostInstance): void;
  /** Applies the theme to what the system draws: its bars, the keyboard and the pickers. */
  SystemAppearance: ComponentType<SystemAppearanceProps>;
  PdfView: ComponentType<PdfViewProps>;
  EditorHost: ComponentType<WebViewHostProps>;
  WebViewHost: ComponentType<WebViewHostProps>;
}
