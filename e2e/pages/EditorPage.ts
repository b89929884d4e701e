import { expect } from '@playwright/test';

import { AppPage } from './AppPage';

export class EditorPage extends AppPage {
  readonly frame = this.page.getByTitle('Text editor');
  readonly title = this.page.getByRole('textbox', { name: 'Title', exact: true });
  readonly body = this.frame.contentFrame().getByRole('textbox', { name: 'Note', exact: true });
  readonly counts = this.page.getByText(/ words? · /);

  /** Starts on the notes list, and returns to it. A line break in `body` presses Enter. */
  async createNote({ title, body }: { title?: string; body?: string }) {
    await this.openNewNote();
    if (body !== undefined) await this.typeText(body);
    if (title !== undefined) await this.title.fill(title);
    await this.closeEditor();
  }

  async openNewNote() {
    await this.getButton('New note').first().click();
    await this.waitForBodyFocus();
  }

  async closeEditor() {
    await this.goBack();
    await expect(this.frame).toHaveCount(0);
  }

  async waitForBodyFocus() {
    await expect(this.body).toBeFocused();
  }

  /** Types at the caret. */
  async typeText(text: string) {
    await this.page.keyboard.type(text);
  }

  /** Presses a toolbar button and, for Text size or Alignment, then one of its options. */
  async applyFormat(buttonName: string, optionName?: string) {
    await this.getButton(buttonName).click();
    if (optionName) await this.page.getByRole('radio', { name: optionName }).click();
    await this.waitForBodyFocus();
  }

  async chooseMenuItem(name: string) {
    await this.getButton('More options').click();
    await this.pressInDialog(name);
  }
}
