import { postalCodeField } from '@payday/contract';
import { fieldKeyOf, type CatalogKey } from '@payday/locales';
import type { Day } from '@payday/rules';
import { z } from 'zod';
import type { CardDetails } from '../../rails/card-processor';

export const CARD_FIELDS = ['number', 'expiry', 'cvc', 'postal_code'] as const;
export type CardField = (typeof CARD_FIELDS)[number];

// A phone's number pad has no slash.
const EXPIRY = /^(0?[1-9]|1[0-2])\s*[/.-]?\s*(?:20)?(\d\d)$/;

function passesLuhn(number: string): boolean {
  const values = [...number].reverse().map((digit, place) => Number(digit) * (1 + (place % 2)));
  return values.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

const typed = z.string('field.required').trim().min(1, 'field.required').max(40, 'field.too_long');

const formOn = (today: Day) =>
  z.object({
    number: typed
      .overwrite((text) => text.replace(/[\s.\-–]/g, ''))
      .refine((number) => /^\d{12,19}$/.test(number) && passesLuhn(number), 'field.card_number'),
    expiry: typed
      .regex(EXPIRY, 'field.card_expiry')
      .transform((text) => {
        const [, month = '', year = ''] = EXPIRY.exec(text) ?? [];
        return { month: month.padStart(2, '0'), year: `20${year}` };
      })
      .refine(({ month, year }) => `${year}-${month}` >= today.slice(0, 7), 'field.card_expired'),
    cvc: typed.regex(/^\d{3,4}$/, 'field.card_cvc'),
    postal_code: postalCodeField,
  });

export interface CardForm {
  card: CardDetails | null;
  errors: Partial<Record<CardField, CatalogKey>>;
  /** What may be shown again. Never the number or the code, nor anything that failed its check. */
  kept: Partial<Record<CardField, string>>;
}

export function readCardForm(sent: Record<string, unknown>, today: Day): CardForm {
  const form = formOn(today);
  const expiry = form.shape.expiry.safeParse(sent.expiry).data;
  const kept = {
    expiry: expiry && `${expiry.month}/${expiry.year.slice(2)}`,
    postal_code: postalCodeField.safeParse(sent.postal_code).data,
  };
  const { data, error } = form.safeParse(sent);
  const errors: CardForm['errors'] = {};
  for (const { path, message } of error?.issues ?? []) {
    errors[path[0] as CardField] ??= fieldKeyOf(message);
  }
  if (!data) return { card: null, errors, kept };
  const { number, cvc, postal_code } = data;
  const ends = { expiry_month: Number(data.expiry.month), expiry_year: Number(data.expiry.year) };
  return { card: { number, cvc, postal_code, ...ends }, errors, kept };
}
