import { collection, getDocs } from 'firebase/firestore';
import { USER, buildItem, buildPlanFields, buildSale } from '../support/builders.js';
import {
  ACCOUNT_PATH,
  buildCounterWrite,
  buildItemWrite,
  buildSaleWrite,
  commitWrites,
  getOutcome,
  setUpRulesEnvironment,
} from './rulesEnvironment.js';

const rules = setUpRulesEnvironment();

const ITEM = buildItem({ quantity: 5 });
const DELETION_FIELDS = { deletedAt: 10, updatedAt: 10 };

/** Seeds an account whose `itemCount` active items include ITEM. */
function seedItems(itemCount, plan = 'free') {
  const otherItems = Array.from({ length: itemCount - 1 }, () => buildItem());
  return rules.seedAccount({
    account: buildPlanFields(plan, Date.now()),
    items: [ITEM, ...otherItems],
  });
}

function buildCreationWrites(activeItemCount) {
  const item = buildItem();
  return { ...buildItemWrite(item), ...buildCounterWrite(activeItemCount, item.id) };
}

function buildSaleWrites({ quantityRemaining, ...saleOverrides }) {
  const sale = buildSale({ itemId: ITEM.id, ...saleOverrides });
  return {
    ...buildSaleWrite(sale),
    ...buildItemWrite({ ...ITEM, quantityRemaining, lastSaleId: sale.id }),
  };
}

describe('the item counter', () => {
  test.each([
    ['lowering it alone', buildCounterWrite(2, ITEM.id)],
    ['lowering it with an edit', { ...buildItemWrite(ITEM), ...buildCounterWrite(2, ITEM.id) }],
    [
      'lowering it by two for one deletion',
      { ...buildItemWrite({ ...ITEM, ...DELETION_FIELDS }), ...buildCounterWrite(1, ITEM.id) },
    ],
    ['adding an item without it', buildItemWrite(buildItem())],
    [
      'adding two items for one increment',
      { ...buildCreationWrites(4), ...buildCreationWrites(4) },
    ],
    ['deleting an item without it', buildItemWrite({ ...ITEM, ...DELETION_FIELDS })],
    ['selling out without it', buildSaleWrites({ quantity: 5, quantityRemaining: 0 })],
  ])('%s is denied', async (description, writes) => {
    await seedItems(3);

    expect(await rules.writeAsOwner(writes)).toBe('denied');
  });

  test('undeleting an item is denied', async () => {
    await rules.seedAccount({ items: [{ ...ITEM, ...DELETION_FIELDS }] });

    const outcome = await rules.writeAsOwner({
      ...buildItemWrite({ ...ITEM, updatedAt: 11 }),
      ...buildCounterWrite(1, ITEM.id),
    });

    expect(outcome).toBe('denied');
  });
});

describe('the free limit', () => {
  test.each([
    [20, 'free', 'allowed'],
    [21, 'free', 'denied'],
    [21, 'expired', 'denied'],
    [21, 'trial', 'allowed'],
    [21, 'premium', 'allowed'],
  ])('item number %i on the %s plan is %s', async (itemNumber, plan, expectedOutcome) => {
    await seedItems(itemNumber - 1, plan);

    expect(await rules.writeAsOwner(buildCreationWrites(itemNumber))).toBe(expectedOutcome);
  });

  test('of two devices adding a 20th item at once, one is denied', async () => {
    await seedItems(19);
    const addFromNewDevice = () =>
      getOutcome(commitWrites(rules.createClient(USER.userId), buildCreationWrites(20)));

    const outcomes = await Promise.all([addFromNewDevice(), addFromNewDevice()]);

    expect(outcomes.sort()).toEqual(['allowed', 'denied']);
  });

  test('selling out an item frees a slot', async () => {
    await seedItems(20);

    await rules.writeAsOwner({
      ...buildSaleWrites({ quantity: 5, quantityRemaining: 0 }),
      ...buildCounterWrite(19, ITEM.id),
    });

    expect(await rules.writeAsOwner(buildCreationWrites(20))).toBe('allowed');
  });
});

describe('an expired account with 140 items', () => {
  beforeEach(() => seedItems(140, 'expired'));

  test('reads them all', async () => {
    const snapshot = await getDocs(collection(rules.ownerClient, `${ACCOUNT_PATH}/items`));

    expect(snapshot.size).toBe(140);
  });

  test.each([
    ['edits', buildItemWrite({ ...ITEM, unitPrice: 450 })],
    ['sells part of', buildSaleWrites({ quantity: 2, quantityRemaining: 3 })],
    [
      'sells out',
      {
        ...buildSaleWrites({ quantity: 5, quantityRemaining: 0 }),
        ...buildCounterWrite(139, ITEM.id),
      },
    ],
  ])('%s an item', async (description, writes) => {
    expect(await rules.writeAsOwner(writes)).toBe('allowed');
  });
});

describe('an item of 5 with a sale of 2', () => {
  const sale = buildSale({ itemId: ITEM.id, quantity: 2 });
  const item = { ...ITEM, quantityRemaining: 3, lastSaleId: sale.id };
  const deletedSale = { ...sale, ...DELETION_FIELDS };

  test.each([
    ['selling 1 more', 'allowed', buildSaleWrites({ quantity: 1, quantityRemaining: 2 })],
    ['deleting the sale', 'allowed', buildSaleWrites({ ...deletedSale, quantityRemaining: 5 })],
    ['selling 4 more', 'denied', buildSaleWrites({ quantity: 4, quantityRemaining: -1 })],
    [
      'selling 3 from a stale read',
      'denied',
      buildSaleWrites({ quantity: 3, quantityRemaining: 2 }),
    ],
    ['adding a sale alone', 'denied', buildSaleWrite(buildSale({ itemId: ITEM.id }))],
    ['deleting the sale alone', 'denied', buildSaleWrite(deletedSale)],
    ['editing the sale', 'denied', buildSaleWrite({ ...sale, proceeds: 1 })],
    [
      'restoring quantityRemaining alone',
      'denied',
      buildItemWrite({ ...item, quantityRemaining: 5 }),
    ],
    [
      'deleting the item',
      'denied',
      { ...buildItemWrite({ ...item, ...DELETION_FIELDS }), ...buildCounterWrite(0, ITEM.id) },
    ],
  ])('%s is %s', async (description, expectedOutcome, writes) => {
    await rules.seedAccount({ items: [item], sales: [sale] });

    expect(await rules.writeAsOwner(writes)).toBe(expectedOutcome);
  });
});
