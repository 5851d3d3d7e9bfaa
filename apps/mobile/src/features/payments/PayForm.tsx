import { wordAuthorization } from '@payday/locales';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, OfflineNotice, Stack, Text } from '../../components';
import { startPayment, type Setback } from './attempt';
import { Deliberate } from './Deliberate';
import { draftFrom, readDraft, type Draft } from './draft';
import { effectsOfPayment, paragraphs, wordDeed } from './effects';
import { ManageMethods, MethodChoice } from './MethodChoice';
import { AmountChoice, DateChoice } from './PayFields';
import type { PaymentOrder } from './savedAttempt';
import { SetbackNotice } from './SetbackNotice';
import { canUse, type Owing } from './standing';

interface PayFormProps {
  home: Owing;
  lender: string;
  /** What the form opens with. */
  given: Partial<PaymentOrder>;
  /** Why `given` was not paid, where it was tried. */
  setback: Setback | null;
  /** Brings the amount, at the top, into view. */
  showAmount: () => void;
}

export function PayForm({ home, lender, given, setback, showAmount }: PayFormProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => draftFrom(home, given));
  const [tried, setTried] = useState(false);
  const onChange = (change: Partial<Draft>): void => {
    setDraft({ ...draft, ...change });
    setTried(false);
  };
  const reading = readDraft(t, home, draft);
  const { order, method, errors } = reading;
  const field = { home, draft, reading, tried, onChange };
  const effects = order && method && effectsOfPayment(t, home, order, method);
  const other = home.funding_methods.find(
    (each) => each.id !== given.funding_method_id && canUse(each, reading.date > home.today),
  );

  function submit(): void {
    setTried(true);
    if (order) void startPayment(order);
    else if (errors.amount) showAmount();
  }

  return (
    <>
      {setback && (
        <SetbackNotice setback={setback} other={other} onUse={(id) => onChange({ methodId: id })} />
      )}
      <AmountChoice {...field} />
      <MethodChoice
        methods={home.funding_methods}
        value={method}
        error={method || tried ? errors.method : undefined}
        onChange={(methodId) => onChange({ methodId })}
      />
      <DateChoice {...field} />
      {effects && (
        <Notice
          kind={effects.leavesOpen ? 'warning' : 'info'}
          message={paragraphs(effects.lines)}
        />
      )}
      <OfflineNotice />
      <Stack gap="sm">
        <Deliberate>
          <Button
            label={order ? wordDeed(t, order, home.today) : t('pay.submit')}
            onPress={submit}
            needsConnection
          />
        </Deliberate>
        {order && method && (
          <Text variant="caption" color="muted">
            {wordAuthorization(t, { ...order, lender, method, today: home.today })}
          </Text>
        )}
      </Stack>
      <ManageMethods />
    </>
  );
}
