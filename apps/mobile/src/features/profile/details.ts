// The parts of a profile that both the application and Profile ask for, as their forms hold them.
import { dateFaults, dayField, IncomeInput, type ContactInput } from '@payday/contract';
import {
  addDays,
  dayOfMonth,
  daysInMonth,
  formatCents,
  isDay,
  paydayAfter,
  readAmount,
  type Day,
} from '@payday/rules';
import { z } from 'zod';
import type { Profile } from '../../api/queries';

/** As a day of the month, 31 means its last day. */
export const LAST_DAY = 31;

/** An amount as typed, checked by the contract's rule for its cents. */
export const typedAmount = (cents: z.ZodType<number, number>): z.ZodType<number, string> =>
  z
    .string()
    .trim()
    .min(1, 'field.required')
    .transform((text) => readAmount(text) ?? NaN)
    .pipe(cents);

/** A day that is also checked against the server's today. */
export const dayFrom = (today: Day, name: 'dob' | 'next_payday'): z.ZodType<Day, string> =>
  dayField.superRefine((day, context) => {
    const message = isDay(day) && dateFaults({ [name]: day }, today)[name];
    if (message) context.addIssue({ code: 'custom', message });
  });

export type ContactValues = z.input<typeof ContactInput>;
export type IncomeValues = Omit<z.input<typeof IncomeInput>, 'monthly_net_pay_cents'> & {
  monthly_net_pay_cents: string;
};

export const incomeForm = (today: Day): z.ZodType<z.output<typeof IncomeInput>, IncomeValues> =>
  IncomeInput.extend({
    monthly_net_pay_cents: typedAmount(IncomeInput.shape.monthly_net_pay_cents),
    next_payday: dayFrom(today, 'next_payday'),
  }).transform((income) =>
    income.pay_frequency === 'semimonthly' ? income : { ...income, second_payday_day: null },
  );

export const contactOf = (profile: Profile): ContactValues => ({
  phone: profile.phone ?? '',
  address_line: profile.address_line ?? '',
  city: profile.city ?? '',
  state: profile.state ?? '',
  postal_code: profile.postal_code ?? '',
});

/** The stored payday is an anchor that may be long past; a form shows the same schedule from today. */
function paydaysFrom(
  today: Day,
  profile: Profile,
): Pick<IncomeValues, 'next_payday' | 'second_payday_day'> {
  const { pay_frequency, next_payday, second_payday_day } = profile;
  if (!pay_frequency || !next_payday) return { next_payday: '', second_payday_day: null };
  if (next_payday >= today) return { next_payday, second_payday_day };
  const schedule = { pay_frequency, next_payday, second_payday_day };
  const next = paydayAfter(schedule, addDays(today, -1));
  const after = paydayAfter(schedule, next);
  const date = dayOfMonth(after) === daysInMonth(after) ? LAST_DAY : dayOfMonth(after);
  return { next_payday: next, second_payday_day: pay_frequency === 'semimonthly' ? date : null };
}

export const incomeOf = (profile: Profile, today: Day): Partial<IncomeValues> => ({
  income_source: profile.income_source,
  employer: profile.employer ?? '',
  monthly_net_pay_cents: profile.monthly_net_pay_cents
    ? formatCents(profile.monthly_net_pay_cents).slice(1)
    : '',
  pay_frequency: profile.pay_frequency ?? undefined,
  ...paydaysFrom(today, profile),
});
