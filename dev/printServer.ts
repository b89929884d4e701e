// Stands in for expo-print with headless Chromium, the engine that Android prints with.
// Usage: tsx dev/printServer.ts <port of the app>
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { chromium, type Browser } from '@playwright/test';

import { findChromium } from './findChromium';
import { getPrintServerPort, type PrintRequest } from './printProtocol';

const POINTS_PER_INCH = 72;

const appPort = Number(process.argv[2]);
const appOrigins = [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];
let browser: Promise<Browser> | undefined;

async function printPdf({ html, marginPoints }: PrintRequest): Promise<Buffer> {
  browser ??= chromium.launch({ executablePath: findChromium(), handleSIGTERM: false });
  const page = await (await browser).newPage({ offline: true });
  try {
    await page.setContent(html);
    const margin = `${marginPoints / POINTS_PER_INCH}in`;
    return await page.pdf({
      format: 'A4',
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await page.close();
  }
}

createServer(async (request, response) => {
  const origin = request.headers.origin ?? '';
  if (!appOrigins.includes(origin)) {
    response.writeHead(403).end();
    return;
  }
  response.setHeader('Access-Control-Allow-Origin', origin);
  try {
    response.end(await printPdf((await json(request)) as PrintRequest));
  } catch (error) {
    console.error(error);
    response.writeHead(500).end();
  }
}).listen(getPrintServerPort(appPort), 'localhost');
