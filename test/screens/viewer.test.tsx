import '../support/native/installNativeModules';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { launchApp, pressControl } from '../phone/phoneApp';
import { buildLabeledPdf } from '../support/buildLabeledPdf';
import { buildLockedPdf } from '../support/buildLockedPdf';
import { fakePhone, IS_IOS } from '../support/native/fakePhone';
import { NativePdfView } from '../support/native/NativePdfView';
import { queueDocumentPick } from '../support/native/pickerModules';
import { receivePrintJob } from '../support/native/printModule';

const BOOK = buildLabeledPdf({ pageCount: 9 });

async function pickInViewer(name: string, bytes: Uint8Array): Promise<void> {
  await pressControl(/^PDF Tools/, IS_IOS ? 'button' : 'tab');
  queueDocumentPick({ [name]: bytes });
  await pressControl('View');
}

async function openBookAtPage(pageNumber: number): Promise<NativePdfView> {
  await pickInViewer('Book.pdf', BOOK);
  fireEvent.changeText(await screen.findByLabelText('Go to page'), String(pageNumber));
  await pressControl('Go');
  return screen.UNSAFE_getByType(NativePdfView).instance;
}

beforeEach(launchApp);

test('a picked PDF reopens at the last page read, after a restart and under another name', async () => {
  await openBookAtPage(7);
  await pressControl('Back');
  await waitFor(() =>
    expect([...fakePhone.asyncStorageRows.values()].join()).toContain('"pageNumber":7'),
  );
  screen.unmount();
  launchApp();

  await pickInViewer('Book (1).pdf', BOOK);

  expect(await screen.findByText('Page 7 of 9')).toBeOnTheScreen();
});

test('a picked PDF that is not kept leaves no file', async () => {
  await openBookAtPage(2);

  await pressControl('Back');

  await waitFor(() => expect(fakePhone.listFileNames()).toEqual([]));
});

test('a kept PDF opens from Recent at its page', async () => {
  await openBookAtPage(4);
  await pressControl('Keep in Files');
  await screen.findByText('“Book.pdf” is now in Files');
  await pressControl('Back');

  await pressControl('Page 4 of 9');

  await screen.findByLabelText('Go to page');
  expect(screen.UNSAFE_getByType(NativePdfView).instance.pageNumber).toBe(4);
});

test('Keep in Files on a full disk says so, and can be tried again', async () => {
  await openBookAtPage(1);
  fakePhone.isDiskFull = true;

  await pressControl('Keep in Files');

  await screen.findByText(/storage is full/);
  expect(screen.getByRole('button', { name: 'Keep in Files' })).toBeOnTheScreen();
});

test('a web link reaches another app, whole, only after the user agrees', async () => {
  const nativeView = await openBookAtPage(1);

  nativeView.tapLink('https://example.org/?a=1|2');
  await screen.findByText('Open example.org?');
  expect(Linking.openURL).not.toHaveBeenCalled();
  await pressControl('Open');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/?a=1|2'));
});

test('a locked PDF prints from an unlocked copy, which goes when the viewer closes', async () => {
  await pickInViewer('Bank.pdf', await buildLockedPdf('secret'));
  fireEvent.changeText(await screen.findByLabelText('Password'), 'secret');
  await pressControl('Continue');

  await pressControl('More options');
  await pressControl('Print');

  await waitFor(() =>
    expect(receivePrintJob).toHaveBeenCalledWith({ name: 'Bank.pdf', pageCount: 1 }),
  );
  await pressControl('Back');
  await waitFor(() => expect(fakePhone.listFileNames()).toEqual([]));
});
