import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

test.each([
  ['Privacy', /shows no ads, sells no data/],
  ['Terms', /gives no financial or tax advice/],
  ['About', /GeoNames.*CC BY 4\.0/],
])('%s opens while signed out', async (label, expectedText) => {
  await renderApp({ isSignedIn: false });

  await pressButton(label);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('About credits the source of the reference prices', async () => {
  await renderApp({ route: { name: 'About' } });

  expect(screen.getByText(/World Bank \(CC BY 4\.0\)/)).toBeVisible();
});

test('the contact row opens a mail to SUPPORT_EMAIL', async () => {
  const buildSettings = { SUPPORT_EMAIL: 'help@example.com' };
  const { links } = await renderApp({ route: { name: 'Privacy' }, buildSettings });

  await pressButton(/^Contact us/);

  expect(links.openedUrls).toEqual(['mailto:help@example.com']);
});

describe('the error boundary, after the About screen throws', () => {
  let consoleError;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { build } = await renderApp({ route: { name: 'Main', params: { tab: 'settings' } } });
    build.settings = null;
    await pressButton(/^About/);
  });

  afterEach(() => consoleError.mockRestore());

  test('returns to the Dashboard', async () => {
    await pressButton('Back to the start');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  test('offers a new sign-in', async () => {
    await pressButton('Sign out and in again');

    expect(await screen.findByRole('heading', { name: 'Sign in again' })).toBeVisible();
  });
});
