import { selectLocaleTag } from '../../src/i18n/selectLocaleTag';

test.each([
  ['system', ['de-AT', 'en-US'], 'de-AT'],
  ['system', ['ja-JP', 'fr-CA'], 'fr-CA'],
  ['system', ['ja-JP'], 'en'],
  ['en', ['de-AT', 'en-GB'], 'en-GB'],
  ['pl', ['de-AT'], 'pl'],
] as const)(
  'the setting %s with the device locales %j selects %s',
  (language, deviceTags, expected) => {
    expect(selectLocaleTag(language, [...deviceTags])).toBe(expected);
  },
);
