import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings.js';
import { applyMutation } from '../../../core/sync/applyMutation.js';
import { getCommitResult } from '../../../core/sync/mutationResults.js';
import { calculateUpdatedAt } from '../../../core/sync/mutationTime.js';
import { applyMutations, mergeChanges } from '../../../core/sync/records.js';
import { USER, buildItem, buildItemFields, buildSale, indexById } from '../../support/builders.js';

const RECORDS = {
  items: indexById([
    buildItem({ id: 'unsold', quantity: 5, updatedAt: 100, inProfit: true, syncedAt: 100 }),
    buildItem({ id: 'sold', quantity: 5, quantityRemaining: 3, updatedAt: 100 }),
    buildItem({ id: 'deleted', updatedAt: 100, deletedAt: 100, syncedAt: 100 }),
  ]),
  sales: indexById([buildSale({ id: 'sale', itemId: 'sold', quantity: 2 })]),
  importBatches: {},
  settings: { ...DEFAULT_SETTINGS, updatedAt: 100 },
};

const PAYLOADS = {
  createItem: { itemId: 'new', fields: buildItemFields() },
  updateItem: { itemId: 'unsold', fields: { name: 'Renamed' } },
  deleteItem: { itemId: 'unsold' },
  createSale: { saleId: 'new', itemId: 'unsold', fields: buildSale() },
  deleteSale: { saleId: 'sale', itemId: 'sold' },
  updateSettings: { fields: { currency: 'USD' } },
  importItems: { batchId: 'batch', source: 'spreadsheet', rows: [buildItemFields()] },
  deleteItems: { itemIds: ['unsold'] },
  restoreBackup: { items: [{ ...buildItem({ id: 'deleted' }), sales: [] }], settings: null },
};

function buildMutation(type, payloadOverrides = {}, updatedAt = 200) {
  return {
    type,
    userId: USER.userId,
    updatedAt,
    payload: { ...PAYLOADS[type], ...payloadOverrides },
  };
}

function applyToRecords(...mutations) {
  return applyMutations(RECORDS, mutations);
}

test.each(Object.keys(PAYLOADS))('repeating %s is accepted and changes nothing', (type) => {
  const mutation = buildMutation(type);
  const records = applyToRecords(mutation);

  const { changes } = applyMutation(records, mutation);

  expect(mergeChanges(records, changes)).toEqual(records);
});

test.each(['updateItem', 'deleteItem', 'updateSettings'])(
  '%s is superseded by a record with the same updatedAt',
  (type) => {
    expect(applyMutation(RECORDS, buildMutation(type, {}, 100))).toEqual({
      rejectionCode: 'superseded',
    });
  },
);

test.each([
  ['createItem', 'invalidItem', { fields: buildItemFields({ quantity: 0 }) }],
  ['updateItem', 'invalidItem', { fields: { unitPrice: -1 } }],
  ['updateItem', 'itemNotFound', { itemId: 'deleted' }],
  ['updateItem', 'belowQuantitySold', { itemId: 'sold', fields: { quantity: 1 } }],
  ['deleteItem', 'itemHasSales', { itemId: 'sold' }],
  ['createSale', 'itemNotFound', { itemId: 'missing' }],
  ['createSale', 'exceedsRemaining', { itemId: 'sold', fields: buildSale({ quantity: 4 }) }],
])('%s is rejected with %s', (type, rejectionCode, payload) => {
  expect(applyMutation(RECORDS, buildMutation(type, payload))).toEqual({ rejectionCode });
});

test('raising quantity keeps the number sold', () => {
  const { items } = applyToRecords(
    buildMutation('updateItem', { itemId: 'sold', fields: { quantity: 9 } }),
  );

  expect(items.sold.quantityRemaining).toBe(7);
});

test.each([
  [{ unitPrice: 1 }, null],
  [{ name: 'Renamed' }, true],
])('an edit of %j leaves inProfit %s', (fields, expectedValue) => {
  const { items } = applyToRecords(buildMutation('updateItem', { fields }));

  expect(items.unsold.inProfit).toBe(expectedValue);
});

test('a sale does not supersede an earlier edit of its item', () => {
  const { items } = applyToRecords(
    buildMutation('createSale', {}, 300),
    buildMutation('updateItem'),
  );

  expect(items.unsold).toMatchObject({ name: 'Renamed', quantityRemaining: 4 });
});

test('deleteItems keeps an item with a later edit', () => {
  const result = applyMutation(RECORDS, buildMutation('deleteItems', {}, 50));

  expect(result).toEqual({ changes: { items: [] }, keptCount: 1 });
});

test('a chunk that arrives after its import was undone adds nothing', () => {
  const { items } = applyToRecords(
    buildMutation('importItems', { startIndex: 0, totalCount: 2 }),
    buildMutation('undoImport', { batchId: 'batch' }),
    buildMutation('importItems', { startIndex: 1, totalCount: 2 }),
  );

  expect(items['batch-1']).toBeUndefined();
});

test.each([
  ['before', 200, null],
  ['after', 50, 100],
])(
  'an item deleted %s a restore at %i ends with deletedAt %s',
  (order, updatedAt, expectedValue) => {
    const { items } = applyToRecords(buildMutation('restoreBackup', {}, updatedAt));

    expect(items.deleted.deletedAt).toBe(expectedValue);
  },
);

test('an edit made with a slow clock still supersedes the version in view', () => {
  expect(calculateUpdatedAt(RECORDS, buildMutation('updateItem'), 20)).toBe(101);
});

describe('a committed record', () => {
  const { changes } = getCommitResult(RECORDS, applyMutation(RECORDS, buildMutation('updateItem')));

  test('survives a late delivery of the version that it replaced', () => {
    const records = mergeChanges(mergeChanges(RECORDS, changes), { items: [RECORDS.items.unsold] });

    expect(records.items.unsold.name).toBe('Renamed');
  });

  test('does not replace a later version', () => {
    const laterItem = { ...RECORDS.items.unsold, name: 'Later', syncedAt: 101 };

    const records = mergeChanges(mergeChanges(RECORDS, { items: [laterItem] }), changes);

    expect(records.items.unsold.name).toBe('Later');
  });
});

test('quantityRemaining is never negative and always equals quantity less the sales', () => {
  const saleId = fc.constantFrom('sale', 'second', 'third');
  const quantity = fc.integer({ min: 1, max: 6 });
  const mutationArbitrary = fc.oneof(
    fc
      .record({ saleId, fields: fc.record({ quantity }).map(buildSale) })
      .map((payload) => ['createSale', payload]),
    fc.record({ saleId }).map((payload) => ['deleteSale', payload]),
    fc.record({ quantity }).map((fields) => ['updateItem', { fields }]),
  );

  fc.assert(
    fc.property(fc.array(mutationArbitrary), (entries) => {
      const { items, sales } = applyToRecords(
        ...entries.map(([type, payload], index) =>
          buildMutation(type, { ...payload, itemId: 'sold' }, 200 + index),
        ),
      );

      const quantitySold = Object.values(sales)
        .filter((sale) => !sale.deletedAt)
        .reduce((sum, sale) => sum + sale.quantity, 0);
      expect(items.sold.quantityRemaining).toBe(Math.abs(items.sold.quantity - quantitySold));
    }),
  );
});
