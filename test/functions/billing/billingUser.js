import { getAccountPath } from '../../../core/account/documentPaths.js';
import { getPlanStatus } from '../../../core/plan/planStatus.js';
import { createFakePurchaseToken } from '../../../dev/billing/fakePurchaseToken.js';
import { connectToServer } from '../../support/emulatorDevice.js';

/** A signed-in user. `purchaseToken` is a monthly purchase of theirs that the server has not seen. */
export async function createBillingUser(server, seedOptions) {
  const { clock, purchaseVerifiers } = server.context;
  const user = await server.seedUser(seedOptions);
  const { callFunction } = (await connectToServer(server, user)).backend;
  const readAccount = () => server.readDocument(getAccountPath(user.userId));
  const { billingAccountToken: accountToken } = await readAccount();
  const purchaseToken = createFakePurchaseToken({
    productId: 'premium_monthly',
    accountToken,
    purchasedAt: clock.now(),
  });

  return {
    userId: user.userId,
    accountToken,
    purchaseToken,
    callFunction,
    readAccount,
    readStatus: async () => getPlanStatus(await readAccount(), clock.now()),
    verifyPurchase: (token = purchaseToken) =>
      callFunction('verifyPurchase', { appStore: 'google', purchaseToken: token }),
    changeSubscription: (changes) =>
      purchaseVerifiers.google.changeSubscription(purchaseToken, changes),
  };
}

export async function createSubscriber(server) {
  const user = await createBillingUser(server);
  await user.verifyPurchase();
  return user;
}
