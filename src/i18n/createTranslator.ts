// Hermes has no Intl.PluralRules. Forcing the polyfill gives every engine the same rules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance, type i18n } from 'i18next';

import en from './locales/en';

/** `localeTag` selects the messages by its language, and number formats by language and region. */
export function createTranslator(localeTag: string): i18n {
  const translator = createInstance({
    lng: localeTag,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  void translator.init();
  return translator;
}
