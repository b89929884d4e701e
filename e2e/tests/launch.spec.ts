import { expect, test } from '../fixtures';

test('the app opens with four tabs', async ({ page }) => {
  await expect(page.getByRole('tab')).toHaveText(['Notes', 'PDF Tools', 'Files', 'Settings']);
});
