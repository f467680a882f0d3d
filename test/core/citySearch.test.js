import fc from 'fast-check';
import { decodeCityRow, searchCities } from '../../core/dealers/citySearch.js';
import cityRows from '../../src/assets/data/cities.generated.json';

test.each([
  ['forli', 'Forlì'],
  ['FORLÌ', 'Forlì'],
  ["forli'", 'Forlì'],
  ['Florence', 'Firenze'],
  ['naples', 'Napoli'],
  ['Vienna', 'Wien'],
  ['l’aquila', "L'Aquila"],
  ['laquila', "L'Aquila"],
  ['aquila', "L'Aquila"],
  ['reggio emilia', "Reggio nell'Emilia"],
  ['  mil ', 'Milano'],
])('the query "%s" finds %s first', (query, expectedName) => {
  expect(searchCities(cityRows, query)[0].name).toBe(expectedName);
});

test('an exact name ranks above larger cities that start with it', () => {
  expect(searchCities(cityRows, 'Vo')[0].name).toMatch(/^Vo'?$/);
});

test('cities that share a name are told apart by their province', () => {
  const [first, second] = searchCities(cityRows, 'Samone');

  expect([first.region, second.region].sort()).toEqual(['TN', 'TO']);
});

test.each(['', '   ', '.*', 'Atlantis'])('the query "%s" finds nothing', (query) => {
  expect(searchCities(cityRows, query)).toEqual([]);
});

test('a one-letter query returns 20 cities', () => {
  expect(searchCities(cityRows, 's')).toHaveLength(20);
});

test('any city is found by its own name', () => {
  fc.assert(
    fc.property(fc.nat(cityRows.length - 1), (index) => {
      const city = decodeCityRow(cityRows[index]);

      expect(searchCities(cityRows, city.name)).toContainEqual(city);
    }),
  );
});
