import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import {
  getAccountPath,
  getItemCounterPath,
  getRecordPath,
  getSettingsPath,
} from '../../core/account/documentPaths.js';
import { isActiveItem } from '../../core/items/item.js';
import { DEFAULT_SETTINGS } from '../../core/settings/settings.js';
import { USER, buildAccount, buildPlanFields } from '../support/builders.js';

/** Creates an Auth user with an account and records. Resolves to `{ userId, email, password }`. */
export async function seedUser({ auth, firestore, clock }, options = {}) {
  const { email = `${randomUUID()}@example.com`, password = USER.password } = options;
  const { plan = 'free', account, settings, items = [], sales = [] } = options;
  const { uid: userId } = await auth.createUser({ email, password });
  const syncedAt = FieldValue.serverTimestamp();
  const batch = firestore.batch();
  const writeDocument = (path, data) => batch.set(firestore.doc(path), data);

  writeDocument(
    getAccountPath(userId),
    buildAccount({
      id: userId,
      email,
      billingAccountToken: randomUUID(),
      ...buildPlanFields(plan, clock.now()),
      ...account,
    }),
  );
  writeDocument(getSettingsPath(userId), {
    ...DEFAULT_SETTINGS,
    updatedAt: 0,
    ...settings,
    syncedAt,
  });
  writeDocument(getItemCounterPath(userId), {
    activeItemCount: items.filter(isActiveItem).length,
    lastItemId: null,
  });
  for (const [collectionName, records] of Object.entries({ items, sales })) {
    for (const record of records) {
      writeDocument(getRecordPath(userId, collectionName, record.id), {
        ...record,
        userId,
        syncedAt,
      });
    }
  }
  await batch.commit();
  return { userId, email, password };
}
