import { act, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../core/settings/settings.js';
import { PREFERENCES_KEY } from '../../src/services/device/preferences.js';
import { buildItem } from '../support/builders.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

function renderSettings(scenario) {
  return renderApp({
    items: [buildItem()],
    route: { name: 'Main', params: { tab: 'settings' } },
    ...scenario,
  });
}

test.each([
  ['Sell spread', '10', '+€158.80 · +31.8%'],
  ['Sovereigns: Sell spread', '0', '+€232.00 · +46.4%'],
  ['Buy spread', '20', '+€210.04 · +42.0%'],
])('%s at %s gives a gain of %s', async (label, text, expectedGain) => {
  await renderApp({ items: [buildItem()], route: { name: 'Spreads' } });

  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expectedGain)).toBeOnTheScreen();
});

test('rejects a spread above 50%', async () => {
  await renderApp({ route: { name: 'Spreads' } });

  await fillField('Sell spread', '51');
  await pressButton('Save');

  expect(screen.getByText('Enter a percentage from 0 to 50.')).toBeOnTheScreen();
});

test('saving one spread keeps a change that another device made to the others', async () => {
  const { backend } = await renderApp({ route: { name: 'Spreads' } });
  const settings = { ...DEFAULT_SETTINGS, sellSpreadPctByGroup: { bar: 1 }, updatedAt: 1 };
  await act(async () => backend.records.writeRecords({ settings }));

  await fillField('Buy spread', '7');
  await pressButton('Save');

  await waitFor(() => expect(backend.records.getRecords().settings.defaultBuySpreadPct).toBe(7));
  expect(backend.records.getRecords().settings.sellSpreadPctByGroup).toEqual({ bar: 1 });
});

describe('before the first sync', () => {
  const scenario = { isSyncPending: true, settings: { defaultSellSpreadPct: 8, currency: 'USD' } };

  test('the spreads form waits for the spreads of the account', async () => {
    const { backend } = await renderApp({ ...scenario, route: { name: 'Spreads' } });

    await act(async () => backend.records.writeRecords({}));

    expect(await screen.findByLabelText('Sell spread')).toHaveDisplayValue('8');
  });

  test('Settings shows no default in place of a setting of the account', async () => {
    await renderSettings(scenario);

    expect(screen.queryByText(/Sell 3%|Euro/)).toBeNull();
  });

  test('a choice that equals the default reaches the account', async () => {
    const { backend } = await renderSettings(scenario);

    await pressButton(/Currency/);
    await pressByRole('radio', 'Euro');
    await act(async () => backend.records.writeRecords({}));

    await waitFor(() => expect(backend.records.getRecords().settings.currency).toBe('EUR'));
  });
});

test('the USD setting converts totals at the live rate', async () => {
  await renderSettings();

  await pressButton(/Currency/);
  await pressByRole('radio', 'US dollar');
  await pressByRole('tab', 'Dashboard');

  expect(await screen.findByText('$915.00')).toBeOnTheScreen();
});

test('the language applies to the screens and to the account', async () => {
  const { backend } = await renderSettings();

  await pressButton(/Language/);
  await pressByRole('radio', 'Italiano');

  expect(screen.getByRole('tab', { name: 'Riepilogo' })).toBeOnTheScreen();
  await waitFor(() => expect(backend.records.getRecords().settings.language).toBe('it'));
});

test('the theme is stored on the device', async () => {
  const { keyValueStorage } = await renderSettings();

  await pressButton(/Theme/);
  await pressByRole('radio', 'Dark');

  expect(JSON.parse(await keyValueStorage.getItem(PREFERENCES_KEY)).themeMode).toBe('dark');
});
