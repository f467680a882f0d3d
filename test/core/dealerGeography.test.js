import {
  calculateDistanceKm,
  getRegionAround,
  sortByDistance,
} from '../../core/dealers/geography.js';
import { getAreaSearchUrl, getDirectionsUrl } from '../../core/dealers/mapUrls.js';

const ROME = { name: 'Rome', latitude: 41.8919, longitude: 12.5113 };
const MILAN = { name: 'Milan', latitude: 45.4643, longitude: 9.1895 };
const NAPLES = { name: 'Naples', latitude: 40.8522, longitude: 14.2681 };
const SYDNEY = { latitude: -33.87, longitude: 151.21 };

test('Rome is 479 km from Milan', () => {
  expect(Math.round(calculateDistanceKm(ROME, MILAN))).toBe(479);
});

test('sorts dealers from the nearest', () => {
  const names = sortByDistance([MILAN, NAPLES, ROME], NAPLES).map(({ name }) => name);

  expect(names).toEqual(['Naples', 'Rome', 'Milan']);
});

test('the map region reaches from its center to the given position', () => {
  const region = getRegionAround(ROME, MILAN);

  expect(region.latitude + region.latitudeDelta / 2).toBeGreaterThan(MILAN.latitude);
  expect(region.longitude - region.longitudeDelta / 2).toBeLessThan(MILAN.longitude);
});

test('the map region stays valid when the position is on another continent', () => {
  expect(getRegionAround(SYDNEY, ROME)).toMatchObject({ latitudeDelta: 20, longitudeDelta: 20 });
});

test.each([
  ['apple', 'daddr'],
  ['google', 'destination'],
])('an address stays one parameter in %s directions', (provider, parameterName) => {
  const url = getDirectionsUrl(provider, { street: 'Via A&B #1', city: 'Forlì', country: 'IT' });

  expect(new URL(url).searchParams.get(parameterName)).toBe('Via A&B #1, Forlì, IT');
});

test.each([
  ['apple', ROME, 'https://maps.apple.com/?q=compro%20oro&sll=41.89,12.51'],
  ['apple', null, 'https://maps.apple.com/?q=compro%20oro'],
  ['google', ROME, 'geo:41.89,12.51?q=compro%20oro'],
  ['google', null, 'geo:0,0?q=compro%20oro'],
])('builds the %s area search around %j', (provider, center, expectedUrl) => {
  expect(getAreaSearchUrl(provider, { searchText: 'compro oro', center })).toBe(expectedUrl);
});
