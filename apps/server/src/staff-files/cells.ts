// Values as staff type them. Each message says what to write instead.
import { formatCents, readAmount, type Cents } from '@payday/rules';
import { z } from 'zod';

/** A value that `read` understands; it gives null for the rest. */
export function cell<T>(read: (text: string) => T | null, fix: string): z.ZodType<T, string> {
  return z.string(fix).transform((text, ctx) => {
    const value = read(text.trim());
    if (value !== null) return value;
    ctx.addIssue(fix);
    return z.NEVER;
  });
}

export const orEmpty = <T>(schema: z.ZodType<T, string>): z.ZodType<T | undefined, string> =>
  z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional());

export const within = (value: number | null, least: number, most: number): number | null =>
  value !== null && value >= least && value <= most ? value : null;

export const dollarsCell = (least: Cents, most: Cents): z.ZodType<Cents, string> =>
  cell(
    (text) => within(readAmount(text), least, most),
    `Write dollars from ${formatCents(least)} to ${formatCents(most)}, as in 15 or 7.50.`,
  );

/** A spreadsheet may write 3 as 3.00, and 1000 as 1,000. */
export function wholeCell(least: number, most: number): z.ZodType<number, string> {
  return cell((text) => {
    const hundredths = /^\d[\d.,\s]*$/.test(text) ? readAmount(text) : null;
    const isWhole = hundredths !== null && hundredths % 100 === 0;
    return within(isWhole ? hundredths / 100 : null, least, most);
  }, `Write a whole number from ${least} to ${most}.`);
}

export const paragraphsCell = (most: number): z.ZodString =>
  z
    .string('Fill it in.')
    .trim()
    .min(1, 'Fill it in.')
    .max(most, `Shorten it to ${most} characters.`)
    .refine((text) => !/[^\P{Cc}\t\r\n]|\p{Cs}/u.test(text), 'Remove its control characters.')
    .refine(
      (text) => !/\uFFFD|Ã[¡©\u00AD³º±]|Â[¿¡]/.test(text),
      'Its accents were garbled before it was saved. Open the original as UTF-8, and save it again.',
    );

export const lineCell = (most: number): z.ZodString =>
  paragraphsCell(most).overwrite((text) => text.replace(/\s+/g, ' '));
