import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { getRecordPath } from '../../core/account/documentPaths.js';
import { buildAlert } from '../support/alertBuilders.js';
import { connectToServer } from '../support/emulatorDevice.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();
const DENIAL = { code: 'permission-denied' };

async function getReferenceAs(user, path) {
  const { client } = await connectToServer(server, user);
  return doc(client.firestore, path);
}

describe.each(['priceAlerts', 'notifications', 'devices'])('%s', (collectionName) => {
  let owner;
  let path;

  beforeEach(async () => {
    owner = await server.seedUser({ plan: 'premium' });
    path = getRecordPath(owner.userId, collectionName, 'record-1');
    await server.context.firestore.doc(path).set({ id: 'record-1' });
  });

  test('is readable by its owner only', async () => {
    const ownReference = await getReferenceAs(owner, path);
    const foreignReference = await getReferenceAs(await server.seedUser(), path);

    expect((await getDoc(ownReference)).exists()).toBe(true);
    await expect(getDoc(foreignReference)).rejects.toMatchObject(DENIAL);
  });

  test('is not writable by its owner, even with Premium', async () => {
    const reference = await getReferenceAs(owner, path);

    await expect(setDoc(doc(reference.parent), buildAlert())).rejects.toMatchObject(DENIAL);
    await expect(updateDoc(reference, { state: 'armed' })).rejects.toMatchObject(DENIAL);
    await expect(deleteDoc(reference)).rejects.toMatchObject(DENIAL);
  });
});

test("no user can read or write the price job's state", async () => {
  const reference = await getReferenceAs(await server.seedUser(), 'jobState/prices');

  await expect(getDoc(reference)).rejects.toMatchObject(DENIAL);
  await expect(setDoc(reference, { evaluatedPrices: {} })).rejects.toMatchObject(DENIAL);
});
