import { act, screen } from '@testing-library/react-native';
import { getItemLink } from '../../core/links/links.js';
import { endSession } from '../../src/services/session/session.js';
import { buildItem } from '../support/builders.js';
import { pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

test('the add button offers the three add actions', async () => {
  await renderApp({ route: { name: 'Main', params: { tab: 'settings' } } });

  await pressButton('Add');

  expect(
    screen.getAllByRole('button', { name: /Add item|Scan invoice|Import spreadsheet/ }),
  ).toHaveLength(3);
});

test('the back button closes an open sheet before it changes the tab', async () => {
  const { backButton } = await renderApp();
  await pressByRole('tab', 'Settings');
  await pressButton('Add');

  await act(async () => backButton.press());

  expect(screen.queryByText('Add gold')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('the back button returns from another tab to the Dashboard', async () => {
  const { backButton } = await renderApp();
  await pressByRole('tab', 'Settings');

  await act(async () => backButton.press());

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('a sheet closes when a link opens another screen', async () => {
  const item = buildItem();
  const { links } = await renderApp({ items: [item] });
  await pressButton('Add');

  await act(async () => links.receiveUrl(getItemLink(item.id)));

  expect(screen.queryByText('Add gold', { includeHiddenElements: true })).toBeNull();
});

test('a confirmation closes when the session ends', async () => {
  const item = buildItem();
  const services = await renderApp({
    items: [item],
    route: { name: 'ItemDetail', params: { itemId: item.id } },
  });
  await pressButton('More actions');
  await pressButton('Delete item');

  await act(() => endSession(services));

  expect(screen.queryByText('Delete “Sovereign”?')).toBeNull();
});
