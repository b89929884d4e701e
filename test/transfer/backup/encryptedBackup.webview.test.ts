import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import JSZip from 'jszip';

import { applyRestore } from '../../../src/transfer/backup/applyRestore';
import { createBackup } from '../../../src/transfer/backup/createBackup';
import { unwrapBackupKey } from '../../../src/transfer/backup/decryptBackup';
import { planRestore } from '../../../src/transfer/backup/planRestore';
import format2Contents from '../../fixtures/backup-format-2.json';
import { setUpEngine } from '../../support/engineClients';
import { addOutputFile, buildNoteRecord } from '../../support/recordBuilders';
import { BACKUP_NAMES, createTransferContext } from '../../support/transferHelpers';

const PASSWORD = 'grüne Wiese 42';
const NOTE = buildNoteRecord({ title: 'Private diary' });
const FILE_CONTENT = 'statement '.repeat(70_000);
// age encrypts 64 KiB at a time, and adds a tag of 16 bytes to each chunk.
const AGE_CHUNK_LENGTH = 65_536 + 16;
const AGE_NONCE_LENGTH = 16;

const engine = setUpEngine();
let backup: Buffer;
let fileKey: Uint8Array;

function createContext() {
  return { ...createTransferContext(), engine };
}

function unwrapKey(bytes: Buffer, password: string) {
  const context = createContext();
  return unwrapBackupKey(context.pickFile('a.zip.age', bytes), password, context);
}

async function restoreBytes(bytes: Buffer, key: Uint8Array, context = createContext()) {
  const temporaryUri = context.device.fileSystem.resolveUri('cache', 'decrypted');
  const plan = await planRestore(context.pickFile('a.zip.age', bytes), context, {
    fileKey: key,
    temporaryUri,
  });
  await applyRestore(plan, context);
  return context.storage;
}

function flipBit(bytes: Buffer, index: number): Buffer {
  const copy = Buffer.from(bytes);
  copy[index]! ^= 1;
  return copy;
}

function findPayloadOffset(bytes: Buffer): number {
  return bytes.indexOf('\n', bytes.indexOf('\n--- ') + 1) + 1 + AGE_NONCE_LENGTH;
}

beforeAll(async () => {
  const context = createContext();
  const { storage } = context;
  await storage.saveNote(NOTE);
  await addOutputFile(storage, { name: 'Bank' }, FILE_CONTENT);
  const { file } = await createBackup(
    BACKUP_NAMES,
    { password: PASSWORD, includesFiles: true },
    context,
  );
  backup = Buffer.from(storage.fileSystem.getBytes(storage.getFileUri(file)));
  fileKey = await unwrapKey(backup, PASSWORD);
}, 180_000);

test.each(['Private diary', 'Bank.pdf', 'statement'])('the backup does not show "%s"', (text) => {
  expect(backup.includes(text)).toBe(false);
});

test('the password restores the notes and files', async () => {
  const storage = await restoreBytes(backup, fileKey);

  const [file] = await storage.listFiles();
  expect([...storage.notes.values()]).toEqual([NOTE]);
  expect(storage.fileSystem.getText(storage.getFileUri(file!))).toBe(FILE_CONTENT);
});

// Never regenerate this fixture: users hold backups in this format.
test('the frozen format 2 backup is restored', async () => {
  const getTime = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse(format2Contents.settings.lastBackupAt));
  const bytes = readFileSync('test/fixtures/backup-format-2.zip.age');

  const storage = await restoreBytes(bytes, await unwrapKey(bytes, PASSWORD));

  getTime.mockRestore();
  expect({
    settings: storage.settings,
    folders: await storage.getFolders(),
    notes: [...storage.notes.values()],
    files: (await storage.listFiles()).map((file) => ({
      ...file,
      content: storage.fileSystem.getText(storage.getFileUri(file)),
    })),
  }).toMatchObject(format2Contents);
});

test('a wrong password is rejected', async () => {
  await expect(unwrapKey(backup, 'grüne Wiese 43')).rejects.toMatchObject({
    code: 'incorrectPassword',
  });
});

test('a truncated header is reported as damage', async () => {
  await expect(unwrapKey(backup.subarray(0, 60), PASSWORD)).rejects.toMatchObject({
    code: 'backupDamaged',
  });
});

test.each<[string, (bytes: Buffer) => Buffer]>([
  ['a changed bit', (bytes) => flipBit(bytes, 400_000)],
  ['a missing last byte', (bytes) => bytes.subarray(0, -1)],
  [
    'a cut between two chunks',
    (bytes) => bytes.subarray(0, findPayloadOffset(bytes) + 2 * AGE_CHUNK_LENGTH),
  ],
  ['appended bytes', (bytes) => Buffer.concat([bytes, Buffer.from('more')])],
])('a backup with %s changes nothing', async (_name, corruptBytes) => {
  const context = createContext();

  await expect(restoreBytes(corruptBytes(backup), fileKey, context)).rejects.toMatchObject({
    code: 'backupDamaged',
    params: { name: 'a.zip.age' },
  });
  expect([context.storage.notes.size, context.storage.files.size]).toEqual([0, 0]);
});

test('a full disk during decryption is not reported as damage', async () => {
  const context = createContext();
  context.storage.fileSystem.capacityBytes = backup.length + 1000;

  await expect(restoreBytes(backup, fileKey, context)).rejects.toMatchObject({ code: 'diskFull' });
});

// .ci/run installs age. It reads a password only from a terminal, which util-linux's script provides.
const hasAge = process.platform === 'linux' && spawnSync('age', ['--version']).status === 0;
(hasAge ? describe : describe.skip)('the age command', () => {
  function runAge(flag: '--decrypt' | '--passphrase', input: Buffer): Buffer {
    const directory = mkdtempSync(path.join(tmpdir(), 'deckle-age-'));
    try {
      writeFileSync(path.join(directory, 'input'), input);
      execFileSync('script', ['--quiet', '--return', '--command', `age ${flag} -o output input`], {
        cwd: directory,
        input: `${PASSWORD}\n`.repeat(flag === '--decrypt' ? 1 : 2),
      });
      return readFileSync(path.join(directory, 'output'));
    } finally {
      rmSync(directory, { recursive: true });
    }
  }

  test('opens a backup', async () => {
    const zip = await JSZip.loadAsync(runAge('--decrypt', backup), { checkCRC32: true });

    expect(await zip.file('Notes/Private diary.html')!.async('string')).toContain(NOTE.bodyHtml);
    expect(await zip.file('Files/Bank.pdf')!.async('string')).toBe(FILE_CONTENT);
  });

  test('encrypts a backup that Deckle restores', async () => {
    const bytes = runAge('--passphrase', runAge('--decrypt', backup));

    const storage = await restoreBytes(bytes, await unwrapKey(bytes, PASSWORD));

    expect([...storage.notes.values()]).toEqual([NOTE]);
  });
});
