import '../support/native/installNativeModules';

import { phoneFileSystem } from '../../src/phone/phoneFileSystem';
import { readAsBase64, writeFromBase64 } from '../../src/utils/base64';
import { fakePhone } from '../support/native/fakePhone';

const toBase64 = (text: string) => Buffer.from(text).toString('base64');

async function createFile(name: string) {
  const uri = phoneFileSystem.resolveUri('cache', name);
  return { uri, writer: await phoneFileSystem.createWriter(uri) };
}

test('bytes and base64 are written in the order given', async () => {
  const { uri, writer } = await createFile('mixed.bin');

  await writer.write(Buffer.from('one '));
  await writeFromBase64(writer, toBase64('two '));
  await writer.write(Buffer.from('three'));
  await writer.close();

  const source = await phoneFileSystem.openSource(uri);
  expect(Buffer.from(await source.read(0, source.size)).toString()).toBe('one two three');
});

test('a base64 write on a full disk names the cause', async () => {
  const { writer } = await createFile('full.bin');
  fakePhone.isDiskFull = true;

  await expect(writeFromBase64(writer, toBase64('x'))).rejects.toMatchObject({ code: 'diskFull' });
  await writer.close();
});

test.each(['plain.pdf', 'Übung [1].pdf', '100% done.pdf'])(
  'reads a range of %s as base64',
  async (name) => {
    const { uri, writer } = await createFile(name);
    await writer.write(Buffer.from('0123456789'));
    await writer.close();

    const source = await phoneFileSystem.openSource(uri);

    expect(await readAsBase64(source, 6, 100)).toBe(toBase64('6789'));
  },
);

test('a base64 read of a deleted file names the cause', async () => {
  const { uri, writer } = await createFile('deleted.pdf');
  await writer.close();
  const source = await phoneFileSystem.openSource(uri);
  await phoneFileSystem.deleteEntry(uri);

  await expect(readAsBase64(source, 0, 1)).rejects.toMatchObject({ code: 'fileMissing' });
});
