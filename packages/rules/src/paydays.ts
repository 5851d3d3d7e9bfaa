import {
  addDays,
  addMonths,
  dayOfMonth,
  daysBetween,
  daysInMonth,
  withDayOfMonth,
  type Day,
} from './days';

export const PAY_FREQUENCIES = ['weekly', 'biweekly', 'semimonthly', 'monthly'] as const;
export type PayFrequency = (typeof PAY_FREQUENCIES)[number];

export interface PaySchedule {
  pay_frequency: PayFrequency;
  /** The anchor that all paydays are counted from. */
  next_payday: Day;
  /** For twice a month. 31 means the last day. */
  second_payday_day: number | null;
}

const LAST = 31;

function anchorDate(anchor: Day): number {
  return dayOfMonth(anchor) === daysInMonth(anchor) ? LAST : dayOfMonth(anchor);
}

export function defaultSecondPayday(anchor: Day): number {
  const date = anchorDate(anchor);
  if (date === 1 || date === LAST) return 15;
  if (date === 15) return LAST;
  return date < 15 ? date + 15 : date - 15;
}

/** The first payday strictly after `day`. */
export function paydayAfter(schedule: PaySchedule, day: Day): Day {
  const { pay_frequency: frequency, next_payday: anchor } = schedule;
  if (day < anchor) return anchor;
  if (frequency === 'weekly' || frequency === 'biweekly') {
    const period = frequency === 'weekly' ? 7 : 14;
    return addDays(day, period - (daysBetween(anchor, day) % period));
  }
  const dates = [anchorDate(anchor)];
  if (frequency === 'semimonthly') {
    dates.push(schedule.second_payday_day ?? defaultSecondPayday(anchor));
  }
  const thisMonth = dates.map((date) => withDayOfMonth(day, date)).sort();
  return (
    thisMonth.find((payday) => payday > day) ??
    withDayOfMonth(addMonths(day, 1), Math.min(...dates))
  );
}

/** The paydays from `first` to `last`, both included. */
export function paydaysBetween(schedule: PaySchedule, first: Day, last: Day): Day[] {
  const paydays: Day[] = [];
  let payday = paydayAfter(schedule, addDays(first, -1));
  while (payday <= last) {
    paydays.push(payday);
    payday = paydayAfter(schedule, payday);
  }
  return paydays;
}
