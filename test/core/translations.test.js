import { CATALOGS as ENGLISH_CATALOGS } from '../../src/i18n/en/index.js';
import { CATALOGS as ITALIAN_CATALOGS } from '../../src/i18n/it/index.js';

function listKeys(node, prefix) {
  return typeof node === 'string'
    ? [prefix]
    : Object.entries(node).flatMap(([key, child]) => listKeys(child, `${prefix}.${key}`));
}

test('English and Italian have the same keys', () => {
  expect(listKeys(ITALIAN_CATALOGS, '').sort()).toEqual(listKeys(ENGLISH_CATALOGS, '').sort());
});

test.each(['messages', 'errors'])('no two catalogs define the same key in %s', (section) => {
  const keys = ENGLISH_CATALOGS.flatMap((catalog) => Object.keys(catalog[section] ?? {}));

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
