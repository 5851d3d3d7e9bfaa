import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, dateOptions, sumCents, waysOut } from './index';

const LOAN = {
  status: 'active',
  balance_cents: 34_500,
  due_date: '2027-02-08',
  original_due_date: '2027-02-08',
  extensions_used: 0,
  extension_fee_cents: 1500,
  free_extension_days: 3,
  term_ends_on: null,
};
const FACTS = {
  today: '2027-02-01',
  due_date: LOAN.due_date,
  payable_cents: 34_500,
  min_due_cents: 10_000,
  late_fee_cents: 750,
  last_grace_day: '2027-02-13',
  options: dateOptions(LOAN, null, 0, '2027-02-01'),
  scheduled: [],
  can_pay_cents: 0,
};
const ways = (more) => waysOut({ ...FACTS, ...more }).map((way) => `${way.kind} ${way.cost_cents}`);

it.each([
  ['money comes in time', { money_on: '2027-02-05' }, ['schedule_rest 0', 'ask_for_help 0']],
  ['a free extension is enough', { money_on: '2027-02-11' }, ['move_date 0', 'ask_for_help 0']],
  [
    'the grace days are enough',
    { money_on: '2027-02-12' },
    ['pay_late 0', 'ask_for_help 0', 'move_date 1500'],
  ],
  [
    'the late fee is the smaller',
    { money_on: '2027-02-15' },
    ['ask_for_help 0', 'pay_late 750', 'move_date 1500'],
  ],
  [
    'the late fee is the larger',
    { money_on: '2027-02-15', late_fee_cents: 2000 },
    ['ask_for_help 0', 'move_date 1500'],
  ],
  ['no date is late enough', { money_on: '2027-03-01' }, ['ask_for_help 0', 'pay_late 750']],
  ['all can be paid now', { money_on: '2027-03-01', can_pay_cents: 40_000 }, ['pay_in_full 0']],
])('lists the ways, cheapest first, when %s', (_, answers, expected) => {
  expect(ways(answers)).toEqual(expected);
});

it('cancels a payment that would be tried before the money comes, unless it moves with the date', () => {
  const scheduled = [
    { id: 'p', amount_cents: 34_500, scheduled_for: '2027-02-08', can_cancel: true },
  ];
  const [late, , move] = waysOut({ ...FACTS, scheduled, money_on: '2027-02-12' });
  expect(late).toMatchObject({ cancel_ids: ['p'], left_to_pay_cents: 34_500 });
  expect(move).toMatchObject({ cancel_ids: [], schedule: null, move: { date: '2027-02-12' } });
});

it('accounts for every cent, and never takes more now than the customer has', () => {
  const dayIn = (min, max) => fc.integer({ min, max }).map((n) => addDays(FACTS.today, n));
  const payment = fc.record({
    id: fc.uuid(),
    amount_cents: fc.integer({ min: 1, max: 11_500 }),
    scheduled_for: dayIn(1, 7),
    can_cancel: fc.boolean(),
  });
  fc.assert(
    fc.property(
      dayIn(0, 30),
      fc.nat(40_000),
      fc.array(payment, { maxLength: 3 }),
      (money_on, can_pay_cents, scheduled) => {
        for (const way of waysOut({ ...FACTS, money_on, can_pay_cents, scheduled })) {
          const planned =
            way.pay_now_cents + sumCents(scheduled.filter((p) => !way.cancel_ids.includes(p.id)));
          const rest = (way.schedule?.amount_cents ?? 0) + way.left_to_pay_cents;
          expect(way.pay_now_cents).toBeLessThanOrEqual(can_pay_cents);
          if (planned < 34_500) expect(planned + rest).toBe(34_500 + way.cost_cents);
          if (way.schedule) expect(way.schedule.scheduled_for >= money_on).toBe(true);
        }
      },
    ),
    { seed: 2027 },
  );
});
