import '../support/native/installNativeModules';

import { createPhoneStorage } from '../../src/phone/createPhoneStorage';
import { phoneExternalApps } from '../../src/phone/phoneExternalApps';
import type { FileKind } from '../../src/records/records';
import { receiveFile } from '../support/native/externalAppModules';
import { IS_IOS } from '../support/native/fakePhone';
import { addOutputFile } from '../support/recordBuilders';

const storage = createPhoneStorage();

async function exportFile(name: string, kind: FileKind): Promise<[uri: string, mimeType: string]> {
  const file = await addOutputFile(storage, { name, kind }, 'content');
  return [storage.getFileUri(file), file.mimeType];
}

describe.each([
  ['shareFile', 'share'],
  ['openFile', 'view'],
] as const)('%s', (method, action) => {
  test.each(['a (2)', '你好', '100% #1', '[draft]', 'Résumé'])(
    'delivers %s under its own name',
    async (name) => {
      await phoneExternalApps[method](...(await exportFile(name, 'txt')));

      expect(receiveFile.mock.calls).toMatchObject([
        [{ action, name: `${name}.txt`, content: 'content' }],
      ]);
    },
  );

  test('reports a file that has been deleted', async () => {
    const [uri, mimeType] = await exportFile('Note', 'txt');
    await storage.clearFiles();

    await expect(phoneExternalApps[method](uri, mimeType)).rejects.toMatchObject({
      code: 'fileMissing',
    });
  });
});

test('a double tap opens one share sheet', async () => {
  const file = await exportFile('Note', 'txt');

  await Promise.all([phoneExternalApps.shareFile(...file), phoneExternalApps.shareFile(...file)]);

  expect(receiveFile).toHaveBeenCalledTimes(1);
});

if (IS_IOS) {
  test('a type without a preview goes to the share sheet', async () => {
    await phoneExternalApps.openFile(...(await exportFile('Archive', 'zip')));

    expect(receiveFile.mock.calls).toMatchObject([[{ action: 'share', name: 'Archive.zip' }]]);
  });
} else {
  test('Markdown opens as plain text if no app declares it', async () => {
    await phoneExternalApps.openFile(...(await exportFile('Note', 'md')));

    expect(receiveFile.mock.calls).toMatchObject([[{ action: 'view', mimeType: 'text/plain' }]]);
  });

  test('a type that no app accepts is reported', async () => {
    const file = await exportFile('Archive', 'zip');

    await expect(phoneExternalApps.openFile(...file)).rejects.toMatchObject({
      code: 'noAppForFile',
    });
  });
}

test('shareFiles delivers every file under its own name, also a second time', async () => {
  const names = ['a (2)', '你好', '100% #1', '[draft]', 'Résumé'];
  const uris: string[] = [];
  for (const name of names) uris.push((await exportFile(name, 'txt'))[0]);

  await phoneExternalApps.shareFiles(uris);
  await phoneExternalApps.shareFiles(uris);

  expect(receiveFile.mock.calls).toMatchObject(
    [...names, ...names].map((name) => [{ name: `${name}.txt`, content: 'content' }]),
  );
});
