import '../support/native/installNativeModules';

import { phoneFileSystem } from '../../src/phone/phoneFileSystem';
import { phonePickers } from '../../src/phone/phonePickers';
import { getUriFileName } from '../../src/utils/uriPaths';
import { fakePhone } from '../support/native/fakePhone';
import {
  documentPickerModule,
  imagePickerModule,
  provideDocument,
  queueDocumentPick,
  queuePhotoPick,
} from '../support/native/pickerModules';

const PDF_REQUEST = { mimeTypes: ['application/pdf'], multiple: true };

describe('pickDocuments', () => {
  test('returns the name and measured size of each document', async () => {
    queueDocumentPick({ '100% [a].pdf': 'abc', 'b.pdf': 'de' });

    expect(await phonePickers.pickDocuments(PDF_REQUEST)).toMatchObject([
      { name: '100% [a].pdf', sizeBytes: 3 },
      { name: 'b.pdf', sizeBytes: 2 },
    ]);
  });

  test('keeps the name of a document on its copy', async () => {
    queueDocumentPick({ '100% [a]?.pdf': 'abc' });

    const [file] = await phonePickers.pickDocuments(PDF_REQUEST);

    expect(getUriFileName(file!.uri)).toBe('100% [a].pdf');
  });

  test('leaves no copy other than the one that it returns', async () => {
    queueDocumentPick({ 'a.pdf': 'abc' });

    const [file] = await phonePickers.pickDocuments(PDF_REQUEST);
    await phoneFileSystem.deleteEntry(file!.uri);

    expect(documentPickerModule.getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ copyToCacheDirectory: false }),
    );
    expect(fakePhone.listFileNames()).toEqual([]);
  });

  test('returns nothing when cancelled', async () => {
    expect(await phonePickers.pickDocuments(PDF_REQUEST)).toEqual([]);
  });

  test('opens one picker for a double tap', async () => {
    await Promise.all([
      phonePickers.pickDocuments(PDF_REQUEST),
      phonePickers.pickDocuments(PDF_REQUEST),
    ]);

    expect(documentPickerModule.getDocumentAsync).toHaveBeenCalledTimes(1);
  });

  test('deletes the earlier copies if one document cannot be read', async () => {
    const uri = provideDocument('a.pdf', 'abc');
    documentPickerModule.getDocumentAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [
        { uri, name: 'a.pdf' },
        { uri: `${uri}-missing`, name: 'b.pdf' },
      ],
    });

    await expect(phonePickers.pickDocuments(PDF_REQUEST)).rejects.toMatchObject({
      code: 'pickFailed',
    });
    expect(fakePhone.listFileNames()).toEqual([]);
  });
});

describe('pickPhotos', () => {
  test('returns the name and size of each photo', async () => {
    queuePhotoPick({ 'IMG_1.HEIC': 'abc' });

    expect(await phonePickers.pickPhotos(100)).toMatchObject([
      { name: 'IMG_1.HEIC', sizeBytes: 3 },
    ]);
  });

  test('asks for unmodified images in the order of selection', async () => {
    await phonePickers.pickPhotos(40);

    expect(imagePickerModule.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ quality: 1, orderedSelection: true, selectionLimit: 40 }),
    );
  });

  test.each([
    ['ERR_USER_REJECTED_PERMISSIONS', 'photoAccessDenied'],
    ['ERR_FAILED_TO_READ_IMAGE', 'pickFailed'],
  ])('reports %s as %s', async (nativeCode, code) => {
    imagePickerModule.launchImageLibraryAsync.mockRejectedValueOnce(
      Object.assign(new Error(), { code: nativeCode }),
    );

    await expect(phonePickers.pickPhotos(1)).rejects.toMatchObject({ code });
  });
});
