import { createDeliveryScript } from '../../../src/webview/channel/bridge';
import { encodeMessage } from '../../../src/webview/channel/messageCodec';
import type { TextViewMethods } from '../../../src/webview/textView/messages';
import { TEXT_VIEW_HTML } from '../../../src/webview/textView/textViewHtml';
import { openBrowserWindow, type BrowserWindow } from '../../support/editor/browserWindow';

const PAGE_COUNT = 1000;

// Stands in for the app: answers `readPage`, and keeps the last argument of every other call.
const APP_SCRIPT = `
  window.reports = {};
  window.ReactNativeWebView = {
    postMessage(message) {
      const { id, method, args: [value] = [] } = JSON.parse(message);
      if (method !== 'readPage') return void (reports[method] = value);
      const text = 'Top of <b>' + value + '</b>\\n\\n' + 'word '.repeat(200) + '\\n\\nCafé, café';
      const reply = { type: 'result', id, value: { heading: 'Page ' + value, text } };
      queueMicrotask(() => receiveHostMessage(JSON.stringify(reply)));
    },
  };
  window.getSection = (pageIndex) =>
    [...document.querySelectorAll('h1')].find((heading) => heading.textContent === 'Page ' + pageIndex).parentElement;
  true`;

let browser: BrowserWindow;

/** Resolves after the scroll and selection events that `script` causes. */
async function runScript(script: string): Promise<void> {
  await browser.evaluate(`(async () => {
    ${script};
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  })()`);
}

function callMethod<Name extends keyof TextViewMethods>(
  method: Name,
  ...args: Parameters<TextViewMethods[Name]>
) {
  return runScript(createDeliveryScript(encodeMessage({ type: 'call', method, args })));
}

beforeAll(async () => {
  browser = await openBrowserWindow();
});
afterAll(() => browser.close());
beforeEach(() => browser.loadHtml(TEXT_VIEW_HTML, APP_SCRIPT));

test.each([0, 800, 999])('opens with page %i at the top', async (pageIndex) => {
  await callMethod('showTarget', { pageIndex }, PAGE_COUNT);

  const top = await browser.evaluate<number>(
    `getSection(${pageIndex}).getBoundingClientRect().top`,
  );
  expect(Math.abs(top)).toBeLessThan(8);
});

test('reads only the pages near the target', async () => {
  await callMethod('showTarget', { pageIndex: 800 }, PAGE_COUNT);

  const headings = await browser.evaluate<string[]>(
    `[...document.querySelectorAll('h1')].map((heading) => heading.textContent)`,
  );
  expect(headings).toEqual(expect.arrayContaining(['Page 799', 'Page 801']));
  expect(headings.length).toBeLessThan(40);
});

test('reports the page that the user scrolls to', async () => {
  await callMethod('showTarget', { pageIndex: 800 }, PAGE_COUNT);

  await runScript('getSection(799).scrollIntoView()');

  expect(await browser.evaluate('reports.reportPage')).toBe(799);
});

test('marks every match, and the active one differently', async () => {
  await callMethod('setQuery', 'cafe');
  await callMethod('showTarget', { pageIndex: 5, matchStart: 1025 }, PAGE_COUNT);

  const marks = await browser.evaluate(
    `[...getSection(5).querySelectorAll('mark')].map((mark) => mark.outerHTML)`,
  );
  expect(marks).toEqual(['<mark>Café</mark>', '<mark aria-current="true">café</mark>']);
});

test('a selection across two pages has their text, without the heading between them', async () => {
  await callMethod('showTarget', { pageIndex: 5 }, PAGE_COUNT);

  await runScript(`getSelection().setBaseAndExtent(
    getSection(5).lastChild.firstChild, 6, getSection(6).querySelector('p').firstChild, 15)`);

  expect(await browser.evaluate('reports.reportSelection')).toEqual({
    text: 'café\n\nTop of <b>6</b>',
    firstPageIndex: 5,
    lastPageIndex: 6,
  });
});
