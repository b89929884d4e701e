import '../support/native/installNativeModules';

import { render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import type { PdfViewHandle } from '../../src/device/pdfView';
import { createPhoneStorage } from '../../src/phone/createPhoneStorage';
import { PhonePdfView } from '../../src/phone/PhonePdfView';
import { buildLockedPdf } from '../support/buildLockedPdf';
import { buildPdf } from '../support/buildPdf';
import { NativePdfView } from '../support/native/NativePdfView';
import { addOutputFile } from '../support/recordBuilders';

const storage = createPhoneStorage();

async function renderPdfView(
  content: Uint8Array | string,
  name = 'Report',
  password?: string,
  initialPageNumber = 1,
) {
  const uri = storage.getFileUri(await addOutputFile(storage, { name }, content));
  const props = {
    ref: createRef<PdfViewHandle>(),
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onFailure: jest.fn(),
    onTap: jest.fn(),
    onExternalLink: jest.fn(),
    initialPageNumber,
  };
  render(<PhonePdfView uri={uri} password={password} {...props} />);
  return props;
}

test.each(['a (2)', '你好', '100% #1', '[draft]', 'a%20b'])(
  'opens a file named %s',
  async (name) => {
    const { onLoad } = await renderPdfView(await buildPdf({ pageCount: 3 }), name);

    await waitFor(() => expect(onLoad).toHaveBeenCalledWith(3));
  },
);

describe('in a document of five pages', () => {
  async function openAtPage(pageNumber: number) {
    const props = await renderPdfView(
      await buildPdf({ pageCount: 5 }),
      'Book',
      undefined,
      pageNumber,
    );
    await waitFor(() => expect(props.onLoad).toHaveBeenCalled());
    const nativeView: NativePdfView = screen.UNSAFE_getByType(NativePdfView).instance;
    return { ...props, nativeView };
  }

  afterEach(() => jest.useRealTimers());

  test('goToPage moves the native view', async () => {
    const { ref, nativeView } = await openAtPage(1);

    ref.current!.goToPage(3);

    await waitFor(() => expect(nativeView.pageNumber).toBe(3));
  });

  test.each([
    [4, 4],
    [9, 5],
  ])(
    'the initial page %i opens page %i, and no other is reported',
    async (initialPageNumber, expected) => {
      const { nativeView, onPageChange } = await openAtPage(initialPageNumber);

      expect([nativeView.pageNumber, onPageChange.mock.calls]).toEqual([expected, [[expected]]]);
    },
  );

  test('a page that the user scrolls to is reported', async () => {
    const { nativeView, onPageChange } = await openAtPage(1);
    jest.useFakeTimers({ now: Date.now() + 1000 });

    nativeView.scrollToPage(2);

    expect(onPageChange).toHaveBeenLastCalledWith(2);
  });

  test('a reload keeps the page', async () => {
    const { nativeView } = await openAtPage(4);

    await nativeView.loadDocument();

    await waitFor(() => expect(nativeView.pageNumber).toBe(4));
  });

  test('a double tap zooms', async () => {
    const { nativeView } = await openAtPage(1);

    expect(nativeView.props).toMatchObject({ enableDoubleTapZoom: true });
  });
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
