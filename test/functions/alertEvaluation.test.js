import { getAccountPath, getRecordPath } from '../../core/account/documentPaths.js';
import { DAY_MS, MINUTE_MS } from '../../core/dates/calendarDate.js';
import { createPriceJobDriver } from '../support/priceJob.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();
const { getMessages, pushTick, readRecords, runJob, runTicks, seedUserWithAlerts } =
  createPriceJobDriver(server);

async function readAlertState(user) {
  return (await readRecords(user, 'priceAlerts'))[0].state;
}

/** Runs the job with its first alert write failing, as if the process had stopped there. */
async function runInterruptedTick(goldEurPerGram) {
  pushTick(goldEurPerGram);
  const { firestore } = server.context;
  const createBatch = firestore.batch.bind(firestore);
  let hasFailed = false;
  const batchSpy = jest.spyOn(firestore, 'batch').mockImplementation(() => {
    const batch = createBatch();
    const addCreation = batch.create.bind(batch);
    batch.create = (...parameters) => {
      if (!hasFailed) {
        hasFailed = true;
        throw new Error('interrupted');
      }
      return addCreation(...parameters);
    };
    return batch;
  });
  await expect(runJob()).rejects.toThrow('interrupted');
  batchSpy.mockRestore();
}

describe('a crossing', () => {
  test('fires an alert whose threshold the price reaches exactly', async () => {
    await seedUserWithAlerts();

    await runTicks(109, 110);

    expect(getMessages()).toMatchObject([{ title: 'Gold above €110.00/g' }]);
  });

  test('fires a "below" alert in dollars per ounce', async () => {
    await seedUserWithAlerts([{ direction: 'below', unit: 'usd_oz', threshold: 3850 }]);

    await runTicks(100, 99);

    expect(getMessages()).toMatchObject([
      { title: 'Gold below $3,850.00/oz', body: 'The price reached $3,849.06/oz.' },
    ]);
  });

  test('of a euro threshold by the exchange rate alone fires the alert', async () => {
    await seedUserWithAlerts([{ metal: 'silver', threshold: 1.25 }]);
    await runTicks(100);

    pushTick(100, { eurUsd: 1.2 });
    await runJob();

    expect(getMessages()).toMatchObject([{ title: 'Silver above €1.250/g' }]);
  });

  test("is announced in the account's language", async () => {
    await seedUserWithAlerts([{}], { settings: { language: 'it' } });

    await runTicks(109, 111);

    expect(getMessages()[0].title).toBe('Oro sopra 110,00\u00a0€/g');
  });
});

describe('one push is sent', () => {
  test('when the job runs twice on one tick', async () => {
    await seedUserWithAlerts();
    await runTicks(109, 111);

    await runJob();

    expect(getMessages()).toHaveLength(1);
  });

  test('when the job overlaps itself', async () => {
    await seedUserWithAlerts();
    await runTicks(109);

    pushTick(111);
    await Promise.all([runJob(), runJob()]);

    expect(getMessages()).toHaveLength(1);
  });

  test('to each user when the job stops halfway and runs again at another price', async () => {
    const users = [await seedUserWithAlerts(), await seedUserWithAlerts()];
    await runTicks(109);
    await runInterruptedTick(111);

    await runTicks(109.5);

    expect(
      getMessages()
        .map(({ userId }) => userId)
        .sort(),
    ).toEqual(users.map(({ userId }) => userId).sort());
  });

  test('when the price oscillates around the threshold', async () => {
    await seedUserWithAlerts();

    await runTicks(109.9, 110.1, 109.9, 110.1, 108.91, 110.1);

    expect(getMessages()).toHaveLength(1);
  });
});

describe('a fired alert', () => {
  test.each([
    ['above', [109, 111, 108.9]],
    ['below', [111, 109, 111.1]],
  ])('for "%s" re-arms when the price is 1%% back', async (direction, prices) => {
    const user = await seedUserWithAlerts([{ direction }]);

    await runTicks(...prices);

    expect(await readRecords(user, 'priceAlerts')).toMatchObject([
      { state: 'armed', lastFiredAt: expect.any(Number) },
    ]);
  });

  test('fires again on the crossing after it re-armed', async () => {
    await seedUserWithAlerts();

    await runTicks(109, 111, 108, 111);

    expect(getMessages()).toHaveLength(2);
  });
});

describe('nothing is sent', () => {
  test('on a stale tick', async () => {
    await seedUserWithAlerts();
    await runTicks(109);

    pushTick(111);
    server.context.clock.advanceBy(16 * MINUTE_MS);
    await runJob();

    expect(getMessages()).toEqual([]);
  });

  test('on an unconfirmed jump', async () => {
    await seedUserWithAlerts();

    await runTicks(100, 150, 100);

    expect(getMessages()).toEqual([]);
  });

  test('for an alert created when the price was already past it', async () => {
    await runTicks(109, 111);
    await seedUserWithAlerts();

    await runTicks(112);

    expect(getMessages()).toEqual([]);
  });

  test('for an alert armed after the tick that an interrupted job resumes', async () => {
    await seedUserWithAlerts();
    await runTicks(109);
    await runInterruptedTick(111);
    const user = await seedUserWithAlerts([{ updatedAt: server.context.clock.now() + 1 }]);

    await runTicks(112);

    expect(await readRecords(user, 'notifications')).toEqual([]);
  });

  test('for a deleted alert', async () => {
    const { userId } = await seedUserWithAlerts();
    await runTicks(109);
    await server.context.firestore.doc(getRecordPath(userId, 'priceAlerts', 'alert-1')).delete();

    await runTicks(111);

    expect(getMessages()).toEqual([]);
  });

  test('for an account that is being deleted', async () => {
    const user = await seedUserWithAlerts([{}], { account: { deletionRequestedAt: 1 } });

    await runTicks(109, 111);

    expect(await readRecords(user, 'notifications')).toEqual([]);
  });

  test("for an expired plan's alert, which stays armed", async () => {
    const user = await seedUserWithAlerts([{}], { plan: 'expired' });

    await runTicks(109, 111);

    expect(getMessages()).toEqual([]);
    expect(await readAlertState(user)).toBe('armed');
  });
});

test('a paused alert fires on the first crossing after the plan resumes', async () => {
  const { userId } = await seedUserWithAlerts([{}], { plan: 'expired' });
  await runTicks(109, 111);
  const { clock, firestore } = server.context;
  await firestore.doc(getAccountPath(userId)).update({ premiumEndsAt: clock.now() + DAY_MS });

  await runTicks(109, 111);

  expect(getMessages()).toHaveLength(1);
});
