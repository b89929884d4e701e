import { startWebKitDriver, type WebKitDriver } from './startWebKitDriver';

const SCRIPT_TIMEOUT_MS = 300_000;

async function sendRequest<Value>(method: string, url: string, body?: object): Promise<Value> {
  const response = await fetch(url, { method, body: body && JSON.stringify(body) });
  const { value } = (await response.json()) as { value: Value };
  if (!response.ok) throw new Error(`WebDriver ${method} ${url} failed: ${JSON.stringify(value)}`);
  return value;
}

/** One WebKitGTK window, driven through the W3C WebDriver protocol. */
export class WebKitSession {
  private constructor(
    private readonly driver: WebKitDriver,
    private readonly url: string,
  ) {}

  static async launch(): Promise<WebKitSession> {
    const driver = await startWebKitDriver();
    try {
      const { sessionId } = await sendRequest<{ sessionId: string }>(
        'POST',
        `${driver.url}/session`,
        { capabilities: { alwaysMatch: { timeouts: { script: SCRIPT_TIMEOUT_MS } } } },
      );
      return new WebKitSession(driver, `${driver.url}/session/${sessionId}`);
    } catch (error) {
      driver.stop();
      throw error;
    }
  }

  /** Sends a WebDriver command, such as `actions` or `window/rect`. */
  sendCommand<Value>(command: string, parameters: object): Promise<Value> {
    return sendRequest('POST', `${this.url}/${command}`, parameters);
  }

  /** Runs a function body that reads `args` from `arguments`. A returned promise is awaited. */
  executeScript<Value>(script: string, ...args: unknown[]): Promise<Value> {
    return this.sendCommand('execute/sync', { script, args });
  }

  /** Loads `html` at `about:blank`, as a WebView does. `setupScript` runs before its scripts. */
  async loadHtml(html: string, setupScript: string): Promise<void> {
    await this.sendCommand('url', { url: 'about:blank' });
    await this.executeScript(
      `document.open(); ${setupScript}; document.write(arguments[0]); document.close();`,
      html,
    );
  }

  async close(): Promise<void> {
    try {
      await sendRequest('DELETE', this.url);
    } finally {
      this.driver.stop();
    }
  }
}
