export const deviceLanguageTags = (): readonly string[] => navigator.languages;

export function markPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
