import { calculateAlloyValue, parseAlloyInput } from '../../core/valuation/alloyValue.js';

function parseInput(overrides) {
  return parseAlloyInput({
    finenessText: '750',
    weightText: '10',
    weightUnit: 'grams',
    ...overrides,
  });
}

test('10 g of 18K at €100/g is worth €750.00 and sells for €727.50 at a 3% spread', () => {
  const value = calculateAlloyValue(
    { weightGrams: 10, purity: 0.75 },
    { eurPerGram: 100, sellSpreadPct: 3 },
  );

  expect(value).toEqual({ fineGoldGrams: 7.5, marketValueCents: 75_000, saleValueCents: 72_750 });
});

test.each([
  ['750', 0.75],
  ['916,7', 0.9167],
  ['999.9', 0.9999],
  ['0.900', 0.9],
  ['22', 0.9167],
])('reads the fineness "%s" as %d', (finenessText, expectedPurity) => {
  expect(parseInput({ finenessText }).purity).toBe(expectedPurity);
});

test('converts a weight in troy ounces to grams', () => {
  expect(parseInput({ weightText: '2', weightUnit: 'troyOunces' }).weightGrams).toBe(62.207);
});

test('a blank weight is not an error', () => {
  expect(parseInput({ weightText: '' })).toEqual({ errors: {}, purity: 0.75, weightGrams: null });
});

test.each([
  [{ finenessText: '' }, { fineness: 'required' }],
  [{ finenessText: '0' }, { fineness: 'notPositive' }],
  [{ finenessText: '1001' }, { fineness: 'purityTooHigh' }],
  [{ finenessText: 'gold' }, { fineness: 'notANumber' }],
  [{ weightText: '-1' }, { weight: 'notPositive' }],
  [{ weightText: '1,2,3' }, { weight: 'notANumber' }],
  [{ weightText: '100001' }, { weight: 'tooLarge' }],
])('rejects %j', (overrides, expectedErrors) => {
  expect(parseInput(overrides).errors).toEqual(expectedErrors);
});
