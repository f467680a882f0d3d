import { HOUR_MS, MINUTE_MS } from '../../core/dates/calendarDate.js';
import { buildAccount, buildItem, buildSale } from '../support/builders.js';
import {
  ACCOUNT_PATH,
  buildCounterWrite,
  buildItemWrite,
  buildSaleWrite,
  buildSettingsWrite,
  buildSnapshotWrite,
  setUpRulesEnvironment,
} from './rulesEnvironment.js';

const rules = setUpRulesEnvironment();

const ITEM = buildItem({ quantity: 5, updatedAt: 10, inProfit: true, breakEvenEurPerGram: 70 });
const LIRA_FIELDS = { currency: 'ITL', currencyUnitsPerEur: 1936.27 };
const CLEARED_PROFIT_STATE = { inProfit: null, breakEvenEurPerGram: null };

beforeEach(() => rules.seedAccount({ items: [ITEM] }));

test.each([
  ['trialEndsAt', Date.now() + HOUR_MS],
  ['premiumEndsAt', Date.now() + HOUR_MS],
  ['twoFactorEnabled', true],
])('a client cannot write %s of its account', async (field, value) => {
  const outcome = await rules.writeAsOwner({ [ACCOUNT_PATH]: buildAccount({ [field]: value }) });

  expect(outcome).toBe('denied');
});

test.each([
  ['lire before March 2002', 'allowed', { ...LIRA_FIELDS, purchaseDate: '1998-05-04' }],
  ['an inheritance of unknown value', 'allowed', { origin: 'inheritance', unitPrice: null }],
  ['a name of 200 accented letters', 'allowed', { name: 'à'.repeat(200) }],
  ['lire after February 2002', 'denied', LIRA_FIELDS],
  ['a purchase without a price', 'denied', { unitPrice: null }],
  ['a price that is text', 'denied', { unitPrice: '500' }],
  ['a price that is NaN', 'denied', { unitPrice: NaN }],
  ['negative fees', 'denied', { totalFees: -1 }],
  ['a fractional quantity', 'denied', { quantity: 1.5 }],
  ['a purity above 1', 'denied', { purity: 1.1 }],
  ['an empty name', 'denied', { name: '' }],
  ['notes of 2,001 characters', 'denied', { notes: 'x'.repeat(2001) }],
  ['a future date', 'denied', { purchaseDate: '2999-01-01' }],
  ['a date that does not exist', 'denied', { purchaseDate: '2024-02-30' }],
  ['an unknown field', 'denied', { isPremium: true }],
  ['a malformed id', 'denied', { id: 'two words' }],
  ['the id of another user', 'denied', { userId: 'user-2' }],
  ['an importBatchId', 'denied', { importBatchId: 'batch' }],
  ['a syncedAt that is not the server time', 'denied', { syncedAt: new Date(0) }],
])('a new item with %s is %s', async (description, expectedOutcome, overrides) => {
  const item = buildItem(overrides);

  const outcome = await rules.writeAsOwner({
    ...buildItemWrite(item),
    ...buildCounterWrite(2, item.id),
  });

  expect(outcome).toBe(expectedOutcome);
});

test.each([
  ['changes the price and clears inProfit', 'allowed', { unitPrice: 9, ...CLEARED_PROFIT_STATE }],
  ['is one minute ahead of server time', 'allowed', { updatedAt: Date.now() + MINUTE_MS }],
  ['is one hour ahead of server time', 'denied', { updatedAt: Date.now() + HOUR_MS }],
  ['is older than the item', 'denied', { updatedAt: 9 }],
  ['changes the price and keeps inProfit', 'denied', { unitPrice: 9 }],
  ['sets inProfit', 'denied', { inProfit: false }],
  ['sets importBatchId', 'denied', { importBatchId: 'batch' }],
  ['changes createdAt', 'denied', { createdAt: 5 }],
])('an item edit that %s is %s', async (description, expectedOutcome, overrides) => {
  const outcome = await rules.writeAsOwner(buildItemWrite({ ...ITEM, ...overrides }));

  expect(outcome).toBe(expectedOutcome);
});

test.each([
  ['dollars at a plausible rate', 'allowed', { currency: 'USD', currencyUnitsPerEur: 1.1 }],
  ['dollars at an implausible rate', 'denied', { currency: 'USD', currencyUnitsPerEur: 110 }],
  ['a date before the purchase', 'denied', { date: '2020-01-01' }],
  ['negative proceeds', 'denied', { proceeds: -1 }],
  ['a negative quantity', 'denied', { quantity: -1 }],
  ['an unknown field', 'denied', { note: '' }],
])('a sale with %s is %s', async (description, expectedOutcome, overrides) => {
  const sale = buildSale({ itemId: ITEM.id, ...overrides });
  const item = { ...ITEM, quantityRemaining: 5 - sale.quantity, lastSaleId: sale.id };

  const outcome = await rules.writeAsOwner({ ...buildSaleWrite(sale), ...buildItemWrite(item) });

  expect(outcome).toBe(expectedOutcome);
});

test.each([
  ['a 0% override', 'allowed', { sellSpreadPctByGroup: { bar: 0 } }],
  ['a quiet window across midnight', 'allowed', { quietStart: '22:00', quietEnd: '07:00' }],
  ['a quiet window without an end', 'denied', { quietStart: '22:00' }],
  ['a spread above 50%', 'denied', { defaultSellSpreadPct: 51 }],
  ['an override for an unknown group', 'denied', { buySpreadPctByGroup: { silver: 1 } }],
  ['lire as the display currency', 'denied', { currency: 'ITL' }],
  ['a plan field', 'denied', { plan: 'premium' }],
  ['an older updatedAt', 'denied', { updatedAt: 9 }],
])('settings with %s are %s', async (description, expectedOutcome, overrides) => {
  const outcome = await rules.writeAsOwner(buildSettingsWrite(overrides));

  expect(outcome).toBe(expectedOutcome);
});

test.each([
  ['a future date', { date: '2999-01-01' }],
  ['fractional cents', { costCents: 0.5 }],
  ['a negative value', { marketValueCents: -1 }],
])('a snapshot with %s is denied', async (description, overrides) => {
  const outcome = await rules.writeAsOwner(buildSnapshotWrite(overrides));

  expect(outcome).toBe('denied');
});
