import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { PRICE_HISTORY_COLLECTION } from '../../core/account/documentPaths.js';
import { DAY_MS } from '../../core/dates/calendarDate.js';
import { LOOPBACK_HOST, TEST_PORTS } from '../../dev/emulators/emulatorSettings.js';
import { createPriceJobDriver } from '../support/priceJob.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();
const { runTicks } = createPriceJobDriver(server);
const BUCKET_PATH = `${PRICE_HISTORY_COLLECTION}/daily-2020`;
const ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${TEST_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};

async function runBackfill(csvText, ...flags) {
  const directory = await mkdtemp(path.join(tmpdir(), 'backfill-'));
  const filePath = path.join(directory, 'gold.csv');
  await writeFile(filePath, csvText);
  const scriptArguments = ['--project', server.projectId, '--series', 'gold', ...flags, filePath];
  return promisify(execFile)(process.execPath, ['scripts/backfillPrices.js', ...scriptArguments], {
    env: ENVIRONMENT,
  }).finally(() => rm(directory, { recursive: true }));
}

function seedBucket() {
  const points = { '2020-03-16': { gold: 1500, eurUsd: 1.1 } };
  return server.context.firestore.doc(BUCKET_PATH).set({ kind: 'daily', points, updatedAt: 1 });
}

test('adds the missing values and keeps the stored ones', async () => {
  await seedBucket();

  const { stdout } = await runBackfill('date,value\n2020-03-16,1\n2020-04,1683\n');

  expect(stdout).toBe('gold: 1 written, 1 already stored\n');
  expect((await server.readDocument(BUCKET_PATH)).points).toEqual({
    '2020-03-16': { gold: 1500, eurUsd: 1.1 },
    '2020-04-15': { gold: 1683 },
  });
});

test('--overwrite replaces the stored value of that series only', async () => {
  await seedBucket();

  await runBackfill('date,value\n2020-03-16,1514\n', '--overwrite');

  expect((await server.readDocument(BUCKET_PATH)).points).toEqual({
    '2020-03-16': { gold: 1514, eurUsd: 1.1 },
  });
});

test("advances updatedAt past the apps' cursor when the operator's clock is slow", async () => {
  server.context.clock.advanceBy(DAY_MS);
  await runTicks(100);
  const [{ updatedAt: cursorMs }] = await server.readCollection(PRICE_HISTORY_COLLECTION);

  await runBackfill('date,value\n2020-04,1683\n');

  expect((await server.readDocument(BUCKET_PATH)).updatedAt).toBeGreaterThan(cursorMs);
});

test('names an invalid line and writes nothing', async () => {
  const backfill = runBackfill('date,value\n2020-03,1591\n2020-04,n/a\n');

  await expect(backfill).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('line 3'),
  });
  expect(await server.readCollection(PRICE_HISTORY_COLLECTION)).toEqual([]);
});
