import { buildItem, buildSale } from '../../../test/support/builders.js';
import { buildSamplePortfolio } from '../../../test/support/portfolios.js';

const portfolio = buildSamplePortfolio();
const list = { ...portfolio, route: { name: 'Main', params: { tab: 'items' } } };
const lots = [
  { purchaseDate: '1996-04-12', unitPrice: 150_000, currency: 'ITL', currencyUnitsPerEur: 1936.27 },
  { purchaseDate: '2008-11-21', unitPrice: 158, seller: 'Numismatica Città Alta', quantity: 4 },
  { purchaseDate: '2013-09-02', unitPrice: null, origin: 'inheritance', seller: 'Nonna Ada' },
  { purchaseDate: '2026-02-10', unitPrice: 1090, seller: 'Banco Aureo', quantity: 120 },
  { purchaseDate: '2019-06-28', unitPrice: 305, seller: 'Oro & Zecca', quantityRemaining: 0 },
].map((overrides, index) => buildItem({ id: `lot-${index}`, ...overrides }));
const lotPortfolio = { items: lots, sales: [buildSale({ itemId: 'lot-4' })] };
const editor = { route: { name: 'ItemEditor' } };
const detailRoute = { name: 'ItemDetail', params: { itemId: 'sovereign' } };
const detail = { ...portfolio, route: detailRoute };
const sale = {
  ...portfolio,
  plan: 'premium',
  route: { name: 'RecordSale', params: { itemId: 'sovereign' } },
};

async function fillSovereign({ pressButton, fillField, t }) {
  await pressButton(/^(Sovereign|Sterlina d'oro)/);
  await fillField(t('itemFields.quantity'), '2');
  await fillField(t('itemFields.purchase.unitPrice'), '500');
}

export const SCREENSHOTS = [
  { name: 'list', scenario: list },
  {
    name: 'list-lots',
    scenario: {
      ...lotPortfolio,
      route: { name: 'Main', params: { tab: 'items', itemList: { filters: { status: 'all' } } } },
    },
  },
  {
    name: 'list-menu',
    scenario: list,
    interact: ({ pressButton, t }) => pressButton(t('common.moreActions')),
  },
  { name: 'list-empty', scenario: { route: list.route } },
  { name: 'list-loading', scenario: { route: list.route, isSyncPending: true } },
  {
    name: 'list-no-match',
    scenario: list,
    interact: ({ fillField, t }) => fillField(t('items.search'), 'panda'),
  },
  {
    name: 'list-type-filter',
    scenario: list,
    interact: ({ pressButton, t }) => pressButton(t('items.filters.typeGroup')),
  },
  {
    name: 'list-sort',
    scenario: list,
    interact: ({ pressButton, t }) => pressButton(t('items.sort')),
  },
  {
    name: 'list-selection',
    scenario: list,
    async interact({ page, pressByRole }) {
      await page.getByRole('button', { name: 'Bar 50 g' }).click({ delay: 900 });
      await pressByRole('checkbox', 'Krugerrand');
    },
  },
  { name: 'editor-types', scenario: editor },
  { name: 'editor', scenario: editor, interact: fillSovereign },
  {
    name: 'editor-errors',
    scenario: editor,
    async interact({ pressButton, pressByRole, t }) {
      await pressButton(t('itemForm.custom'));
      await pressByRole('radio', t('common.origins.inheritance'));
      await pressButton(t('itemForm.save'));
    },
  },
  {
    name: 'editor-discard',
    scenario: editor,
    async interact(driver) {
      await fillSovereign(driver);
      await driver.pressButton(driver.t('common.close'));
    },
  },
  {
    name: 'editor-dollars',
    height: 1250,
    scenario: {
      items: [
        buildItem({
          id: 'eagle',
          typeId: 'eagle_1oz',
          unitPrice: 2000,
          currency: 'USD',
          currencyUnitsPerEur: 1.25,
          totalFees: 25,
        }),
      ],
      route: { name: 'ItemEditor', params: { itemId: 'eagle' } },
    },
  },
  { name: 'detail', scenario: detail },
  { name: 'detail-whole', scenario: detail, height: 1400 },
  { name: 'detail-no-history', scenario: { ...detail, prices: 'fixed' } },
  {
    name: 'detail-inherited',
    scenario: {
      items: [
        buildItem({ id: 'sovereign', typeId: 'eagle_1oz', origin: 'inheritance', unitPrice: null }),
      ],
      route: detailRoute,
    },
  },
  {
    name: 'detail-sold',
    scenario: {
      items: [buildItem({ id: 'sovereign', quantityRemaining: 0 })],
      sales: [buildSale({ itemId: 'sovereign' })],
      route: detailRoute,
    },
  },
  { name: 'detail-sale', scenario: detail, interact: ({ pressButton }) => pressButton(/1[.,]610/) },
  {
    name: 'detail-not-found',
    scenario: { functions: { getItem: { errorCode: 'notFound' } }, route: detailRoute },
  },
  {
    name: 'detail-deleted',
    scenario: { ...portfolio, route: { name: 'ItemDetail', params: { itemId: 'bar_10g' } } },
    async interact({ page, pressButton, waitForText, t }) {
      await pressButton(t('common.moreActions'));
      await pressButton(t('itemDetail.delete'));
      await page.getByLabel(t('common.delete'), { exact: true }).click();
      await waitForText(t('items.deleted', { count: 1 }));
    },
  },
  {
    name: 'sale',
    scenario: sale,
    interact: ({ fillField, t }) => fillField(t('sale.proceeds'), '820'),
  },
  {
    name: 'sale-errors',
    scenario: sale,
    async interact({ fillField, pressButton, t }) {
      await fillField(t('sale.quantity'), '40');
      await pressButton(t('sale.save'));
    },
  },
  {
    name: 'sale-bulk',
    scenario: {
      ...lotPortfolio,
      route: { name: 'RecordSale', params: { itemIds: ['lot-0', 'lot-1', 'lot-2'] } },
    },
    interact: ({ fillField, t }) => fillField(t('sale.proceeds'), '4800'),
  },
];
