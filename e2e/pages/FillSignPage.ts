import { expect, type Locator } from '@playwright/test';

import type { UploadFile } from './AppPage';
import { ToolPage } from './ToolPage';

export class FillSignPage extends ToolPage {
  readonly pagePicture = this.page.getByRole('img', { name: /^Page \d+$/ });
  readonly signaturePad = this.page.getByRole('img', { name: 'Sign here with your finger' });

  async openDocument(file: UploadFile) {
    await this.openTool('Fill & Sign');
    await this.chooseFiles([file]);
    await expect(this.pagePicture).toBeVisible({ timeout: 60_000 });
  }

  /** `x` and `y` are fractions of the page. */
  async tapPage(x: number, y: number) {
    const { width, height } = (await this.pagePicture.boundingBox())!;
    await this.pagePicture.click({ position: { x: x * width, y: y * height } });
  }

  /** Drags from the centre of `target` through `offsets`, which are relative to that centre. */
  async dragFrom(target: Locator, ...offsets: [x: number, y: number][]) {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.page.mouse.down();
    for (const offset of offsets) {
      await this.page.mouse.move(x + width / 2 + offset[0], y + height / 2 + offset[1], {
        steps: 5,
      });
    }
    await this.page.mouse.up();
  }

  async drawSignature(trigger = this.getButton('Add a signature')) {
    await trigger.click();
    await this.dragFrom(this.signaturePad, [30, -40], [60, 10], [120, -20]);
    await this.getButton('Use signature').click();
    await expect(this.dialog).toBeHidden();
  }

  async saveResult() {
    await this.runTool('Save');
    return (await this.shareResult()).bytes;
  }
}
