// The native view of react-native-webview. The HTML that it is given really runs, in Chromium,
// except that a test without a browser gets the engine's worker in this process.
import { runInNewContext } from 'node:vm';

import type { Page } from '@playwright/test';
import { act } from '@testing-library/react-native';
import { Component } from 'react';

import type { RunningWebView } from '../../../src/webview/engine/WebViewConnection';
import { startInProcessWebView } from '../inProcessEngine';
import { IS_IOS } from './fakePhone';
import { createBrowserPage } from './systemBrowser';

type EventName =
  'onContentProcessDidTerminate' | 'onLoadingFinish' | 'onMessage' | 'onRenderProcessGone';

type NativeWebViewProps = Record<EventName, (event: object) => void> & {
  accessibilityLabel?: string;
  newSource: { html: string };
};

export class NativeWebView extends Component<NativeWebViewProps> {
  private browserPage: Promise<Page> | undefined;
  private inProcessEngine: RunningWebView | undefined;
  private isUnmounted = false;

  get pendingPage(): Promise<Page> {
    return (this.browserPage ??= createBrowserPage());
  }

  override componentDidMount(): void {
    const hasBrowser = expect.getState().testPath?.includes('.browser.test.');
    if (this.props.accessibilityLabel === 'engine' && !hasBrowser) {
      const onMessage = (data: string) => this.emitEvent('onMessage', { data });
      this.inProcessEngine = startInProcessWebView({ onMessage });
      return;
    }
    this.runInPage(async (page) => {
      await page.exposeFunction('postToHost', (data: string) =>
        this.emitEvent('onMessage', { data }),
      );
      await page.evaluate(
        'window.ReactNativeWebView = { postMessage: (text) => postToHost(text) }',
      );
      await page.setContent(this.props.newSource.html);
      this.emitEvent('onLoadingFinish', { url: 'about:blank' });
    });
  }

  override componentWillUnmount(): void {
    this.isUnmounted = true;
    if (this.inProcessEngine) this.inProcessEngine.stop();
    else this.runInPage((page) => page.close());
  }

  injectJavaScript(script: string): void {
    const receiveHostMessage = this.inProcessEngine?.postMessage;
    if (receiveHostMessage) runInNewContext(script, { receiveHostMessage });
    else this.runInPage((page) => page.evaluate(script));
  }

  postMessage(data: string): void {
    const event = `new MessageEvent('message', ${JSON.stringify({ data })})`;
    this.injectJavaScript(`${IS_IOS ? 'window' : 'document'}.dispatchEvent(${event})`);
  }

  requestFocus(): void {}

  killWebProcess(): void {
    this.emitEvent(IS_IOS ? 'onContentProcessDidTerminate' : 'onRenderProcessGone', {});
  }

  override render(): null {
    return null;
  }

  private emitEvent(name: EventName, nativeEvent: object): void {
    if (!this.isUnmounted) act(() => this.props[name]({ nativeEvent }));
  }

  private runInPage(operation: (page: Page) => Promise<unknown>): void {
    this.pendingPage.then(operation).catch((error: unknown) => {
      if (!this.isUnmounted) throw error;
    });
  }
}
