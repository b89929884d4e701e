import { AppPage } from './AppPage';

export class ViewerPage extends AppPage {
  readonly indicator = this.page.getByText(/^Page [\d,]+ of [\d,]+$/);
  readonly document = this.page.getByRole('document', { name: 'PDF' });

  getPageImage(pageNumber: number) {
    return this.document.getByRole('img', { name: `Page ${pageNumber}`, exact: true });
  }

  async goToPage(typedPage: string) {
    await this.page.getByRole('textbox', { name: 'Go to page' }).fill(typedPage);
    await this.getButton('Go').click();
  }

  /** Moves two fingers apart until their distance has grown by `factor`. */
  async pinchOpen(factor: number) {
    const session = await this.page.context().newCDPSession(this.page);
    const createTouches = (radius: number) => [
      { id: 0, x: 195 - radius, y: 300 },
      { id: 1, x: 195 + radius, y: 300 },
    ];
    for (const [type, touchPoints] of [
      ['touchStart', createTouches(50)],
      ['touchMove', createTouches(50 * factor)],
      ['touchEnd', []],
    ]) {
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
  }
}
