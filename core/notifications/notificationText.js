// The server sends these texts as pushes and the app lists them, so they are not in src/i18n/.
import { formatMarketPrice } from '../alerts/alertPrices.js';
import { createFormatters } from '../format/formatters.js';
import { LINKS } from '../links/links.js';
import { getNotificationLink } from './notification.js';

const MAX_SUMMARY_TITLE_COUNT = 3;

const TEXTS = {
  en: {
    metals: { gold: 'Gold', silver: 'Silver', platinum: 'Platinum', palladium: 'Palladium' },
    directions: { above: 'above', below: 'below' },
    formatAlertBody: (price) => `The price reached ${price}.`,
    formatItemTitle: (name) => `${name} is in profit`,
    itemBody: 'Its sale value rose above its cost.',
    formatItemsTitle: (count) => `${count} items are in profit`,
    trialTitle: 'Your free trial ends soon',
    formatTrialBody: (date) =>
      `It ends on ${date}. You won’t be charged, and you keep all your items.`,
    formatSummaryTitle: (count) => `${count} updates`,
    formatRemainder: (count) => `and ${count} more`,
  },
  it: {
    metals: { gold: 'Oro', silver: 'Argento', platinum: 'Platino', palladium: 'Palladio' },
    directions: { above: 'sopra', below: 'sotto' },
    formatAlertBody: (price) => `Il prezzo ha toccato ${price}.`,
    formatItemTitle: (name) => `${name} è in guadagno`,
    itemBody: 'Il valore di vendita ha superato il costo.',
    formatItemsTitle: (count) => `${count} oggetti sono in guadagno`,
    trialTitle: 'La prova gratuita sta per finire',
    formatTrialBody: (date) =>
      `Ultimo giorno: ${date}. Non ti addebitiamo nulla e tutti i tuoi oggetti restano.`,
    formatSummaryTitle: (count) => `${count} aggiornamenti`,
    formatRemainder: (count) => (count === 1 ? 'e un altro' : `e altri ${count}`),
  },
};

/** Returns a title such as "Gold above €120.00/g". */
export function formatAlertTitle(formatters, alert) {
  const { metals, directions } = TEXTS[formatters.language];
  const threshold = formatMarketPrice(formatters, alert.threshold, alert);
  return `${metals[alert.metal]} ${directions[alert.direction]} ${threshold}`;
}

/** Returns `{ title, body }`. Dates are in `timeZone`, by default the device's. */
export function formatNotification(formatters, { kind, details }, timeZone) {
  const texts = TEXTS[formatters.language];
  if (kind === 'priceAlert') {
    return {
      title: formatAlertTitle(formatters, details),
      body: texts.formatAlertBody(formatMarketPrice(formatters, details.price, details)),
    };
  }
  if (kind === 'profit') {
    return formatProfitNotification(texts, details);
  }
  const endDate = formatters.formatInstant(details.trialEndsAt, 'dayLongMonth', timeZone);
  return { title: texts.trialTitle, body: texts.formatTrialBody(endDate) };
}

/**
 * Collapses `notifications` into one `{ id, title, body, url }` in the account's language.
 * `id` is the same each time that the same notifications are retried.
 */
export function buildPushMessage(notifications, { language, timezone }) {
  const formatters = createFormatters({ language });
  const newestFirst = [...notifications].sort(
    (left, right) => right.createdAt - left.createdAt || left.id.localeCompare(right.id),
  );
  const entries = newestFirst.map((notification) => ({
    id: notification.id,
    ...formatNotification(formatters, notification, timezone),
    url: getNotificationLink(notification),
  }));
  if (entries.length === 1) {
    return entries[0];
  }
  const titles = [...new Set(entries.map(({ title }) => title))];
  const texts = TEXTS[language];
  return {
    id: entries[0].id,
    title: texts.formatSummaryTitle(entries.length),
    body: formatList(texts, titles.slice(0, MAX_SUMMARY_TITLE_COUNT), titles.length),
    url: LINKS.notifications,
  };
}

function formatProfitNotification(texts, { itemCount, namedItems }) {
  const names = namedItems.map(({ name }) => name);
  return itemCount === 1
    ? { title: texts.formatItemTitle(names[0]), body: texts.itemBody }
    : { title: texts.formatItemsTitle(itemCount), body: formatList(texts, names, itemCount) };
}

function formatList(texts, entries, totalCount) {
  const list = entries.join(' · ');
  const omittedCount = totalCount - entries.length;
  return omittedCount > 0 ? `${list} ${texts.formatRemainder(omittedCount)}` : list;
}
