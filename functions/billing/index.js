import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { defineCallable } from '../callables/defineCallable.js';
import { getBillingStatus, startTrial, verifyPurchase } from './billingCallables.js';
import { handleStoreNotification } from './storeNotifications.js';
import { JOB_TIMEOUT_SECONDS, runSubscriptionJob } from './subscriptionJob.js';

export function createBillingFunctions(context) {
  return {
    getBillingStatus: defineCallable(context, getBillingStatus),
    startTrial: defineCallable(context, startTrial),
    verifyPurchase: defineCallable(context, verifyPurchase),
    receiveStoreNotification: onRequest(async (request, response) => {
      response.sendStatus(await handleStoreNotification(context, request));
    }),
    subscriptionJob: onSchedule(
      { schedule: 'every 15 minutes', timeoutSeconds: JOB_TIMEOUT_SECONDS },
      () => runSubscriptionJob(context),
    ),
  };
}
