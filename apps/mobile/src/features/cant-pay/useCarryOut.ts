import { useEffect, useRef, useState } from 'react';
import { request } from '../../api/client';
import { refusalOf } from '../../api/failure';
import { refreshAccount, setHome } from '../../api/queries';
import { i18n } from '../../i18n';
import { buzz } from '../../native/haptics';
import { newId } from '../../native/ids';
import { moveDate } from '../due-date/moveDate';
import { startPayment, type Outcome, type Setback } from '../payments/attempt';
import { useOutcome } from '../payments/usePayment';
import { wordHardship, type Plan, type Step } from './plan';

export interface Progress {
  /** How many steps have gone through. */
  done: number;
  /** Why the next one did not. */
  setback: Setback | null;
  /** That step got no verdict, and sending it again is safe. */
  unanswered: boolean;
}

/** Carries out a plan's steps in order, from when it is mounted, and stops at the first that fails. */
export function useCarryOut(plan: Plan, methodId: string): Progress & { retry: () => void } {
  const [progress, setProgress] = useState<Progress>({ done: 0, setback: null, unanswered: false });
  const [moveKey] = useState(newId);
  const started = useRef<Progress | null>(null);
  const step = progress.setback ? undefined : plan.steps[progress.done];

  function advance(): void {
    const done = progress.done + 1;
    if (done === plan.steps.length) buzz('success');
    setProgress({ ...progress, done });
  }

  function stop(setback: Setback, unanswered = false): void {
    buzz('error');
    setProgress({ ...progress, setback, unanswered });
  }

  // A payment whose answer is lost gives no outcome until it is known, so the plan waits with it.
  useOutcome((outcome: Outcome) => {
    if (step?.kind !== 'pay') return;
    if (outcome.kind !== 'made') return stop(outcome);
    // It can be one that another tab left open, which was settled in place of this step.
    const { amount_cents: amount, scheduled_for: date } = step.payment;
    const ours = outcome.order.amount_cents === amount && outcome.order.scheduled_for === date;
    return ours ? advance() : stop({ kind: 'not_sent' });
  });

  async function write(next: Exclude<Step, { kind: 'pay' }>): Promise<void> {
    if (next.kind === 'move') return moveDate(next.option, moveKey);
    if (next.kind === 'cancel') {
      const params = { id: next.payment.id };
      return setHome((await request('POST /payments/:id/cancel', { params })).home);
    }
    const body = wordHardship(i18n.t, plan.answers);
    await request('POST /support-messages', {
      body: { body, hardship: true, wants_spanish: i18n.language === 'es' },
    });
    void refreshAccount();
  }

  useEffect(() => {
    if (!step || started.current === progress) return;
    started.current = progress;
    if (step.kind === 'pay') {
      void startPayment({ ...step.payment, funding_method_id: methodId });
      return;
    }
    write(step).then(advance, (error: unknown) => {
      void refreshAccount();
      stop({ kind: 'refused', error }, !refusalOf(error));
    });
  });

  const retry = (): void => setProgress({ ...progress, setback: null, unanswered: false });
  return { ...progress, retry };
}
