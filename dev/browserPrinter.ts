import type { Printer } from '../src/device/device';
import { DeviceError } from '../src/utils/DeviceError';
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
};
