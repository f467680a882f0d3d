import fc from 'fast-check';
import { createItemFormValues, parseItemFormValues } from '../../core/items/formValues.js';
import { formatDecimalInput, parseDecimalInput } from '../../core/text/decimal.js';
import { buildItemFields } from '../support/builders.js';

function editFields(initialFields, changedValues, decimalSeparator = ',') {
  const values = { ...createItemFormValues(initialFields, decimalSeparator), ...changedValues };
  return parseItemFormValues(values, { initialFields, decimalSeparator });
}

test.each([
  [
    'a purity of 0.900',
    { typeId: 'custom', grossWeightGrams: 6.45161, purity: 0.9, fineGoldGrams: 6.45161 * 0.9 },
  ],
  [
    'a 1/10 oz weight',
    {
      typeId: 'custom',
      grossWeightGrams: 31.1035 / 10,
      purity: 0.9999,
      fineGoldGrams: 3.110038965,
    },
  ],
  ['an unrounded unit price', { quantity: 3, unitPrice: 1000 / 3 }],
  ['a USD rate', { currency: 'USD', currencyUnitsPerEur: 1.2345678 }],
  ['an unknown cost', { origin: 'gift', unitPrice: null }],
])('opening and saving changes nothing with %s', (description, overrides) => {
  const fields = buildItemFields(overrides);

  expect(editFields(fields, {})).toEqual(fields);
});

test.each([
  ['18', 0.75],
  ['750', 0.75],
  ['0,75', 0.75],
  ['22', 0.9167],
  ['999.9', 0.9999],
  ['0.900', 0.9],
])('reads the purity %s as %d', (purity, expectedPurity) => {
  expect(editFields(buildItemFields(), { typeId: 'custom', purity }).purity).toBe(expectedPurity);
});

test('applies purity once to a custom weight in troy ounces', () => {
  const fields = editFields(buildItemFields(), {
    typeId: 'custom',
    grossWeightGrams: '2',
    weightUnit: 'troyOunces',
    purity: '500',
  });

  expect(fields.fineGoldGrams).toBeCloseTo(31.1035);
});

test('reads three decimals of a weight as decimals in either language', () => {
  expect(
    editFields(buildItemFields(), { typeId: 'custom', grossWeightGrams: '7.988' }).grossWeightGrams,
  ).toBe(7.988);
});

test('divides a total price into an unrounded unit price', () => {
  expect(
    editFields(buildItemFields(), { quantity: '3', unitPrice: '1000', isTotalPrice: true })
      .unitPrice,
  ).toBe(1000 / 3);
});

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  test.each([
    ['450,50', 450.5],
    ['450.50', 450.5],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['150.000', 150_000],
    ['1,500', 1500],
    ['1.2.3', NaN],
    ['abc', NaN],
  ])('reads the price %s as %d', (unitPrice, expectedPrice) => {
    expect(editFields(buildItemFields(), { unitPrice }, decimalSeparator).unitPrice).toBe(
      expectedPrice,
    );
  });

  test('a formatted amount parses back', () => {
    fc.assert(
      fc.property(fc.nat(), (cents) => {
        expect(
          parseDecimalInput(formatDecimalInput(cents / 100, decimalSeparator), decimalSeparator),
        ).toBe(cents / 100);
      }),
    );
  });
});
