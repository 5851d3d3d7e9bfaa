import type { SupportHours } from '@payday/contract';
import { addDays, dayRange, daysBetween, weekdayOf } from '@payday/rules';
import { dayAt, instantOf, wallTimeAt, type Instant } from '@payday/rules/zones';
import type { Lender } from '../../context';

const inWeek = (weekday: number): number => (weekday + 7) % 7;

/**
 * The lender's hours on the clock of `zone`. A span is named after the days on which it opens, so
 * one that closes no later than it opens runs past midnight.
 */
export function hoursIn(
  zone: string,
  lender: Pick<Lender, 'zone' | 'hours'>,
  now: Instant,
): SupportHours[] {
  const today = dayAt(now, lender.zone);
  const week = dayRange(today, addDays(today, 6));
  return lender.hours.map((span) => {
    const lastOffset = inWeek(span.last_weekday - span.first_weekday);
    // Arizona and Hawaii keep no summer time, so the gap is taken on the span's next opening day.
    const day =
      week.find((date) => inWeek(weekdayOf(date) - span.first_weekday) <= lastOffset) ?? today;
    const closingDay = span.closes > span.opens ? day : addDays(day, 1);
    const opens = wallTimeAt(instantOf(day, span.opens, lender.zone), zone);
    const closes = wallTimeAt(instantOf(closingDay, span.closes, lender.zone), zone);
    const shift = lastOffset === 6 ? 0 : daysBetween(day, opens.date);
    return {
      first_weekday: inWeek(span.first_weekday + shift),
      last_weekday: inWeek(span.last_weekday + shift),
      opens: opens.time,
      closes: closes.time,
    };
  });
}
