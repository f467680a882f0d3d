import { act, screen } from '@testing-library/react-native';
import { LOCK_TIMEOUT_MS } from '../../core/lock/lockPolicy.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { enterPin, stayInBackground } from '../support/accountSteps.js';
import { pressButton } from '../support/interactions.js';
import { renderApp, renderServices } from '../support/renderApp.js';
import { TEST_PIN, WRONG_PIN } from '../support/sessionSetup.js';

describe('when Android recreates the activity and keeps the JavaScript runtime', () => {
  async function renderRecreatedApp() {
    const services = await renderApp();
    await act(async () => services.appState.setStatus('background'));
    await screen.unmountAsync();
    await renderServices(services);
  }

  test('the app is locked', async () => {
    await renderRecreatedApp();

    expect(screen.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
  });

  test('the app switcher cover is gone after the unlock', async () => {
    await renderRecreatedApp();

    await enterPin(TEST_PIN);

    expect(screen.queryByRole('img', { name: 'Zecchino' })).toBeNull();
  });
});

test('"Forgot your PIN?" replaces the navigator, so no transition shows the Dashboard', async () => {
  await renderApp({ isLocked: true });
  const lockedNavigatorKey = navigationRef.getRootState().key;

  await pressButton('Forgot your PIN?');
  await pressButton('Sign in with password');

  expect(navigationRef.getRootState().key).not.toBe(lockedNavigatorKey);
});

test('the back button leaves a sheet below the lock open', async () => {
  const services = await renderApp({ route: { name: 'Security' } });
  await pressButton(/^Sign out of all devices/);
  await stayInBackground(services, LOCK_TIMEOUT_MS);

  await act(async () => services.backButton.press());
  await enterPin(TEST_PIN);

  expect(await screen.findByText('Sign out of all devices?')).toBeVisible();
});

test('the lock offers no button while the sign-out after the fifth wrong PIN is pending', async () => {
  await renderApp({
    isLocked: true,
    lock: { failedAttemptCount: 4 },
    pushPermission: 'granted',
    functions: { registerDevice: {}, unregisterDevice: { isPending: true } },
  });

  await enterPin(WRONG_PIN);

  expect(screen.queryAllByRole('button')).toHaveLength(0);
});
