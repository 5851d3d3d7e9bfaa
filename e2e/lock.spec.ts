import type { Page } from '@playwright/test';
import { expect, inBothLanguages, shown, test } from './support';

const MINUTE = 60_000;

async function setVisibility(page: Page, value: 'hidden' | 'visible') {
  await page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

async function leaveFor(page: Page, minutes: number) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(minutes * MINUTE);
  await setVisibility(page, 'visible');
}

test.beforeEach(({ page }) => page.clock.install());

inBothLanguages(() => {
  test('check 12: background lock', async ({ page, openAs, t }) => {
    const { password } = await openAs();
    const balance = shown(page, '$345.00');
    await expect(balance.first()).toBeVisible();

    await leaveFor(page, 4);
    await expect(page.getByRole('tab', { name: t('tabs.Home') })).toBeVisible();

    await leaveFor(page, 6);
    await expect(page.getByRole('heading', { name: t('lock.title') })).toBeVisible();
    await expect(balance).toHaveCount(0);
    await expect(page.getByRole('tab')).toHaveCount(0);

    const field = page.getByLabel(t('lock.password'), { exact: true });
    await field.fill('not the password');
    await field.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(t('lock.wrong.password'));

    await field.fill(password);
    await page.getByRole('button', { name: t('lock.unlock') }).click();
    await expect(balance.first()).toBeVisible();
  });
});

test('a mailed code opens the lock, and a half-written message is still there', async ({
  page,
  openAs,
  sandbox,
  t,
}) => {
  const { email } = await openAs({}, '/support');
  await page.getByRole('textbox').fill('I was about to ask');
  await leaveFor(page, 6);

  await page.getByRole('button', { name: t('lock.mailCode') }).click();
  await expect(shown(page, t('lock.codeSent'))).toBeVisible();
  await page.getByLabel(t('lock.code')).fill(await sandbox.mailedCode(email));
  await page.getByRole('button', { name: t('lock.unlock') }).click();
  await expect(page.getByRole('textbox')).toHaveValue('I was about to ask');
});

test('neither a reload nor setting the clock back opens the lock', async ({ page, openAs, t }) => {
  await openAs();
  const lock = page.getByRole('heading', { name: t('lock.title') });
  const leftAt = await page.evaluate(() => Date.now());
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(6 * MINUTE);
  await page.clock.setSystemTime(leftAt + MINUTE);
  await setVisibility(page, 'visible');
  await expect(lock).toBeVisible();

  await page.reload();
  await expect(lock).toBeVisible();
});
