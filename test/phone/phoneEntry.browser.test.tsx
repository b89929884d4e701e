import '../support/native/installNativeModules';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPdf } from '../support/buildPdf';
import { receiveFile } from '../support/native/externalAppModules';
import { fakePhone } from '../support/native/fakePhone';
import { NativeWebView } from '../support/native/NativeWebView';
import { printModule } from '../support/native/printModule';
import {
  findNoteBody,
  findWebView,
  launchApp,
  openToolWithFiles,
  pressControl,
  writeNewNote,
} from './phoneApp';

const NO_NETWORK_POLICY = /<meta http-equiv="Content-Security-Policy" content="default-src 'none'/;

jest.setTimeout(180_000);

test('a typed note is listed after a restart', async () => {
  launchApp();
  await writeNewNote('Hello big world');
  await pressControl('Back');
  await screen.findByText('Hello big world');

  screen.unmount();
  launchApp();

  expect(await screen.findByText('Hello big world')).toBeOnTheScreen();
});

test("the text returns after the editor's web process is killed", async () => {
  launchApp();
  await writeNewNote('Still here');

  (await findWebView()).killWebProcess();

  await waitFor(async () => expect(await (await findNoteBody()).innerText()).toBe('Still here'));
});

test('a note exported as Markdown can be shared', async () => {
  launchApp();
  await writeNewNote('Milk');

  await pressControl('More options');
  await pressControl('Export');
  await pressControl('Markdown', 'radio');
  await pressControl('Export');
  await pressControl('Share');

  await waitFor(() =>
    expect(receiveFile).toHaveBeenCalledWith({
      action: 'share',
      name: 'Milk.md',
      mimeType: 'text/markdown',
      content: 'Milk\n',
    }),
  );
});

describe('a note exported as PDF', () => {
  beforeEach(async () => {
    launchApp();
    await writeNewNote('Milk');
    await pressControl('More options');
    await pressControl('Export');
    await pressControl('PDF', 'radio');
    await pressControl('Export');
    await screen.findByText(/Milk\.pdf/);
  });

  test('opens in the viewer and leaves no temporary file', async () => {
    await pressControl('Open');

    expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
    expect(fakePhone.listFileNames()).toEqual(['Milk.pdf']);
  });

  test('was edited and printed in pages that forbid the network', async () => {
    const [editorWebView] = screen.UNSAFE_getAllByType(NativeWebView);

    expect(editorWebView.props.newSource.html).toMatch(NO_NETWORK_POLICY);
    expect(printModule.printToFileAsync.mock.lastCall?.[0].html).toMatch(NO_NETWORK_POLICY);
  });
});

test('two picked PDFs merge into one that opens in the viewer', async () => {
  const files = {
    '100% [a].pdf': await buildPdf({ pageCount: 2 }),
    'b.pdf': await buildPdf({ pageCount: 3 }),
  };
  launchApp();
  await openToolWithFiles('Merge', files);

  await pressControl('Merge');
  await pressControl('Open');

  expect(await screen.findByText('Page 1 of 5')).toBeOnTheScreen();
});

test('a tool that needs the renderer page runs, and its picked copy is deleted', async () => {
  const files = { 'a.pdf': await buildPdf() };
  launchApp();
  await openToolWithFiles('Watermark', files);

  fireEvent.changeText(await screen.findByLabelText('Text'), 'Черновик');
  await pressControl('Add watermark');
  await pressControl('Go to Files');

  await waitFor(() => expect(fakePhone.listFileNames()).toEqual(['a watermarked.pdf']));
  expect((await findWebView()).props.newSource.html).toMatch(NO_NETWORK_POLICY);
});

test('the launch after a killed job removes its files and says so', async () => {
  fakePhone.asyncStorageRows.set('journal:a', '{"id":"a","files":[]}');
  fakePhone.writeCacheFile('Deckle/staging', '', 'partial');

  launchApp();

  expect(await screen.findByText(/closed before your last job finished/)).toBeOnTheScreen();
  expect(fakePhone.listFileNames()).toEqual([]);
});

test('data in a newer format is left untouched, with a message', async () => {
  const rows = { formatVersion: '99', 'note:a': '{"blocks":[]}', settings: '[]' };
  for (const [key, value] of Object.entries(rows)) fakePhone.asyncStorageRows.set(key, value);

  launchApp();

  expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
  expect(Object.fromEntries(fakePhone.asyncStorageRows)).toEqual(rows);
});
