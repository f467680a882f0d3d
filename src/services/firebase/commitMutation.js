import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import {
  getItemCounterPath,
  getRecordPath,
  getSettingsPath,
} from '../../../core/account/documentPaths.js';
import { FREE_ITEM_LIMIT } from '../../../core/plan/plan.js';
import { applyMutation } from '../../../core/sync/applyMutation.js';
import { getCommitResult } from '../../../core/sync/mutationResults.js';
import { calculateActiveCountChange } from '../../../core/sync/records.js';
import { convertFirebaseError } from './firebaseErrors.js';
import { readRecord } from './readRecord.js';

/** Replays `mutation` in a transaction. `changes` holds its records as the server now has them. */
export async function commitMutation(firestore, mutation, deniedState = null) {
  let serverState = null;
  try {
    return await runTransaction(firestore, async (transaction) => {
      serverState = null;
      serverState = await readServerState(firestore, transaction, mutation);
      const result = applyMutation(serverState, mutation);
      writeChanges(firestore, transaction, { mutation, serverState, ...result.changes });
      return getCommitResult(serverState, result);
    });
  } catch (error) {
    // A value that Firestore cannot store fails on every attempt, and must not block the queue.
    if (error.code === 'invalid-argument') {
      return { rejectionCode: 'invalidArgument' };
    }
    if (error.code !== 'permission-denied' || !serverState) {
      throw convertFirebaseError(error);
    }
    // The rules also deny a write that lost a race. Two denials of one state are a real rejection.
    if (JSON.stringify(serverState) !== JSON.stringify(deniedState)) {
      return commitMutation(firestore, mutation, serverState);
    }
    const isOverLimit =
      mutation.type === 'createItem' && serverState.counter.activeItemCount >= FREE_ITEM_LIMIT;
    return { rejectionCode: isOverLimit ? 'itemLimitReached' : 'permissionDenied' };
  }
}

async function readServerState(firestore, transaction, { type, userId, payload }) {
  const readPath = async (path) => readRecord(await transaction.get(doc(firestore, path)));
  if (type === 'updateSettings') {
    return { settings: await readPath(getSettingsPath(userId)) };
  }
  const { itemId, saleId } = payload;
  const [counter, item, sale] = await Promise.all([
    readPath(getItemCounterPath(userId)),
    readPath(getRecordPath(userId, 'items', itemId)),
    saleId && readPath(getRecordPath(userId, 'sales', saleId)),
  ]);
  return { counter, items: item ? { [itemId]: item } : {}, sales: sale ? { [saleId]: sale } : {} };
}

function writeChanges(firestore, transaction, changeSet) {
  const { mutation, serverState, items = [], sales = [], settings } = changeSet;
  const { userId } = mutation;

  function writeRecord(path, record) {
    transaction.set(doc(firestore, path), { ...record, syncedAt: serverTimestamp() });
  }

  if (settings) {
    writeRecord(getSettingsPath(userId), settings);
  }
  for (const sale of sales) {
    writeRecord(getRecordPath(userId, 'sales', sale.id), sale);
  }
  for (const item of items) {
    writeRecord(getRecordPath(userId, 'items', item.id), item);
    const countChange = calculateActiveCountChange(serverState.items, [item]);
    if (countChange !== 0) {
      transaction.set(doc(firestore, getItemCounterPath(userId)), {
        activeItemCount: serverState.counter.activeItemCount + countChange,
        lastItemId: item.id,
      });
    }
  }
}
