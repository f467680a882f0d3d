import { getAccountPath, getRecordPath } from '../../core/account/documentPaths.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/dates/calendarDate.js';
import { createPriceJobDriver } from '../support/priceJob.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();
const { changeSettings, getMessages, readRecords, runJob, runJobAt, runTicks, seedUserWithAlerts } =
  createPriceJobDriver(server);

const NIGHT_MS = Date.parse('2027-01-12T23:00:00+01:00');
const MORNING_MS = Date.parse('2027-01-13T07:00:00+01:00');

beforeEach(() => server.context.clock.setTime(NIGHT_MS));

describe('in a quiet window', () => {
  async function deferAlerts(alerts = [{}], settings = {}) {
    const user = await seedUserWithAlerts(alerts, {
      settings: { quietStart: '22:00', quietEnd: '07:00', ...settings },
    });
    await runTicks(109, 111, 113);
    return user;
  }

  test('deferred notifications are collapsed into one push at its end', async () => {
    await deferAlerts([{}, { id: 'alert-2', threshold: 112 }]);

    await runJobAt(MORNING_MS);

    expect(getMessages()).toMatchObject([
      {
        title: '2 updates',
        body: 'Gold above €112.00/g · Gold above €110.00/g',
        url: 'zecchino://notifications',
      },
    ]);
  });

  test('the push arrives at its end even with the feed down', async () => {
    await deferAlerts();
    server.context.priceFeed.isUnavailable = true;

    await expect(runJobAt(MORNING_MS)).rejects.toThrow('price feed is unavailable');

    expect(getMessages()).toHaveLength(1);
  });

  test('turning the window off delivers the deferred push on the next run', async () => {
    const user = await deferAlerts();

    await changeSettings(user, { quietStart: null, quietEnd: null });
    await runJob();

    expect(getMessages()).toHaveLength(1);
  });

  test('extending the window defers the push to its new end', async () => {
    const user = await deferAlerts();

    await changeSettings(user, { quietEnd: '09:00' });
    await runJobAt(MORNING_MS);

    expect(await readRecords(user, 'notifications')).toMatchObject([
      { deliverAt: MORNING_MS + 2 * HOUR_MS },
    ]);
  });

  test('deleting the alert cancels its deferred push', async () => {
    const { userId } = await deferAlerts();
    await server.context.firestore.doc(getRecordPath(userId, 'priceAlerts', 'alert-1')).delete();

    await runJobAt(MORNING_MS);

    expect(getMessages()).toEqual([]);
  });

  test('deleting the account removes its deferred notification', async () => {
    const user = await deferAlerts();
    await server.context.firestore.doc(getAccountPath(user.userId)).delete();

    await runJobAt(MORNING_MS);

    expect(await readRecords(user, 'notifications')).toEqual([]);
  });

  test("an unknown time zone is treated as Rome's", async () => {
    const user = await deferAlerts([{}], { timezone: 'Europe/Atlantis' });

    expect(await readRecords(user, 'notifications')).toMatchObject([{ deliverAt: MORNING_MS }]);
  });
});

describe('a failed send', () => {
  async function failFirstSend() {
    const user = await seedUserWithAlerts();
    server.context.pushGateway.isUnavailable = true;
    await expect(runTicks(109, 111)).rejects.toThrow('push gateway is unavailable');
    return user;
  }

  test('is retried later, once', async () => {
    await failFirstSend();
    server.context.pushGateway.isUnavailable = false;

    await runJobAt(NIGHT_MS + 10 * MINUTE_MS);
    await runJobAt(NIGHT_MS + DAY_MS);

    expect(getMessages()).toHaveLength(1);
  });

  test('is abandoned after the 28th attempt', async () => {
    const user = await failFirstSend();
    const [{ id }] = await readRecords(user, 'notifications');
    const path = getRecordPath(user.userId, 'notifications', id);
    await server.context.firestore.doc(path).update({ attemptCount: 27 });

    await expect(runJobAt(NIGHT_MS + DAY_MS)).rejects.toThrow();

    expect(await server.readDocument(path)).toMatchObject({ deliverAt: null });
  });
});

test('a run that starts while another is sending does not send the push again', async () => {
  await seedUserWithAlerts();
  const { pushGateway } = server.context;
  const { send } = pushGateway;
  jest.spyOn(pushGateway, 'send').mockImplementationOnce(async (userId, message) => {
    await runTicks(112);
    await send(userId, message);
  });

  await runTicks(109, 111);

  expect(getMessages()).toHaveLength(1);
});

test('without a push gateway the notification is listed and not retried', async () => {
  const user = await seedUserWithAlerts();
  server.context.pushGateway = null;

  await runTicks(109, 111);

  expect(await readRecords(user, 'notifications')).toMatchObject([{ deliverAt: null }]);
});

test('retention deletes only the notifications that are over 90 days old', async () => {
  const user = await seedUserWithAlerts([{}, { id: 'alert-2', threshold: 112 }]);
  await runTicks(109, 111);
  server.context.clock.advanceBy(91 * DAY_MS);
  await runTicks(113);

  await server.functions.notificationRetentionJob.run({});

  expect(await readRecords(user, 'notifications')).toMatchObject([
    { details: { alertId: 'alert-2' } },
  ]);
});

describe('the trial reminder', () => {
  const trialEndsAt = NIGHT_MS + 7 * DAY_MS;

  test('is not sent more than two days before the end', async () => {
    await server.seedUser({ account: { trialEndsAt } });

    await runJobAt(trialEndsAt - 2 * DAY_MS - 5 * MINUTE_MS);

    expect(getMessages()).toEqual([]);
  });

  test('is sent once, two days before the end', async () => {
    await server.seedUser({ account: { trialEndsAt } });

    await runJobAt(trialEndsAt - 2 * DAY_MS);
    await runJobAt(trialEndsAt - DAY_MS);

    expect(getMessages()).toMatchObject([
      { body: expect.stringContaining('19 January'), url: 'zecchino://subscription' },
    ]);
  });

  test('waits for the end of the quiet window', async () => {
    const settings = { quietStart: '22:00', quietEnd: '07:00' };
    const user = await server.seedUser({ account: { trialEndsAt }, settings });

    await runJobAt(trialEndsAt - 2 * DAY_MS);

    expect(await readRecords(user, 'notifications')).toMatchObject([
      { deliverAt: MORNING_MS + 5 * DAY_MS },
    ]);
  });

  test('is cancelled when the user subscribes while it is deferred', async () => {
    const settings = { quietStart: '22:00', quietEnd: '07:00' };
    const { userId } = await server.seedUser({ account: { trialEndsAt }, settings });
    await runJobAt(trialEndsAt - 2 * DAY_MS);

    const premiumEndsAt = trialEndsAt + 30 * DAY_MS;
    await server.context.firestore.doc(getAccountPath(userId)).update({ premiumEndsAt });
    await runJobAt(MORNING_MS + 5 * DAY_MS);

    expect(getMessages()).toEqual([]);
  });

  test('is not sent to a user who has subscribed', async () => {
    await server.seedUser({ plan: 'premium', account: { trialEndsAt } });

    await runJobAt(trialEndsAt - DAY_MS);

    expect(getMessages()).toEqual([]);
  });
});
