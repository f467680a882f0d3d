import { MAX_PIN_ATTEMPTS } from '../../../core/lock/lockPolicy.js';
import { lockChanged } from '../../../src/store/lockSlice.js';
import { USER } from '../../../test/support/builders.js';
import { TEST_PIN, WRONG_PIN } from '../../../test/support/sessionSetup.js';

const BUILD_SETTINGS = { OPERATOR_NAME: 'Example S.r.l.', SUPPORT_EMAIL: 'support@example.com' };
const SETTINGS_ROUTE = { name: 'Main', params: { tab: 'settings' } };
const LOCKED = {
  isLocked: true,
  lock: { isBiometricEnabled: true },
  biometricType: 'fingerprint',
  isBiometricAccepted: false,
};

function buildSignedOutScenario(routeName, overrides) {
  return { isSignedIn: false, route: { name: routeName }, ...overrides };
}

function buildCodeScenario(functions) {
  const ensureAccount = { result: { sessionStatus: 'secondFactorRequired' } };
  return buildSignedOutScenario('SignIn', {
    functions: { ensureAccount, sendSignInCode: {}, ...functions },
  });
}

async function submitSignIn({ fillField, pressButton, t }, password = USER.password) {
  await fillField(t('auth.email'), USER.email);
  await fillField(t('auth.password'), password);
  await pressButton(t('auth.signIn.submit'));
}

async function enterPin({ pressButton }, pin) {
  for (const digit of pin) {
    await pressButton(new RegExp(`^${digit}$`));
  }
}

function signInAndEnterCode(code) {
  return async (driver) => {
    await submitSignIn(driver);
    await driver.fillField(driver.t('verification.codeLabel'), code);
  };
}

function signInAndEnterPin(digits) {
  return async (driver) => {
    await submitSignIn(driver);
    await enterPin(driver, digits);
  };
}

/** Makes the About screen throw. React logs the error, which would otherwise fail the run. */
async function causeRenderingError({ page, pressButton, waitForText, t }) {
  const logError = await page.evaluateHandle(() => console.error);
  await page.evaluate(() => {
    console.error = () => {};
    window.services.build.settings = null;
  });
  await pressButton(t('legal.titles.About'));
  await waitForText(t('errorBoundary.title'));
  await page.evaluate((error) => Object.assign(console, { error }), logError);
}

export const SCREENSHOTS = [
  { name: 'welcome', scenario: { isSignedIn: false } },
  { name: 'sign-up', scenario: buildSignedOutScenario('SignUp') },
  {
    name: 'sign-up-invalid',
    scenario: buildSignedOutScenario('SignUp'),
    async interact({ fillField, pressButton, t }) {
      await fillField(t('auth.email'), 'giulia@example');
      await fillField(t('auth.password'), 'short');
      await pressButton(t('auth.signUp.submit'));
    },
  },
  { name: 'sign-in', scenario: buildSignedOutScenario('SignIn') },
  {
    name: 'sign-in-rejected',
    scenario: buildSignedOutScenario('SignIn'),
    interact: (driver) => submitSignIn(driver, 'wrong-password'),
  },
  { name: 'reset', scenario: buildSignedOutScenario('PasswordReset') },
  {
    name: 'reset-sent',
    scenario: buildSignedOutScenario('PasswordReset'),
    async interact({ fillField, pressButton, t }) {
      await fillField(t('auth.email'), USER.email);
      await pressButton(t('auth.reset.submit'));
    },
  },
  { name: 'code', scenario: buildCodeScenario(), interact: signInAndEnterCode('482') },
  {
    name: 'code-incorrect',
    scenario: buildCodeScenario({
      verifySignInCode: { errorCode: 'codeIncorrect', details: { count: 4 } },
    }),
    interact: signInAndEnterCode('482913'),
  },
  {
    name: 'code-mail-failed',
    scenario: buildCodeScenario({ sendSignInCode: { errorCode: 'mailFailed' } }),
    interact: submitSignIn,
  },
  {
    name: 'pin-setup',
    scenario: buildSignedOutScenario('SignIn'),
    interact: signInAndEnterPin('2580'),
  },
  {
    name: 'pin-mismatch',
    scenario: buildSignedOutScenario('SignIn'),
    interact: signInAndEnterPin(TEST_PIN + WRONG_PIN),
  },
  {
    name: 'pin-biometric-offer',
    scenario: buildSignedOutScenario('SignIn', { biometricType: 'fingerprint' }),
    interact: signInAndEnterPin(TEST_PIN + TEST_PIN),
  },
  { name: 'lock', scenario: LOCKED, interact: (driver) => enterPin(driver, '258') },
  {
    name: 'lock-last-attempt',
    scenario: { isLocked: true, lock: { failedAttemptCount: 3 } },
    interact: (driver) => enterPin(driver, WRONG_PIN),
  },
  {
    name: 'lock-forgotten',
    scenario: LOCKED,
    interact: ({ pressButton, t }) => pressButton(t('lock.forgotten.title')),
  },
  {
    name: 'lock-signing-out',
    scenario: { isLocked: true },
    interact: ({ page }) =>
      page.evaluate(
        (action) => window.services.store.dispatch(action),
        lockChanged({ failedAttemptCount: MAX_PIN_ATTEMPTS }),
      ),
  },
  {
    name: 'lock-signed-out',
    scenario: { isLocked: true, lock: { failedAttemptCount: 4 } },
    interact: (driver) => enterPin(driver, WRONG_PIN),
  },
  {
    name: 'app-switcher',
    scenario: {},
    interact: ({ page }) => page.evaluate(() => window.services.appState.setStatus('inactive')),
  },
  { name: 'security', scenario: { ...LOCKED, isLocked: false, route: { name: 'Security' } } },
  {
    name: 'security-offline',
    scenario: { route: { name: 'Security' }, account: { twoFactorEnabled: true }, isOnline: false },
  },
  {
    name: 'sign-out-everywhere',
    scenario: { route: { name: 'Security' } },
    interact: ({ pressButton, t }) => pressButton(t('security.signOutEverywhere.title')),
  },
  {
    name: 'two-factor',
    scenario: {
      route: { name: 'TwoFactor', params: { isEnabled: true } },
      functions: { sendTwoFactorChangeCode: { isPending: true } },
    },
  },
  { name: 'change-pin', scenario: { route: { name: 'ChangePin' } } },
  { name: 'change-password', scenario: { route: { name: 'ChangePassword' } } },
  { name: 'delete', scenario: { route: { name: 'DeleteAccount' } } },
  {
    name: 'delete-subscribed',
    scenario: { route: { name: 'DeleteAccount' }, plan: 'premium' },
    interact: ({ pressButton, t }) => pressButton(t('accountDeletion.submit')),
  },
  {
    name: 'deleted',
    scenario: { route: { name: 'DeleteAccount' }, functions: { deleteAccount: {} } },
    async interact({ fillField, pressButton, waitForText, t }) {
      await fillField(t('accountDeletion.keywordLabel', { keyword: 'DELETE' }), 'DELETE');
      await fillField(t('auth.password'), USER.password);
      await pressButton(t('accountDeletion.submit'));
      await waitForText(t('accountDeletion.deleted.title'));
    },
  },
  ...Object.entries({ Privacy: 2200, Terms: 1620, About: 1350 }).map(([routeName, height]) => ({
    name: routeName.toLowerCase(),
    scenario: buildSignedOutScenario(routeName, { buildSettings: BUILD_SETTINGS }),
    height,
  })),
  { name: 'error-boundary', scenario: { route: SETTINGS_ROUTE }, interact: causeRenderingError },
  {
    name: 'sign-out-unsynced',
    scenario: { route: SETTINGS_ROUTE, isOnline: false },
    async interact({ page, pressButton, t }) {
      await page.evaluate(() =>
        window.services.mutationQueue.enqueueMutation('updateSettings', {
          fields: { defaultSellSpreadPct: 4 },
        }),
      );
      await pressButton(t('signOut.title'));
    },
  },
];
