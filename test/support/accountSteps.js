import { act, screen, waitFor } from '@testing-library/react-native';
import { MAX_PIN_LENGTH } from '../../core/lock/lockPolicy.js';
import { fillField, pressButton } from './interactions.js';
import { TEST_PIN } from './sessionSetup.js';

async function fillCredentials({ email, password }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
}

/** Starts on the Welcome screen. */
export async function submitSignUp(credentials) {
  await pressButton('Create a free account');
  await fillCredentials(credentials);
  await pressButton('Create account');
}

/** Starts on the Welcome screen or the SignIn screen. */
export async function submitSignIn(credentials) {
  if (screen.queryByRole('button', { name: 'Create a free account' })) {
    await pressButton('Sign in');
  }
  await fillCredentials(credentials);
  await pressButton('Sign in');
}

export async function enterPin(pin) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

export async function enterNewPinTwice(pin) {
  await enterPin(pin);
  if (pin.length < MAX_PIN_LENGTH) {
    await pressButton('Continue');
  }
  await enterPin(pin);
}

/** Completes the PIN set-up that follows a sign-up or a sign-in. */
export async function setUpPin(pin = TEST_PIN) {
  await screen.findByRole('heading', { name: 'Choose a PIN' });
  await enterNewPinTwice(pin);
  await waitFor(() => expect(screen.queryByText('Repeat your PIN')).toBeNull());
}

export async function stayInBackground({ appState, clock }, durationMs) {
  await act(async () => appState.setStatus('background'));
  clock.advanceBy(durationMs);
  await act(async () => appState.setStatus('active'));
}

export function enterCode(code) {
  return fillField('6-digit code', code);
}
