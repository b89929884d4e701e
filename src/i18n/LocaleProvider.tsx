import { createContext, use, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Settings } from '../records/records';
import { requireValue } from '../utils/requireValue';
import { createFormatters, type Formatters } from './createFormatters';
import { createTranslator } from './createTranslator';
import { selectLocaleTag } from './selectLocaleTag';

interface LocaleProviderProps {
  language: Settings['language'];
  deviceTags: string[];
  children: ReactNode;
}

// Constructing an Intl formatter is a slow native call on Hermes, so all rows share one set.
const FormattersContext = createContext<Formatters | undefined>(undefined);

export function LocaleProvider({ language, deviceTags, children }: LocaleProviderProps): ReactNode {
  const localeTag = selectLocaleTag(language, deviceTags);
  const translator = useMemo(() => createTranslator(localeTag), [localeTag]);
  const formatters = useMemo(() => createFormatters(translator), [translator]);

  return (
    <I18nextProvider i18n={translator}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  return requireValue(use(FormattersContext), 'FormattersContext');
}
