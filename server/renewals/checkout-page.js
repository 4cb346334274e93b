import { createHash } from 'node:crypto';
import { formatPrice } from '../../domain/money.js';
import { checkoutTexts } from '../../locales/checkout/index.js';
import { localeOf } from '../../locales/translators.js';
import { escapeMarkup } from '../template.js';
import { checkoutStyle } from './checkout-style.js';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

const sourceOf = (value) => (value instanceof Markup ? value.source : escapeMarkup(value || ''));

/** A template whose values stay text, unless they were themselves made by it. */
const markup = (parts, ...values) =>
  new Markup(String.raw({ raw: parts }, ...values.map(sourceOf)));

// The Clipboard API exists only over HTTPS, and a club's own server may not have that.
const COPY_SCRIPT = `document.getElementById('copy').onclick = ({ target }) => {
  getSelection().selectAllChildren(document.getElementById('instructions'));
  if (document.execCommand('copy')) target.textContent = target.dataset.done;
};`;

const hashSource = (source) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** The page loads only the logo. Its one style sheet and its one script are allowed by their hashes. */
export const checkoutPolicy = ({ renewal }) =>
  [
    "default-src 'none'",
    `style-src ${hashSource(checkoutStyle(renewal?.accent))}`,
    `script-src ${hashSource(COPY_SCRIPT)}`,
    "img-src 'self' data:",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

const ICONS = {
  leaf: 'M4 5c8-1 14 1 15 8 0 4-3 6-6 6C7 19 4 13 4 5Zm5 5c3 4 7 7 12 10',
  good: 'm5 13 4.5 4.5L19 7',
  warn: 'M12 5v9m0 4.5v.1',
};

const icon = (name) =>
  markup`<svg class="${name}" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICONS[name]}"/></svg>`;

const notice = (title, detail) => markup`<p class="notice"><strong>${title}</strong> ${detail}</p>`;

const logo = ({ renewal }) =>
  renewal.logoTag ? markup`<img src="/checkout/${renewal.secret}/logo" alt="">` : icon('leaf');

const packageCard = ({ renewal }, t) => markup`
  <section class="card">
    <h2 dir="auto">${renewal.packageName}</h2>
    <p class="quiet">${t('visits', { count: renewal.visits })} · ${t('validity', { count: renewal.validityDays })}</p>
    <p class="total">${t('total')}
      <strong>${formatPrice(renewal.amountMinor, renewal.currency, t.locale)}</strong>
    </p>
  </section>`;

const testCardForm = ({ declined }, t) => markup`
  ${notice(t('test'), t('testDetail'))}
  <form method="post">
    <div>
      <label for="card">${t('cardNumber')}</label>
      <input id="card" name="cardNumber" inputmode="numeric" autocomplete="off" required
        ${declined && markup`aria-invalid="true" aria-describedby="declined" autofocus`}>
      ${declined && markup`<p id="declined" class="wrong" role="alert"><strong>${t('declined')}</strong> ${t('declinedDetail')}</p>`}
    </div>
    <button class="action">${t('pay')}</button>
  </form>
  <p class="quiet note">${t('signsYouIn')}</p>`;

const handOver = ({ renewal }, t) => markup`
  <a class="action" href="/checkout/${renewal.secret}/pay">${t('continue')}</a>
  <p class="quiet note">${t('signsYouIn')}</p>
  <p class="quiet note">${t('alreadyPaid')}<br><a href="/checkout/${renewal.secret}">${t('checkAgain')}</a></p>`;

function wayToPay(view, t) {
  if (view.hasProcessor) return handOver(view, t);
  return view.testCards ? testCardForm(view, t) : notice(t('desk'), t('deskDetail'));
}

const clubInstructions = ({ renewal }, t) => markup`
  <section class="card instructions">
    <h2>${t('howToPay')}</h2>
    <p id="instructions" dir="auto">${renewal.payInstructions}</p>
    <button id="copy" class="action" aria-live="polite" data-done="${t('copied')}">${t('copy')}</button>
  </section>
  <script>${new Markup(COPY_SCRIPT)}</script>`;

const offer = (view, t) => markup`
  <main>
    <header>
      ${logo(view)}
      <p class="quiet" dir="auto">${view.renewal.clubName}</p>
      <h1>${t('title')}</h1>
    </header>
    ${packageCard(view, t)}
    ${wayToPay(view, t)}
    ${view.renewal.payInstructions && clubInstructions(view, t)}
  </main>`;

const timeOfPayment = (view, t) =>
  new Date(view.renewal.paidAt).toLocaleString(t.locale, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: view.renewal.timeZone,
  });

function outcome(view, t) {
  const credited = ['paid', 'paidLate', 'paidEarlier'].includes(view.state);
  const title = t(`${view.state}.title`);
  const detail = t(`${view.state}.detail`, { when: credited && timeOfPayment(view, t) });
  return markup`
  <main class="outcome">
    <header>
      ${icon(credited ? 'good' : 'warn')}
      <h1>${title}</h1>
      <p class="quiet">${detail}</p>
    </header>
    ${credited && packageCard(view, t)}
  </main>`;
}

/** `view.state` is `pending` or the name of an outcome in the texts. No member's name is passed. */
export function renderCheckout(view) {
  const t = checkoutTexts(localeOf(view.language, view.renewal?.region));
  const pending = view.state === 'pending';
  const title = [t(pending ? 'title' : `${view.state}.title`), view.renewal?.clubName].filter(
    Boolean,
  );
  return markup`<!doctype html>
<html lang="${view.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${title.join(' – ')}</title>
  <link rel="icon" href="data:,">
  <style>${new Markup(checkoutStyle(view.renewal?.accent))}</style>
</head>
<body>${pending ? offer(view, t) : outcome(view, t)}
</body>
</html>
`.source;
}
