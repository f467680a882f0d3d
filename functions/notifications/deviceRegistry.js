import { createHash } from 'node:crypto';
import { getCollectionPath } from '../../core/account/documentPaths.js';
import { readActiveAccount } from './recipient.js';

const MAX_DEVICE_COUNT = 10;

function getUserDevices(firestore, userId) {
  return firestore.collection(getCollectionPath(userId, 'devices'));
}

// A token may be too long for a document id, so the id is its hash.
function getDeviceReference(firestore, { userId, pushToken }) {
  return getUserDevices(firestore, userId).doc(
    createHash('sha256').update(pushToken).digest('hex'),
  );
}

/** Stores the token under `userId` and removes it from every other account. */
export async function saveDevice({ firestore, clock }, { userId, pushToken, platform }) {
  const reference = getDeviceReference(firestore, { userId, pushToken });
  await firestore.runTransaction(async (transaction) => {
    const registrations = await transaction.get(
      firestore.collectionGroup('devices').where('id', '==', reference.id),
    );
    registrations.docs
      .filter(({ ref }) => !ref.isEqual(reference))
      .forEach(({ ref }) => transaction.delete(ref));
    transaction.set(reference, {
      id: reference.id,
      userId,
      pushToken,
      platform,
      registeredAt: clock.now(),
      lastMessageId: null,
    });
  });
}

export async function deleteDevice({ firestore }, device) {
  await getDeviceReference(firestore, device).delete();
}

export async function recordDelivery({ firestore }, device, messageId) {
  await getDeviceReference(firestore, device).update({ lastMessageId: messageId });
}

/** Lists the most recently registered devices, without those whose session has been revoked. */
export async function listSignedInDevices(context, userId) {
  const account = await readActiveAccount(context, userId);
  if (!account) {
    return [];
  }
  const devices = await getUserDevices(context.firestore, userId)
    .where('registeredAt', '>=', account.sessionsValidAfter)
    .orderBy('registeredAt', 'desc')
    .limit(MAX_DEVICE_COUNT)
    .get();
  return devices.docs.map((snapshot) => snapshot.data());
}
