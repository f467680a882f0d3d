import { PRICE_HISTORY_COLLECTION } from '../../core/account/documentPaths.js';
import { buildSimulatedHistory } from '../../test/fakes/simulatedPrices.js';
import { seedUser } from '../../test/server/seedUser.js';
import { buildSamplePortfolio, generatePortfolio } from '../../test/support/portfolios.js';

export const DEV_PASSWORD = 'zecchino-demo';

export const DEV_ACCOUNTS = [
  { email: 'demo@example.com', description: 'free, 6 items', ...buildSamplePortfolio() },
  { email: 'empty@example.com', description: 'free, no items' },
  {
    email: 'full@example.com',
    description: 'free, at the 20-item limit',
    ...generatePortfolio({ itemCount: 20 }),
  },
  { email: 'trial@example.com', description: 'on trial', plan: 'trial', ...buildSamplePortfolio() },
  {
    email: 'premium@example.com',
    description: 'Premium, 40 items',
    plan: 'premium',
    ...generatePortfolio({ itemCount: 40 }),
  },
  {
    email: 'expired@example.com',
    description: 'trial ended, 140 items',
    plan: 'expired',
    ...generatePortfolio({ itemCount: 140 }),
  },
];

/** Creates the dev accounts that do not exist, and extends the simulated history to the present. */
export async function seedDevData(context) {
  const { users } = await context.auth.getUsers(DEV_ACCOUNTS.map(({ email }) => ({ email })));
  const missingAccounts = DEV_ACCOUNTS.filter(
    ({ email }) => !users.some((user) => user.email === email),
  );
  const buckets = Object.entries(buildSimulatedHistory(context.clock.now()));
  const history = context.firestore.collection(PRICE_HISTORY_COLLECTION);
  await Promise.all([
    ...missingAccounts.map((account) => seedUser(context, { ...account, password: DEV_PASSWORD })),
    ...buckets.map(([bucketId, bucket]) => history.doc(bucketId).set(bucket)),
  ]);
}
