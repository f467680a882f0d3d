import { getLiveMarketPrices } from '../../core/alerts/alertPrices.js';
import { validatePriceAlert } from '../../core/alerts/priceAlert.js';
import { DAY_MS, MINUTE_MS } from '../../core/dates/calendarDate.js';
import { buildAlertContent, buildProfitContent } from '../../core/notifications/notification.js';
import { buildPushMessage } from '../../core/notifications/notificationText.js';
import { ALERT_FIELDS, buildAlert, buildNotification } from '../support/alertBuilders.js';
import { NOW_MS, buildItem, buildQuotes } from '../support/builders.js';

describe('validatePriceAlert', () => {
  test('accepts a complete alert', () => {
    expect(validatePriceAlert(ALERT_FIELDS)).toEqual({});
  });

  test.each([
    [{ metal: 'bitcoin' }, { metal: 'invalid' }],
    [{ direction: 'up' }, { direction: 'invalid' }],
    [{ unit: 'eur_oz' }, { unit: 'invalid' }],
    [{ threshold: '110' }, { threshold: 'notANumber' }],
    [{ threshold: 0 }, { threshold: 'notPositive' }],
    [{ threshold: 1_000_001 }, { threshold: 'tooLarge' }],
    [{ state: 'fired' }, { lastFiredAt: 'invalid' }],
    [{ lastFiredAt: 1e20 }, { lastFiredAt: 'invalid' }],
  ])('rejects %j', (overrides, expectedErrors) => {
    expect(validatePriceAlert({ ...ALERT_FIELDS, ...overrides })).toEqual(expectedErrors);
  });
});

describe('getLiveMarketPrices', () => {
  const { gold } = buildQuotes();

  test("keeps euro prices live on yesterday's exchange rate", () => {
    const quotes = { gold, eurUsd: { value: 1.25, quotedAt: NOW_MS - DAY_MS } };

    expect(getLiveMarketPrices(quotes, NOW_MS)).toEqual({ gold_eur_g: 100, gold_usd_oz: 3887.94 });
  });

  test('has only dollar prices without an exchange rate', () => {
    expect(getLiveMarketPrices({ gold }, NOW_MS)).toEqual({ gold_usd_oz: 3887.94 });
  });

  test('omits a metal quoted over 15 minutes ago', () => {
    expect(getLiveMarketPrices({ gold }, NOW_MS + 15 * MINUTE_MS + 1)).toEqual({});
  });
});

describe('buildPushMessage', () => {
  test('a profit notice names three items and counts the rest', () => {
    const items = ['Sterlina', 'Marengo', 'Lingotto', 'Krugerrand'].map((name) =>
      buildItem({ name }),
    );
    const notification = buildNotification({ content: buildProfitContent(items) });

    expect(buildPushMessage([notification], { language: 'it' })).toMatchObject({
      title: '4 oggetti sono in guadagno',
      body: 'Sterlina · Marengo · Lingotto e un altro',
      url: 'zecchino://items',
    });
  });

  test('a summary lists the three newest distinct titles and counts the rest', () => {
    const notifications = [1, 2, 3, 4, 5, 5].map((threshold, createdAt) =>
      buildNotification({ content: buildAlertContent(buildAlert({ threshold }), 9), createdAt }),
    );

    expect(buildPushMessage(notifications, { language: 'en' })).toMatchObject({
      title: '6 updates',
      body: 'Gold above €5.00/g · Gold above €4.00/g · Gold above €3.00/g and 2 more',
    });
  });
});

test('a profit notification stores no amount', () => {
  const { details } = buildProfitContent([buildItem({ id: 'coin', name: 'Sovereign' })]);

  expect(details).toEqual({ itemCount: 1, namedItems: [{ id: 'coin', name: 'Sovereign' }] });
});
