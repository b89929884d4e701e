/** The engine that runs the `*.webview.test.ts` files. `npm run test:webkit` sets the variable. */
export const WEBVIEW_ENGINE = process.env.DECKLE_ENGINE === 'webkit' ? 'webkit' : 'chromium';
