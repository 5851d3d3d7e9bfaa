import { addDays, dayRange, weekdayOf, type Day } from '@payday/rules';

export interface MonthOfWeeks {
  /** Any day of the month. */
  month: Day;
  /** Sunday first. Null stands for a day of another month. */
  weeks: (Day | null)[][];
}

const monthOf = (day: Day): string => day.slice(0, 7);

/** The weeks that hold the days from `first` to `last`, month by month. */
export function weeksByMonth(first: Day, last: Day): MonthOfWeeks[] {
  const days = dayRange(first, last);
  return [...new Set(days.map(monthOf))].map((month) => {
    const sundays = days
      .filter((day) => monthOf(day) === month)
      .map((day) => addDays(day, -weekdayOf(day)));
    return {
      month: `${month}-01`,
      weeks: [...new Set(sundays)].map((sunday) =>
        dayRange(sunday, addDays(sunday, 6)).map((day) => (monthOf(day) === month ? day : null)),
      ),
    };
  });
}
