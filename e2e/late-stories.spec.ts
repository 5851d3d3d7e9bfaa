import type { SupportMessage } from '@payday/contract';
import type { Translate } from '@payday/locales';
import type { Page } from '@playwright/test';
import { expect, inBothLanguages, test } from './support';
import {
  balanceCard,
  button,
  charged,
  comeBackOn,
  DUE,
  expectShown,
  payToday,
  radio,
  schedule,
  WITH_FEES,
} from './support/money';
import type { Sandbox } from './support/sandbox';

const FOUR_DAYS_LATE = '2027-02-12';

async function answer(page: Page, t: Translate, moneyOn: string, canPay: string) {
  await page.getByRole('button', { name: t('cantPay.title') }).click();
  await radio(page, t('pay.day.other')).click();
  await page.getByLabel(t('cantPay.moneyDate')).fill(moneyOn);
  await page.getByLabel(t('cantPay.howMuch')).fill(canPay);
  await button(page, t('cantPay.seeWays')).click();
}

const review = (page: Page, t: Translate, way: 'move_date' | 'ask_for_help' | 'schedule_rest') =>
  button(page, t('cantPay.chooseNamed', { name: t(`cantPay.way.${way}`) })).click();

/** Pays in full, and looks again once a late fee would have come. */
async function payOffForGood(page: Page, t: Translate, sandbox: Sandbox) {
  await payToday(page, t).click();
  await expectShown(page, t('receipt.headline.succeeded'));
  await comeBackOn(page, sandbox, '2027-02-20');
  await expectShown(page, t('home.paidOff'));
}

inBothLanguages((language) => {
  test('the paycheck is four days late', async ({ page, t, sandbox, openAs }) => {
    const customer = await openAs({ loan: WITH_FEES });
    await answer(page, t, FOUR_DAYS_LATE, '100');
    await expect(page.getByTestId('way')).toContainText([
      t('cantPay.way.ask_for_help'),
      t('cantPay.way.pay_late') + t('cantPay.cost', { amount: 750 }),
      t('cantPay.way.move_date') + t('cantPay.cost', { amount: 1500 }),
    ]);
    await review(page, t, 'move_date');
    await expect(page.getByTestId('plan-step')).toContainText([
      /\$100\.00.*4242/,
      '$15.00',
      /\$260\.00.*4242/,
    ]);
    await button(page, t('cantPay.confirmAndPay', { amount: 10000 })).click();
    await expectShown(page, t('cantPay.doneTitle'));
    await button(page, t('pay.toHome')).click();
    await expectShown(page, t('home.outlook.coveredTitle'));

    await comeBackOn(page, sandbox, DUE);
    expect(await charged(sandbox, customer)).toEqual([10000]);
    await comeBackOn(page, sandbox, FOUR_DAYS_LATE);
    await expectShown(page, t('home.paidOff'));
    expect((await charged(sandbox, customer)).sort()).toEqual([10000, 26000]);
  });

  test('it is too close to change', async ({ page, t, sandbox, openAs }) => {
    await openAs({ loan: WITH_FEES });
    await comeBackOn(page, sandbox, '2027-02-05');
    await button(page, t('dueDate.title')).click();
    await expectShown(page, t('error.too_close'), t('pay.askForHelp'));
    await expect(page.getByRole('button', { name: /\(\d{3}\) \d{3}-\d{4}/ })).toBeVisible();
    await page.getByRole('button', { name: t('dueDate.payPart') }).click();
    await payToday(page, t, 10000).click();
    await button(page, t('receipt.scheduleRest')).click();
    await button(page, t('pay.submitLater', { amount: 24500, date: DUE })).click();
    await button(page, t('receipt.done')).click();
    await comeBackOn(page, sandbox, DUE);
    await expectShown(page, t('home.paidOff'));
  });

  test('both extensions are used', async ({ page, t, sandbox, openAs }) => {
    const customer = await openAs({ loan: { ...WITH_FEES, extensions_used: 2 } });
    await schedule(sandbox, customer, 34500);
    await page.reload();
    await answer(page, t, '2027-02-15', '');
    await expect(page.getByTestId('way')).toHaveCount(2);
    await review(page, t, 'ask_for_help');
    await expectShown(page, t('cantPay.step.cancel', { amount: 34500, date: DUE }));
    await button(page, t('cantPay.confirm')).click();
    await expectShown(page, t('cantPay.doneHelp'));
    type Messages = { support_messages: SupportMessage[] };
    const sent = await sandbox.as<Messages>(customer, 'GET /support-messages');
    const body = t('cantPay.message', { date: '2027-02-15', amount: 0 });
    expect(sent.support_messages).toMatchObject([
      { body, hardship: true, wants_spanish: language === 'es' },
    ]);

    await comeBackOn(page, sandbox, '2027-02-15');
    await expectShown(page, t('home.outlook.pastDueTitle'), t('home.outlook.feeHeld'));
    await expect(balanceCard(page)).toContainText('$345.00');
    expect(await charged(sandbox, customer)).toEqual([]);
  });

  test('the scheduled payment is declined on the due date, and mended the same day', async ({
    page,
    t,
    sandbox,
    openAs,
  }) => {
    const customer = await openAs({ loan: WITH_FEES });
    await schedule(sandbox, customer, 34500);
    await sandbox.fault(customer.email, 'insufficient_funds');
    await comeBackOn(page, sandbox, DUE);
    await expect(page.getByRole('alert')).toContainText(t('failure.lack_of_funds'));
    await button(page, t('home.failed.pay')).click();
    await payOffForGood(page, t, sandbox);
    expect(await charged(sandbox, customer)).toEqual([34500]);
  });

  test('the loan goes past due, and is paid within the grace days', async ({
    page,
    t,
    sandbox,
    openAs,
  }) => {
    const customer = await openAs({ loan: WITH_FEES });
    const facts = { amount: 34500, fee: 750 };
    await expectShown(
      page,
      t('home.outlook.openWithFee', { ...facts, date: DUE, feeDate: '2027-02-12' }),
    );
    await comeBackOn(page, sandbox, '2027-02-10');
    await expectShown(page, t('home.outlook.pastDueInGrace', { ...facts, date: '2027-02-11' }));
    await button(page, t('home.pay')).click();
    await payOffForGood(page, t, sandbox);
    expect(await charged(sandbox, customer)).toEqual([34500]);
  });
});

test('a plan stops at a declined payment, and does nothing after it', async ({
  page,
  t,
  sandbox,
  openAs,
}) => {
  const customer = await openAs({ loan: WITH_FEES });
  await sandbox.fault(customer.email, 'decline');
  await answer(page, t, FOUR_DAYS_LATE, '100');
  await review(page, t, 'move_date');
  await button(page, t('cantPay.confirmAndPay', { amount: 10000 })).click();
  await expect(page.getByRole('alert')).toContainText(t('failure.declined'));
  await expect(page.getByTestId('plan-step')).toContainText([
    t('cantPay.state.failed'),
    t('cantPay.state.waiting'),
    t('cantPay.state.waiting'),
  ]);
  expect(await sandbox.home(customer)).toMatchObject({ loan: { due_date: DUE }, payments: [] });
});

test('a plan waits for lost answers, and does each step once', async ({
  page,
  t,
  sandbox,
  openAs,
}) => {
  const customer = await openAs({ loan: WITH_FEES });
  await schedule(sandbox, customer, 34500);
  await answer(page, t, FOUR_DAYS_LATE, '100');
  await review(page, t, 'move_date');
  await expectShown(
    page,
    'We will take $260.00 from your card ending in 4242 on Friday, February 12',
  );
  for (const address of ['**/api/v1/payments', '**/api/v1/due-date-changes']) {
    await page.route(address, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  }
  await button(page, t('cantPay.confirmAndPay', { amount: 10000 })).click();
  await expectShown(page, t('pay.checkingTitle'));
  await button(page, t('common.retry')).click();
  await expectShown(page, t('cantPay.state.unknown'));
  await button(page, t('common.retry')).click();
  await expectShown(page, t('cantPay.doneTitle'));
  expect(await charged(sandbox, customer)).toEqual([10000]);
  expect(await sandbox.home(customer)).toMatchObject({
    loan: { extensions_used: 1 },
    payments: [{ amount_cents: 26000, scheduled_for: FOUR_DAYS_LATE }],
  });
});
