import { appendQuote } from '../../../src/jobs/reader/appendQuote';

const QUOTE = { text: '“a <b> & c\n\nd”', citation: '<i>.pdf, page iv' };

test('markup in a passage or a file name stays text', async () => {
  const { bodyText } = await appendQuote({ bodyHtml: '', bodyText: '' }, QUOTE);

  expect(bodyText).toBe('“a <b> & c\n\nd”\n<i>.pdf, page iv');
});

test('a note keeps its formatting, and gains the quote after a blank line', async () => {
  const body = { bodyHtml: '<ul><li><b>Milk</b></li></ul>', bodyText: 'Milk' };

  const { bodyHtml, bodyText } = await appendQuote(body, { text: '“x”', citation: 'y' });

  expect(bodyHtml).toContain(body.bodyHtml);
  expect(bodyText).toBe('Milk\n\n“x”\ny');
});
