import { AppPage, type UploadFile } from './AppPage';

export class ViewerPage extends AppPage {
  readonly indicator = this.page
    .getByText(/^Page (\S+ \()?[\d,]+ of [\d,]+\)?$/)
    .filter({ visible: true });
  readonly document = this.page.getByRole('document', { name: 'PDF' });
  readonly findField = this.page.getByRole('searchbox', { name: 'Find in this PDF' });
  readonly matches = this.dialog.getByRole('button', { name: /^Page / });
  readonly textViewSwitch = this.page.getByRole('switch', { name: 'Text view' });
  readonly textView = this.page.getByTitle('Text view').contentFrame().getByRole('main');

  getPageImage(pageNumber: number) {
    return this.document.getByRole('img', { name: `Page ${pageNumber}`, exact: true });
  }

  async goToPage(typedPage: string) {
    await this.page.getByRole('textbox', { name: 'Go to page' }).fill(typedPage);
    await this.getButton('Go').click();
  }

  async openPickedFile(file: UploadFile) {
    await this.openTab('PDF Tools');
    await this.pickFiles(this.getButton('View'), [file]);
  }
}
