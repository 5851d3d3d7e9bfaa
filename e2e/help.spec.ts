import type { BlogPost, FaqItem, SupportMessage } from '@payday/contract';
import { expect, inBothLanguages, shown, test } from './support';
import { button, field } from './support/newcomer';

inBothLanguages(() => {
  test('check 11: Spanish content', async ({ page, t, openAs, sandbox }) => {
    const me = await openAs({}, '/more');
    const { items } = await sandbox.as<{ items: FaqItem[] }>(me, 'GET /faq?lang=es');
    const [spanish, english] = ['es', 'en'].map((lang) =>
      items.find((item) => item.language === lang),
    );
    if (!spanish || !english)
      throw new Error('The demo needs a Spanish item and an untranslated one.');
    const lng = 'es';

    await page.getByRole('radio', { name: 'Español' }).click();
    await button(page, t('more.link.Faq', { lng })).click();
    await button(page, spanish.question).click();
    await expect(shown(page, spanish.answer)).toHaveAttribute('lang', 'es');

    await field(page, t('faq.search', { lng })).fill(english.question);
    const fallback = page.getByRole('button', { name: english.question });
    await expect(fallback).toContainText(t('reading.englishOnly', { lng }));
    await fallback.click();
    await expect(shown(page, english.answer)).toHaveAttribute('lang', 'en');
  });
});

test('offline, a switch of language rewords the FAQ that was saved', async ({
  page,
  context,
  t,
  openAs,
}) => {
  await openAs({}, '/more');
  await Promise.all([
    page.waitForResponse('**/faq?lang=es').then((reply) => reply.finished()),
    button(page, t('more.link.Faq')).click(),
  ]);
  await expect(page.getByTestId('faq-item').first()).toContainText('?');
  await button(page, t('common.back')).click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Español' }).click();
  await button(page, t('more.link.Faq', { lng: 'es' })).click();
  await expect(page.getByTestId('faq-item').first()).toContainText('¿');
});

test.describe('in Spanish', () => {
  test.use({ language: 'es' });

  test('a search for prestamo finds Préstamo', async ({ page, t, openAs }) => {
    await openAs({}, '/faq');
    await field(page, t('faq.search')).fill('PRESTAMO');
    await expect(page.getByTestId('faq-item').first()).toContainText(/préstamo/i);
    await field(page, t('faq.search')).fill('(zzz');
    await expect(shown(page, t('faq.noMatchTitle'))).toBeVisible();
  });

  test('an article opens, and loads nothing from elsewhere', async ({ page, openAs, sandbox }) => {
    const hosts = new Set<string>();
    page.on('request', (request) => hosts.add(new URL(request.url()).origin));
    const me = await openAs({}, '/blog');
    const [post] = (await sandbox.as<{ posts: BlogPost[] }>(me, 'GET /blog?lang=es')).posts;
    await page.getByTestId('blog-post').first().click();
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(post?.title ?? '');
    await expect(page.getByRole('heading', { level: 3 }).first()).toBeVisible();
    await expect(page.getByRole('heading', { level: 1 })).toHaveCount(1);
    expect([...hosts]).toEqual([sandbox.url]);
  });

  test('a message asks for a Spanish-speaking agent unless told otherwise', async ({
    page,
    t,
    openAs,
    sandbox,
  }) => {
    const me = await openAs({}, '/support?hardship=true');
    await expect(shown(page, /De lunes a /)).toBeVisible();
    await expect(shown(page, 'Según la hora del Centro.')).toBeVisible();
    await expect(page.getByRole('switch', { name: t('support.wantsSpanish') })).toBeChecked();
    await expect(page.getByRole('checkbox')).toBeChecked();
    await button(page, t('support.send')).click();
    await expect(shown(page, t('field.required'))).toBeVisible();

    const body = 'Me redujeron las horas. <b>¿Qué hago?</b>';
    await field(page, t('support.body')).fill(body);
    await button(page, t('support.send')).click();
    await expect(shown(page, t('support.sent'))).toBeVisible();
    await expect(page.getByTestId('support-message')).toContainText(body);
    await expect(page.getByRole('checkbox')).not.toBeChecked();
    const sent = await sandbox.as<{ support_messages: SupportMessage[] }>(
      me,
      'GET /support-messages',
    );
    expect(sent.support_messages).toMatchObject([{ body, wants_spanish: true, hardship: true }]);
  });
});
