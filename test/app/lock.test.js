import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../core/dates/calendarDate.js';
import { LINKS } from '../../core/links/links.js';
import { addItem } from '../../src/services/portfolio/portfolioActions.js';
import {
  enterNewPinTwice,
  enterPin,
  setUpPin,
  stayInBackground,
  submitSignIn,
} from '../support/accountSteps.js';
import { USER, buildItemFields } from '../support/builders.js';
import { fillField, pressButton } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';
import { TEST_PIN, WRONG_PIN } from '../support/sessionSetup.js';

const BIOMETRIC_LOCK = {
  isLocked: true,
  lock: { isBiometricEnabled: true },
  biometricType: 'face',
};

const findHeading = (name) => screen.findByRole('heading', { name });
const findDashboardTab = () => screen.findByRole('tab', { name: 'Dashboard' });

/** Starts a new store on the same storage, without preparing a session again. */
async function restartApp(services) {
  await screen.unmountAsync();
  return renderApp({ isSignedIn: false }, services);
}

async function renderPinSetup(scenario) {
  const services = await renderApp({ isSignedIn: false, ...scenario });
  await submitSignIn(USER);
  await findHeading('Choose a PIN');
  return services;
}

describe('set-up', () => {
  test.each(['0580', '258046'])('the PIN %s unlocks the app after a restart', async (pin) => {
    const services = await renderPinSetup();
    await setUpPin(pin);

    await restartApp(services);
    await enterPin(pin);

    expect(await findDashboardTab()).toBeVisible();
  });

  test('three digits cannot be submitted', async () => {
    await renderPinSetup();

    await enterPin('258');

    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test('a different second PIN starts again', async () => {
    await renderPinSetup();

    await enterPin(TEST_PIN + WRONG_PIN);

    expect(screen.getByText('The two PINs were different. Try again.')).toBeVisible();
  });

  test('the secure store holds a salted hash and not the PIN', async () => {
    const { secureStorage } = await renderPinSetup();

    await setUpPin();

    const storedJson = await secureStorage.getItem('lock');
    expect(JSON.parse(storedJson).pinHash.salt).toHaveLength(36);
    expect(storedJson).not.toContain(`"${TEST_PIN}"`);
  });

  test('accepting the fingerprint offer unlocks the next launch without the PIN', async () => {
    const services = await renderPinSetup({ biometricType: 'fingerprint' });
    await setUpPin();
    await pressButton('Unlock with fingerprint');

    await restartApp(services);

    expect(await findDashboardTab()).toBeVisible();
  });

  test.each([
    ['a restart', restartApp],
    ['two minutes in the background', (services) => stayInBackground(services, 2 * MINUTE_MS)],
  ])('%s before a PIN is chosen needs the password again', async (description, interruptSetup) => {
    await interruptSetup(await renderPinSetup());

    expect(await findHeading('Sign in again')).toBeVisible();
  });
});

describe('locking', () => {
  test('a launch shows the lock and hides the app from screen readers', async () => {
    await renderApp({ isLocked: true });

    expect(await findHeading('Enter your PIN')).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Dashboard' })).toBeNull();
  });

  test.each([
    ['two minutes in the background', 2 * MINUTE_MS],
    ['a clock set backwards', -MINUTE_MS],
  ])('%s locks the app', async (description, durationMs) => {
    await stayInBackground(await renderApp(), durationMs);

    expect(await findHeading('Enter your PIN')).toBeVisible();
  });

  test('repeated short absences, as for the camera, do not lock the app', async () => {
    const services = await renderApp();

    await stayInBackground(services, 1.5 * MINUTE_MS);
    await stayInBackground(services, 1.5 * MINUTE_MS);

    expect(await findDashboardTab()).toBeVisible();
  });

  test('a half-filled form survives the lock', async () => {
    const services = await renderApp({ route: { name: 'DeleteAccount' } });
    await fillField('Type DELETE to confirm', 'DEL');

    await stayInBackground(services, 2 * MINUTE_MS);
    await enterPin(TEST_PIN);

    expect(await screen.findByLabelText('Type DELETE to confirm')).toHaveDisplayValue('DEL');
  });

  test('the back button does not reach the screen below the lock', async () => {
    const services = await renderApp({ route: { name: 'Main', params: { tab: 'items' } } });
    await stayInBackground(services, 2 * MINUTE_MS);

    await act(async () => services.backButton.press());

    expect(getCurrentRoute().params.tab).toBe('items');
  });

  test('a link that resumes the app waits for the unlock', async () => {
    const { appState, clock, links } = await renderApp();
    await act(async () => appState.setStatus('background'));
    clock.advanceBy(2 * MINUTE_MS);

    await act(async () => links.receiveUrl(LINKS.items));
    await act(async () => appState.setStatus('active'));
    expect(getCurrentRoute().params?.tab).toBeUndefined();

    await enterPin(TEST_PIN);
    expect(await screen.findByRole('tab', { name: 'Items', selected: true })).toBeVisible();
  });

  test('the app is covered while it is not active', async () => {
    const { appState } = await renderApp();

    await act(async () => appState.setStatus('inactive'));

    expect(screen.getByRole('img', { name: 'Zecchino' })).toBeVisible();
  });

  test("the system's app switcher protection is on while signed in", async () => {
    const { appSwitcher } = await renderApp();

    expect(appSwitcher.isContentHidden).toBe(true);
  });
});

describe('attempts', () => {
  test('five wrong PINs lead to sign-in, even with a restart between them', async () => {
    const services = await renderApp({ isLocked: true });
    await enterPin(WRONG_PIN.repeat(3));

    await restartApp(services);
    expect(screen.getByText('Wrong PIN. 2 attempts left.')).toBeVisible();
    await enterPin(WRONG_PIN.repeat(2));

    expect(await findHeading('Too many wrong PINs')).toBeVisible();
  });

  test('a restart during the fifth attempt leads to sign-in', async () => {
    await renderApp({ isLocked: true, lock: { failedAttemptCount: 5 }, isSyncPending: true });

    expect(await findHeading('Too many wrong PINs')).toBeVisible();
  });

  test('the correct PIN resets the count', async () => {
    const services = await renderApp({ isLocked: true, lock: { failedAttemptCount: 4 } });
    await enterPin(TEST_PIN);

    await restartApp(services);
    await enterPin(WRONG_PIN);

    expect(await screen.findByText('Wrong PIN. 4 attempts left.')).toBeVisible();
  });

  test('an unsynced edit is sent after five wrong PINs and a new sign-in', async () => {
    const scenario = { isLocked: true, lock: { failedAttemptCount: 4 }, isOnline: false };
    const services = await renderApp(scenario);
    await act(() => addItem(services, buildItemFields()));
    await enterPin(WRONG_PIN);
    await findHeading('Too many wrong PINs');

    await act(async () => services.network.setOnline(true));
    await submitSignIn(USER);

    await waitFor(() =>
      expect(Object.keys(services.backend.records.getRecords().items)).toHaveLength(1),
    );
  });

  test('"Forgot your PIN?" leads to sign-in', async () => {
    await renderApp({ isLocked: true });

    await pressButton('Forgot your PIN?');
    await pressButton('Sign in with password');

    expect(await screen.findByText('Then you can choose a new PIN.')).toBeVisible();
  });
});

describe('biometrics', () => {
  test('a failed check keeps the lock, and the key prompts again', async () => {
    const { biometrics } = await renderApp({ ...BIOMETRIC_LOCK, isBiometricAccepted: false });
    biometrics.isAccepted = true;

    await pressButton('Unlock with your face');

    expect(await findDashboardTab()).toBeVisible();
  });

  test('a cancelled prompt does not reopen when the app becomes active', async () => {
    const services = await renderApp({ ...BIOMETRIC_LOCK, isBiometricAccepted: false });

    await stayInBackground(services, 1000);

    expect(services.biometrics.promptCount).toBe(1);
  });

  test('there is no prompt after they are turned off in Security', async () => {
    const services = await renderApp({
      ...BIOMETRIC_LOCK,
      isLocked: false,
      route: { name: 'Security' },
    });
    const toggle = screen.getByRole('switch', { name: 'Unlock with your face' });
    await act(async () => fireEvent(toggle, 'valueChange', false));

    await restartApp(services);

    expect(await findHeading('Enter your PIN')).toBeVisible();
    expect(services.biometrics.promptCount).toBe(0);
  });
});

describe('Change PIN', () => {
  test('the new PIN unlocks the app', async () => {
    const services = await renderApp({ route: { name: 'ChangePin' } });
    await enterPin(TEST_PIN);
    await enterNewPinTwice('97531');

    await restartApp(services);
    await enterPin('97531');

    expect(await findDashboardTab()).toBeVisible();
  });

  test('a wrong current PIN counts as an attempt', async () => {
    await renderApp({ route: { name: 'ChangePin' } });

    await enterPin(WRONG_PIN);

    expect(await screen.findByText('Wrong PIN. 4 attempts left.')).toBeVisible();
  });
});
