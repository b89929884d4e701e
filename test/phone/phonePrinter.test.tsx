import '../support/native/installNativeModules';

import { phonePrinter } from '../../src/phone/phonePrinter';
import { fakePhone, IS_IOS, toFileUri } from '../support/native/fakePhone';
import { printModule } from '../support/native/printModule';

const HTML = '<html><head></head><body>hello</body></html>';

afterEach(() => jest.useRealTimers());

test("prints on A4 with the margin in the platform's own form", async () => {
  printModule.printToFileAsync.mockResolvedValueOnce({ uri: 'file:///printed.pdf' });
  const platformOptions = IS_IOS
    ? { html: HTML, margins: { top: 56, right: 56, bottom: 56, left: 56 } }
    : { html: expect.stringContaining('@page { margin: 56pt; }'), textZoom: 100 };

  await phonePrinter.printToPdf(HTML, 56);

  expect(printModule.printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...platformOptions,
  });
});

test('a result without a uri is a failure', async () => {
  printModule.printToFileAsync.mockResolvedValueOnce({});

  await expect(phonePrinter.printToPdf(HTML, 56)).rejects.toMatchObject({ code: 'printFailed' });
});

test('a call that never settles times out, and only then does the next one start', async () => {
  jest.useFakeTimers();
  printModule.printToFileAsync
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValueOnce({ uri: 'file:///second.pdf' });

  const results = Promise.allSettled([
    phonePrinter.printToPdf(HTML, 56),
    phonePrinter.printToPdf(HTML, 56),
  ]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(printModule.printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();

  expect(await results).toMatchObject([
    { reason: { code: 'printFailed' } },
    { value: 'file:///second.pdf' },
  ]);
});

test('cancelling the print dialog is no failure', async () => {
  printModule.print.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(
    phonePrinter.printPdf(fakePhone.writeCacheFile('a', '.pdf', '')),
  ).resolves.toBeUndefined();
});

test('a missing PDF is reported before the print dialog opens', async () => {
  const uri = toFileUri(fakePhone.getPath('documents', 'gone.pdf'));

  await expect(phonePrinter.printPdf(uri)).rejects.toMatchObject({ code: 'fileMissing' });
});
