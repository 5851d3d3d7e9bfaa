import type { Home } from '@payday/contract';
import { stop, type Journeys } from '../walker';

export const troubleJourneys: Journeys = {
  'losing the connection': [
    stop('offline-home', 'Home', 'common.offline', async (w) => {
      // More's code holds most screens, and no service worker keeps it here.
      await w.openAs({}, '/more');
      await w.text('more.remindersCaption').waitFor();
      await w.tap('tabs.Home', 'tab');
      await w.text('home.amountDue').waitFor();
      await w.page.context().setOffline(true);
    }),
    stop('offline-not-saved', 'Referrals', 'common.notSaved', async (w) => {
      await w.tap('tabs.More', 'tab');
      await w.tap('more.link.Referrals');
    }),
    stop('offline-sign-out-dialog', 'More', 'more.signOutOffline', (w) =>
      w.press('common.back', 'common.signOut'),
    ),
    stop('server-error', 'History', 'error.server_error', async (w) => {
      await w.press('more.staySignedIn');
      await w.page.context().setOffline(false);
      // As a proxy answers: in English, and not in our format.
      await w.page.route('**/transactions*', (route) =>
        route.fulfill({ status: 500, body: 'Internal Server Error' }),
      );
      await w.tap('tabs.History', 'tab');
    }),
    stop('server-unreachable', 'Support', 'common.unreachable', async (w) => {
      await w.cutOff('/support-messages');
      await w.tap('tabs.Support', 'tab');
    }),
    stop('signed-out', 'Welcome', 'error.signed_out', async (w) => {
      await w.sandbox.as(w.me, 'POST /auth/signout');
      await w.press('common.retry');
    }),
    stop('crash', 'Crash', 'crash.message', async (w) => {
      await w.amend<Home>('/loan', (home) => ({
        ...home,
        loan: home.loan && { ...home.loan, due_date: 'damaged' },
      }));
      await w.openAs({});
    }),
  ],

  'the lock': [
    stop('lock-wrong-password', 'Lock', 'lock.wrong.password', async (w) => {
      await w.openAs({});
      await w.page.addInitScript(() =>
        sessionStorage.setItem('payday.seenAt', String(Date.now() - 6 * 60_000)),
      );
      await w.page.reload();
      await w.fill('lock.password', 'not this one');
      await w.press('lock.unlock');
    }),
    stop('lock-code', 'Lock', 'lock.codeSent', (w) => w.press('lock.mailCode')),
  ],
};
