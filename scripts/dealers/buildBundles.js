import Papa from 'papaparse';
import { number, object, string } from 'yup';
import { encodeCityRow } from '../../core/dealers/citySearch.js';
import { splitWords } from '../../core/text/splitWords.js';

const latitudeSchema = number().min(-90).max(90);
const longitudeSchema = number().min(-180).max(180);

const citySchema = object({
  name: string().required(),
  lat: latitudeSchema.required(),
  lon: longitudeSchema.required(),
  population: number().min(0).required(),
  country: string().length(2).uppercase().default('IT'),
});

const dealerSchema = object({
  name: string().required(),
  street: string().required(),
  city: string().required(),
  country: string().length(2).uppercase().required(),
  website: string().matches(/^https?:\/\/\S+$/, 'website must be an http or https URL'),
  lat: latitudeSchema,
  lon: longitudeSchema,
}).test(
  'coordinates',
  'lat and lon must be given together',
  ({ lat, lon }) => (lat === undefined) === (lon === undefined),
);

/** Maps each row of `file`, which is `{ name, text }`. An error names the file and the row. */
function mapCsvRows(file, convertRow) {
  const { data: rows, errors } = Papa.parse(file.text, {
    header: true,
    skipEmptyLines: true,
    transform: (cell) => cell.trim() || undefined,
  });
  if (rows.length === 0) {
    throw new Error(`${file.name} has no rows`);
  }
  return rows.map((row, index) => {
    try {
      const parseError = errors.find((error) => error.row === index);
      if (parseError) {
        throw new Error(parseError.message);
      }
      return convertRow(row, index);
    } catch (error) {
      throw new Error(`${file.name}, row ${index + 2}: ${error.message}`);
    }
  });
}

function getNameKey(name) {
  return splitWords(name).join(' ');
}

function convertCityRow(row) {
  const city = citySchema.validateSync(row);
  return {
    name: city.name,
    alternateName: city.alt_name,
    nameKey: getNameKey(city.name),
    region: city.province ?? city.country,
    country: city.country,
    latitude: city.lat,
    longitude: city.lon,
    population: city.population,
  };
}

function findDealerCity({ city, province, country }, cities) {
  const nameKey = getNameKey(city);
  const matches = cities.filter(
    (candidate) =>
      candidate.nameKey === nameKey &&
      candidate.country === country &&
      (!province || candidate.region === province),
  );
  if (matches.length !== 1) {
    throw new Error(
      `city "${city}" matches ${matches.length} cities in ${country}; set province, or lat and lon`,
    );
  }
  return matches[0];
}

function convertDealerRow(row, index, cities) {
  const dealer = dealerSchema.validateSync(row);
  const { name, street, city, country, website = null } = dealer;
  const isApproximate = dealer.lat === undefined;
  const { latitude, longitude } = isApproximate
    ? findDealerCity(dealer, cities)
    : { latitude: dealer.lat, longitude: dealer.lon };
  const id = String(index + 1);
  return { id, name, street, city, country, website, latitude, longitude, isApproximate };
}

/** Returns `{ dealers, cityRows }`, or throws on the first invalid row. */
export function buildBundles({ dealerFile, cityFiles }) {
  const cities = cityFiles.flatMap((file) =>
    mapCsvRows(file, convertCityRow).sort((left, right) => right.population - left.population),
  );
  return {
    dealers: mapCsvRows(dealerFile, (row, index) => convertDealerRow(row, index, cities)),
    cityRows: cities.map(encodeCityRow),
  };
}
