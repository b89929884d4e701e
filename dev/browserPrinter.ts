import type { Printer } from '../src/device/device';
import { DeviceError } from '../src/utils/DeviceError';
import { readBlob } from './browserFileSystem';
import { writeCacheBlob } from './writeCacheBlob';
import { getPrintServerPort, type PrintRequest } from './printProtocol';

async function requestPdf(request: PrintRequest): Promise<Blob> {
  const url = `http://localhost:${getPrintServerPort(Number(location.port))}/`;
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(request) });
  if (!response.ok) throw new Error(`print server responded with status ${response.status}`);
  return response.blob();
}

export const browserPrinter: Printer = {
  async printToPdf(html, marginPoints) {
    const pdf = await requestPdf({ html, marginPoints }).catch((cause: unknown) => {
      throw new DeviceError('printFailed', {}, { cause });
    });
    return writeCacheBlob('printed.pdf', pdf);
  },
  // The browser's own PDF viewer, which can print, stands in for the system's dialog.
  async printPdf(uri) {
    open(URL.createObjectURL(new Blob([await readBlob(uri)], { type: 'application/pdf' })));
  },
};
