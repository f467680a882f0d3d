// Optimistic concurrency: overlapping runs and users' edits take no locks, and the first write wins.
import { GrpcStatus } from 'firebase-admin/firestore';

const CONFLICT_CODES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
];

/** Adds an update that fails the whole `batch` if the document has changed since `snapshot`. */
export function updateIfUnchanged(batch, snapshot, fields) {
  batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
}

/** Like updateIfUnchanged, for a document that may not exist yet. */
export function upsertIfUnchanged(batch, snapshot, fields) {
  if (snapshot.exists) {
    updateIfUnchanged(batch, snapshot, fields);
  } else {
    batch.create(snapshot.ref, fields);
  }
}

/** Commits `batch` atomically. Resolves to false, with nothing written, if it lost a conflict. */
export async function commitUnlessConflict(batch) {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (CONFLICT_CODES.includes(error.code)) {
      return false;
    }
    throw error;
  }
}
