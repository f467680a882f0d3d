import { createBillingAdapters } from '../../../functions/billing/adapters.js';
import { listConfiguredAppStores } from '../../../functions/billing/syncPurchase.js';

const SETTINGS = {
  APP_ID: 'app.zecchino',
  APP_STORE_ISSUER_ID: 'issuer-1',
  APP_STORE_KEY_ID: 'key-1',
  APP_STORE_PRIVATE_KEY: 'private-key',
  GOOGLE_PLAY_CLIENT_EMAIL: 'billing@example.com',
  GOOGLE_PLAY_PRIVATE_KEY: 'private-key',
};

test.each([
  [{}, ['apple', 'google']],
  [{ APP_STORE_KEY_ID: '' }, ['google']],
  [{ GOOGLE_PLAY_PRIVATE_KEY: '' }, ['apple']],
  [{ APP_ID: '' }, []],
])('with the overrides %j, the configured app stores are %j', (overrides, expectedAppStores) => {
  const adapters = createBillingAdapters({ ...SETTINGS, ...overrides });

  expect(listConfiguredAppStores(adapters)).toEqual(expectedAppStores);
});
