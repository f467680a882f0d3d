/*
 * Rebuilds the dealer and city lists that the app bundles.
 *
 *   npm run build:dealers -- --month YYYY-MM [--dealers FILE] [--cities FILE]… [--output DIRECTORY]
 *
 * --month    when the dealers' addresses were collected; the app shows it
 * --dealers  columns name, street, city, country; optional website, province, lat, lon.
 *            A row without lat and lon is placed at its city's centre and marked as approximate.
 * --cities   columns name, lat, lon, population; optional alt_name, province, country (default IT).
 *            Cities rank in the order of their files, then by population.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { isCalendarDate } from '../core/dates/calendarDate.js';
import { buildBundles } from './dealers/buildBundles.js';

const resolvePath = (relativePath) => path.join(import.meta.dirname, relativePath);

const OPTIONS = {
  month: { type: 'string' },
  dealers: { type: 'string', default: resolvePath('data/dealers.csv') },
  cities: {
    type: 'string',
    multiple: true,
    default: ['data/cities.csv', 'data/foreign-cities.csv'].map(resolvePath),
  },
  output: { type: 'string', default: resolvePath('../src/assets/data') },
};

function readCsvFile(filePath) {
  return { name: filePath, text: readFileSync(filePath, 'utf8') };
}

function writeBundles({ month, dealers: dealerPath, cities: cityPaths, output: outputDirectory }) {
  const collectedOn = `${month}-01`;
  if (!isCalendarDate(collectedOn)) {
    throw new Error(`--month must be YYYY-MM; received ${month}`);
  }
  const { dealers, cityRows } = buildBundles({
    dealerFile: readCsvFile(dealerPath),
    cityFiles: cityPaths.map(readCsvFile),
  });
  const writeJson = (name, value) =>
    writeFileSync(path.join(outputDirectory, name), `${JSON.stringify(value)}\n`);
  mkdirSync(outputDirectory, { recursive: true });
  writeJson('dealers.generated.json', { collectedOn, dealers });
  writeJson('cities.generated.json', cityRows);
  console.log(
    `Wrote ${dealers.length} dealers and ${cityRows.length} cities to ${outputDirectory}`,
  );
}

try {
  writeBundles(parseArgs({ options: OPTIONS }).values);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
