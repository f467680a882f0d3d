// A position is `{ latitude, longitude }` in degrees.

const EARTH_RADIUS_KM = 6371;
const MIN_REGION_SPAN_DEGREES = 0.2;
const MAX_REGION_SPAN_DEGREES = 20;
const REGION_PADDING_FACTOR = 1.7;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(start, end) {
  const haversine =
    Math.sin(convertToRadians(end.latitude - start.latitude) / 2) ** 2 +
    Math.cos(convertToRadians(start.latitude)) *
      Math.cos(convertToRadians(end.latitude)) *
      Math.sin(convertToRadians(end.longitude - start.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns `dealers` with `distanceKm` from `origin`, nearest first. */
export function sortByDistance(dealers, origin) {
  return dealers
    .map((dealer) => ({ ...dealer, distanceKm: calculateDistanceKm(origin, dealer) }))
    .sort((left, right) => left.distanceKm - right.distanceKm);
}

/** Returns a map region centred on `center` that also shows `position`, unless that is very far. */
export function getRegionAround(center, position) {
  const getSpan = (offsetDegrees) =>
    Math.min(
      MAX_REGION_SPAN_DEGREES,
      Math.max(MIN_REGION_SPAN_DEGREES, 2 * Math.abs(offsetDegrees) * REGION_PADDING_FACTOR),
    );
  return {
    latitude: center.latitude,
    longitude: center.longitude,
    latitudeDelta: getSpan(position.latitude - center.latitude),
    longitudeDelta: getSpan(position.longitude - center.longitude),
  };
}

/** Groups dealers that share a position, as those placed at one city's centre do. */
export function groupByPosition(dealers) {
  const dealersByPosition = {};
  for (const dealer of dealers) {
    const positionKey = `${dealer.latitude},${dealer.longitude}`;
    dealersByPosition[positionKey] ??= [];
    dealersByPosition[positionKey].push(dealer);
  }
  return Object.values(dealersByPosition);
}
