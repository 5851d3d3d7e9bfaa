import { getLocales } from 'expo-localization';

/** The phone's languages, best first, such as ['es-MX', 'en-US']. */
export const deviceLanguageTags = (): readonly string[] =>
  getLocales().map((locale) => locale.languageTag);

/** A phone has no page whose language could be marked. */
export const markPageLanguage: (language: string) => void = () => undefined;
