import { NotesPage } from './NotesPage';

/** The export sheet, opened from the notes list. */
export class ExportSheetPage extends NotesPage {
  readonly nameField = this.dialog.getByRole('textbox', { name: 'File name' });

  /** Exports from the open sheet, and returns the file that the toast's Share button shares. */
  async submitAndShare() {
    await this.pressInDialog('Export');
    await this.dialog.waitFor({ state: 'detached' });
    return this.receiveSharedFile(this.getButton('Share', this.toast));
  }

  async exportNote(title: string, formatName: string) {
    await this.pressInMenu(title, 'Export');
    await this.getOption(formatName).click();
    return this.submitAndShare();
  }
}
