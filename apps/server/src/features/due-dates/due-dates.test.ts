import { describe, expect, it } from 'vitest';
import { useDemo } from '../../testing/demo';

const demo = useDemo();
const options = async (customer) => (await customer.send('GET /due-date-options')).body;
const move = (customer, new_date, fee_cents = 0, key = undefined) =>
  customer.send('POST /due-date-changes', { new_date, fee_cents }, { key });
const rows = async (customer) =>
  (await customer.ledger()).map((row) => [row.type, row.amount_cents]);

describe('options', () => {
  it('run from tomorrow to the day after the next payday, with the free days first', async () => {
    const ana = await demo.customer({
      tier: 'Silver',
      loan: { extension_fee_cents: 5000, free_extension_days: 3 },
    });
    const { options: list, limits } = await options(ana);
    expect(list.map((o) => o.date.slice(8)).join(' ')).toBe(
      '02 03 04 05 06 07 09 10 11 12 13 14 15 16',
    );
    expect(
      list
        .filter((o) => o.fee_cents > 0)
        .map((o) => o.date.slice(8))
        .join(' '),
    ).toBe('12 13 14 15 16');
    expect(list.at(-1)).toMatchObject({
      kind: 'extension',
      discount_cents: 250,
      new_balance_cents: 39_025,
    });
    expect([list[0].can_change_again, list[5].can_change_again]).toEqual([false, true]);
    expect(limits[0]).toEqual({ reason: 'next_payday', last_date: '2027-02-16' });
  });

  it.each([
    ['no_active_loan', null],
    ['past_due', { due_date: '2027-01-29', extensions_used: 2 }],
    ['extensions_used', { due_date: '2027-02-02', extensions_used: 2 }],
    ['too_close', { due_date: '2027-02-02' }],
  ])('are refused as %s', async (code, loan) => {
    const ana = await demo.customer({ loan });
    expect(await options(ana)).toMatchObject({ options: [], refusal: { code } });
    expect((await move(ana, '2027-02-04')).body.error.code).toBe(code);
  });

  it("say the spec's sentence when it is too close", async () => {
    const ana = await demo.customer({ loan: { due_date: '2027-02-02' } });
    expect((await options(ana)).refusal.message).toBe(
      'Too close to due date; please call support.',
    );
  });
});

describe('a change', () => {
  it('writes the extension, its fee and its discount, once for one key', async () => {
    const ana = await demo.customer({
      tier: 'Silver',
      loan: { fee_cents: 0, extension_fee_cents: 5000 },
    });
    const [first, second] = await Promise.all([1, 2].map(() => move(ana, '2027-02-13', 5000, 'k')));
    expect([first.status, second.body.change]).toEqual([201, first.body.change]);
    expect(first.body.loan).toMatchObject({
      due_date: '2027-02-13',
      extensions_used: 1,
      balance_cents: 34_750,
    });
    expect(await rows(ana)).toEqual([
      ['advance', 30_000],
      ['extension', 0],
      ['fee', 5000],
      ['discount', -250],
    ]);
    expect((await move(ana, '2027-02-14', 5000, 'k')).status).toBe(409);
  });

  it('is worded in the language of whoever reads it later', async () => {
    const ana = await demo.customer();
    await move(ana, '2027-02-12');
    const sending = {
      query: { type: 'extension' },
      headers: { 'accept-language': 'fr, es-MX;q=0.8, en;q=0.5' },
    };
    const { body } = await ana.send('GET /transactions', undefined, sending);
    expect(body.transactions.map((row) => row.memo)).toEqual([
      'Fecha de vencimiento extendida del lunes 8 de febrero al viernes 12 de febrero',
    ]);
  });

  it('changes nothing when the fee is not the one that was seen, or the day is not offered', async () => {
    const ana = await demo.customer({ loan: { extension_fee_cents: 1500 } });
    expect((await move(ana, '2027-02-12', 0)).body.error.code).toBe('quote_changed');
    for (const day of ['2027-02-01', '2027-02-08', '2027-02-17']) {
      expect((await move(ana, day, 1500)).body.error.code).toBe('date_not_allowed');
    }
    expect((await ana.home()).loan).toMatchObject({
      due_date: '2027-02-08',
      balance_cents: 34_500,
    });
  });

  it('allows two extensions and no third, however many are sent at once', async () => {
    const ana = await demo.customer();
    await Promise.all(
      [9, 10, 11, 12, 13, 14].map((day) => move(ana, `2027-02-${String(day).padStart(2, '0')}`)),
    );
    await move(ana, '2027-02-15');
    expect((await ana.home()).loan.extensions_used).toBe(2);
    expect((await options(ana)).refusal.code).toBe('extensions_used');
  });

  it('takes the scheduled payment along, grown by the fee: nothing is debited on the old date', async () => {
    const ana = await demo.customer({ loan: { extension_fee_cents: 1500 } });
    const { id } = (await ana.pay(34_500, { on: '2027-02-08' })).body.payment;
    const option = (await options(ana)).options.find((o) => o.date === '2027-02-12');
    expect(option.payment_changes).toEqual([
      { payment_id: id, amount_cents: 36_000, scheduled_for: '2027-02-12' },
    ]);
    await move(ana, '2027-02-12', 1500);
    await demo.work('2027-02-09T05:00:00Z');
    expect(await ana.charges()).toEqual([]);
    await demo.work('2027-02-12T16:00:00Z');
    expect(await ana.charges()).toEqual([36_000]);
  });

  it('to an earlier day is free, uses no extension, and brings later payments forward', async () => {
    const ana = await demo.customer({ loan: { extension_fee_cents: 1500 } });
    await ana.pay(10_000, { on: '2027-02-03' });
    await ana.pay(10_000, { on: '2027-02-07' });
    const { home } = (await move(ana, '2027-02-05')).body;
    expect(home.loan).toMatchObject({ extensions_used: 0, balance_cents: 34_500 });
    expect(home.payments.map((p) => p.scheduled_for)).toEqual(['2027-02-03', '2027-02-05']);
  });

  it('stands after a later payment', async () => {
    const ana = await demo.customer();
    await move(ana, '2027-02-12');
    expect((await ana.pay(10_000)).body.home.loan.due_date).toBe('2027-02-12');
  });
});

it('replaces the calendar event when the date moves, from a link that expires', async () => {
  const ana = await demo.customer({ language: 'es' });
  const link = async () => new URL((await ana.send('POST /loan/calendar-link')).body.url).pathname;
  const before = (await demo.app.inject(await link())).body;
  await move(ana, '2027-02-12');
  const path = await link();
  const after = (await demo.app.inject(path)).body;
  expect(before).toMatch(/SEQUENCE:0\r\n.*DTSTART;VALUE=DATE:20270208/s);
  expect(after).toMatch(/SEQUENCE:1\r\n.*DTSTART;VALUE=DATE:20270212.*SUMMARY:Vence su pago/s);
  expect(/UID:.*/.exec(after)[0]).toBe(/UID:.*/.exec(before)[0]);
  await demo.at('2027-02-01T15:11:00Z');
  expect((await demo.app.inject(path)).statusCode).toBe(404);
});
