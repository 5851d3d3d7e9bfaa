import { useEffect } from 'react';
import { notifier } from '../../native/notifications';
import { openTab, useNav } from '../../navigation/hooks';

/** Opens the screen on which a tapped reminder can be acted on. */
export function useReminderTaps(): void {
  const nav = useNav();
  useEffect(
    () =>
      notifier.onTap((id) => {
        if (id === 'last_change') nav.navigate('DueDate');
        else if (id === 'due_today') nav.navigate('Pay');
        else openTab('Home');
      }),
    [nav],
  );
}
