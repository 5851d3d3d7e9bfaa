import type { Locator, Page } from '@playwright/test';
import { expect, inBothLanguages, test } from '../support';
import { balanceCard } from '../support/money';
import { layoutFaults, saveShot, showWholeScreen } from './layout';
import { LARGE_LOAN } from './stops/home';
import { Walker } from './walker';

/** What a browser's own text size setting does. */
function doubleTheText(page: Page) {
  return page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
}

/** A control is of use only if all of it can be brought between the bars. */
async function reachAndPress(target: Locator) {
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(target).toBeInViewport({ ratio: 0.99 });
  await target.click();
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport });

    inBothLanguages((language) => {
      test('with text at 200%, the date is moved and a payment made', async ({
        page,
        t,
        sandbox,
      }) => {
        const w = new Walker(page, t, sandbox, language);
        async function check(name: string, shows: Parameters<Walker['text']>[0]) {
          await expect(w.text(shows)).toBeVisible();
          await showWholeScreen(page, viewport);
          await saveShot(page, `large-text-${name}-${language}-light`);
          expect.soft(await layoutFaults(page), name).toEqual([]);
          await page.setViewportSize(viewport);
        }

        await doubleTheText(page);
        await w.openAs(LARGE_LOAN);
        // Twice the 16 on 22 of body text: a size set in pixels would not have grown.
        await expect(w.text('home.outlook.openWithFee')).toHaveCSS('font-size', '32px');
        await expect(w.text('home.outlook.openWithFee')).toHaveCSS('line-height', '44px');
        await check('home', 'home.outlook.openWithFee');

        await reachAndPress(w.button('dueDate.title'));
        await check('date', 'dueDate.nextPayday');
        await reachAndPress(page.getByRole('button', { name: t('dueDate.nextPayday') }).first());
        await check('date-confirm', 'dueDate.confirmPaid');
        await reachAndPress(w.button('dueDate.confirmPaid'));
        await expect(balanceCard(page)).toContainText(t('home.dueOn', { date: '2027-02-15' }));

        await reachAndPress(w.button('home.pay'));
        await reachAndPress(page.getByRole('radio', { name: t('pay.size.custom'), exact: true }));
        await w.fill('pay.customAmount', '50');
        await reachAndPress(w.button('pay.submit'));
        await check('pay-error', 'error.amount_below_minimum');
        await w.fill('pay.customAmount', '1,000');
        await check('pay', 'authorization.card_today');
        await reachAndPress(w.button('pay.submitToday'));
        await check('receipt', 'receipt.headline.succeeded');
        await reachAndPress(w.button('receipt.done'));

        const { loan } = await sandbox.home(w.me);
        expect(loan).toMatchObject({ due_date: '2027-02-15', balance_cents: 20_425 });
      });
    });
  });
}
