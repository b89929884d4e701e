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
  private pageCount = 0;

  override async componentDidMount(): Promise<void> {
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
    this.setNativePage(1);
  }

  setNativePage(pageNumber: number): void {
    this.emitMessage(`pageChanged|${pageNumber}|${this.pageCount}`);
  }

  override render(): null {
    return null;
  }

  private emitMessage(message: string): void {
    act(() => this.props.onChange({ nativeEvent: { message } }));
  }
}
