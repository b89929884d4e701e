import type { LanguageCode } from '../records/records';

/** Never translated, so that users find their own language whichever one is active. */
export const ENDONYMS: Record<LanguageCode, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
};
