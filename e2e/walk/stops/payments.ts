import { DUE } from '../../support/money';
import { stop, type Journeys, type Walker } from '../walker';
import { LARGE_LOAN } from './home';

async function review(w: Walker, way: 'move_date' | 'ask_for_help') {
  const name = w.t('cantPay.chooseNamed', { name: w.t(`cantPay.way.${way}`) });
  await w.page.getByRole('button', { name }).click();
}

export const paymentJourneys: Journeys = {
  paying: [
    stop('pay', 'Pay', 'authorization.card_today', (w) => w.openAs(LARGE_LOAN, '/pay')),
    stop('pay-declined', 'Pay', 'pay.declinedTitle', async (w) => {
      await w.sandbox.fault(w.me.email, 'decline');
      await w.press('pay.submitToday');
    }),
    stop('pay-errors', 'Pay', 'error.amount_below_minimum', async (w) => {
      await w.tap('pay.size.custom', 'radio');
      await w.fill('pay.customAmount', '50');
      await w.tap('pay.day.other', 'radio');
      await w.fill('pay.date', '2027-02-20');
      await w.press('pay.submit');
    }),
    stop('pay-part-later', 'Pay', 'authorization.later', async (w) => {
      await w.fill('pay.customAmount', '150');
      await w.fill('pay.date', DUE);
    }),
    stop('receipt-scheduled', 'Receipt', 'receipt.headline.scheduled', (w) =>
      w.press('pay.submitLater'),
    ),
    stop('pay-checking', 'Pay', 'pay.checkingTitle', async (w) => {
      await w.press('receipt.done', 'home.pay');
      await w.tap('pay.size.minimum', 'radio');
      await w.cutOff('/payments');
      // The app would otherwise find out by itself, and leave this state.
      await w.page.route('**/payment-attempts/close', (route) => route.abort());
      await w.press('pay.submitToday');
    }),
    stop('receipt-succeeded', 'Receipt', 'receipt.headline.succeeded', (w) =>
      w.press('common.retry'),
    ),
    stop('pay-from-bank', 'Pay', 'authorization.bank_today', async (w) => {
      await w.press('receipt.done', 'home.pay');
      await w.tap('method.label.checking', 'radio');
    }),
    stop('receipt-processing', 'Receipt', 'receipt.headline.processing', (w) =>
      w.press('pay.submitToday'),
    ),
    stop('home-processing', 'Home', 'home.processingPart', (w) => w.press('receipt.done')),
    stop('receipt-missing', 'Receipt', 'receipt.missingTitle', (w) =>
      w.open(`/receipt?id=${crypto.randomUUID()}`),
    ),
  ],

  'not being able to pay': [
    stop('cant-pay-errors', 'CantPay', 'field.amount', async (w) => {
      await w.openAs(LARGE_LOAN, '/cant-pay');
      await w.fill('cantPay.howMuch', '1.005');
      await w.press('cantPay.seeWays');
    }),
    stop('cant-pay-ways', 'CantPay', 'cantPay.way.move_date', async (w) => {
      await w.tap('home.timeline.payday', 'radio');
      await w.fill('cantPay.howMuch', '100');
      await w.press('cantPay.seeWays');
    }),
    stop('cant-pay-review', 'CantPay', 'cantPay.moveDiscounted', (w) => review(w, 'move_date')),
    stop('cant-pay-stopped', 'CantPay', 'cantPay.stoppedTitle', async (w) => {
      await w.sandbox.fault(w.me.email, 'decline');
      await w.press('cantPay.confirmAndPay');
    }),
    stop('cant-pay-ask', 'CantPay', 'cantPay.message', async (w) => {
      await w.press('cantPay.startAgain', 'cantPay.seeWays');
      await review(w, 'ask_for_help');
    }),
    stop('cant-pay-done', 'CantPay', 'cantPay.doneHelp', (w) => w.press('cantPay.confirmAndPay')),
    stop('home-fee-held', 'Home', 'home.outlook.feeHeld', async (w) => {
      await w.sandbox.clock('2027-02-15T17:00:00Z');
      await w.open();
    }),
    stop('support-waiting', 'Support', 'support.holding', (w) => w.tap('tabs.Support', 'tab')),
  ],
};
