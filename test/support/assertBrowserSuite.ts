/** Keeps browsers out of `npm run test:unit`. */
export function assertBrowserSuite(): void {
  const { testPath = '' } = expect.getState();
  if (!/\.(browser|webview)\.test\./.test(testPath)) {
    throw new Error(`${testPath} starts a browser, so it must be named *.browser.test.ts(x)`);
  }
}
