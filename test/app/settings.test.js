import { screen, waitFor } from '@testing-library/react-native';
import { PREFERENCES_KEY } from '../../src/services/device/preferences.js';
import { buildItem } from '../support/builders.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

function renderSettings() {
  return renderApp({ items: [buildItem()], route: { name: 'Main', params: { tab: 'settings' } } });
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
