import { chromium } from '@playwright/test';

import { findChromium } from '../../../dev/findChromium';
import { WebKitSession } from '../../../dev/webkit/WebKitSession';
import { WEBVIEW_ENGINE } from '../webViewEngine';

const WINDOW_SIZE = { width: 390, height: 600 };
const WEBDRIVER_KEYS: Record<string, string> = {
  Backspace: '\ue003',
  Tab: '\ue004',
  Enter: '\ue006',
  Shift: '\ue008',
  Control: '\ue009',
  ArrowLeft: '\ue012',
  ArrowRight: '\ue014',
  Delete: '\ue017',
};

export interface BrowserWindow {
  /** `setupScript` runs before the scripts of `html`. */
  loadHtml(html: string, setupScript: string): Promise<void>;
  evaluate<Value>(expression: string): Promise<Value>;
  /** Presses hardware keys, such as `a`, `Enter` or `Control+z`. */
  pressKeys(keys: string[]): Promise<void>;
  close(): Promise<void>;
}

async function openChromiumWindow(): Promise<BrowserWindow> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const tab = await browser.newPage({ viewport: WINDOW_SIZE });
  return {
    async loadHtml(html, setupScript) {
      await tab.goto('about:blank');
      await tab.evaluate(setupScript);
      await tab.setContent(html);
    },
    evaluate: (expression) => tab.evaluate(expression),
    async pressKeys(keys) {
      for (const key of keys) await tab.keyboard.press(key);
    },
    close: () => browser.close(),
  };
}

function createKeyActions(combination: string) {
  const values = combination.split(/\b\+/).map((key) => WEBDRIVER_KEYS[key] ?? key);
  return [
    ...values.map((value) => ({ type: 'keyDown', value })),
    ...values.toReversed().map((value) => ({ type: 'keyUp', value })),
  ];
}

async function openWebKitWindow(): Promise<BrowserWindow> {
  const session = await WebKitSession.launch();
  return {
    loadHtml: (html, setupScript) => session.loadHtml(html, setupScript),
    evaluate: (expression) => session.executeScript(`return ${expression}`),
    pressKeys: (keys) =>
      session.sendCommand('actions', {
        actions: [{ type: 'key', id: 'keyboard', actions: keys.flatMap(createKeyActions) }],
      }),
    close: () => session.close(),
  };
}

export const openBrowserWindow =
  WEBVIEW_ENGINE === 'webkit' ? openWebKitWindow : openChromiumWindow;
