import { onSchedule } from 'firebase-functions/scheduler';
import { deleteExpiredHistory } from './historyStore.js';
import { runPriceJob } from './runPriceJob.js';

const PRICE_JOB_OPTIONS = { schedule: 'every 1 minutes', timeoutSeconds: 180, memory: '512MiB' };

export function createPriceFunctions(context) {
  return {
    priceJob: onSchedule(PRICE_JOB_OPTIONS, () => runPriceJob(context)),
    historyRetentionJob: onSchedule('every day 03:00', () => deleteExpiredHistory(context)),
  };
}
