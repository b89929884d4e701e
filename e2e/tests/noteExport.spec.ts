import { parseNoteHtml } from '../../src/notes/parseNote';
import { serializeNoteBody } from '../../src/notes/serializeNote';
import { readAllContent, readPages, readPageTexts } from '../../test/support/readPdf';
import { buildNoteRecord } from '../../test/support/recordBuilders';
import { expect, test as base } from '../fixtures';
import { loadPdfJs } from '../fixtures/toolFiles';
import { ExportSheetPage } from '../pages/ExportSheetPage';

const A4_WIDTH = 595;
const A4_HEIGHT = 842;
const MIN_MARGIN = 50;
const POINTS_PER_PIXEL = 0.75;

const test = base.extend<{ sheet: ExportSheetPage }>({
  sheet: ({ page }, provide) => provide(new ExportSheetPage(page)),
});

function buildNote(html: string, title = '') {
  return buildNoteRecord({ title, ...serializeNoteBody(parseNoteHtml(html)) });
}

function readPageLayouts(bytes: Buffer) {
  return readPages(new Uint8Array(bytes), async (page) => {
    const { items } = await page.getTextContent();
    const texts = items
      .filter((item) => 'str' in item)
      .filter((item) => item.str.trim() !== '')
      .map(({ str, width, height, transform: [, , , , x, y] }) => ({ str, x, y, width, height }));
    return { width: page.view[2]!, height: page.view[3]!, texts };
  });
}

test.beforeAll(loadPdfJs);

test('acceptance 6: a bullet list exports to a Markdown file in Files', async ({
  page,
  editorPage,
  sheet,
}) => {
  await editorPage.openNewNote();
  await editorPage.applyFormat('Bullet list');
  await editorPage.typeText('Milk\nEggs');
  await editorPage.chooseMenuItem('Export');
  await sheet.getOption('Markdown').click();

  const { bytes } = await sheet.submitAndShare();

  expect(bytes.toString()).toBe('- Milk\n- Eggs\n');
  await editorPage.closeEditor();
  await sheet.openTab('Files');
  await expect(page.getByText('Milk.md', { exact: true })).toBeVisible();
});

test('an empty name falls back on the title, and a duplicate gets a suffix', async ({ sheet }) => {
  await sheet.seedStorage({ notes: [buildNote('a', 'Q1/Q2 plan')] });
  expect((await sheet.exportNote('Q1/Q2 plan', 'TXT')).name).toBe('Q1Q2 plan.txt');

  await sheet.pressInMenu('Q1/Q2 plan', 'Export');
  await sheet.expectAccessible();
  await sheet.getOption('TXT').click();
  await sheet.nameField.fill('???');

  expect((await sheet.submitAndShare()).name).toBe('Q1Q2 plan (2).txt');
});

test('a short note is one A4 page without details of the device', async ({ sheet }) => {
  await sheet.seedStorage({ notes: [buildNote('hello')] });

  const { bytes } = await sheet.exportNote('hello', 'PDF');

  const pages = await readPageLayouts(bytes);
  expect(pages).toMatchObject([{ texts: [{ str: 'hello' }] }]);
  expect(Math.abs(pages[0]!.width - A4_WIDTH)).toBeLessThan(1.5);
  expect(Math.abs(pages[0]!.height - A4_HEIGHT)).toBeLessThan(1.5);
  expect(readAllContent(bytes)).not.toMatch(/Skia|Chrom|Mozilla|CreationDate/);
});

test('a note of 200 lines has margins on every page', async ({ sheet }) => {
  const lines = Array.from({ length: 200 }, (_, index) => `Line${index}`);
  await sheet.seedStorage({ notes: [buildNote(lines.join('<br>'))] });

  const pages = await readPageLayouts((await sheet.exportNote('Line0', 'PDF')).bytes);

  const texts = pages.flatMap((page) => page.texts);
  expect(texts.map((text) => text.str)).toEqual(lines);
  const margins = texts.flatMap(({ x, y, height }) => [x, y, A4_HEIGHT - y - height]);
  expect(Math.min(...margins)).toBeGreaterThan(MIN_MARGIN);
});

test('a PDF has the editor font size', async ({ sheet, settingsPage }) => {
  await sheet.seedStorage({ notes: [buildNote('hello')] });
  await settingsPage.openTab('Settings');
  await settingsPage.getChoice('Editor font size', '18').click();
  await sheet.openTab('Notes');

  const [page] = await readPageLayouts((await sheet.exportNote('hello', 'PDF')).bytes);

  expect(page?.texts[0]?.height).toBeCloseTo(18 * POINTS_PER_PIXEL, 1);
});

test('a Hebrew paragraph runs right to left in a PDF', async ({ sheet }) => {
  await sheet.seedStorage({ notes: [buildNote('<p>Left</p><p>שלום ABC!</p>')] });

  const [page] = await readPageLayouts((await sheet.exportNote('Left', 'PDF')).bytes);

  const getX = (text: string) => page!.texts.find(({ str }) => str.includes(text))?.x;
  expect(getX('Left')).toBeLessThan(A4_WIDTH / 2);
  expect(getX('ABC')).toBeGreaterThan(A4_WIDTH / 2);
});

test('a Hebrew paragraph runs right to left in an HTML file', async ({ page, sheet }) => {
  await sheet.seedStorage({
    notes: [buildNote('<p>Left</p><p><b>שלום</b> <i>ABC</i><u>!</u></p>')],
  });

  await page.setContent((await sheet.exportNote('Left', 'HTML')).bytes.toString());

  const getX = async (text: string) => (await page.getByText(text).boundingBox())!.x;
  expect(await getX('!')).toBeLessThan(await getX('ABC'));
  expect(await getX('ABC')).toBeLessThan(await getX('שלום'));
});

test('an HTML file shows markup as text and requests nothing', async ({
  context,
  baseURL,
  sheet,
}) => {
  const title = '<script>alert(1)</script>';
  const bodyHtml = `a<img src="${baseURL}/image.png" onerror="alert(1)">`;
  await sheet.seedStorage({ notes: [buildNoteRecord({ title, bodyHtml })] });
  const { bytes } = await sheet.exportNote(title, 'HTML');
  const exportedPage = await context.newPage();
  const requestedUrls: string[] = [];
  exportedPage.on('request', (request) => requestedUrls.push(request.url()));

  await exportedPage.setContent(bytes.toString());

  await expect(exportedPage.getByRole('heading')).toHaveText(title);
  await expect(exportedPage.locator('script, img')).toHaveCount(0);
  await expect(exportedPage.locator('meta[http-equiv]')).toHaveAttribute(
    'content',
    /^default-src 'none'/,
  );
  expect(requestedUrls).toEqual([]);
});

test('several notes become one PDF with a page each', async ({ sheet }) => {
  const notes = [{ ...buildNote('a', 'One'), pinned: true }, buildNote('b', 'Two')];
  await sheet.seedStorage({ notes });
  await sheet.selectNotes(['One', 'Two']);
  await sheet.getButton('Export').click();

  const { name, bytes } = await sheet.submitAndShare();

  expect(name).toBe('Notes.pdf');
  expect(await readPageTexts(new Uint8Array(bytes))).toEqual(['One a', 'Two b']);
});

test('Open in the toast shows the PDF in the viewer', async ({ page, sheet }) => {
  await sheet.seedStorage({ notes: [buildNote('hello')] });
  await sheet.pressInMenu('hello', 'Export');
  await sheet.pressInDialog('Export');

  await sheet.getButton('Open', sheet.toast).click();

  await expect(page.getByRole('heading', { name: 'hello.pdf' })).toBeVisible();
});
