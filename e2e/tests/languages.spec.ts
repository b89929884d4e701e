import { expect, test } from '../fixtures';

test.use({ locale: 'de-AT' });

test('the app follows the language of the device', async ({ page }) => {
  await expect(page.getByRole('tab')).toHaveText([
    'Notizen',
    'PDF-Tools',
    'Dateien',
    'Einstellungen',
  ]);
});

test('the language chosen in Settings overrides the device and survives a restart', async ({
  page,
  app,
}) => {
  await app.openTab('Einstellungen');
  await app.getButton('Sprache').click();

  await page.getByRole('radio', { name: 'Polski' }).click();
  await expect(page.getByRole('heading', { name: 'Ustawienia' })).toBeVisible();

  await app.launch();
  await expect(page.getByRole('tab')).toHaveText(['Notatki', 'Narzędzia', 'Pliki', 'Ustawienia']);
});
