import { LANGUAGE_CODES, type Settings } from '../records/records';

function getLanguageCode(localeTag: string): string | undefined {
  return localeTag.split('-')[0];
}

/**
 * Returns the locale for messages and formats. The device's own tag is preferred over the bare
 * language code, because its region decides the order of dates and the separators in numbers.
 */
export function selectLocaleTag(language: Settings['language'], deviceTags: string[]): string {
  const acceptedCodes = language === 'system' ? LANGUAGE_CODES : ([language] as const);
  const deviceTag = deviceTags.find((tag) =>
    acceptedCodes.some((code) => code === getLanguageCode(tag)),
  );
  return deviceTag ?? acceptedCodes[0];
}
