import type { Locator } from '@playwright/test';

import { expect, test } from '../fixtures';

const LINE_COUNT = 2000;
const LINE_TEXTS = Array.from({ length: LINE_COUNT }, (_, index) => `Line ${index + 1}.`);
const MIDDLE_SECTION_INDEX = 10;

function wrapTexts(tagName: string, texts: string[]) {
  return texts.map((text) => `<${tagName}>${text}</${tagName}>`).join('');
}

const PARAGRAPHS_HTML = wrapTexts('p', LINE_TEXTS);
const ORDERED_LIST_HTML = `<ol>${wrapTexts('li', LINE_TEXTS)}</ol>`;

function isLaidOut(line: Locator) {
  return line.evaluate((element) => element.checkVisibility({ contentVisibilityAuto: true }));
}

function getItemNumber(line: Locator) {
  return line.evaluate((element) => {
    const list = element.closest('ol')!;
    return list.start + [...list.children].indexOf(element.closest('li')!);
  });
}

/** Puts the caret at the start of a section, and returns the index of that line. */
async function moveToSectionStart(body: Locator) {
  const line = body.locator('> div').nth(MIDDLE_SECTION_INDEX).locator('p').first();
  await line.click({ position: { x: 0, y: 10 } });
  return LINE_TEXTS.indexOf((await line.textContent())!);
}

async function scrollToTop(body: Locator) {
  await body.getByText('Line 1.').scrollIntoViewIfNeeded();
  await waitForFrames(body);
}

/** The engine skips or restores a section in the frames after a scroll. */
async function waitForFrames(body: Locator) {
  await body.evaluate(async () => {
    for (let count = 0; count < 3; count += 1) await new Promise(requestAnimationFrame);
  });
}

test.describe('in a long note', () => {
  test.beforeEach(({ editorPage }) => editorPage.openSeededNote({ bodyHtml: PARAGRAPHS_HTML }));

  test('text that has been scrolled past is no longer laid out', async ({ editorPage }) => {
    const line = editorPage.body.getByText('Line 1000.');
    await line.scrollIntoViewIfNeeded();
    await expect.poll(() => isLaidOut(line)).toBe(true);
    await scrollToTop(editorPage.body);

    await expect.poll(() => isLaidOut(line)).toBe(false);
  });

  test('Select all reaches the lines that are not laid out', async ({ editorPage }) => {
    await moveToSectionStart(editorPage.body);
    await editorPage.pressKeys('ControlOrMeta+a', 'ControlOrMeta+b');

    const boldTexts = LINE_TEXTS.map((text) => `<b>${text}</b>`);
    await editorPage.expectBodyHtml(wrapTexts('p', boldTexts));
  });

  test('the caret can jump to the end', async ({ editorPage }) => {
    await editorPage.body.getByText('Line 1.').click();
    await editorPage.pressKeys('Control+End', 'x');

    await expect(editorPage.body.getByText('Line 2000.x')).toBeInViewport();
  });

  test('an arrow key moves a caret that is out of view by one line', async ({ editorPage }) => {
    const lineIndex = await moveToSectionStart(editorPage.body);
    await scrollToTop(editorPage.body);
    await editorPage.pressKeys('ArrowUp', 'x');

    const expectedTexts = LINE_TEXTS.with(lineIndex - 1, `x${LINE_TEXTS[lineIndex - 1]}`);
    await editorPage.expectBodyHtml(wrapTexts('p', expectedTexts));
  });

  test('a deletion that cannot be cancelled joins only two lines', async ({ editorPage }) => {
    const lineIndex = await moveToSectionStart(editorPage.body);
    await scrollToTop(editorPage.body);
    await editorPage.body.evaluate(() => document.execCommand('delete'));

    const joinedText = `${LINE_TEXTS[lineIndex - 1]}${LINE_TEXTS[lineIndex]}`;
    await editorPage.expectBodyHtml(
      wrapTexts('p', LINE_TEXTS.toSpliced(lineIndex - 1, 2, joinedText)),
    );
  });

  test('a composition survives scrolling away from it', async ({ editorPage }) => {
    const lineIndex = await moveToSectionStart(editorPage.body);
    await editorPage.composeText('に');
    await scrollToTop(editorPage.body);
    await editorPage.composeText('にほん');
    await editorPage.commitComposition('日本');

    const expectedTexts = LINE_TEXTS.with(lineIndex, `日本${LINE_TEXTS[lineIndex]}`);
    await editorPage.expectBodyHtml(wrapTexts('p', expectedTexts));
  });

  test('Enter at the start of a section does not move the line above', async ({ editorPage }) => {
    const lineIndex = await moveToSectionStart(editorPage.body);
    const lineAbove = editorPage.body.getByText(LINE_TEXTS[lineIndex - 1]!);
    // The click can leave the caret at the bottom edge, where Enter has to scroll.
    await lineAbove.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await waitForFrames(editorPage.body);
    const boxBefore = await lineAbove.boundingBox();
    await editorPage.pressKeys('Enter', 'Enter');
    await waitForFrames(editorPage.body);

    expect(await lineAbove.boundingBox()).toEqual(boxBefore);
  });

  test('Undo scrolls back to a distant edit', async ({ editorPage }) => {
    const lineIndex = await moveToSectionStart(editorPage.body);
    await editorPage.typeText('x');
    await editorPage.body.getByText('Line 1.').click();
    await editorPage.getButton('Undo').click();

    await expect(
      editorPage.body.getByText(LINE_TEXTS[lineIndex]!, { exact: true }),
    ).toBeInViewport();
  });
});

test.describe('in a long note that is taller than estimated', () => {
  test.beforeEach(async ({ editorPage }) => {
    await editorPage.openSeededNote({ bodyHtml: wrapTexts('h1', LINE_TEXTS) });
    await editorPage.startSearch('Line 1201.');
  });

  test('each distant match scrolls into view under its highlight', async ({ editorPage }) => {
    for (let lineNumber = 1201; lineNumber > 0; lineNumber -= 165) {
      const text = `Line ${lineNumber}.`;
      const match = editorPage.body.getByText(text);
      await editorPage.findSheet.getByRole('textbox', { name: 'Find' }).fill(text);
      await expect(match).toBeInViewport();
      await waitForFrames(editorPage.body);

      await expect(match).toBeInViewport();
      await expect
        .poll(() => editorPage.currentHighlight.boundingBox())
        .toEqual(await match.boundingBox());
    }
  });

  test('scrolling up from a match moves the text by the distance scrolled', async ({
    editorPage,
  }) => {
    const line = editorPage.body.getByText('Line 1201.');
    await line.click();
    const startY = (await line.boundingBox())!.y;
    for (let step = 0; step < 20; step += 1) {
      await editorPage.body.evaluate((root) => root.closest('#editor')!.scrollBy(0, -400));
      await waitForFrames(editorPage.body);
    }

    expect((await line.boundingBox())!.y - startY).toBeCloseTo(20 * 400, -1);
  });
});

test.describe('in a long numbered list', () => {
  test.beforeEach(({ editorPage }) => editorPage.openSeededNote({ bodyHtml: ORDERED_LIST_HTML }));

  test('a new item renumbers all later items', async ({ editorPage }) => {
    await editorPage.body.getByText('Line 1.').click();
    await editorPage.typeText('\nNew');

    expect(await getItemNumber(editorPage.body.getByText('Line 2000.'))).toBe(2001);
    await editorPage.expectBodyHtml(
      `<ol>${wrapTexts('li', LINE_TEXTS.toSpliced(1, 0, 'New'))}</ol>`,
    );
  });

  test('the numbers restart after a line that leaves the list', async ({ editorPage }) => {
    const lineIndex = await moveToSectionStart(editorPage.body);
    await editorPage.applyFormat('Numbered list');

    const nextLine = editorPage.body.getByText(LINE_TEXTS[lineIndex + 1]!);
    await expect.poll(() => getItemNumber(nextLine)).toBe(1);
    expect(await getItemNumber(editorPage.body.getByText('Line 2000.'))).toBe(
      LINE_COUNT - lineIndex - 1,
    );
  });
});
