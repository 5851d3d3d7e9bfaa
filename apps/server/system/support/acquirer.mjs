// A card processor plugged in as a lender would plug in its own. It keeps one file for each charge
// in ACQUIRER_RECORDS, so that its records outlive both the servers and their database.
import { randomUUID } from 'node:crypto';
import { closeSync, existsSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const recordOf = (key) => join(process.env.ACQUIRER_RECORDS, key);
const charged = (key) => ({ outcome: 'charged', reference: key });

export default async () => ({
  saveCard: async () => ({ outcome: 'saved', token: randomUUID(), brand: 'Visa' }),
  async charge({ key }) {
    closeSync(openSync(recordOf(key), 'a'));
    // The money is taken, and the answer is on its way.
    await sleep(Number(process.env.ACQUIRER_DELAY_MS ?? 10));
    return charged(key);
  },
  findCharge: async (key) => (existsSync(recordOf(key)) ? charged(key) : null),
  async refund() {},
});
