// The native view of react-native-pdf 7. Its JavaScript component runs unchanged.
import fs from 'node:fs/promises';

import { PDFDocument } from '@cantoo/pdf-lib';
import { act } from '@testing-library/react-native';
import { Component } from 'react';

import { IS_IOS, toDiskPath } from './fakePhone';

interface NativePdfViewProps {
  path: string;
  password?: string;
  onChange(event: { nativeEvent: { message: string } }): void;
}

export class NativePdfView extends Component<NativePdfViewProps> {
  pageNumber = 1;
  private pageCount = 0;

  override componentDidMount(): void {
    void this.loadDocument();
  }

  /** Also follows any change of a native prop. Android then keeps its page, and iOS does not. */
  async loadDocument(): Promise<void> {
    const { path, password = '' } = this.props;
    try {
      // iOS decodes the path, although the JavaScript component already has.
      const bytes = await fs.readFile(toDiskPath(IS_IOS ? decodeURIComponent(path) : path));
      this.pageCount = (await PDFDocument.load(new Uint8Array(bytes), { password })).getPageCount();
    } catch (error) {
      const isLocked = /password/i.test(String(error));
      this.emitMessage(
        `error|${isLocked ? 'Password required or incorrect password.' : 'Load pdf failed.'}`,
      );
      return;
    }
    this.emitMessage(`loadComplete|${this.pageCount}|595|842|[]`);
    this.scrollToPage(IS_IOS ? 1 : this.pageNumber);
  }

  /** A command runs on the UI thread, after the events that are already on their way. */
  setNativePage(pageNumber: number): void {
    void Promise.resolve().then(() => this.scrollToPage(pageNumber));
  }

  /** Both platforms also report it as a plain tap. */
  tapLink(address: string): void {
    this.emitMessage(`pageSingleTap|${this.pageNumber}|0|0`);
    this.emitMessage(`linkPressed|${address}`);
  }

  scrollToPage(pageNumber: number): void {
    this.pageNumber = pageNumber;
    this.emitMessage(`pageChanged|${pageNumber}|${this.pageCount}`);
  }

  override render(): null {
    return null;
  }

  private emitMessage(message: string): void {
    act(() => this.props.onChange({ nativeEvent: { message } }));
  }
}
