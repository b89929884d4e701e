// The native halves of expo-document-picker and expo-image-picker. Both cancel by default.
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { fakePhone, IS_IOS } from './fakePhone';

/** File contents by display name. */
type Selection = Record<string, Uint8Array | string>;

interface PickerResult {
  canceled: boolean;
  assets: object[] | null;
}

function createPickerMock() {
  return jest.fn((_options: object) =>
    setImmediate<PickerResult>({ canceled: true, assets: null }),
  );
}

export const documentPickerModule = { getDocumentAsync: createPickerMock() };
export const imagePickerModule = { launchImageLibraryAsync: createPickerMock() };

/** Returns the URI that the picker reports with `copyToCacheDirectory: false`. */
export function provideDocument(name: string, content: Uint8Array | string): string {
  if (IS_IOS) {
    return fakePhone.writeFile(
      fakePhone.getPath('temporary', 'app.deckle.mobile-Inbox', name),
      content,
    );
  }
  const uri = `content://documents/${randomUUID()}`;
  fakePhone.providerDocuments.set(uri, content);
  return uri;
}

export function queueDocumentPick(selection: Selection): void {
  documentPickerModule.getDocumentAsync.mockImplementationOnce(async () => ({
    canceled: false,
    assets: Object.entries(selection).map(([name, content]) => ({
      uri: provideDocument(name, content),
      name,
      size: null,
    })),
  }));
}

export function queuePhotoPick(selection: Selection): void {
  imagePickerModule.launchImageLibraryAsync.mockImplementationOnce(async () => ({
    canceled: false,
    assets: Object.entries(selection).map(([fileName, content]) => ({
      uri: fakePhone.writeCacheFile('ImagePicker', '.jpeg', content),
      fileName,
    })),
  }));
}
