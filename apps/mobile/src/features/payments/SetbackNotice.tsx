import type { FundingMethod } from '@payday/contract';
import { wordFailure, wordMethodInSentence, type Translate } from '@payday/locales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../api/failure';
import { Button, Notice } from '../../components';
import type { Setback } from './attempt';
import { ManageMethods } from './MethodChoice';

export function wordSetback(t: Translate, setback: Setback): string {
  switch (setback.kind) {
    case 'declined':
      return t('pay.declined', { reason: wordFailure(t, setback.code) });
    case 'refused':
      return describeFailure(t, setback.error);
    case 'not_sent':
      return t('pay.notSent');
    case 'not_saved':
      return t('pay.notSaved');
  }
}

interface SetbackNoticeProps {
  setback: Setback;
  /** A method to offer after a decline. */
  other: FundingMethod | undefined;
  onUse: (id: string) => void;
}

export function SetbackNotice({ setback, other, onUse }: SetbackNoticeProps): ReactElement {
  const { t } = useTranslation();
  const declined = setback.kind === 'declined';
  return (
    <Notice
      kind="error"
      title={declined ? t('pay.declinedTitle') : t('pay.notSentTitle')}
      message={wordSetback(t, setback)}
    >
      {declined && other && (
        <Button
          variant="text"
          label={t('pay.useOther', { method: wordMethodInSentence(t, other) })}
          onPress={() => onUse(other.id)}
        />
      )}
      {declined && !other && <ManageMethods />}
    </Notice>
  );
}
