const INITIAL_STATE = {
  /** Jumps of over 20% that wait for the next quote, by series name. */
  unconfirmedQuotes: {},
  /** `[{ id, publishedAt, prices }]`: the published ticks whose alerts are not all handled. */
  pendingTicks: [],
  /** The last price of each market for which every alert is handled. */
  evaluatedPrices: {},
};

export function getJobStateReference(firestore) {
  return firestore.doc('jobState/prices');
}

export function readJobState(snapshot) {
  return snapshot.data() ?? INITIAL_STATE;
}
