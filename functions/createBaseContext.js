import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** Returns the part of the functions' context that needs no adapter. */
export function createBaseContext(adminApp) {
  return { firestore: getFirestore(adminApp), auth: getAuth(adminApp), clock: { now: Date.now } };
}
