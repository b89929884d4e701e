// The native view of react-native-webview. The page that it is given really runs, in Chromium.
import type { Page } from '@playwright/test';
import { act } from '@testing-library/react-native';
import { Component } from 'react';

import { IS_IOS } from './fakePhone';
import { createBrowserPage } from './systemBrowser';

type EventName =
  'onContentProcessDidTerminate' | 'onLoadingFinish' | 'onMessage' | 'onRenderProcessGone';

type NativeWebViewProps = Record<EventName, (event: object) => void> & {
  newSource: { html: string };
};

export class NativeWebView extends Component<NativeWebViewProps> {
  readonly pendingPage: Promise<Page> = createBrowserPage();
  private isUnmounted = false;

  override componentDidMount(): void {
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
    this.runInPage((page) => page.close());
  }

  injectJavaScript(script: string): void {
    this.runInPage((page) => page.evaluate(script));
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
