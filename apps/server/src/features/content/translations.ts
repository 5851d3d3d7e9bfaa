import { LANGUAGES, type Language } from '@payday/contract';
import { languageOfTag } from '@payday/locales';
import { cell } from '../../staff-files/cells';

export interface Translated {
  key: string;
  language: Language;
}

const LANGUAGE_NAMES: Record<Language, RegExp> = {
  en: /^(english|ingl[eé]s)$/i,
  es: /^(spanish|espa[nñ]ol)$/i,
};

export const languageCell = cell(
  (text) =>
    languageOfTag(text) ?? LANGUAGES.find((code) => LANGUAGE_NAMES[code].test(text)) ?? null,
  'Write en or es.',
);

/** A key is also a file's name in an export. */
export const keyCell = cell(
  (text) => (/^[a-z0-9][\w-]{0,79}$/i.test(text) ? text.toLowerCase() : null),
  'Use up to 80 plain letters, digits and dashes, as in late-fee.',
);

export const nameOf = ({ key, language }: Translated): string => `${key} (${language})`;

/** The keys that have no row in each language. */
export function untranslated(rows: Translated[]): Record<Language, string[]> {
  const present = new Set(rows.map(nameOf));
  const keys = [...new Set(rows.map(({ key }) => key))].sort();
  const lacking = (language: Language): string[] =>
    keys.filter((key) => !present.has(nameOf({ key, language })));
  return { en: lacking('en'), es: lacking('es') };
}
