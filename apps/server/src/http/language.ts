import type { Language } from '@payday/contract';
import { languageOfTag } from '@payday/locales';

/** The language of ours that an `Accept-Language` header likes best, if it names one. */
export function acceptedLanguage(header: string | undefined): Language | null {
  let best: Language | null = null;
  let bestWeight = 0;
  for (const range of header?.split(',') ?? []) {
    const [tag, quality = 'q=1'] = range.split(';');
    const language = languageOfTag(tag);
    const weight = Number(quality.split('=')[1]);
    if (language && weight > bestWeight) [best, bestWeight] = [language, weight];
  }
  return best;
}
