import { collection, deleteDoc, doc, getDoc, getDocs } from 'firebase/firestore';
import { USER, buildAccount, buildItem, buildSale } from '../support/builders.js';
import {
  ACCOUNT_PATH,
  AUTH_TIME_SECONDS,
  buildCounterWrite,
  buildItemWrite,
  buildSaleWrite,
  buildSettingsWrite,
  buildSnapshotWrite,
  commitWrites,
  getOutcome,
  setUpRulesEnvironment,
} from './rulesEnvironment.js';

const rules = setUpRulesEnvironment();

const ITEM = buildItem({ quantity: 5 });
const NEW_ITEM = buildItem();
const SALE = buildSale({ itemId: ITEM.id });

// `ownerAccess` is what a valid session of the owner may do. `write` is a well-formed write.
const COLLECTIONS = [
  { path: ACCOUNT_PATH, ownerAccess: ['get'] },
  {
    path: `${ACCOUNT_PATH}/items/${ITEM.id}`,
    ownerAccess: ['get', 'list', 'write'],
    write: buildItemWrite({ ...ITEM, name: 'Renamed' }),
  },
  {
    path: `${ACCOUNT_PATH}/sales/${SALE.id}`,
    ownerAccess: ['get', 'list', 'write'],
    write: {
      ...buildSaleWrite(SALE),
      ...buildItemWrite({ ...ITEM, quantityRemaining: 4, lastSaleId: SALE.id }),
    },
  },
  {
    path: `${ACCOUNT_PATH}/itemCounter/current`,
    ownerAccess: ['get', 'write'],
    write: { ...buildItemWrite(NEW_ITEM), ...buildCounterWrite(2, NEW_ITEM.id) },
  },
  {
    path: `${ACCOUNT_PATH}/settings/current`,
    ownerAccess: ['get', 'write'],
    write: buildSettingsWrite({ currency: 'USD' }),
  },
  {
    path: `${ACCOUNT_PATH}/snapshots/2026-03-02`,
    ownerAccess: ['get', 'list', 'write'],
    write: buildSnapshotWrite({ date: '2026-03-02' }),
  },
  { path: `${ACCOUNT_PATH}/priceAlerts/id`, ownerAccess: ['get', 'list'] },
  { path: `${ACCOUNT_PATH}/importBatches/id`, ownerAccess: ['get', 'list'] },
  { path: `${ACCOUNT_PATH}/attachments/id`, ownerAccess: ['get', 'list'] },
  { path: `${ACCOUNT_PATH}/devices/id`, ownerAccess: ['get', 'list'] },
  { path: `${ACCOUNT_PATH}/notifications/id`, ownerAccess: ['get', 'list'] },
  { path: 'prices/latest', ownerAccess: ['get'], isShared: true },
  { path: 'priceHistory/id', ownerAccess: ['get', 'list'], isShared: true },
  { path: `${ACCOUNT_PATH}/quotas/id`, ownerAccess: [] },
  { path: `${ACCOUNT_PATH}/restores/id`, ownerAccess: [] },
  { path: `${ACCOUNT_PATH}/codes/current`, ownerAccess: [] },
  { path: 'accountDeletions/id', ownerAccess: [] },
  { path: 'jobState/id', ownerAccess: [] },
  { path: 'newsCache/it', ownerAccess: [] },
  { path: 'purchases/id', ownerAccess: [] },
];

/** Tries every operation on every collection, and returns the allowed ones by path. */
async function listAllowedOperations(firestore) {
  const operationsByPath = {};
  for (const { path, write = { [path]: { id: 'id' } } } of COLLECTIONS) {
    const reference = doc(firestore, path);
    const outcomes = await Promise.all([
      getOutcome(getDoc(reference)),
      getOutcome(getDocs(collection(firestore, reference.parent.path))),
    ]);
    outcomes.push(await getOutcome(commitWrites(firestore, write)));
    outcomes.push(await getOutcome(deleteDoc(reference)));
    operationsByPath[path] = ['get', 'list', 'write', 'delete'].filter(
      (operation, index) => outcomes[index] === 'allowed',
    );
  }
  return operationsByPath;
}

function buildExpectedAccess(getOperations) {
  return Object.fromEntries(COLLECTIONS.map((entry) => [entry.path, getOperations(entry)]));
}

const EXPECTED_ACCESS = {
  'its own documents and prices': buildExpectedAccess(({ ownerAccess }) => ownerAccess),
  'only prices': buildExpectedAccess(({ ownerAccess, isShared }) => (isShared ? ownerAccess : [])),
  nothing: buildExpectedAccess(() => []),
};

const SESSIONS = [
  { session: 'the owner', access: 'its own documents and prices' },
  {
    session: 'the owner after the second step',
    account: { twoFactorEnabled: true },
    claims: { secondFactorVerified: true },
    access: 'its own documents and prices',
  },
  { session: 'another user', userId: 'user-2', access: 'only prices' },
  { session: 'a signed-out client', userId: null, access: 'nothing' },
  {
    session: 'a password-only session with two-step on',
    account: { twoFactorEnabled: true },
    access: 'nothing',
  },
  {
    session: 'a revoked session',
    account: { sessionsValidAfter: (AUTH_TIME_SECONDS + 1) * 1000 },
    access: 'nothing',
  },
  { session: 'an account being deleted', account: { deletionRequestedAt: 1 }, access: 'nothing' },
];

test.each(SESSIONS)(
  '$session can access $access',
  async ({ userId = USER.userId, account, claims, access }) => {
    await rules.seedAccount({ account, items: [ITEM] });
    await rules.writeAsServer({ 'users/user-2': buildAccount({ id: 'user-2' }) });

    const operationsByPath = await listAllowedOperations(rules.createClient(userId, claims));

    expect(operationsByPath).toEqual(EXPECTED_ACCESS[access]);
  },
);

test('the unexpired token of a purged account can access nothing', async () => {
  const operationsByPath = await listAllowedOperations(rules.createClient(USER.userId));

  expect(operationsByPath).toEqual(EXPECTED_ACCESS.nothing);
});
