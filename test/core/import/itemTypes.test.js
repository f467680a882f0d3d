import { PRESET_TYPES } from '../../../core/itemTypes/itemTypes.js';
import { previewLines } from '../../support/spreadsheets.js';

async function readItem(name, { weight = '', purity = '', quantity = 1 } = {}) {
  const { items, problems } = await previewLines([
    'Descrizione;Quantità;Peso (g);Purezza;Data;Prezzo',
    `${name};${quantity};${weight};${purity};14/03/2024;50000`,
  ]);
  return items[0] ?? problems[0];
}

test('every preset name and alias matches its preset, except the ambiguous ones', async () => {
  const entries = PRESET_TYPES.flatMap(({ id, names, aliases }) =>
    [names.en, names.it, ...aliases].map((name) => ({ name, typeId: id })),
  ).filter(({ name }) => !['50 lire', '100 lire'].includes(name));

  const { rows } = await previewLines([
    'Nome;Data;Prezzo',
    ...entries.map(({ name }) => `${name};14/03/2024;500`),
  ]);

  expect(rows.map(({ fields: { name, typeId } }) => ({ name, typeId }))).toEqual(entries);
});

test.each([
  ['STERLINE ORO Elisabetta II 1974 FDC', 'sovereign'],
  ['Sterlina oro 22 kt gr. 7,98', 'sovereign'],
  ['Sterlina 2022 Platinum Jubilee', 'sovereign'],
  ['Mezze sterline Giorgio V', 'sovereign_half'],
  ['Sterlina ½', 'sovereign_half'],
  ['Marenghi svizzeri', 'marengo_ch'],
  ['20 Fr. Vreneli 1947', 'marengo_ch'],
  ['Vreneli 10 franchi', 'francs_10'],
  ['Mezzo marengo francese', 'francs_10'],
  ['Napoleone 40 franchi', 'lire_40'],
  ['100 lire 1932', 'lire_100_1931'],
  ['100 lire 1883 Umberto I', 'lire_100'],
  ['Krugerrand', 'krugerrand_1oz'],
  ['Krugerrand mezza oncia', 'krugerrand_half'],
  ["Krugerrand un quarto d'oncia", 'krugerrand_quarter'],
  ['2021 1/10oz Gold Eagle $5', 'eagle_tenth'],
  ['Maple Leaf 50 dollari', 'maple_1oz'],
  ['Krugerrand 1/10th oz', 'krugerrand_tenth'],
  ['Dieci franchi Vreneli', 'francs_10'],
  ['Vreneli 10', 'francs_10'],
  ['Pesos 20 messicano', 'mx_20_pesos'],
  ['Ducati 4', 'at_4_ducats'],
  ['20 L. Umberto I', 'marengo_it'],
  ['Lingotto 10 g UBS AG', 'bar_10g'],
  ['Panda 2019', 'panda_30g'],
  ['Lingotto oro 999,9 gr. 50', 'bar_50g'],
  ['Lingotto PAMP 20g 999.9', 'bar_20g'],
  ['Lingotto Britannia 10 g', 'bar_10g'],
  ['Lingotto da mezzo chilo', 'bar_500g'],
  ['Lingotto 10 g n. 9001', 'bar_10g'],
  ['Lingotto 1.000 g', 'bar_1kg'],
])('%s is %s', async (name, typeId) => {
  expect(await readItem(name)).toMatchObject({ typeId });
});

test.each([
  ['100 lire', 'ambiguousType'],
  ['50 lire', 'ambiguousType'],
  ['100 lire 1937', 'ambiguousType'],
  ['Sterlina turca', 'ambiguousType'],
  ['50 pesos cileni', 'ambiguousType'],
  ['Set Krugerrand', 'ambiguousType'],
  ['Panda', 'ambiguousType'],
  ['Maple Leaf 5 dollari', 'ambiguousType'],
  ['Sterline e marenghi', 'ambiguousType'],
  ['Maple Leaf 1/20 oz', 'weightMismatch'],
  ['Britannia 1/4 oz', 'weightMismatch'],
  ['Lingotto', 'barSizeMissing'],
  ['Sterlina oro 750', 'purityMismatch'],
  ['Bracciale con sterlina', 'unknownType'],
  ['2,5 pesos', 'unknownType'],
  ['5 sterline', 'countInName'],
  ["Maple Leaf d'argento", 'otherMetal'],
  ['Silver Eagle', 'otherMetal'],
  ['Lingotto Ag 999 100 g', 'otherMetal'],
  ['Collana placcata oro 20 g 750', 'otherMetal'],
])('%s is invalid with %s', async (name, code) => {
  expect(await readItem(name)).toMatchObject({ code });
});

test.each([
  ['Lingotto da due chili', 1999.8],
  ['Lingotto 30 g', 29.997],
  ['Lingotto 100 g 995', 99.5],
  ['Collana oro 750 gr. 12,4', 9.3],
  ['Medaglia Napoleone 18kt 10g', 7.5],
])('%s is a custom item of %s g', async (name, grams) => {
  expect(await readItem(name)).toMatchObject({
    typeId: 'custom',
    fineGoldGrams: expect.closeTo(grams, 3),
  });
});

test.each([
  ['Krugerrand', '16,97', 'krugerrand_half'],
  ['Sterlina', '8', 'sovereign'],
  ['Lingotto', '31,1', 'bar_1oz'],
  ['100 lire', '8,8', 'lire_100_1931'],
])('a weight column picks the size of %s', async (name, weight, typeId) => {
  expect(await readItem(name, { weight })).toMatchObject({ typeId });
});

test("a preset's fine weight is not multiplied by a purity column", async () => {
  expect(await readItem('Krugerrand', { weight: '31,1', purity: '22K' })).toMatchObject({
    fineGoldGrams: 31.1035,
  });
});

test('the weight of two sovereigns together is not a double sovereign', async () => {
  expect(await readItem('Sterlina', { weight: '15,98', quantity: 2 })).toMatchObject({
    typeId: 'sovereign',
  });
});

test('a weight column that contradicts the size in the name is invalid', async () => {
  expect(await readItem('Lingotto 10 g', { weight: '20' })).toMatchObject({
    code: 'weightMismatch',
  });
});

test('a count in the name is the quantity when the sheet has no such column', async () => {
  const { items } = await previewLines(['Cosa;Data;Totale', '10 marenghi;14/03/2024;4000']);

  expect(items).toMatchObject([{ quantity: 10, unitPrice: 400 }]);
});

test('a row in a plural category is one piece when the sheet has no quantity column', async () => {
  const { items } = await previewLines([
    'Categoria;Nome;Data;Prezzo',
    'Sterline;Sterlina 1974;14/03/2024;500',
  ]);

  expect(items).toMatchObject([{ quantity: 1 }]);
});
