import {
  getCollectionPath,
  getRecordPath,
  getSettingsPath,
} from '../../core/account/documentPaths.js';
import { MINUTE_MS } from '../../core/dates/calendarDate.js';
import { buildAlert } from './alertBuilders.js';

/** Returns the actions with which a test drives the price job on `server`. */
export function createPriceJobDriver(server) {
  const runJob = () => server.functions.priceJob.run({});

  /** Advances the clock by a minute and makes the feed quote gold at `goldEurPerGram`. */
  function pushTick(goldEurPerGram, options) {
    server.context.clock.advanceBy(MINUTE_MS);
    server.context.priceFeed.pushTick({ goldEurPerGram, ...options });
  }

  return {
    runJob,
    pushTick,
    getMessages: () => server.context.pushGateway.messages,
    readRecords: ({ userId }, name) => server.readCollection(getCollectionPath(userId, name)),

    async runTicks(...goldPrices) {
      for (const goldEurPerGram of goldPrices) {
        pushTick(goldEurPerGram);
        await runJob();
      }
    },

    runJobAt(timeMs) {
      server.context.clock.setTime(timeMs);
      return runJob();
    },

    /** Updates the user's settings and runs the trigger, which the test server does not fire. */
    async changeSettings({ userId }, fields) {
      const reference = server.context.firestore.doc(getSettingsPath(userId));
      const before = await reference.get();
      await reference.update(fields);
      const data = { before, after: await reference.get() };
      await server.functions.settingsTrigger.run({ params: { userId }, data });
    },

    /** Seeds a Premium user. Each entry of `alerts` holds the overrides of buildAlert. */
    async seedUserWithAlerts(alerts = [{}], userOptions = {}) {
      const user = await server.seedUser({ plan: 'premium', ...userOptions });
      for (const overrides of alerts) {
        const alert = buildAlert({ userId: user.userId, ...overrides });
        await server.context.firestore
          .doc(getRecordPath(user.userId, 'priceAlerts', alert.id))
          .set(alert);
      }
      return user;
    },
  };
}
