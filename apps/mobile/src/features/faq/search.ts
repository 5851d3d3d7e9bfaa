import type { FaqItem } from '@payday/contract';

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

/** The items that hold every word typed, whatever the accents or case. Matching questions lead. */
export function searchFaq(items: FaqItem[], typed: string): FaqItem[] {
  const words = fold(typed)
    .split(/[\s¿?¡!.,;:"“”]+/)
    .filter(Boolean);
  const matches = (text: string): boolean => {
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
  const found = items.filter((item) => matches(`${item.question} ${item.answer}`));
  return [
    ...found.filter((item) => matches(item.question)),
    ...found.filter((item) => !matches(item.question)),
  ];
}
