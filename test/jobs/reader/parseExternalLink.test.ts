import { parseExternalLink } from '../../../src/jobs/reader/parseExternalLink';

test.each([
  ['HTTPS://Example.org/a b', 'https://example.org/a%20b', 'example.org'],
  [' www.example.org', 'https://www.example.org/', 'www.example.org'],
  ['https://bank.example@example.org/', 'https://bank.example@example.org/', 'example.org'],
  ['mailto:kim@example.org?subject=Hi', 'mailto:kim@example.org?subject=Hi', 'kim@example.org'],
  ['tel:+15555550100', 'tel:+15555550100', '+15555550100'],
])('%s opens %s, and the question names %s', (address, url, target) => {
  expect(parseExternalLink(address)).toEqual({ url, target });
});

test.each(['file:///notes.db', 'javascript:print()', 'intent://scan', 'other.pdf', ''])(
  'refuses %j',
  (address) => {
    expect(parseExternalLink(address)).toBeUndefined();
  },
);
