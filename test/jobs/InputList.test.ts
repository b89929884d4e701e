import { InputList } from '../../src/jobs/InputList';
import type { ToolId } from '../../src/records/records';
import { buildLabeledPdf } from '../support/buildLabeledPdf';
import { readEncryptedPdf, USER_PASSWORD } from '../support/encryptedPdfs';
import { createJobHarness, getMessage } from './jobHarness';

const PLAIN = { name: 'plain.pdf', content: buildLabeledPdf() };
const LOCKED = { name: 'locked.pdf', content: readEncryptedPdf('r4-aes-128') };
const WEB_PAGE = { name: 'login.pdf', content: '<html>Sign in</html>' };

function createList(toolId: ToolId) {
  const harness = createJobHarness();
  const list = new InputList(toolId, harness);
  return {
    harness,
    list,
    pickFiles(files: Parameters<typeof harness.queuePick>[0]) {
      harness.queuePick(files);
      return list.pickFiles();
    },
    listNames: () => list.getState().inputs.map(({ name }) => name),
    listRejections: () =>
      list.getState().rejections.map(({ fileName, error }) => [fileName, getMessage(error)]),
    countCopies: () => harness.fileSystem.listPaths('cache').length,
  };
}

async function waitForPasswordRequest(list: InputList) {
  await new Promise<void>((resolve) =>
    list.subscribe(() => list.getState().passwordRequest && resolve()),
  );
  return list.getState().passwordRequest!;
}

afterEach(() => jest.restoreAllMocks());

test('an unreadable file is named and deleted, and the rest are added', async () => {
  const { pickFiles, listNames, listRejections, countCopies } = createList('merge');
  await pickFiles([WEB_PAGE, PLAIN]);

  expect(listNames()).toEqual(['plain.pdf']);
  expect(listRejections()).toEqual([['login.pdf', "“login.pdf”: This file isn't a readable PDF"]]);
  expect(countCopies()).toBe(1);
});

test('a file past the size limit is refused without being opened', async () => {
  const { list, listRejections } = createList('rotate');
  await list.addFiles([{ uri: 'memory://absent', name: 'huge.pdf', sizeBytes: 1_000_000_001 }]);

  expect(listRejections()).toEqual([['huge.pdf', expect.stringContaining('up to 1 GB')]]);
});

test('Split refuses a PDF of one page', async () => {
  const { pickFiles, listRejections } = createList('split');
  await pickFiles([{ name: 'one.pdf', content: buildLabeledPdf({ pageCount: 1 }) }]);

  expect(listRejections()).toEqual([['one.pdf', 'This tool needs a PDF with at least 2 pages']]);
});

test('a cancelled pick changes nothing', async () => {
  const { list, pickFiles } = createList('merge');
  await pickFiles([]);

  expect(list.getState()).toEqual({ inputs: [], isLoading: false, rejections: [] });
});

test('a double tap opens one picker', async () => {
  const { harness, list } = createList('merge');
  await Promise.all([list.pickFiles(), list.pickFiles()]);

  expect(harness.pickers.pickDocuments).toHaveBeenCalledTimes(1);
});

test('the photo picker is limited to the remaining count', async () => {
  const { harness, pickFiles } = createList('imagesToPdf');
  await pickFiles([{ name: 'a.jpg', content: 'a' }]);
  await pickFiles([]);

  expect(harness.pickers.pickPhotos.mock.calls).toEqual([[100], [99]]);
});

test('removing a picked input deletes its copy', async () => {
  const { list, pickFiles, countCopies } = createList('merge');
  await pickFiles([PLAIN, PLAIN]);
  await list.removeInput(list.getState().inputs[0]!);

  expect(countCopies()).toBe(1);
});

test('an unlisted input returns to its position', async () => {
  const { list, pickFiles } = createList('merge');
  await pickFiles([PLAIN, PLAIN]);
  const { inputs } = list.getState();

  const restoreInput = list.unlistInput(inputs[0]!);
  restoreInput();

  expect(list.getState().inputs).toEqual(inputs);
});

test('clearing deletes the copy of an unlisted input', async () => {
  const { list, pickFiles, countCopies } = createList('merge');
  await pickFiles([PLAIN, PLAIN]);
  list.unlistInput(list.getState().inputs[0]!);

  await list.clear();

  expect(countCopies()).toBe(0);
});

test('clearing deletes picked copies, but no file from Files', async () => {
  const { harness, list, pickFiles } = createList('merge');
  await list.addFiles([harness.putFile(PLAIN.content, 'exported.pdf')]);
  await pickFiles([PLAIN]);
  await list.clear();

  expect(harness.fileSystem.listPaths('cache')).toEqual(['exported.pdf']);
});

test('files that the picker returns after clearing are deleted', async () => {
  const { list, pickFiles, listNames, countCopies } = createList('merge');
  await Promise.all([pickFiles([LOCKED, PLAIN]), list.clear()]);

  expect(listNames()).toEqual([]);
  expect(countCopies()).toBe(0);
});

test('a wrong password can be retried', async () => {
  const { list, pickFiles } = createList('rotate');
  const pick = pickFiles([LOCKED]);
  const request = await waitForPasswordRequest(list);

  expect(await request.submitPassword('wrong').catch(getMessage)).toBe('Incorrect password');
  await request.submitPassword(USER_PASSWORD);
  await pick;

  expect(list.getState().inputs).toMatchObject([{ lock: 'openedWithPassword', pageCount: 3 }]);
});

test('a file whose password prompt is dismissed stays listed, and locked', async () => {
  const { list, pickFiles, countCopies } = createList('merge');
  const pick = pickFiles([LOCKED, PLAIN]);
  (await waitForPasswordRequest(list)).dismiss();
  await pick;

  expect(list.getState().inputs).toMatchObject([
    { awaitsPassword: true },
    { awaitsPassword: false },
  ]);
  expect(countCopies()).toBe(2);
});

test('clearing during a password prompt deletes the whole batch', async () => {
  const { list, pickFiles, countCopies } = createList('merge');
  const pick = pickFiles([PLAIN, LOCKED, PLAIN]);
  await waitForPasswordRequest(list);
  await Promise.all([list.clear(), pick]);

  expect(countCopies()).toBe(0);
});

test('PDFs to ZIP takes a locked file without its password', async () => {
  const { list, pickFiles } = createList('zip');
  await pickFiles([LOCKED]);

  expect(list.getState().inputs).toMatchObject([{ lock: 'needsPassword' }]);
});
