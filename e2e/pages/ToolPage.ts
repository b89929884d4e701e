import { expect } from '@playwright/test';

import { AppPage, type UploadFile } from './AppPage';

export class ToolPage extends AppPage {
  readonly chooseButton = this.page.getByRole('button', { name: /^Choose (PDFs?|photos)$/ });
  readonly inputCards = this.page
    .getByRole('group')
    .filter({ has: this.page.getByRole('button', { name: /^(Remove|Crop photo) / }) });
  readonly resultCards = this.page.getByRole('group').filter({ has: this.getButton('Share') });
  readonly errors = this.page.getByRole('alert');
  readonly warnings = this.page.getByRole('note');
  readonly progressBar = this.page.getByRole('progressbar', { name: 'Progress' });
  readonly preview = this.page.getByRole('img', { name: /^Preview of page/ });

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getPageCell(pageNumber: number) {
    return this.page.getByRole('checkbox', { name: new RegExp(`^Page ${pageNumber}($|, now)`) });
  }

  async openTool(toolName: string) {
    await this.openTab('PDF Tools');
    await this.getButton(toolName).click();
  }

  async chooseFiles(files: UploadFile[]) {
    await this.pickFiles(this.chooseButton, files);
  }

  /** Opens a tool and waits until `files` are its inputs. */
  async openToolWith(toolName: string, files: UploadFile[]) {
    await this.openTool(toolName);
    await this.chooseFiles(files);
    await expect(this.inputCards.first()).toBeVisible();
  }

  /** For a tool that takes several inputs. */
  async addFromFiles(fileNames: string[]) {
    await this.getButton('From Files').click();
    for (const name of fileNames) await this.dialog.getByRole('checkbox', { name }).click();
    await this.dialog.getByRole('button', { name: /^Add/ }).click();
  }

  async chooseOption(label: string) {
    await this.page.getByRole('radio', { name: label, exact: true }).click();
  }

  async dragInput(fromIndex: number, toIndex: number) {
    const card = this.inputCards.nth(fromIndex);
    const from = (await card.boundingBox())!;
    const to = (await this.inputCards.nth(toIndex).boundingBox())!;
    const idleShadow = await card.evaluate((element) => getComputedStyle(element).boxShadow);
    await this.page.mouse.move(from.x + 16, from.y + from.height / 2);
    await this.page.mouse.down();
    await expect(card).not.toHaveCSS('box-shadow', idleShadow);
    await this.page.mouse.move(to.x + 16, to.y + to.height / 2, { steps: 20 });
    await this.page.mouse.up();
  }

  /** Waits until the preview is up to date, and returns its data URI. */
  async readPreview() {
    await expect(this.preview).toHaveAttribute('aria-busy', 'false');
    return this.preview.locator('img').first().getAttribute('src');
  }

  async runTool(toolName: string) {
    await this.getButton(toolName).click();
    await expect(this.resultCards.first()).toBeVisible({ timeout: 60_000 });
  }

  async shareResult(outputIndex = 0) {
    const shareButton = this.getButton('Share', this.resultCards.nth(outputIndex));
    const { name, bytes } = await this.receiveSharedFile(shareButton);
    return { name, bytes: new Uint8Array(bytes) };
  }

  async useResultIn(toolName: string) {
    await this.getButton('Use in another tool').click();
    await this.pressInDialog(toolName);
  }

  /** Returns the stored file records by name, and the number of temporary files. */
  readStoredState() {
    return this.page.evaluate(async () => {
      const {
        storage,
        device: { fileSystem },
      } = globalThis.deckle;
      let temporaryFileCount = 0;
      for (const directory of await fileSystem.listDirectory(fileSystem.resolveUri('cache', ''))) {
        const names = await fileSystem.listDirectory(fileSystem.resolveUri('cache', directory));
        temporaryFileCount += names.length;
      }
      return {
        recordNames: (await storage.listFiles()).map(({ name }) => name),
        exportNames: await fileSystem.listDirectory(fileSystem.resolveUri('documents', 'exports')),
        temporaryFileCount,
      };
    });
  }

  async expectNothingStored() {
    await expect
      .poll(() => this.readStoredState())
      .toEqual({ recordNames: [], exportNames: [], temporaryFileCount: 0 });
  }

  /** Holds a job before its first output. Call the result to let it continue. */
  async holdOutputs() {
    const gate = await this.page.evaluateHandle(() => {
      const { fileSystem } = globalThis.deckle.device;
      const { createWriter } = fileSystem;
      const { promise, resolve } = Promise.withResolvers<void>();
      fileSystem.createWriter = (uri) => promise.then(() => createWriter(uri));
      return { resolve };
    });
    return () => gate.evaluate(({ resolve }) => resolve());
  }
}
