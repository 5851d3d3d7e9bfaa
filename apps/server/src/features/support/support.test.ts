import { describe, expect, it } from 'vitest';
import { useDemo, type TestCustomer } from '../../testing/demo';
import { hoursIn } from './hours';

const demo = useDemo();

const write = async (customer: TestCustomer, body: string, more = {}) =>
  (await customer.send('POST /support-messages', { body, ...more })).body.support_message.id;
const answer = (id: string, text = 'We can wait.') => demo.staff('support answer', { id, text });
const balanceOf = async (customer: TestCustomer) => (await customer.home()).loan.balance_cents;
const LATE_FEE = { loan: { late_fee_cents: 750, grace_days: 3 } };

describe('messages', () => {
  it('lists hardship first for staff, says who wants Spanish, and quotes safely', async () => {
    const [ana, ben] = [await demo.customer({ language: 'es' }), await demo.customer()];
    const first = await write(ben, 'Hello\u202e\nHARDSHIP');
    const second = await write(ana, 'No puedo pagar', { hardship: true, wants_spanish: true });
    const { text } = await demo.staff('support list');
    expect(text).toContain(`${second}  2027-02-01 09:00  HARDSHIP  WANTS SPANISH\n`);
    expect(text).toContain('  > Hello \n  > HARDSHIP');
    expect(text.indexOf(second)).toBeLessThan(text.indexOf(first));
    await Promise.all([answer(first), answer(second)]);
    expect((await demo.staff('support list')).text).toBe('No open messages.');
  });

  it('shows the reply to its customer only, and mails it once in their language', async () => {
    const [ana, ben] = [await demo.customer({ language: 'es' }), await demo.customer()];
    const id = await write(ana, '¿Cuándo <b>vence</b>?');
    await demo.at('2027-02-03T05:00:00Z');
    const tries = await Promise.allSettled([answer(id, "El 8 & 'ya'"), answer(id, "El 8 & 'ya'")]);
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect((await ana.send('GET /support-messages')).body.support_messages).toMatchObject([
      { body: '¿Cuándo <b>vence</b>?', status: 'answered', answered_on: '2027-02-02' },
    ]);
    expect((await ben.send('GET /support-messages')).body.support_messages).toEqual([]);
    const replies = (await ana.mail()).filter(({ kind }) => kind === 'support_reply');
    expect(replies.map(({ subject }) => subject)).toEqual(['Respondimos a su mensaje']);
    expect(replies[0].text).toContain("El 8 & 'ya'");
  });

  it.each([' ', 'a'.repeat(4001), 'a\u0000'])(
    'refuses bad text %# and holds nothing',
    async (body) => {
      const ana = await demo.customer(LATE_FEE);
      const refused = await ana.send('POST /support-messages', { body, hardship: true });
      expect([refused.status, Object.keys(refused.body.error.fields)]).toEqual([422, ['body']]);
      await demo.work('2027-02-12T06:00:00Z');
      expect(await balanceOf(ana)).toBe(35_250);
    },
  );
});

describe('the hardship hold', () => {
  it('lasts until the last hardship answer, and the grace days count from then', async () => {
    const [ana, ben] = [await demo.customer(LATE_FEE), await demo.customer(LATE_FEE)];
    const first = await write(ana, 'I lost my job', { hardship: true });
    const second = await write(ana, 'Still no work', { hardship: true });
    await answer(await write(ana, 'Where is the FAQ?'));
    await write(ben, 'Where is the FAQ?');
    await demo.work('2027-02-15T15:00:00Z');
    expect([await balanceOf(ana), await balanceOf(ben)]).toEqual([34_500, 35_250]);

    expect((await answer(first)).text).toContain('stays held');
    await demo.work('2027-02-22T15:00:00Z');
    expect((await answer(second)).text).toContain('no longer held');
    expect((await ana.mail())[0].text).toContain(
      'Pay by Thursday, February 25 to avoid a late fee of $7.50.',
    );
    await demo.work('2027-02-25T23:59:00-06:00');
    expect(await balanceOf(ana)).toBe(34_500);
    await demo.work('2027-02-26T00:00:00-06:00');
    expect(await balanceOf(ana)).toBe(35_250);
  });

  it('never shortens the grace days when it ends before the due date', async () => {
    const ana = await demo.customer(LATE_FEE);
    await answer(await write(ana, 'I may be late', { hardship: true }));
    await demo.work('2027-02-11T23:59:00-06:00');
    expect(await balanceOf(ana)).toBe(34_500);
    await demo.work('2027-02-12T00:00:00-06:00');
    expect(await balanceOf(ana)).toBe(35_250);
  });
});

describe('opening hours', () => {
  const span = (text: string) => {
    const [first, last, opens, closes] = text.split(' ');
    return { first_weekday: Number(first), last_weekday: Number(last), opens, closes };
  };

  it("are sent on the customer's clock", async () => {
    const ana = await demo.customer({ state: 'CA' });
    expect((await ana.send('GET /support-messages')).body.hours).toEqual([
      span('1 5 06:00 18:00'),
      span('6 6 07:00 15:00'),
    ]);
  });

  it.each([
    ['1 5 08:00 20:00', 'America/Phoenix', '01-15', '1 5 07:00 19:00'],
    ['1 5 08:00 20:00', 'America/Phoenix', '07-15', '1 5 06:00 18:00'],
    ['1 5 08:00 20:00', 'America/Phoenix', '03-13', '1 5 06:00 18:00'],
    ['1 5 08:00 23:30', 'America/New_York', '01-15', '1 5 09:00 00:30'],
    ['0 4 02:00 10:00', 'Pacific/Honolulu', '01-15', '6 3 22:00 06:00'],
    ['5 6 23:00 07:00', 'America/New_York', '01-15', '6 0 00:00 08:00'],
    ['0 6 01:00 09:00', 'Pacific/Honolulu', '01-15', '0 6 21:00 05:00'],
  ])('of %s Central are, in %s on %s, %s', (central, zone, day, expected) => {
    const lender = { zone: 'America/Chicago', hours: [span(central)] };
    expect(hoursIn(zone, lender, `2027-${day}T18:00:00.000Z`)).toEqual([span(expected)]);
  });
});
