import { act, fireEvent, screen } from '@testing-library/react-native';
import { addItem } from '../../src/services/portfolio/portfolioActions.js';
import { loadStoredMutations } from '../../src/services/sync/mutationStorage.js';
import { enterCode, setUpPin, submitSignIn, submitSignUp } from '../support/accountSteps.js';
import { USER, buildItemFields } from '../support/builders.js';
import { fillField, pressButton } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';

const SIGNED_OUT = { isSignedIn: false };
const TOKEN_RESPONSE = { result: { customToken: 'fake-custom-token' } };

const findHeading = (name) => screen.findByRole('heading', { name });
const findWelcomeButton = () => screen.findByRole('button', { name: 'Create a free account' });
const listCalledFunctions = ({ calls }) => calls.map(({ name }) => name);

describe('signed out', () => {
  test('sign-up leads through PIN set-up to the Dashboard', async () => {
    await renderApp(SIGNED_OUT);

    await submitSignUp({ email: 'new@example.com', password: 'long-enough' });
    await setUpPin();

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  test.each([
    ['giulia@example', 'long-enough', /^Enter an e-mail address/],
    ['new@example.com', 'short', 'Use at least 8 characters.'],
    ['new@example.com', '', 'Fill in this field.'],
    [USER.email, 'long-enough', /^This e-mail already has an account/],
  ])('sign-up with %j and %j shows the error %s', async (email, password, expectedError) => {
    await renderApp(SIGNED_OUT);

    await submitSignUp({ email, password });

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  });

  test('sign-in ignores a space that the keyboard adds after the e-mail', async () => {
    await renderApp(SIGNED_OUT);

    await submitSignIn({ ...USER, email: `${USER.email} ` });

    expect(await findHeading('Choose a PIN')).toBeVisible();
  });

  test('an offline sign-in shows the cause and keeps the input', async () => {
    await renderApp({ ...SIGNED_OUT, isOnline: false });

    await submitSignIn(USER);

    expect(await screen.findByText(/^Couldn’t reach Zecchino/)).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(USER.password);
  });

  test('a password reset uses the e-mail typed at sign-in', async () => {
    const { backend } = await renderApp({ ...SIGNED_OUT, route: { name: 'SignIn' } });
    await fillField('E-mail', USER.email);

    await pressButton('Forgot your password?');
    await pressButton('Send the link');

    expect(await findHeading('Check your e-mail')).toBeVisible();
    expect(backend.auth.passwordResets).toEqual([{ email: USER.email, language: 'en' }]);
  });
});

describe('the sign-in code', () => {
  async function renderCodeScreen(functions) {
    const ensureAccount = { result: { sessionStatus: 'secondFactorRequired' } };
    const services = await renderApp({
      ...SIGNED_OUT,
      functions: { ensureAccount, sendSignInCode: {}, ...functions },
    });
    await submitSignIn(USER);
    await findHeading('Enter your code');
    return services;
  }

  test('a pasted code with spaces leads to PIN set-up', async () => {
    const { backend } = await renderCodeScreen({ verifySignInCode: TOKEN_RESPONSE });
    backend.functions.ensureAccount = { isPending: true };

    await enterCode(' 482 913 ');

    expect(await findHeading('Choose a PIN')).toBeVisible();
    expect(backend.calls).toContainEqual({ name: 'verifySignInCode', data: { code: '482913' } });
  });

  test('an incorrect code shows the remaining attempts', async () => {
    await renderCodeScreen({
      verifySignInCode: { errorCode: 'codeIncorrect', details: { count: 1 } },
    });

    await enterCode('482913');

    expect(await screen.findByText('Wrong code. 1 attempt left.')).toBeVisible();
  });

  test('a failed e-mail can be sent again', async () => {
    const { backend } = await renderCodeScreen({ sendSignInCode: { errorCode: 'mailFailed' } });
    await screen.findByText(/^We couldn’t send the e-mail/);
    backend.functions.sendSignInCode = {};

    await pressButton('Send a new code');

    expect(await screen.findByText('You can ask for a new code in 60 s')).toBeVisible();
  });

  test('going back twice reaches the Welcome screen through sign-in', async () => {
    await renderCodeScreen();

    await pressButton('Back');
    await findHeading('Welcome back');
    await pressButton('Back');

    expect(await findWelcomeButton()).toBeVisible();
  });
});

describe('Security', () => {
  async function submitPasswordChange(scenario, currentPassword = USER.password) {
    await renderApp({ route: { name: 'Security' }, ...scenario });
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'another-password');
    await pressButton('Save new password');
  }

  const twoFactorScenario = {
    account: { twoFactorEnabled: true },
    functions: { sendSignInCode: {}, verifySignInCode: TOKEN_RESPONSE },
  };

  test.each([
    ['enableTwoFactor', true],
    ['disableTwoFactor', false],
  ])('the two-step switch calls %s with the entered code', async (functionName, isEnabled) => {
    const records = { account: { twoFactorEnabled: isEnabled } };
    await renderApp({
      route: { name: 'Security' },
      account: { twoFactorEnabled: !isEnabled },
      functions: { sendTwoFactorChangeCode: {}, [functionName]: { ...TOKEN_RESPONSE, records } },
    });
    const name = 'Two-step verification';

    await act(async () =>
      fireEvent(screen.getByRole('switch', { name }), 'valueChange', isEnabled),
    );
    await enterCode('482913');

    expect(await screen.findByRole('switch', { name, checked: isEnabled })).toBeVisible();
  });

  test('a password change rejects a wrong current password', async () => {
    await submitPasswordChange({}, 'wrong-password');

    expect(await screen.findByRole('alert')).toHaveTextContent('This password is not correct.');
  });

  test('a password change returns to Security', async () => {
    await submitPasswordChange();

    expect(await findHeading('Security')).toBeVisible();
  });

  test('with two-step on, a password change asks for a code before it returns', async () => {
    await submitPasswordChange(twoFactorScenario);

    await enterCode('482913');

    expect(await findHeading('Security')).toBeVisible();
  });

  test('leaving the code after a password change asks, then signs out', async () => {
    await submitPasswordChange(twoFactorScenario);
    await findHeading('Enter your code');

    await pressButton('Back');
    await pressButton('Sign out');

    expect(await findHeading('Sign in again')).toBeVisible();
  });

  test('"Sign out of all devices" revokes the sessions and signs out', async () => {
    const { backend } = await renderApp({
      route: { name: 'Security' },
      functions: { revokeSessions: {} },
    });

    await pressButton(/^Sign out of all devices/);
    await pressButton('Sign out everywhere');

    expect(await findHeading('Signed out everywhere')).toBeVisible();
    expect(listCalledFunctions(backend)).toContain('revokeSessions');
  });
});

describe('sign-out', () => {
  const route = { name: 'Main', params: { tab: 'settings' } };

  test('asks nothing when every edit is synced', async () => {
    await renderApp({ route });

    await pressButton('Sign out');

    expect(await findWelcomeButton()).toBeVisible();
  });

  test('unregisters the push token', async () => {
    const { backend } = await renderApp({ route, pushPermission: 'granted' });

    await pressButton('Sign out');

    await findWelcomeButton();
    expect(listCalledFunctions(backend)).toContain('unregisterDevice');
  });

  test.each([
    ['Stay signed in', 1],
    ['Sign out anyway', 0],
  ])('with an unsynced edit, the answer %j leaves %i stored', async (answer, expectedCount) => {
    const services = await renderApp({ route, isOnline: false });
    await act(() => addItem(services, buildItemFields()));

    await pressButton('Sign out');
    await findHeading('1 change is not synced');
    await pressButton(answer);

    expect(await loadStoredMutations(services, USER.userId)).toHaveLength(expectedCount);
  });
});

describe('Delete account', () => {
  const route = { name: 'DeleteAccount' };

  test.each([
    ['delete', USER.password, 'Type DELETE in capital letters.'],
    ['DELETE', 'wrong-password', 'This password is not correct.'],
  ])('%j with the password %j deletes nothing', async (keyword, password, expectedError) => {
    const { backend } = await renderApp({ route });
    await fillField('Type DELETE to confirm', keyword);
    await fillField('Password', password);

    await pressButton('Delete my account');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
    expect(listCalledFunctions(backend)).not.toContain('deleteAccount');
  });

  test.each([
    ['an active', { plan: 'premium' }],
    ['a paused', { plan: 'expired', account: { subscription: { state: 'paused' } } }],
  ])('says that %s subscription is cancelled in the store', async (description, scenario) => {
    await renderApp({ route, ...scenario });

    expect(screen.getByText(/^Your subscription keeps renewing until you cancel it/)).toBeVisible();
  });

  test('offers the documents ZIP', async () => {
    await renderApp({ route });

    await pressButton('Export documents as ZIP');

    expect(getCurrentRoute()).toMatchObject({ name: 'Documents', params: { isAllSelected: true } });
  });
});
