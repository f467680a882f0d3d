import { createAccount } from '../../core/account/account.js';
import { DAY_MS } from '../../core/dates/calendarDate.js';
import { ITEM_FIELD_DEFAULTS, createItem, createSale, pickFields } from '../../core/items/item.js';
import { findPresetType, getPresetFields } from '../../core/itemTypes/itemTypes.js';
import { convertToUsdPerOz } from '../../core/prices/quotes.js';

/** Friday 8 January 2027, 09:41 in Rome. */
export const NOW_MS = Date.parse('2027-01-08T08:41:00Z');
export const TODAY = '2027-01-08';
export const USER = { userId: 'user-1', email: 'giulia@example.com', password: 'correct-horse' };

let recordCount = 0;

function createRecordId(prefix) {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

/** The user-entered fields of one sovereign bought for €500. `typeId` selects another preset. */
export function buildItemFields({ language = 'en', ...overrides } = {}) {
  const preset = findPresetType(overrides.typeId) ?? findPresetType('sovereign');
  const fields = {
    ...getPresetFields(preset, language),
    quantity: 1,
    purchaseDate: '2024-03-14',
    unitPrice: 500,
  };
  return pickFields({ ...fields, ...overrides }, ITEM_FIELD_DEFAULTS);
}

export function buildItem({ language, ...overrides } = {}) {
  const fields = buildItemFields({ language, ...overrides });
  const item = createItem({
    id: createRecordId('item'),
    userId: USER.userId,
    fields,
    createdAt: 1,
  });
  return { ...item, ...overrides };
}

/** Building a sale does not change the item: set its `quantityRemaining` to match. */
export function buildSale(overrides = {}) {
  const fields = { quantity: 1, date: '2026-11-12', proceeds: 700 };
  const sale = createSale({
    id: createRecordId('sale'),
    userId: USER.userId,
    fields,
    createdAt: 2,
  });
  return { ...sale, ...overrides };
}

/** Returns the account fields of `plan`: 'free', 'trial', 'premium' or 'expired'. */
export function buildPlanFields(plan, nowMs = NOW_MS) {
  return {
    free: {},
    trial: { trialEndsAt: nowMs + 5 * DAY_MS },
    premium: { premiumEndsAt: nowMs + 300 * DAY_MS, isAutoRenewing: true },
    expired: { trialEndsAt: nowMs - 90 * DAY_MS },
  }[plan];
}

export function buildAccount(overrides = {}) {
  const account = createAccount({
    id: USER.userId,
    email: USER.email,
    createdAt: NOW_MS - 400 * DAY_MS,
    billingAccountToken: '7c1f3f0e-5f0b-4a57-9d55-0b5d1b0f6a11',
  });
  return { ...account, ...overrides };
}

/** Returns the quotes of every series, with gold at `goldEurPerGram` and 1.25 USD per EUR. */
export function buildQuotes({ goldEurPerGram = 100, quotedAt = NOW_MS, eurUsd = 1.25 } = {}) {
  const gold = convertToUsdPerOz(goldEurPerGram, eurUsd);
  return convertToQuotes(
    { gold, silver: 48, platinum: 1400, palladium: 1000, bitcoin: 50_000, eurUsd },
    quotedAt,
  );
}

export function convertToQuotes(valuesBySeries, quotedAt) {
  return Object.fromEntries(
    Object.entries(valuesBySeries).map(([seriesName, value]) => [seriesName, { value, quotedAt }]),
  );
}

export function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}
