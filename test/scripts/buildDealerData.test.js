import { spawnSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildBundles } from '../../scripts/dealers/buildBundles.js';
import dealerBundle from '../../src/assets/data/dealers.generated.json';

const CITY_FILE = {
  name: 'cities.csv',
  text: [
    'name,alt_name,province,lat,lon,population',
    'Forlì,,FC,44.2218,12.0414,116434',
    'Samone,,TO,45.4494,7.8422,1612',
    'Samone,,TN,46.0808,11.5221,539',
  ].join('\n'),
};

function buildDealers(...rows) {
  const text = ['name,street,city,country,website,province,lat,lon', ...rows].join('\n');
  return buildBundles({ dealerFile: { name: 'dealers.csv', text }, cityFiles: [CITY_FILE] })
    .dealers;
}

test("a dealer without coordinates takes its city's and is approximate", () => {
  expect(buildDealers('Oro,Via Roma 1,FORLI,IT,,,,')).toMatchObject([
    { latitude: 44.2218, longitude: 12.0414, isApproximate: true, website: null },
  ]);
});

test('a dealer with coordinates keeps them, whatever its city', () => {
  expect(buildDealers('Oro,Via Roma 1,Lugano,CH,,,46.0037,8.9511')).toMatchObject([
    { latitude: 46.0037, longitude: 8.9511, isApproximate: false },
  ]);
});

test('the province selects one of two cities that share a name', () => {
  expect(buildDealers('Oro,Via Roma 1,Samone,IT,,TN,,')).toMatchObject([{ latitude: 46.0808 }]);
});

test.each([
  ['Oro,Via Roma 1,Atlantis,IT,,,,', 'city "Atlantis" matches 0 cities'],
  ['Oro,Via Roma 1,Samone,IT,,,,', 'city "Samone" matches 2 cities'],
  [',Via Roma 1,Forlì,IT,,,,', 'name is a required field'],
  ['Oro,Via Roma 1,Forlì,IT,tel:123,,,', 'website must be an http or https URL'],
  ['Oro,Via Roma 1,Forlì,IT,,,44.2,', 'lat and lon must be given together'],
  ['Oro,Via Roma 1,Forlì,IT,,,144.2,12', 'lat must be less than or equal to 90'],
  ['Oro,Via Roma, 1,Forlì,IT,,,,', 'Too many fields'],
])('rejects the row "%s" with its number and cause', (row, expectedCause) => {
  expect(() => buildDealers(row)).toThrow(`dealers.csv, row 2: ${expectedCause}`);
});

test('rejects a file without dealers', () => {
  expect(() => buildDealers()).toThrow('dealers.csv has no rows');
});

describe('the command', () => {
  let outputDirectory;

  function runCommand(month) {
    const commandArguments = ['--month', month, '--output', outputDirectory];
    return spawnSync(process.execPath, ['scripts/buildDealerData.js', ...commandArguments], {
      encoding: 'utf8',
    });
  }

  function hashFiles(directory) {
    return readdirSync(directory).map((name) =>
      hash('sha256', readFileSync(path.join(directory, name))),
    );
  }

  beforeEach(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'dealer-data-'));
  });

  afterEach(() => rmSync(outputDirectory, { recursive: true }));

  test('reproduces the bundled lists from the CSV files in the repository', () => {
    runCommand(dealerBundle.collectedOn.slice(0, 7));

    expect(hashFiles(outputDirectory)).toEqual(hashFiles('src/assets/data'));
  });

  test('writes nothing when the month is invalid', () => {
    const result = runCommand('January');

    expect(result).toMatchObject({
      status: 1,
      stderr: '--month must be YYYY-MM; received January\n',
    });
    expect(hashFiles(outputDirectory)).toEqual([]);
  });
});
