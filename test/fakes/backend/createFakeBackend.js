import { AppError } from '../../../core/errors/appError.js';
import { createFakeAuthGateway } from './fakeAuthGateway.js';
import { createFakeFileGateway } from './fakeFileGateway.js';
import { createFakeRecordGateway } from './fakeRecordGateway.js';

/**
 * An in-memory counterpart of createFirebaseBackend, for screen tests and screenshots.
 * Each entry of `functions` is `(data, backend) => result`, or a serializable response:
 * `{ result, records }` (`records` goes to writeRecords), `{ errorCode, details }` or `{ isPending }`.
 */
export function createFakeBackend(platform, { records, latestPrices, historyBuckets, scenario }) {
  const functions = {
    ensureAccount: () => ({ sessionStatus: 'valid', serverTimeMs: platform.clock.now() }),
    ...scenario.functions,
  };

  function requireOnline() {
    if (!platform.network.isOnline) {
      throw new AppError('networkUnavailable', 'the fake network is offline');
    }
  }

  function playResponse({ result = null, records: writtenRecords, errorCode, details, isPending }) {
    if (errorCode) {
      throw new AppError(errorCode, `the fake function responded with ${errorCode}`, details);
    }
    if (writtenRecords) {
      backend.records.writeRecords(writtenRecords);
    }
    return isPending ? new Promise(() => {}) : result;
  }

  const backend = {
    functions,
    /** Every call so far, as `{ name, data }`. */
    calls: [],
    auth: createFakeAuthGateway({ requireOnline, scenario }),
    records: createFakeRecordGateway(records, {
      requireOnline,
      isSyncPending: scenario.isSyncPending,
    }),
    prices: {
      latestPrices,
      async fetchLatestPrices() {
        requireOnline();
        return backend.prices.latestPrices;
      },
      fetchHistoryBuckets: async (updatedAfterMs) => (updatedAfterMs === 0 ? historyBuckets : {}),
    },
    getFunctionUrl: (name) => `https://functions.example/api-${name}`,

    async callFunction(name, data = {}) {
      requireOnline();
      backend.calls.push({ name, data });
      const response = functions[name] ?? { errorCode: 'serviceUnavailable' };
      return typeof response === 'function' ? response(data, backend) : playResponse(response);
    },
  };
  backend.files = createFakeFileGateway(backend.records, { requireOnline, scenario });
  return backend;
}
