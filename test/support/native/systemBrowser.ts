import type { Browser, Page } from '@playwright/test';

import { findChromium } from '../../../dev/findChromium';
import { assertBrowserSuite } from '../assertBrowserSuite';

let pendingBrowser: Promise<Browser> | undefined;

/** Headless Chromium stands in for the system's web engine. It starts on first use. */
export async function createBrowserPage(): Promise<Page> {
  assertBrowserSuite();
  // Loading Playwright takes about a second for each test file.
  const { chromium } = await import('@playwright/test');
  pendingBrowser ??= chromium.launch({ executablePath: findChromium() });
  return (await pendingBrowser).newPage({ viewport: { width: 390, height: 600 }, offline: true });
}

export async function closeBrowser(): Promise<void> {
  await (await pendingBrowser)?.close();
}
