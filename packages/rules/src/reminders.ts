import { addDays, type Day } from './days';

export const REMINDER_KINDS = ['last_change', 'day_before', 'due_today'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface ReminderDay {
  kind: ReminderKind;
  date: Day;
}

/** The reminders from today on, in order. Mail and the phone's notifications both follow this. */
export function reminderDays(
  loan: { due_date: Day; last_change_date: Day | null; covered: boolean },
  today: Day,
): ReminderDay[] {
  const days: ReminderDay[] = [];
  if (loan.last_change_date) days.push({ kind: 'last_change', date: loan.last_change_date });
  days.push({ kind: 'day_before', date: addDays(loan.due_date, -1) });
  if (!loan.covered) days.push({ kind: 'due_today', date: loan.due_date });
  return days.filter((reminder) => reminder.date >= today);
}
