import { expect, it } from 'vitest';
import type { OutgoingMail } from '../context';
import { codeIn } from '../sandbox/mailbox';
import { useDemo } from '../testing/demo';
import { deliverMail } from './deliver';

const demo = useDemo();

it('sends a code before the receipts that were waiting already', async () => {
  const ana = await demo.customer();
  await ana.pay(10_000);
  await demo.as()('POST /auth/code', { email: ana.email });

  const sent: OutgoingMail[] = [];
  await deliverMail({ ...demo.ctx, mailer: { send: async (mail) => void sent.push(mail) } });
  expect(sent.map(({ text }) => codeIn(text) !== null)).toEqual([true, false]);
});
