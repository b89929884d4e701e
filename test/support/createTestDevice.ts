import { randomUUID } from 'node:crypto';

import type { Device, DocumentRequest, JpegConversion, PickedFile } from '../../src/device/device';
import { DeviceError } from '../../src/utils/DeviceError';
import { MemoryFileSystem } from './MemoryFileSystem';

interface FileToPick {
  name: string;
  content: Uint8Array | string;
}

/**
 * Returns a `Device` whose functions are Jest mocks. Pickers return what `queuePick` was given, and
 * otherwise cancel. The printer and the image converter reject until a test implements them. The
 * components render nothing; replace them by spreading.
 */
export function createTestDevice(fileSystem = new MemoryFileSystem()) {
  const queuedPicks: FileToPick[][] = [];

  async function takeQueuedPick(): Promise<PickedFile[]> {
    return (queuedPicks.shift() ?? []).map(({ name, content }) => ({
      uri: fileSystem.putFile('cache', `picked/${randomUUID()}`, content),
      name,
      sizeBytes: Buffer.byteLength(content),
    }));
  }

  const device = {
    fileSystem,
    pickers: {
      pickDocuments: jest.fn((_request: DocumentRequest) => takeQueuedPick()),
      pickPhotos: jest.fn((_maxCount: number) => takeQueuedPick()),
    },
    externalApps: {
      shareFile: jest.fn(async (_uri: string, _mimeType: string) => {}),
      shareText: jest.fn(async (_text: string) => {}),
      shareFiles: jest.fn(async (_uris: string[]) => {}),
      openFile: jest.fn(async (_uri: string, _mimeType: string) => {}),
      openLink: jest.fn(async (_url: string) => {}),
    },
    printer: {
      printPdf: jest.fn(async (_uri: string) => {}),
      printToPdf: jest
        .fn<Promise<string>, [string, number]>()
        .mockRejectedValue(new DeviceError('printFailed')),
    },
    imageConverter: {
      convertToJpeg: jest
        .fn<Promise<string>, [string, JpegConversion]>()
        .mockRejectedValue(new DeviceError('imageConversionFailed')),
    },
    openAssetPack: () => Promise.reject(new DeviceError('fileMissing')),
    screenLock: {
      authenticateOwner: async () => 'confirmed' as const,
      hideInAppSwitcher: () => () => {},
      isSystemDialogOpen: () => false,
      TopLayer: () => null,
    },
    playHaptic: jest.fn(),
    createId: (): string => randomUUID(),
    useLocaleTags: jest.fn(() => ['en-GB']),
    interceptBackAction: () => () => {},
    focusForScreenReader: () => {},
    SystemAppearance: () => null,
    PdfView: () => null,
    EditorHost: () => null,
    WebViewHost: () => null,
  } satisfies Device;

  return {
    ...device,
    /** Sets the files that the next call of either picker returns. */
    queuePick: (files: FileToPick[]) => void queuedPicks.push(files),
  };
}
