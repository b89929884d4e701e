import { AppPage } from './AppPage';

export class FilesPage extends AppPage {
  readonly rows = this.page.getByRole('article');
  readonly searchField = this.page.getByRole('searchbox', { name: 'Search files' });

  getRow(fileName: string) {
    return this.rows.filter({ has: this.page.getByText(fileName, { exact: true }) });
  }

  async open() {
    await this.openTab('Files');
  }

  async openFile(fileName: string) {
    await this.getRow(fileName).getByRole('button').first().click();
  }

  async openMenu(fileName: string) {
    await this.getButton('More options', this.getRow(fileName)).click();
  }

  async chooseMenuItem(fileName: string, label: string) {
    await this.openMenu(fileName);
    await this.pressInDialog(label);
  }

  async shareFile(fileName: string) {
    await this.openMenu(fileName);
    return this.receiveSharedFile(this.getButton('Share', this.dialog));
  }

  async renameFile(fileName: string, typedName: string) {
    await this.chooseMenuItem(fileName, 'Rename');
    await this.dialog.getByRole('textbox', { name: 'File name' }).fill(typedName);
    await this.pressInDialog('Rename');
  }

  async selectFiles(fileNames: string[]) {
    await this.getButton('Select').click();
    for (const fileName of fileNames) await this.getRow(fileName).getByRole('checkbox').click();
  }

  async swipeRow(fileName: string) {
    const { x, y, width, height } = (await this.getRow(fileName).boundingBox())!;
    await this.page.mouse.move(x + width * 0.7, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * 0.2, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  listExportsDirectory() {
    return this.page.evaluate(() => {
      const { fileSystem } = globalThis.deckle.device;
      return fileSystem.listDirectory(fileSystem.resolveUri('documents', 'exports'));
    });
  }
}
