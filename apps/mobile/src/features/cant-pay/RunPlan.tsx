import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Notice } from '../../components';
import type { Tone } from '../../design';
import { askForHelp, goHome } from '../payments/HelpButtons';
import { PendingPayment } from '../payments/PendingPayment';
import { wordSetback } from '../payments/SetbackNotice';
import { usePaymentState } from '../payments/usePayment';
import type { Plan } from './plan';
import { LeftToPay } from './ReviewPlan';
import { StepList } from './StepList';
import { useCarryOut, type Progress } from './useCarryOut';

const tones = {
  done: 'primary',
  running: 'neutral',
  waiting: 'neutral',
  failed: 'error',
  unknown: 'owed',
} satisfies Record<string, Tone>;

function stateOf(index: number, { done, setback, unanswered }: Progress): keyof typeof tones {
  if (index !== done) return index < done ? 'done' : 'waiting';
  if (!setback) return 'running';
  return unanswered ? 'unknown' : 'failed';
}

interface RunPlanProps {
  plan: Plan;
  methodId: string;
  /** Told whether today's payment was made, so that it is not proposed a second time. */
  onStartAgain: (paid: boolean) => void;
}

export function RunPlan({ plan, methodId, onStartAgain }: RunPlanProps): ReactElement {
  const { t } = useTranslation();
  const progress = useCarryOut(plan, methodId);
  const { pending } = usePaymentState();
  const { done, setback } = progress;
  const finished = done === plan.steps.length;
  const paid = plan.steps.slice(0, done).some(({ kind }) => kind === 'pay');
  const asked = plan.way.kind === 'ask_for_help';
  return (
    <>
      {finished ? (
        <Notice
          kind="success"
          title={t('cantPay.doneTitle')}
          message={asked ? t('cantPay.doneHelp') : t('cantPay.done')}
        />
      ) : setback ? (
        <Notice
          kind="error"
          title={t('cantPay.stoppedTitle')}
          message={t('cantPay.stopped', { reason: wordSetback(t, setback) })}
        />
      ) : pending && pending.stage !== 'sending' ? (
        <PendingPayment pending={pending} />
      ) : (
        <Notice message={t('cantPay.working')} />
      )}
      <StepList
        plan={plan}
        detail={(_, index) => {
          const state = stateOf(index, progress);
          return <Badge tone={tones[state]} label={t(`cantPay.state.${state}`)} />;
        }}
      />
      {finished && (
        <>
          <LeftToPay plan={plan} />
          <Button label={t('pay.toHome')} onPress={goHome} />
        </>
      )}
      {setback && (
        <>
          {progress.unanswered ? (
            <Button label={t('common.retry')} onPress={progress.retry} needsConnection />
          ) : (
            <Button label={t('cantPay.startAgain')} onPress={() => onStartAgain(paid)} />
          )}
          <Button variant="text" label={t('pay.askForHelp')} onPress={askForHelp} />
        </>
      )}
    </>
  );
}
