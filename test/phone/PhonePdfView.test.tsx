import '../support/native/installNativeModules';

import { PDFDocument } from '@cantoo/pdf-lib';
import { render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import type { PdfViewHandle } from '../../src/device/pdfView';
import { createPhoneStorage } from '../../src/phone/createPhoneStorage';
import { PhonePdfView } from '../../src/phone/PhonePdfView';
import { buildPdf } from '../support/buildPdf';
import { addOutputFile } from '../support/recordBuilders';

const storage = createPhoneStorage();

async function renderPdfView(content: Uint8Array | string, name = 'Report', password?: string) {
  const uri = storage.getFileUri(await addOutputFile(storage, { name }, content));
  const props = {
    ref: createRef<PdfViewHandle>(),
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onFailure: jest.fn(),
  };
  render(<PhonePdfView uri={uri} password={password} {...props} />);
  return props;
}

async function buildLockedPdf(userPassword: string): Promise<Uint8Array> {
  const document = await PDFDocument.load(await buildPdf());
  document.encrypt({ userPassword });
  return document.save();
}

test.each(['a (2)', '你好', '100% #1', '[draft]', 'a%20b'])(
  'opens a file named %s',
  async (name) => {
    const { onLoad } = await renderPdfView(await buildPdf({ pageCount: 3 }), name);

    await waitFor(() => expect(onLoad).toHaveBeenCalledWith(3));
  },
);

test('goToPage moves the native view', async () => {
  const { ref, onLoad, onPageChange } = await renderPdfView(await buildPdf({ pageCount: 3 }));
  await waitFor(() => expect(onLoad).toHaveBeenCalled());

  ref.current!.goToPage(3);

  expect(onPageChange).toHaveBeenLastCalledWith(3);
});

test.each([undefined, 'wrong'])('reports a locked file given the password %s', async (password) => {
  const { onFailure } = await renderPdfView(await buildLockedPdf('secret'), 'Locked', password);

  await waitFor(() => expect(onFailure).toHaveBeenCalledWith('password'));
});

test('opens a locked file with its password', async () => {
  const { onLoad } = await renderPdfView(await buildLockedPdf('secret'), 'Locked', 'secret');

  await waitFor(() => expect(onLoad).toHaveBeenCalledWith(1));
});

test('reports a file that is not a PDF', async () => {
  const { onFailure } = await renderPdfView('plain text');

  await waitFor(() => expect(onFailure).toHaveBeenCalledWith('unreadable'));
});
