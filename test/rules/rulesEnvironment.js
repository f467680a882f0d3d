import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';
import { getAccountPath } from '../../core/account/documentPaths.js';
import { isActiveItem } from '../../core/items/item.js';
import { DEFAULT_SETTINGS } from '../../core/settings/settings.js';
import { LOOPBACK_HOST, TEST_PORTS } from '../../dev/emulators/emulatorSettings.js';
import { USER, buildAccount } from '../support/builders.js';

export const ACCOUNT_PATH = getAccountPath(USER.userId);
export const AUTH_TIME_SECONDS = 1_700_000_000;

/** Resolves to 'allowed' or 'denied'. Any other failure of `request` rejects. */
export function getOutcome(request) {
  return request.then(
    () => 'allowed',
    (error) => (error.code === 'permission-denied' ? 'denied' : Promise.reject(error)),
  );
}

// Each builder returns `{ [path]: data }`, so that spreading several of them makes a batch.

function buildRecordWrite(relativePath, data) {
  return { [`${ACCOUNT_PATH}/${relativePath}`]: { syncedAt: serverTimestamp(), ...data } };
}

export function buildItemWrite(item) {
  return buildRecordWrite(`items/${item.id}`, item);
}

export function buildSaleWrite(sale) {
  return buildRecordWrite(`sales/${sale.id}`, sale);
}

export function buildSettingsWrite(overrides) {
  return buildRecordWrite('settings/current', { ...DEFAULT_SETTINGS, updatedAt: 10, ...overrides });
}

export function buildSnapshotWrite({ date = '2026-03-02', ...overrides } = {}) {
  const amounts = { marketValueCents: 73_200, saleValueCents: 71_004, costCents: 50_000 };
  return buildRecordWrite(`snapshots/${date}`, { date, ...amounts, ...overrides });
}

export function buildCounterWrite(activeItemCount, lastItemId) {
  return { [`${ACCOUNT_PATH}/itemCounter/current`]: { activeItemCount, lastItemId } };
}

export function commitWrites(firestore, dataByPath) {
  const batch = writeBatch(firestore);
  for (const [path, data] of Object.entries(dataByPath)) {
    batch.set(doc(firestore, path), data);
  }
  return batch.commit();
}

/** Loads firestore.rules into a project of the emulator that is emptied after each test. */
export function setUpRulesEnvironment() {
  let environment;
  setLogLevel('silent');

  const rules = {
    /** Returns a client that is signed in as `userId`, or signed out if that is null. */
    createClient(userId, claims = {}) {
      const context = userId
        ? environment.authenticatedContext(userId, { auth_time: AUTH_TIME_SECONDS, ...claims })
        : environment.unauthenticatedContext();
      return context.firestore();
    },

    writeAsServer: (dataByPath) =>
      environment.withSecurityRulesDisabled((context) =>
        commitWrites(context.firestore(), dataByPath),
      ),

    /** Resolves to 'allowed' or 'denied'. */
    writeAsOwner: (dataByPath) => getOutcome(commitWrites(rules.ownerClient, dataByPath)),

    seedAccount: ({ account, items = [], sales = [] } = {}) =>
      rules.writeAsServer({
        [ACCOUNT_PATH]: buildAccount(account),
        ...buildSettingsWrite(),
        ...buildCounterWrite(items.filter(isActiveItem).length, null),
        ...Object.assign({}, ...items.map(buildItemWrite), ...sales.map(buildSaleWrite)),
      }),
  };

  beforeAll(async () => {
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: TEST_PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    rules.ownerClient = rules.createClient(USER.userId);
  });
  afterEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return rules;
}
