// Hermes has no Intl.PluralRules. Forcing the polyfill gives every engine the same rules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import '@formatjs/intl-pluralrules/locale-data/nl.js';
import '@formatjs/intl-pluralrules/locale-data/pl.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import { createInstance, type i18n } from 'i18next';

import type { LanguageCode } from '../records/records';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';

// A language that lacks one of the English keys is a type error here.
const RESOURCES: Record<LanguageCode, { translation: typeof en }> = {
  en: { translation: en },
  de: { translation: de },
  es: { translation: es },
  fr: { translation: fr },
  it: { translation: it },
  nl: { translation: nl },
  pl: { translation: pl },
  pt: { translation: pt },
};

/** `localeTag` selects the messages by its language, and number formats by language and region. */
export function createTranslator(localeTag: string): i18n {
  const translator = createInstance({
    lng: localeTag,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  void translator.init();
  return translator;
}
