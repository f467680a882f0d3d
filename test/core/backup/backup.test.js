import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { MAX_ALERT_COUNT } from '../../../core/alerts/priceAlert.js';
import { parseBackup } from '../../../core/backup/backupFile.js';
import { planRestore } from '../../../core/backup/planRestore.js';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings.js';
import { applyRestoreBackup } from '../../../core/sync/restoreMutation.js';
import { buildBackupText } from '../../support/backupFiles.js';
import { TODAY, USER, buildItem, indexById } from '../../support/builders.js';
import { buildSamplePortfolio, generatePortfolio } from '../../support/portfolios.js';

const PORTFOLIO = buildSamplePortfolio();
const BACKUP_TEXT = buildBackupText(PORTFOLIO);
const EMPTY_ACCOUNT = {
  itemsById: {},
  attachmentsById: {},
  alertsById: {},
  settings: DEFAULT_SETTINGS,
};

function parseText(text) {
  return parseBackup(text, { today: TODAY });
}

function overrideFields(overrides) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...overrides });
}

test('a restore into an empty account reproduces any portfolio', () => {
  const setUpdatedAt = (record) => ({ ...record, updatedAt: 9 });
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const { items, sales } = generatePortfolio({ itemCount: 20, seed });
      const payload = { items: parseText(buildBackupText({ items, sales })).items };

      const { changes } = applyRestoreBackup(
        { items: {} },
        { userId: USER.userId, updatedAt: 9, payload },
      );

      expect(changes).toEqual({ items: items.map(setUpdatedAt), sales: sales.map(setUpdatedAt) });
    }),
    { numRuns: 25 },
  );
});

test('a backup holds no user id', () => {
  expect(BACKUP_TEXT).not.toContain(USER.userId);
});

test('a version 1 backup opens', () => {
  const backup = parseText(readFileSync('test/fixtures/storedFormats/backup.v1.json', 'utf8'));

  expect(backup).toMatchObject({
    settings: { sellSpreadPctByGroup: { bar: 1.5 } },
    priceAlerts: [{ threshold: 120 }],
    items: [{ name: 'Sterlina di papà', currency: 'ITL', sales: [{ quantity: 2 }] }],
  });
});

test('a backup with a byte order mark opens', () => {
  expect(parseText(`\uFEFF${BACKUP_TEXT}`).items).toHaveLength(6);
});

test('a sale dated before its purchase does not make a backup unusable', () => {
  const text = overrideFields({ sales: [{ ...PORTFOLIO.sales[0], date: '2010-01-01' }] });

  expect(parseText(text).items[0].sales).toHaveLength(1);
});

const [FIRST_ITEM] = PORTFOLIO.items;
const [SALE] = PORTFOLIO.sales;

test.each([
  ['an empty file', 'backupForeign', ''],
  ['a spreadsheet', 'backupForeign', 'name;quantity\nSterlina;2'],
  ['the JSON null', 'backupForeign', 'null'],
  ['the JSON of another app', 'backupForeign', '{"schemaVersion":1,"items":[]}'],
  ['a later schemaVersion', 'backupTooNew', overrideFields({ schemaVersion: 2, items: {} })],
  ['a truncated file', 'backupDamaged', BACKUP_TEXT.slice(0, -40)],
  ['a missing list', 'backupDamaged', overrideFields({ sales: undefined })],
  ['an item that is null', 'backupDamaged', overrideFields({ items: [null] })],
  ['a repeated id', 'backupDamaged', overrideFields({ items: [FIRST_ITEM, FIRST_ITEM] })],
  ['an id with a slash', 'backupDamaged', overrideFields({ sales: [{ ...SALE, id: 'a/b' }] })],
  ['a sale without its item', 'backupDamaged', overrideFields({ items: [] })],
  ['an invalid alert', 'backupDamaged', overrideFields({ priceAlerts: [{ id: 'alert' }] })],
  [
    'an invalid spread',
    'backupDamaged',
    buildBackupText({ settings: { defaultBuySpreadPct: 99 } }),
  ],
  [
    'a price that is text',
    'backupItemDamaged',
    overrideFields({ items: [{ ...FIRST_ITEM, unitPrice: '1' }] }),
  ],
  [
    'more sold than bought',
    'backupItemDamaged',
    overrideFields({ sales: [SALE, { ...SALE, id: 'more', quantity: 13 }] }),
  ],
])('%s is rejected with %s', (description, code, text) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ code }));
});

describe('planRestore', () => {
  test('omits the items that the account has', () => {
    const account = { ...EMPTY_ACCOUNT, itemsById: indexById([FIRST_ITEM]) };

    const restorePlan = planRestore(parseText(BACKUP_TEXT), account);

    expect(restorePlan).toMatchObject({ activeItemCount: 5, existingItemCount: 1, saleCount: 0 });
  });

  test('clears only the references to missing attachments', () => {
    const text = buildBackupText({
      items: [buildItem({ photoId: 'photo', documentId: 'missing' })],
    });
    const account = { ...EMPTY_ACCOUNT, attachmentsById: { photo: {} } };

    const restorePlan = planRestore(parseText(text), account);

    expect(restorePlan).toMatchObject({
      items: [{ photoId: 'photo', documentId: null }],
      missingAttachmentCount: 1,
    });
  });

  test('does not count a sold-out item as active', () => {
    const text = overrideFields({ sales: [{ ...SALE, quantity: FIRST_ITEM.quantity }] });

    expect(planRestore(parseText(text), EMPTY_ACCOUNT).activeItemCount).toBe(5);
  });

  test('adds no alert past the account’s limit', () => {
    const backup = { ...parseText(BACKUP_TEXT), priceAlerts: [{ id: 'first' }, { id: 'second' }] };
    const alertsById = { ...Array(MAX_ALERT_COUNT - 1).fill({}) };

    expect(planRestore(backup, { ...EMPTY_ACCOUNT, alertsById }).priceAlerts).toEqual([
      { id: 'first' },
    ]);
  });
});
