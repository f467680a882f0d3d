/** Returns a document's data with `syncedAt` in epoch ms, or undefined if it does not exist. */
export function readRecord(snapshot) {
  const record = snapshot.data();
  if (record?.syncedAt) {
    record.syncedAt = record.syncedAt.toMillis();
  }
  return record;
}

/** Returns the records of a query result, keyed by id. */
export function readRecords(querySnapshot) {
  return Object.fromEntries(
    querySnapshot.docs.map((snapshot) => [snapshot.id, readRecord(snapshot)]),
  );
}
