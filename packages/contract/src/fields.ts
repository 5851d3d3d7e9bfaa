// Each input's rules, declared once for the form and the server. A message is a catalog key.
import { isDay, isRoutingNumber, US_STATES } from '@payday/rules';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { LANGUAGES } from './codes';

const REQUIRED = 'field.required';
const missingOr = (key: string) => ({
  error: (issue: { input?: unknown }) => ((issue.input ?? '') === '' ? REQUIRED : key),
});
const typed = (max: number): z.ZodString =>
  z.string(missingOr('field.invalid')).trim().min(1, REQUIRED).max(max, 'field.too_long');

/** Whatever is typed between digits, such as spaces and dashes, is dropped. */
const digits = (pattern: RegExp, key: string): z.ZodString =>
  typed(40)
    .overwrite((text) => text.replace(/[\s.\-–]/g, ''))
    .regex(pattern, key);

// A database's text cannot hold NUL or half of a surrogate pair.
const UNSTORABLE = /[\p{Cc}\p{Cs}]/u;

export const lineField = (max: number): z.ZodString =>
  typed(max)
    .overwrite((text) => text.normalize().replace(/\s+/g, ' '))
    .refine((text) => !UNSTORABLE.test(text), 'field.characters');

export const paragraphsField = (max: number): z.ZodString =>
  typed(max).refine((text) => !UNSTORABLE.test(text.replace(/[\t\r\n]/g, '')), 'field.characters');

export const idField = z.guid(missingOr('field.invalid')).toLowerCase();
export const dayField = z.string(missingOr('field.date')).refine(isDay, missingOr('field.date'));
export const centsField = z
  .int(missingOr('field.amount'))
  .min(0, 'field.amount')
  .max(999_999_999, 'field.amount');
export const flagField = z.boolean(missingOr('field.invalid'));
export const languageField = z.enum(LANGUAGES, missingOr('field.invalid'));
export const choiceField = <const T extends readonly string[]>(values: T) =>
  z.enum(values, missingOr('field.invalid'));

export const emailField = typed(254).toLowerCase().check(z.email('field.email'));
export const passwordField = z
  .string(missingOr('field.invalid'))
  .min(1, REQUIRED)
  .max(200, 'field.too_long');
export const newPasswordField = passwordField.min(8, 'field.password_short');
export const codeField = digits(/^\d{6}$/, 'field.code');
export const referralCodeField = digits(/^[A-Z0-9]{8}$/i, 'field.referral_code').toUpperCase();

/** Gives E.164. Canadian numbers share +1 and count as valid, so the country is checked. */
export const phoneField = typed(40)
  .overwrite((text) => parsePhoneNumberFromString(text, 'US')?.number ?? text)
  .refine((text) => {
    const phone = parsePhoneNumberFromString(text);
    return phone?.country === 'US' && phone.isValid();
  }, 'field.phone');

export const stateField = typed(40)
  .toUpperCase()
  .refine((state) => US_STATES.includes(state), 'field.state');
export const postalCodeField = digits(/^\d{5}(\d{4})?$/, 'field.postal_code').overwrite((zip) =>
  zip.replace(/^(\d{5})(\d{4})$/, '$1-$2'),
);
export const ssnLast4Field = typed(40).regex(/^\d{4}$/, 'field.ssn_last4');
export const routingNumberField = digits(/^\d{9}$/, 'field.routing_number').refine(
  isRoutingNumber,
  'field.routing_number',
);
export const accountNumberField = digits(/^\d{4,17}$/, 'field.account_number');

export const idParams = z.object({ id: idField });

// What the server sends.
export const Id = z.string().meta({ format: 'uuid' });
export const Day = z.string().meta({ format: 'date' });
export const Instant = z.string().meta({ format: 'date-time' });
/** A moment on the clock of an IANA zone. `time` is `HH:mm`. */
export const LocalTime = z.object({ date: Day, time: z.string(), zone: z.string() });
export type LocalTime = z.infer<typeof LocalTime>;
export const Cents = z.int();
export const Values = z.record(z.string(), z.union([z.string(), z.number()]));
export type Values = z.infer<typeof Values>;
export const Accepted = z.object({});
