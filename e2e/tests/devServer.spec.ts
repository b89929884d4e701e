import { type ChildProcess, spawn } from 'node:child_process';

import { DEV_SERVER_PORT } from '../../playwright.config';
import { expect, test } from '../fixtures';

const DEV_SERVER_URL = `http://localhost:${DEV_SERVER_PORT}`;
const START_TIMEOUT_MS = 120_000;

// The other tests use the static export. Metro bundles on the first request, which takes a while.
test.use({ baseURL: DEV_SERVER_URL });
test.describe.configure({ timeout: 600_000 });

let devServer: ChildProcess;

test.beforeAll(async ({ request }) => {
  test.setTimeout(START_TIMEOUT_MS);
  // `detached` gives Metro and its workers a process group that can be stopped as one.
  devServer = spawn(
    `npx tsx scripts/runExpoOffline.ts start dev --localhost --port ${DEV_SERVER_PORT}`,
    { shell: true, detached: true, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  await expect(async () => expect(await request.get('/status')).toBeOK()).toPass();
});

test.afterAll(() => {
  if (devServer.pid) process.kill(-devServer.pid);
});

test('the dev server serves a lazily imported screen', async ({ editorPage, notesPage }) => {
  await editorPage.createNote({ body: 'Hello' });

  await expect(notesPage.titles).toHaveText(['Hello']);
});
