import { act, screen, waitFor } from '@testing-library/react-native';
import { getCollectionPath } from '../../core/account/documentPaths.js';
import { addItem, recordSale } from '../../src/services/portfolio/portfolioActions.js';
import { selectPendingMutations } from '../../src/store/mutationsSlice.js';
import { createFakePlatform } from '../fakes/platform/createFakePlatform.js';
import { buildItem, buildItemFields, buildSale } from '../support/builders.js';
import { pressButton } from '../support/interactions.js';
import { launchApp } from '../support/launchApp.js';
import { getCurrentRoute } from '../support/renderApp.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();

async function launchWithItems({ itemCount, plan, platform }) {
  const items = Array.from({ length: itemCount }, () => buildItem());
  await server.seedPrices();
  const user = await server.seedUser({ plan, items });
  return { user, items, services: await launchApp(server, { user, platform }) };
}

async function pressAddItem() {
  await pressButton('Add');
  await pressButton(/Add item/);
}

async function syncEdit({ store }, performEdit) {
  await act(performEdit);
  await waitFor(() => expect(selectPendingMutations(store.getState())).toHaveLength(0));
}

const readItems = ({ userId }) => server.readCollection(getCollectionPath(userId, 'items'));

describe('a free user with 20 items', () => {
  test('gets the Paywall after tapping "Add item"', async () => {
    await launchWithItems({ itemCount: 20 });

    await pressAddItem();

    expect(screen.getByRole('heading', { name: 'Room for every coin and bar' })).toBeOnTheScreen();
  });

  test('lands in the item editor after starting the trial', async () => {
    await launchWithItems({ itemCount: 20 });
    await pressAddItem();

    await pressButton('Start 7-day free trial');

    await waitFor(() => expect(getCurrentRoute().name).toBe('ItemEditor'));
  });

  test('can save a 21st item after subscribing', async () => {
    const { user, services } = await launchWithItems({ itemCount: 20, plan: 'expired' });
    await pressAddItem();
    await pressButton(/Subscribe/);
    await screen.findByText('Welcome to Premium');

    await syncEdit(services, () => addItem(services, buildItemFields()));

    expect(await readItems(user)).toHaveLength(21);
  });

  test('can save another item after selling one out', async () => {
    const { user, items, services } = await launchWithItems({ itemCount: 20 });
    await syncEdit(services, () => recordSale(services, items[0].id, buildSale()));

    await syncEdit(services, () => addItem(services, buildItemFields()));

    expect(await readItems(user)).toHaveLength(21);
  });

  test('gets Premium at the next launch when verification was interrupted', async () => {
    const platform = createFakePlatform();
    const { user } = await launchWithItems({ itemCount: 20, plan: 'expired', platform });
    server.context.purchaseVerifiers.apple.isReachable = false;
    await pressAddItem();
    await pressButton(/Subscribe/);
    await screen.findByText(/No need to pay again/);
    await screen.unmountAsync();
    server.context.purchaseVerifiers.apple.isReachable = true;

    await launchApp(server, {
      user,
      platform,
      route: { name: 'Main', params: { tab: 'settings' } },
    });

    expect(await screen.findByText(/^Renews on/)).toBeOnTheScreen();
  });
});
