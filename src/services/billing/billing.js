// Billing: getStatus, startTrial, purchase and restore. A call that fails leaves the plan unchanged.
import { AppError } from '../../../core/errors/appError.js';
import { PRODUCT_IDS, buildOffers } from '../../../core/plan/products.js';
import { selectPlan } from '../../store/planSelectors.js';
import { replicaUpdated, selectAccount } from '../../store/replicaSlice.js';
import { updateClock } from '../device/deviceMonitor.js';

const REJECTION_CODES = ['purchaseInvalid', 'purchaseOwnedByAnotherAccount'];

/** Has the server check the account's subscriptions with the app store. */
export function getStatus(services) {
  return callBillingFunction(services, 'getBillingStatus');
}

export async function startTrial(services) {
  await callBillingFunction(services, 'startTrial');
}

/** Resolves to 'subscribed', 'pending' or 'cancelled', or to the result of `restore`. */
export async function purchase(services, productId) {
  const { appStore, store } = services;

  // The payment sheet opens only if the server can verify a purchase and none exists already.
  const unfinishedResults = await verifyUnfinishedPurchases(services);
  const { configuredAppStores } = await getStatus(services);
  if (isSubscribed(services)) {
    return 'subscribed';
  }
  if (unfinishedResults.includes('pending')) {
    return 'pending';
  }
  if (!configuredAppStores.includes(appStore.name)) {
    throw new AppError('billingUnavailable', `the server cannot verify ${appStore.name} purchases`);
  }

  const { billingAccountToken } = selectAccount(store.getState());
  const { status, purchaseToken } = await appStore.purchase(productId, billingAccountToken);
  if (status === 'alreadyOwned') {
    return restore(services);
  }
  return status === 'purchased' ? confirmPayment(services, purchaseToken) : status;
}

/** Resolves to 'subscribed', 'pending' or 'nothingToRestore'. */
export async function restore(services) {
  await services.appStore.syncPurchases();
  return verifyAllPurchases(services);
}

/** Follows `purchaseUnconfirmed`. Unlike `restore`, it never shows the app store's sign-in. */
export async function retryVerification(services) {
  try {
    return await verifyAllPurchases(services);
  } catch (error) {
    throw REJECTION_CODES.includes(error.code)
      ? error
      : new AppError('purchaseUnconfirmed', error.message);
  }
}

async function verifyAllPurchases(services) {
  const results = await verifyPurchases(services, await services.appStore.listPurchases());
  return getOutcome(services, results) ?? 'nothingToRestore';
}

/** Resolves to the plans on sale, at the app store's prices (see buildOffers). */
export async function loadOffers({ appStore }) {
  const offers = buildOffers(await appStore.getProducts(PRODUCT_IDS));
  if (offers.length === 0) {
    throw new AppError('storeUnavailable', `the app store sells none of ${PRODUCT_IDS.join(', ')}`);
  }
  return offers;
}

/** The app store lists a purchase as unfinished, across restarts, until the server has it. */
export async function verifyUnfinishedPurchases(services) {
  const purchases = await services.appStore.listPurchases();
  const unfinishedPurchases = purchases.filter(({ isFinished }) => !isFinished);
  return verifyPurchases(services, unfinishedPurchases);
}

/** The user has been charged, so no failure from here on may read as a failed payment. */
async function confirmPayment(services, purchaseToken) {
  const result = await verifyPurchase(services, purchaseToken).catch((error) => error.code);
  const outcome = getOutcome(services, [result]);
  if (outcome) {
    return outcome;
  }
  // StoreKit can return an old, unfinished transaction without showing its sheet or charging.
  const errorCode = result === 'expired' ? 'purchaseFailed' : 'purchaseUnconfirmed';
  throw new AppError(errorCode, `verifyPurchase ended with ${result}`);
}

function getOutcome(services, verificationResults) {
  if (isSubscribed(services)) {
    return 'subscribed';
  }
  if (verificationResults.includes('purchaseOwnedByAnotherAccount')) {
    throw new AppError('purchaseOwnedByAnotherAccount', 'the purchase belongs to another account');
  }
  if (verificationResults.includes('purchaseInvalid')) {
    throw new AppError('purchaseUnconfirmed', "the store's server does not know the purchase");
  }
  return verificationResults.includes('pending') ? 'pending' : null;
}

async function verifyPurchases(services, purchases) {
  const results = [];
  for (const { purchaseToken } of purchases) {
    results.push(await verifyPurchase(services, purchaseToken));
  }
  return results;
}

/** Resolves to the subscription's state, or to the entry of REJECTION_CODES that applies. */
async function verifyPurchase(services, purchaseToken) {
  const { appStore } = services;
  const request = { appStore: appStore.name, purchaseToken };
  let result;
  try {
    result = (await callBillingFunction(services, 'verifyPurchase', request)).state;
  } catch (error) {
    if (!REJECTION_CODES.includes(error.code)) {
      throw error;
    }
    result = error.code;
  }
  // The store's server can lag behind its client, so an unknown token is kept for another attempt.
  if (result !== 'purchaseInvalid') {
    await appStore.finishPurchase(purchaseToken);
  }
  return result;
}

async function callBillingFunction(services, name, data) {
  const { backend, store } = services;
  const callerId = selectAccount(store.getState())?.id;
  const { planFields, ...response } = await backend.callFunction(name, data);
  const account = selectAccount(store.getState());
  if (account && account.id === callerId) {
    updateClock(services);
    store.dispatch(replicaUpdated({ replacements: { account: { ...account, ...planFields } } }));
  }
  return response;
}

function isSubscribed({ store }) {
  return selectPlan(store.getState()) === 'premium';
}
