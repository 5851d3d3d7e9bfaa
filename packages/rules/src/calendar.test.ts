import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import * as rules from './index';
import { cancelCutoff, dayAt, endOfDay, instantOf, wallTimeAt } from './zones';

fc.configureGlobal({ seed: 2027, numRuns: 200 });
const anyDay = fc.integer({ min: 0, max: 1800 }).map((n) => rules.addDays('2026-01-01', n));
const anyZone = fc.constantFrom(...rules.US_STATES).map(rules.zoneOfState);
const paydays = (pay_frequency, next_payday, last, second_payday_day = null) =>
  rules
    .paydaysBetween({ pay_frequency, next_payday, second_payday_day }, '2026-12-01', last)
    .map((day) => day.slice(5));

describe.each(['UTC', 'America/Phoenix', 'Pacific/Honolulu', 'Asia/Tokyo'])(
  'on a machine in %s',
  (zone) => {
    const own = process.env.TZ ?? 'UTC';
    beforeAll(() => void (process.env.TZ = zone));
    afterAll(() => void (process.env.TZ = own));

    it('knows real days from impossible ones', () => {
      expect(
        ['2028-02-29', '2027-02-29', '2027-13-01', '2027-00-10', '2027-2-1', ''].map(rules.isDay),
      ).toEqual([true, false, false, false, false, false]);
    });

    it('adds and counts days alike', () => {
      fc.assert(
        fc.property(anyDay, fc.integer({ min: -400, max: 400 }), (day, count) => {
          expect(rules.daysBetween(day, rules.addDays(day, count))).toBe(count);
        }),
      );
    });

    it('counts age from the birthday', () => {
      expect(['2027-03-14', '2027-03-15'].map((today) => rules.ageOn('2009-03-15', today))).toEqual(
        [17, 18],
      );
    });

    it("closes the Federal Reserve's weekdays of 2027, and no Friday before a Saturday holiday", () => {
      const closed = rules
        .dayRange('2027-01-01', '2027-12-31')
        .filter((day) => rules.weekdayOf(day) % 6 && !rules.isBusinessDay(day));
      expect(closed.map((day) => day.slice(5)).join(' ')).toBe(
        '01-01 01-18 02-15 05-31 07-05 09-06 10-11 11-11 11-25',
      );
    });

    it.each([
      ['2027-01-19', '2027-01-14'],
      ['2027-06-21', '2027-06-17'],
      ['2027-02-12', '2027-02-10'],
      ['2027-02-14', '2027-02-11'],
    ])('lets a loan due %s change until %s', (due, last) => {
      expect(rules.lastChangeDate(due)).toBe(last);
    });

    it('settles on the first business day that is on or after the date, and after sending', () => {
      fc.assert(
        fc.property(anyDay, fc.integer({ min: -1, max: 5 }), (dated, delay) => {
          const sent = rules.addDays(dated, delay);
          const first = rules
            .dayRange(dated, rules.addDays(dated, 12))
            .find((day) => day > sent && rules.isBusinessDay(day));
          expect(rules.settlementDay(dated, sent)).toBe(first);
        }),
      );
    });

    it('keeps monthly and twice-monthly paydays on their days', () => {
      expect(paydays('monthly', '2027-01-31', '2027-04-01')).toEqual(['01-31', '02-28', '03-31']);
      expect(paydays('monthly', '2027-01-30', '2027-04-01')).toEqual(['01-30', '02-28', '03-30']);
      expect(paydays('monthly', '2027-02-28', '2027-04-01')).toEqual(['02-28', '03-31']);
      expect(paydays('semimonthly', '2027-02-01', '2027-03-01')).toEqual([
        '02-01',
        '02-15',
        '03-01',
      ]);
      expect(paydays('semimonthly', '2027-02-15', '2027-03-31')).toEqual([
        '02-15',
        '02-28',
        '03-15',
        '03-31',
      ]);
      expect(paydays('semimonthly', '2027-02-20', '2027-03-20')).toEqual([
        '02-20',
        '03-05',
        '03-20',
      ]);
      expect(paydays('semimonthly', '2027-02-10', '2027-03-10', 26)).toEqual([
        '02-10',
        '02-26',
        '03-10',
      ]);
    });

    it('finds the next payday after any day, never before the anchor and within one period', () => {
      const period = { weekly: 7, biweekly: 14, semimonthly: 17, monthly: 31 };
      fc.assert(
        fc.property(
          fc.constantFrom(...rules.PAY_FREQUENCIES),
          anyDay,
          anyDay,
          (pay_frequency, anchor, day) => {
            const schedule = { pay_frequency, next_payday: anchor, second_payday_day: null };
            const next = rules.paydayAfter(schedule, day);
            if (day < anchor) return void expect(next).toBe(anchor);
            expect(next > day && rules.daysBetween(day, next) <= period[pay_frequency]).toBe(true);
            expect(rules.paydayAfter(schedule, rules.addDays(next, -1))).toBe(next);
          },
        ),
      );
    });

    it('gives each state a zone, the western one where it has two', () => {
      expect(rules.US_STATES).toHaveLength(51);
      expect(['TX', 'FL', 'ID', null].map(rules.zoneOfState)).toEqual([
        'America/Denver',
        'America/Chicago',
        'America/Los_Angeles',
        'America/Chicago',
      ]);
    });

    it('sets the cut-off right on the days that clocks change', () => {
      expect(cancelCutoff('2027-03-15')).toBe('2027-03-14T22:00:00.000Z');
      expect(cancelCutoff('2027-11-08')).toBe('2027-11-07T23:00:00.000Z');
      expect(endOfDay('2027-03-13', 'America/Adak')).toBe('2027-03-14T10:00:00.000Z');
    });

    it('agrees with Intl about the day, and reads a time back as it was given', () => {
      fc.assert(
        fc.property(
          anyDay,
          anyZone,
          fc.constantFrom('00:00', '09:00', '23:59'),
          (date, timeZone, time) => {
            const instant = instantOf(date, time, timeZone);
            expect(wallTimeAt(instant, timeZone)).toEqual({ date, time, zone: timeZone });
            expect(dayAt(instant, timeZone)).toBe(
              new Date(instant).toLocaleDateString('sv', { timeZone }),
            );
          },
        ),
      );
    });
  },
);
