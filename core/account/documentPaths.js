export const FUNCTIONS_REGION = 'europe-west1';
export const LATEST_PRICES_PATH = 'prices/latest';
export const PRICE_HISTORY_COLLECTION = 'priceHistory';

export function getAccountPath(userId) {
  return `users/${userId}`;
}

export function getCollectionPath(userId, collectionName) {
  return `users/${userId}/${collectionName}`;
}

export function getRecordPath(userId, collectionName, recordId) {
  return `users/${userId}/${collectionName}/${recordId}`;
}

export function getSettingsPath(userId) {
  return getRecordPath(userId, 'settings', 'current');
}

export function getItemCounterPath(userId) {
  return getRecordPath(userId, 'itemCounter', 'current');
}
