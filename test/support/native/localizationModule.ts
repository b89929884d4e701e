// The native half of expo-localization.
const listeners = new Set<() => void>();
let languageTag = 'en-US';

export function changeSystemLanguage(newLanguageTag: string): void {
  languageTag = newLanguageTag;
  listeners.forEach((listener) => listener());
}

export const localizationModule = {
  getLocales: () => [{ languageTag }],
  addListener(_eventName: string, listener: () => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
