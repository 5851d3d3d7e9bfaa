import { expect, it } from 'vitest';
import { useDemo } from '../demo';
import { simulate } from './simulate';

const demo = useDemo();
const seed = Number(process.env.SIM_SEED ?? 2027);
const steps = Number(process.env.SIM_STEPS ?? 1200);

it(
  `finds no wrong money in ${steps} steps from seed ${seed}`,
  { timeout: steps * 500 },
  async () => {
    const tally = await simulate(demo, seed, steps);
    if (process.env.SIM_STEPS) console.log(`Until ${demo.ctx.clock.now()}:`, tally);
    const events = [
      'card charge',
      'bank debit',
      'decline',
      'cancellation',
      'date change',
      'return',
      'waiver',
      'late fee',
      'ended paid_off',
    ];
    if (steps >= 1000) expect(Object.keys(tally)).toEqual(expect.arrayContaining(events));
  },
);
