import { DEV_SERVER_PORT } from '../../playwright.config';
import { expect, test } from '../fixtures';

// The other tests use the static export. Metro bundles on the first request, which takes a while.
test.use({ baseURL: `http://localhost:${DEV_SERVER_PORT}` });
test.describe.configure({ timeout: 600_000 });

test('the dev server serves a lazily imported screen', async ({ editorPage, notesPage }) => {
  await editorPage.createNote({ body: 'Hello' });

  await expect(notesPage.titles).toHaveText(['Hello']);
});
