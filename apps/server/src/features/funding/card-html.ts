import type { Reader } from '../../http/routes';
import type { TestCard } from '../../rails/card-processor';
import type { CardField, CardForm } from './card-form';
import { CARD_STYLE } from './card-style';

class Markup {
  constructor(readonly source: string) {}
}
type Piece = Markup | Markup[] | string | false | undefined;

function sourceOf(piece: Piece): string {
  if (Array.isArray(piece)) return piece.map(sourceOf).join('');
  if (piece instanceof Markup) return piece.source;
  return (piece || '').replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** Escapes all that is put into it, except other markup. */
const markup = (parts: TemplateStringsArray, ...pieces: Piece[]): Markup =>
  new Markup(parts.map((part, index) => part + sourceOf(pieces[index])).join(''));

export interface PageReader extends Reader {
  lender: string;
}

function page({ language, lender }: PageReader, title: string, content: Markup): string {
  return markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title}</title>
<style>${new Markup(CARD_STYLE)}</style>
</head>
<body><main><p class="lender">${lender}</p><h1>${title}</h1>${content}</main></body>
</html>`.source;
}

const AUTOCOMPLETE = {
  number: 'cc-number',
  expiry: 'cc-exp',
  cvc: 'cc-csc',
  postal_code: 'postal-code',
} as const;

function input({ t }: Reader, name: CardField, { errors, kept }: Omit<CardForm, 'card'>): Markup {
  const error = errors[name];
  const hinted = name === 'expiry' || name === 'cvc';
  const note = error ? t(error) : hinted && t(`card_page.hint.${name}`);
  const checks = [
    note && markup` aria-describedby="${name}-note"`,
    error && markup` aria-invalid="true"`,
  ].filter((attribute) => attribute instanceof Markup);
  return markup`<div><label for="${name}">${t(`card_page.label.${name}`)}</label>
<input id="${name}" name="${name}" value="${kept[name]}" autocomplete="${AUTOCOMPLETE[name]}"
inputmode="numeric" maxlength="40" required${checks}>
${note && markup`<p id="${name}-note" class="${error ? 'error' : 'muted'}">${note}</p>`}</div>`;
}

function testCardList({ t }: Reader, cards: readonly TestCard[]): Markup {
  const rows = cards.map(
    ({ number, behaviour }) => markup`<dt>${number.replace(/\d{4}(?=\d)/g, '$& ')}</dt>
<dd class="muted">${t(`card_page.test.${behaviour}`)}</dd>`,
  );
  return markup`<section class="card"><h2>${t('card_page.test_cards')}</h2><dl>${rows}</dl>
<p class="muted">${t('card_page.test_details')}</p></section>`;
}

// A form of its own, so that leaving sends no card details.
const leaveButton = (label: string, look: string): Markup =>
  markup`<form method="post"><button class="${look}" name="leave" value="1">${label}</button></form>`;

export interface FormView extends Omit<CardForm, 'card'> {
  /** Why the last try saved nothing. */
  alert?: string;
  testCards?: readonly TestCard[];
}

/** The browser's own checks are off, since it would word them in its language, not the reader's. */
export function formPage(reader: PageReader, view: FormView): string {
  const { t } = reader;
  const { alert, testCards } = view;
  const content = markup`
${testCards && markup`<p class="demo">${t('card_page.demo')}</p>`}
${
  alert &&
  markup`<div class="card alert" role="alert"><strong>${alert}</strong><p>${t('card_page.try_again')}</p></div>`
}
<form class="card" method="post" novalidate>
${input(reader, 'number', view)}
<div class="pair">${input(reader, 'expiry', view)}${input(reader, 'cvc', view)}</div>
${input(reader, 'postal_code', view)}
<button>${t('card_page.save')}</button>
<p class="muted">${t('card_page.promise')}</p>
</form>
${leaveButton(t('card_page.cancel'), 'plain')}
${testCards && testCardList(reader, testCards)}`;
  return page(reader, t('card_page.title'), content);
}

export function closingPage(
  reader: PageReader,
  view: { title: string; message?: string; leadsBack: boolean },
): string {
  const { t } = reader;
  const content = markup`<div class="card">${view.message && markup`<p>${view.message}</p>`}
${view.leadsBack ? leaveButton(t('card_page.back'), '') : markup`<p>${t('card_page.close')}</p>`}</div>`;
  return page(reader, view.title, content);
}
