import { buildItem } from '../support/builders.js';
import { connectToServer } from '../support/emulatorDevice.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();

async function requestItem(user, itemId) {
  const { backend } = await connectToServer(server, user);
  return fetch(backend.getFunctionUrl('getItem'), {
    method: 'POST',
    headers: {
      authorization: `Bearer ${await backend.auth.getIdToken()}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ data: { itemId } }),
  });
}

test("requesting another user's item id returns 404 and no data", async () => {
  const item = buildItem({ name: 'Item of user B' });
  await server.seedUser({ items: [item] });

  const response = await requestItem(await server.seedUser(), item.id);

  expect(response.status).toBe(404);
  expect(await response.text()).not.toContain('Item of user B');
});

test('the owner gets the item through the same request', async () => {
  const item = buildItem({ name: 'Item of user B' });

  const response = await requestItem(await server.seedUser({ items: [item] }), item.id);

  expect((await response.json()).result.name).toBe('Item of user B');
});
