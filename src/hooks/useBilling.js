import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MANAGEMENT_URLS_BY_APP_STORE } from '../../core/plan/products.js';
import {
  getStatus,
  purchase,
  restore,
  retryVerification,
  startTrial,
} from '../services/billing/billing.js';
import { selectCanCallBilling, selectSubscription } from '../store/billingSelectors.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useOpenUrl } from './useOpenUrl.js';
import { useServices } from './useServices.js';

const BILLING_ACTIONS = { startTrial, purchase, restore, retryVerification };

/**
 * Runs one billing action at a time. `runningAction` is its name. `outcome` and `error` describe
 * the last one that finished.
 */
export function useBilling() {
  const services = useServices();
  const [{ actionName, outcome }, setAttempt] = useState({});
  const { run, isRunning, error } = useAsyncAction(
    async (name, ...parameters) => {
      setAttempt({ actionName: name });
      setAttempt({ outcome: await BILLING_ACTIONS[name](services, ...parameters) });
    },
    { showsErrorInline: true },
  );
  return {
    startTrial: () => run('startTrial'),
    purchase: (productId) => run('purchase', productId),
    restore: () => run('restore'),
    retryVerification: () => run('retryVerification'),
    runningAction: isRunning ? actionName : null,
    outcome,
    error,
  };
}

/** `storeName` and `manage` refer to the subscription's app store or, without one, the device's. */
export function useSubscription() {
  const { t } = useTranslation();
  const services = useServices();
  const openUrl = useOpenUrl();
  const subscription = useSelector(selectSubscription);
  const appStoreName = subscription?.appStore ?? services.appStore.name;
  return {
    subscription,
    storeName: t(`plan.stores.${appStoreName}`),
    manage: () => openUrl(MANAGEMENT_URLS_BY_APP_STORE[appStoreName]),
  };
}

/** Refreshes the plan on mount and on return from the app store. Returns whether that failed. */
export function useStatusRefresh() {
  const services = useServices();
  const canCallBilling = useSelector(selectCanCallBilling);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (canCallBilling) {
      getStatus(services).then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      );
    }
  }, [canCallBilling, services]);
  return hasFailed;
}
