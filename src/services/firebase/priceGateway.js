import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';
import {
  LATEST_PRICES_PATH,
  PRICE_HISTORY_COLLECTION,
} from '../../../core/account/documentPaths.js';
import { rethrowAsAppError } from './firebaseErrors.js';

export function createPriceGateway({ firestore }) {
  return {
    /** Returns `{ quotes, isSimulated }`, or null before the price job's first run. */
    async fetchLatestPrices() {
      const reference = doc(firestore, LATEST_PRICES_PATH);
      const snapshot = await getDocFromServer(reference).catch(rethrowAsAppError);
      return snapshot.data() ?? null;
    },

    /** Returns the history buckets written after `updatedAfterMs`, keyed by id. */
    async fetchHistoryBuckets(updatedAfterMs) {
      const bucketQuery = query(
        collection(firestore, PRICE_HISTORY_COLLECTION),
        where('updatedAt', '>', updatedAfterMs),
      );
      const snapshot = await getDocsFromServer(bucketQuery).catch(rethrowAsAppError);
      return Object.fromEntries(snapshot.docs.map((bucket) => [bucket.id, bucket.data()]));
    },
  };
}
