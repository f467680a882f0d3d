import { addDays, countDaysBetween, getUtcMidnightMs } from '../../core/dates/calendarDate.js';
import { PRESET_TYPES } from '../../core/itemTypes/itemTypes.js';
import { FIXED_UNITS_PER_EUR } from '../../core/money/currencies.js';
import { convertToEurPerGram } from '../../core/prices/quotes.js';
import { getSimulatedValues } from '../fakes/simulatedPrices.js';
import { TODAY, buildItem, buildSale } from './builders.js';
import { createRandom } from './random.js';

const SELLERS = ['Banco Aureo', 'Numismatica Città Alta', 'Oro & Zecca', 'Cambio San Marco', null];
const COMMON_PRESETS = PRESET_TYPES.filter((preset) => preset.fineGoldGrams <= 50);

/** Six items and one sale. Each item's id is its `typeId`. */
export function buildSamplePortfolio(language = 'en') {
  const items = [
    {
      typeId: 'sovereign',
      quantity: 14,
      quantityRemaining: 12,
      purchaseDate: '2020-03-16',
      unitPrice: 392,
      seller: SELLERS[0],
      invoiceNumber: '214/2020',
      lastSaleId: 'sovereign-sale',
    },
    { typeId: 'krugerrand_1oz', purchaseDate: '2021-05-03', unitPrice: 1610, seller: SELLERS[1] },
    {
      typeId: 'bar_50g',
      purchaseDate: '2022-10-11',
      unitPrice: 2790,
      seller: SELLERS[0],
      invoiceNumber: '871/2022',
    },
    {
      typeId: 'marengo_it',
      quantity: 5,
      purchaseDate: '2024-03-14',
      unitPrice: 405,
      seller: SELLERS[2],
    },
    { typeId: 'bar_10g', purchaseDate: '2025-02-20', unitPrice: 905, seller: SELLERS[0] },
    { typeId: 'maple_half', purchaseDate: '2026-01-12', unitPrice: 1890, seller: SELLERS[3] },
  ].map((overrides) => buildItem({ id: overrides.typeId, language, ...overrides }));
  const sales = [
    buildSale({ id: 'sovereign-sale', itemId: 'sovereign', quantity: 2, proceeds: 1610 }),
  ];
  return { items, sales };
}

/** A seeded portfolio with lire purchases, inherited items, and a sale on about a fifth of them. */
export function generatePortfolio({
  itemCount,
  seed = 1,
  startDate = '1995-01-01',
  language = 'en',
}) {
  const getRandomFraction = createRandom(seed);
  const pickInteger = (limit) => Math.floor(getRandomFraction() * limit);
  const pickDateFrom = (date) => addDays(date, pickInteger(countDaysBetween(date, TODAY)));
  const items = [];
  const sales = [];

  for (let index = 0; index < itemCount; index += 1) {
    const preset = COMMON_PRESETS[pickInteger(COMMON_PRESETS.length)];
    const purchaseDate = pickDateFrom(startDate);
    const { amount, ...currencyFields } = getSimulatedPayment(preset, purchaseDate);
    const isInherited = getRandomFraction() < 0.1;
    const item = buildItem({
      id: `item-${seed}-${index}`,
      language,
      typeId: preset.id,
      quantity: 1 + pickInteger(5),
      purchaseDate,
      ...currencyFields,
      ...(isInherited
        ? { origin: 'inheritance', unitPrice: null }
        : {
            unitPrice: amount,
            seller: SELLERS[pickInteger(SELLERS.length)],
            invoiceNumber: `${index + 1}/${purchaseDate.slice(0, 4)}`,
          }),
    });
    if (item.quantity > 1 && getRandomFraction() < 0.25) {
      const date = pickDateFrom(purchaseDate);
      const { amount: proceeds, ...saleCurrencyFields } = getSimulatedPayment(preset, date);
      const sale = buildSale({
        id: `sale-${seed}-${index}`,
        itemId: item.id,
        date,
        proceeds,
        ...saleCurrencyFields,
      });
      sales.push(sale);
      Object.assign(item, { quantityRemaining: item.quantity - 1, lastSaleId: sale.id });
    }
    items.push(item);
  }
  return { items, sales };
}

function getSimulatedPayment(preset, date) {
  const { gold, eurUsd } = getSimulatedValues(getUtcMidnightMs(date));
  const currency = date < '2002-01-01' ? 'ITL' : 'EUR';
  const currencyUnitsPerEur = FIXED_UNITS_PER_EUR[currency];
  const amount = Math.ceil(
    preset.fineGoldGrams * convertToEurPerGram(gold, eurUsd) * currencyUnitsPerEur,
  );
  return { amount, currency, currencyUnitsPerEur };
}
