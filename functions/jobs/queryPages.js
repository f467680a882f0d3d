import { forEachInSequence, settleAll } from './failureIsolation.js';

const PAGE_SIZE = 200;

/** Yields the documents of `query` in pages, so that memory and concurrency stay bounded. */
async function* readPages(query) {
  let page = await query.limit(PAGE_SIZE).get();
  yield page.docs;
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
    yield page.docs;
  }
}

/** Calls the async `handleSnapshot` for each document of `query`, even after one call has failed. */
export function forEachMatch(query, handleSnapshot) {
  return forEachInSequence(readPages(query), (snapshots) =>
    settleAll(snapshots.map(handleSnapshot)),
  );
}

/** Calls `handleUser(userId)` once for each user who owns a document of `query`. */
export function forEachOwner(query, handleUser) {
  const handledUserIds = new Set();
  return forEachMatch(query, async (snapshot) => {
    const userId = getOwnerId(snapshot);
    if (!handledUserIds.has(userId)) {
      handledUserIds.add(userId);
      await handleUser(userId);
    }
  });
}

export function deleteMatches(query) {
  return forEachMatch(query, (snapshot) => snapshot.ref.delete());
}

/** Returns the uid in the path of a document under `users/{uid}/`. */
export function getOwnerId(snapshot) {
  return snapshot.ref.parent.parent.id;
}
