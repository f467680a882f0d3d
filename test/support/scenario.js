/*
 * A scenario describes the state in which a screen test or a screenshot starts. Every key is optional.
 *
 *   route           { name, params } to open
 *   isSignedIn      default true
 *   plan            'free' (default), 'trial', 'premium' or 'expired'
 *   account, settings, preferences, buildSettings     field overrides
 *   items, sales, importBatches, priceAlerts, attachments, notifications, snapshots     arrays
 *   prices          'fixed' (default: gold at €100/g, no history), 'simulated' or 'none'
 *   goldEurPerGram, quoteAgeMs, historyBuckets        price overrides
 *   functions       responses by callable name; see createFakeBackend
 *   isOnline        false takes the device offline once it has synced
 *   isSyncPending   true keeps the first sync from completing
 *   language, nowMs, pickedFile, pickedImage, isCameraDenied     device state
 *
 * The fakes in test/fakes/platform/ document the further keys that they read.
 */
import { DEFAULT_SETTINGS } from '../../core/settings/settings.js';
import { createAppServices } from '../../src/services/createAppServices.js';
import { PREFERENCES_KEY } from '../../src/services/device/preferences.js';
import { selectQuoteStatus } from '../../src/store/priceSelectors.js';
import { selectIsPortfolioLoaded } from '../../src/store/replicaSlice.js';
import { createFakeBackend } from '../fakes/backend/createFakeBackend.js';
import { buildSimulatedHistory, getSimulatedValues } from '../fakes/simulatedPrices.js';
import {
  USER,
  buildAccount,
  buildPlanFields,
  buildQuotes,
  convertToQuotes,
  indexById,
} from './builders.js';
import { prepareSession } from './sessionSetup.js';

const COLLECTION_NAMES = [
  'items',
  'sales',
  'importBatches',
  'priceAlerts',
  'attachments',
  'notifications',
  'snapshots',
];

function buildRecords(scenario, nowMs) {
  return {
    ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, indexById(scenario[name] ?? [])])),
    account: buildAccount({
      ...buildPlanFields(scenario.plan ?? 'free', nowMs),
      ...scenario.account,
    }),
    settings: { ...DEFAULT_SETTINGS, updatedAt: 0, ...scenario.settings },
  };
}

function buildPrices({ prices = 'fixed', goldEurPerGram, quoteAgeMs = 0, historyBuckets }, nowMs) {
  const quotedAt = nowMs - quoteAgeMs;
  if (prices === 'simulated') {
    return {
      latestPrices: { quotes: convertToQuotes(getSimulatedValues(quotedAt), quotedAt) },
      historyBuckets: historyBuckets ?? buildSimulatedHistory(quotedAt),
    };
  }
  return {
    latestPrices: prices === 'none' ? null : { quotes: buildQuotes({ goldEurPerGram, quotedAt }) },
    historyBuckets: historyBuckets ?? {},
  };
}

/** Returns app services on `platform` and an in-memory backend. */
export async function createScenarioServices(scenario, platform) {
  const nowMs = platform.clock.now();
  const backend = createFakeBackend(platform, {
    records: buildRecords(scenario, nowMs),
    ...buildPrices(scenario, nowMs),
    scenario,
  });
  const services = createAppServices({ ...platform, backend });
  if (scenario.preferences) {
    await platform.keyValueStorage.setItem(PREFERENCES_KEY, JSON.stringify(scenario.preferences));
  }
  if (scenario.isSignedIn !== false) {
    await prepareSession(services, USER, scenario);
  }
  return services;
}

/** Returns whether the app has loaded all the data that `scenario` provides. */
export function isScenarioLoaded(state, scenario) {
  if (scenario.isSignedIn === false || scenario.isSyncPending) {
    return true;
  }
  return selectIsPortfolioLoaded(state) && selectQuoteStatus(state, 'gold') !== 'loading';
}
