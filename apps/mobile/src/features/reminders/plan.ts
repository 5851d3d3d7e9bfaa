import type { Home } from '@payday/contract';
import type { Translate } from '@payday/locales';
import type { PlannedNote } from '../../native/notifications.types';

/**
 * The phone's clock may be wrong, so each note keeps its distance from the server's `now`, counted
 * from when Home was received. The words name no amount, debt or lender: a lock screen shows them.
 */
export function planNotes(
  t: Translate,
  home: Pick<Home, 'now' | 'reminders'>,
  receivedAt: number,
  phoneNow: number,
): PlannedNote[] {
  return home.reminders
    .map(({ kind, at }) => ({
      id: kind,
      title: t('notify.title'),
      body: t(`notify.body.${kind}`),
      at: receivedAt + Date.parse(at) - Date.parse(home.now),
    }))
    .filter((note) => note.at > phoneNow);
}
