import type { Language } from '@payday/contract';
import { createTranslator, type Translate } from '@payday/locales';

const translator = createTranslator('en');

type Values = { replace?: object; count?: number };

/**
 * i18next takes far longer to find a sentence than to fill it in, so each is found once. Plurals,
 * which have no sentence under their own key, go the long way.
 */
function quickTranslator(language: Language): Translate {
  const full = translator.getFixedT(language) as (key: string, values?: Values) => string;
  const sentences = new Map<string, unknown>();
  const quick = (key: string, values: Values = {}): string => {
    const sentence = sentences.get(key) ?? translator.getResource(language, 'translation', key);
    if (typeof sentence !== 'string' || values.count !== undefined) return full(key, values);
    sentences.set(key, sentence);
    return translator.services.interpolator.interpolate(
      sentence,
      values.replace ?? values,
      language,
      {},
    );
  };
  return quick as Translate;
}

export const translators: Record<Language, Translate> = {
  en: quickTranslator('en'),
  es: quickTranslator('es'),
};
