import { useMutation, useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '../../api/client';
import { refreshAccount, useHome } from '../../api/queries';
import { FailureNotice, Notice, RowGroup, SwitchRow } from '../../components';
import { confirmOwner, hasBiometrics } from '../../native/biometrics';
import { useOffline } from '../../state/connection';
import { allowBiometrics, useLock } from '../../state/lock';

export function Preferences(): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const saved = useHome().data?.customer.reminders_enabled;
  const reminders = useMutation({
    mutationFn: (reminders_enabled: boolean) =>
      request('PATCH /profile', { body: { reminders_enabled } }),
    onSuccess: refreshAccount,
  });

  const allowed = useLock((lock) => lock.biometrics);
  const enrolled = useQuery({
    queryKey: ['biometrics'],
    queryFn: hasBiometrics,
    networkMode: 'always',
  }).data;
  const biometrics = useMutation({
    mutationFn: async (allow: boolean) => {
      if (allow && !(await confirmOwner(t('more.biometricsPrompt'), t('common.cancel')))) return;
      await allowBiometrics(allow);
    },
  });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('more.reminders')}
          caption={offline ? t('common.needsConnection') : t('more.remindersCaption')}
          value={reminders.isPending ? reminders.variables : (saved ?? false)}
          disabled={offline || saved === undefined}
          onChange={(enabled) => !reminders.isPending && reminders.mutate(enabled)}
        />
        {(enrolled || allowed) && (
          <SwitchRow
            icon={ScanFace}
            title={t('more.biometrics')}
            caption={t('more.biometricsCaption')}
            value={allowed}
            onChange={biometrics.mutate}
          />
        )}
      </RowGroup>
      <FailureNotice error={reminders.error} onRetry={() => reminders.mutate(!saved)} />
      {biometrics.isError && <Notice kind="error" message={t('more.biometricsFailed')} />}
    </>
  );
}
