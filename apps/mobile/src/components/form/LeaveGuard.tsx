import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../Dialog';

const GOING_BACK = ['GO_BACK', 'POP', 'RESET'];

/** Asks before going back throws typed text away. A screen that moves on by itself is not asked. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data: { action } }) => {
    if (GOING_BACK.includes(action.type)) setHeld(action);
    else navigation.dispatch(action);
  });
  return (
    <ConfirmDialog
      visible={held !== null}
      title={t('common.leaveTitle')}
      message={t('common.leaveMessage')}
      confirmLabel={t('common.leave')}
      cancelLabel={t('common.stay')}
      danger
      onConfirm={() => {
        setHeld(null);
        if (held) navigation.dispatch(held);
      }}
      onCancel={() => setHeld(null)}
    />
  );
}
