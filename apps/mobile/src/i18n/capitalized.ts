/** For a date that stands alone: Spanish days and months are in lower case inside a sentence. */
export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
