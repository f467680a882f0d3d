// `provider` is the device's maps app: 'apple' or 'google'.

/** Routes by address, because a dealer's coordinates may be only those of its city. */
export function getDirectionsUrl(provider, { street, city, country }) {
  const address = encodeURIComponent(`${street}, ${city}, ${country}`);
  return provider === 'apple'
    ? `https://maps.apple.com/?daddr=${address}`
    : `https://www.google.com/maps/dir/?api=1&destination=${address}`;
}

/** Without `center` the maps app searches around the device. With it, it gets about 1 km of precision. */
export function getAreaSearchUrl(provider, { searchText, center }) {
  const query = encodeURIComponent(searchText);
  const coordinates = center && `${center.latitude.toFixed(2)},${center.longitude.toFixed(2)}`;
  if (provider === 'apple') {
    return `https://maps.apple.com/?q=${query}${coordinates ? `&sll=${coordinates}` : ''}`;
  }
  return `geo:${coordinates ?? '0,0'}?q=${query}`;
}
