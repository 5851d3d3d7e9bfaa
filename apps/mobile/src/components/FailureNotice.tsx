import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, isWorthRetrying } from '../api/failure';
import { useOffline } from '../state/connection';
import { Button } from './Button';
import { Notice } from './Notice';

interface FailureNoticeProps {
  /** Whatever a request threw. Nothing is shown without one. */
  error: unknown;
  /** Offered when the server gave no verdict: a timeout, no connection or its own fault. */
  onRetry?: () => void;
  busy?: boolean;
}

export function FailureNotice({ error, onRetry, busy }: FailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice kind="error" message={describeFailure(t, error)}>
      {onRetry && isWorthRetrying(error) && (
        <Button variant="text" label={t('common.retry')} onPress={onRetry} busy={busy} />
      )}
    </Notice>
  );
}

/** Says why a screen's `needsConnection` buttons are disabled. Nothing is shown while online. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  return useOffline() ? <Notice message={t('common.needsConnection')} /> : null;
}
