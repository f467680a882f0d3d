import { DAY_MS } from '../../core/dates/calendarDate.js';
import { getPlan } from '../../core/plan/plan.js';
import { CHUNK_SIZE } from '../../core/sync/bulkChunks.js';
import { MAX_CLOCK_LEAD_MS } from '../../core/sync/mutationTime.js';
import { requireArgument } from '../callables/guards.js';

const RESUME_PERIOD_MS = 7 * DAY_MS;

/** Returns the mutation in the request of a bulk callable: `{ userId, updatedAt, ...payload }`. */
export function readMutation({ clock }, { userId, data }) {
  const { userId: authorId, updatedAt, ...payload } = data;
  // A request can be in flight while the device switches to another account.
  requireArgument(authorId === userId, 'userId must be the uid of the caller');
  requireArgument(
    Number.isFinite(updatedAt) && updatedAt > 0 && updatedAt <= clock.now() + MAX_CLOCK_LEAD_MS,
    `updatedAt must be epoch ms at most ${MAX_CLOCK_LEAD_MS} after server time`,
  );
  return { userId, updatedAt, payload };
}

export function requireChunk(entries, parameterName) {
  requireArgument(
    Array.isArray(entries) && entries.length <= CHUNK_SIZE,
    `${parameterName} must be an array of at most ${CHUNK_SIZE} entries`,
  );
}

/** Returns the plan at `startedAt`, so that an import or restore can finish after an expiry. */
export function getPlanAtStart({ clock }, account, startedAt) {
  return getPlan(account, Math.max(startedAt, clock.now() - RESUME_PERIOD_MS));
}
