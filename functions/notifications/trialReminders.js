import { DAY_MS } from '../../core/dates/calendarDate.js';
import { buildTrialContent } from '../../core/notifications/notification.js';
import { getPlan } from '../../core/plan/plan.js';
import { TRIAL_REMINDER_DAY_COUNT } from '../../core/plan/planStatus.js';
import { commitUnlessConflict } from '../jobs/conditionalWrites.js';
import { forEachMatch } from '../jobs/queryPages.js';
import { addNotification } from './notificationStore.js';

const REMINDER_LEAD_TIME_MS = TRIAL_REMINDER_DAY_COUNT * DAY_MS;

// An account has one trial, so a fixed id makes a second reminder a conflict.
const REMINDER_ID = 'trial-reminder';

/** Reads only the trials whose end came within the lead time since the last completed run. */
export async function queueTrialReminders(context) {
  const { firestore, clock } = context;
  const cursorReference = firestore.doc('jobState/trialReminders');
  const cursorMs = (await cursorReference.get()).get('cursorMs') ?? 0;
  const nowMs = clock.now();
  const endingTrials = firestore
    .collection('users')
    .where('trialEndsAt', '>', Math.max(cursorMs, nowMs))
    .where('trialEndsAt', '<=', nowMs + REMINDER_LEAD_TIME_MS);

  await forEachMatch(endingTrials, async (snapshot) => {
    const account = snapshot.data();
    if (getPlan(account, nowMs) === 'trial') {
      const batch = firestore.batch();
      const content = buildTrialContent(account);
      addNotification(context, batch, { id: REMINDER_ID, userId: snapshot.id, content });
      await commitUnlessConflict(batch);
    }
  });
  await cursorReference.set({ cursorMs: nowMs + REMINDER_LEAD_TIME_MS });
}
