import type { Folder, Note } from '../../src/records/records';
import { buildNoteRecord } from '../../test/support/recordBuilders';
import { AppPage } from './AppPage';

/** The Notes tab. Recently deleted has the same cards. */
export class NotesPage extends AppPage {
  readonly cards = this.page.getByRole('article');
  /** In display order. */
  readonly titles = this.cards.getByRole('heading');
  readonly searchField = this.page.getByRole('searchbox', { name: 'Search notes' });

  getCard(title: string) {
    return this.cards.filter({ has: this.page.getByRole('heading', { name: title, exact: true }) });
  }

  /** A folder chip, or a colour or folder in the open sheet. */
  getOption(name: string) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  /** Stores the notes so that the first is the most recently updated. */
  async seedNotes(notes: Partial<Note>[], folders: Folder[] = []) {
    const records = notes.map((fields, index) =>
      buildNoteRecord({
        updatedAt: new Date(Date.UTC(2020, 0, 20 - index)).toISOString(),
        ...fields,
      }),
    );
    await this.seedStorage({ notes: records, folders });
  }

  async openNote(title: string) {
    await this.getCard(title).getByRole('heading').click();
  }

  async openMenu(title: string) {
    await this.getButton('More options', this.getCard(title)).click();
  }

  async pressInMenu(title: string, itemName: string) {
    await this.openMenu(title);
    await this.pressInDialog(itemName);
  }

  async deleteNote(title: string) {
    await this.pressInMenu(title, 'Delete');
    await this.pressInDialog('Delete');
  }

  async selectNotes(titles: string[]) {
    await this.getButton('Select').click();
    for (const title of titles) await this.getCard(title).getByRole('checkbox').click();
  }
}
