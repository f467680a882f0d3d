import { MAX_ALERT_COUNT } from '../../core/alerts/priceAlert.js';
import { ALERT_FIELDS, buildAlert } from '../support/alertBuilders.js';
import { connectToServer } from '../support/emulatorDevice.js';
import { createPriceJobDriver } from '../support/priceJob.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();
const { readRecords, runTicks, seedUserWithAlerts } = createPriceJobDriver(server);

async function callAs(user, name, data) {
  const { backend } = await connectToServer(server, user);
  return backend.callFunction(name, { alertId: 'alert-1', ...data });
}

describe('savePriceAlert', () => {
  test('stores only the fields of an armed alert', async () => {
    const user = await server.seedUser({ plan: 'trial' });

    await callAs(user, 'savePriceAlert', { ...ALERT_FIELDS, state: 'fired', userId: 'another' });

    expect(await readRecords(user, 'priceAlerts')).toEqual([
      buildAlert({
        userId: user.userId,
        createdAt: expect.any(Number),
        updatedAt: expect.any(Number),
      }),
    ]);
  });

  test('edits an existing alert and arms it', async () => {
    const user = await seedUserWithAlerts([{ state: 'fired', lastFiredAt: 5 }]);

    await callAs(user, 'savePriceAlert', { ...ALERT_FIELDS, threshold: 120 });

    expect(await readRecords(user, 'priceAlerts')).toMatchObject([
      { threshold: 120, state: 'armed', createdAt: 1 },
    ]);
  });

  test('rejects a free plan', async () => {
    const call = callAs(await server.seedUser(), 'savePriceAlert', ALERT_FIELDS);

    await expect(call).rejects.toMatchObject({ code: 'premiumRequired' });
  });

  test.each([{ threshold: -1 }, { alertId: 'a/b/c' }])('rejects %j', async (data) => {
    const user = await server.seedUser({ plan: 'premium' });

    const call = callAs(user, 'savePriceAlert', { ...ALERT_FIELDS, ...data });

    await expect(call).rejects.toMatchObject({ code: 'invalidArgument' });
  });

  test('rejects an alert past the limit', async () => {
    const alerts = Array.from({ length: MAX_ALERT_COUNT }, (_, index) => ({ id: `old-${index}` }));

    const call = callAs(await seedUserWithAlerts(alerts), 'savePriceAlert', ALERT_FIELDS);

    await expect(call).rejects.toMatchObject({ code: 'alertLimitReached' });
  });
});

describe('setPriceAlertState', () => {
  test('re-arms a fired alert, which then waits for the next crossing', async () => {
    const user = await seedUserWithAlerts();
    await runTicks(109, 111);

    await callAs(user, 'setPriceAlertState', { state: 'armed' });
    await runTicks(112);

    expect(await readRecords(user, 'priceAlerts')).toMatchObject([{ state: 'armed' }]);
  });

  test("does not find another user's alert", async () => {
    await seedUserWithAlerts();

    const call = callAs(await server.seedUser(), 'setPriceAlertState', { state: 'disabled' });

    await expect(call).rejects.toMatchObject({ code: 'notFound' });
  });

  test('rejects arming on an expired plan', async () => {
    const user = await seedUserWithAlerts([{ state: 'disabled' }], { plan: 'expired' });

    const call = callAs(user, 'setPriceAlertState', { state: 'armed' });

    await expect(call).rejects.toMatchObject({ code: 'premiumRequired' });
  });
});

test('deletePriceAlert works on an expired plan', async () => {
  const user = await seedUserWithAlerts([{}], { plan: 'expired' });

  await callAs(user, 'deletePriceAlert');

  expect(await readRecords(user, 'priceAlerts')).toEqual([]);
});

test('markNotificationsRead leaves a later notification unread', async () => {
  const user = await seedUserWithAlerts([{}, { id: 'alert-2', threshold: 112 }]);
  await runTicks(109, 111);
  const [{ createdAt }] = await readRecords(user, 'notifications');
  await runTicks(113);

  await callAs(user, 'markNotificationsRead', { newestCreatedAt: createdAt });

  const notifications = await readRecords(user, 'notifications');
  expect(notifications.filter(({ readAt }) => readAt === null)).toMatchObject([
    { details: { alertId: 'alert-2' } },
  ]);
});
