import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/dates/calendarDate.js';
import {
  buildAlertContent,
  buildProfitContent,
  buildTrialContent,
} from '../../../core/notifications/notification.js';
import { buildAlert, buildNotification } from '../../../test/support/alertBuilders.js';
import { NOW_MS } from '../../../test/support/builders.js';
import { buildSamplePortfolio } from '../../../test/support/portfolios.js';

const FIRED_AT = NOW_MS - 17 * HOUR_MS - 21 * MINUTE_MS;
const PORTFOLIO = buildSamplePortfolio();

const ALERTS = [
  { id: 'gold', threshold: 120 },
  { id: 'silver', metal: 'silver', direction: 'below', unit: 'usd_oz', threshold: 45 },
  { id: 'fired', threshold: 112, state: 'fired', lastFiredAt: FIRED_AT },
  { id: 'disabled', metal: 'platinum', threshold: 48, state: 'disabled' },
].map(buildAlert);

const NOTIFICATIONS = [
  { content: buildProfitContent(PORTFOLIO.items.slice(5)), createdAt: NOW_MS - 29 * MINUTE_MS },
  { content: buildTrialContent({ trialEndsAt: NOW_MS + 2 * DAY_MS }), createdAt: NOW_MS - HOUR_MS },
  { content: buildAlertContent(ALERTS[2], 112.08), createdAt: FIRED_AT, readAt: FIRED_AT },
  { content: buildProfitContent(PORTFOLIO.items), createdAt: FIRED_AT - HOUR_MS, readAt: FIRED_AT },
  {
    content: buildAlertContent(ALERTS[1], 44.91),
    createdAt: NOW_MS - 4 * DAY_MS,
    readAt: FIRED_AT,
  },
].map((fields, index) => buildNotification({ ...fields, id: `notification-${index}` }));

function buildScenario(name, { params, functions, ...overrides } = {}) {
  return {
    ...PORTFOLIO,
    route: { name, params },
    plan: 'premium',
    priceAlerts: ALERTS,
    notifications: NOTIFICATIONS,
    settings: { quietStart: '22:00', quietEnd: '07:00' },
    pushPermission: 'granted',
    functions: { registerDevice: {}, ...functions },
    ...overrides,
  };
}

export const SCREENSHOTS = [
  { name: 'list', scenario: buildScenario('Alerts', { pushPermission: 'denied' }) },
  { name: 'linked', scenario: buildScenario('Alerts', { params: { alertId: 'fired' } }) },
  {
    name: 'empty',
    scenario: buildScenario('Alerts', {
      priceAlerts: [],
      settings: {},
      pushPermission: 'undetermined',
    }),
  },
  { name: 'locked', scenario: buildScenario('Alerts', { plan: 'free', priceAlerts: [] }) },
  { name: 'paused', scenario: buildScenario('Alerts', { plan: 'expired' }) },
  { name: 'offline', scenario: buildScenario('Alerts', { isOnline: false }) },
  { name: 'loading', scenario: buildScenario('Alerts', { isSyncPending: true }) },
  {
    name: 'push-unavailable',
    scenario: buildScenario('Alerts', {
      functions: { registerDevice: { errorCode: 'serviceUnavailable' } },
    }),
  },
  {
    name: 'editor-new',
    scenario: buildScenario('AlertEditor'),
    interact: ({ pressButton }) => pressButton('+5%'),
  },
  {
    name: 'editor-edit',
    scenario: buildScenario('AlertEditor', { params: { alertId: 'silver' } }),
  },
  {
    name: 'editor-past',
    scenario: buildScenario('AlertEditor'),
    interact: ({ fillField, t }) => fillField(t('alertEditor.threshold'), '110'),
  },
  {
    name: 'editor-unit',
    scenario: buildScenario('AlertEditor', { settings: { currency: 'USD' } }),
    interact: ({ pressButton, t }) => pressButton(`${t('alertEditor.unit')}: $/oz`),
  },
  {
    name: 'editor-no-price',
    scenario: buildScenario('AlertEditor', { prices: 'none' }),
    interact: ({ pressButton, t }) => pressButton(t('alertEditor.save')),
  },
  {
    name: 'editor-failed',
    scenario: buildScenario('AlertEditor', { params: { alertId: 'gold' }, isOnline: false }),
    interact: ({ pressButton, t }) => pressButton(t('alertEditor.save')),
  },
  {
    name: 'editor-delete',
    scenario: buildScenario('AlertEditor', { params: { alertId: 'gold' } }),
    interact: ({ pressButton, t }) => pressButton(t('alertEditor.delete')),
  },
  { name: 'notifications', scenario: buildScenario('Notifications') },
  { name: 'notifications-empty', scenario: buildScenario('Notifications', { notifications: [] }) },
  { name: 'notifications-offline', scenario: buildScenario('Notifications', { isOnline: false }) },
];
