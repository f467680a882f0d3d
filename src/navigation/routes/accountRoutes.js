import { AccountDeletedScreen } from '../../screens/AccountDeleted/AccountDeletedScreen.js';
import { ChangePasswordScreen } from '../../screens/ChangePassword/ChangePasswordScreen.js';
import { ChangePinScreen } from '../../screens/ChangePin/ChangePinScreen.js';
import { DeleteAccountScreen } from '../../screens/DeleteAccount/DeleteAccountScreen.js';
import { AboutScreen } from '../../screens/Legal/AboutScreen.js';
import { PrivacyScreen } from '../../screens/Legal/PrivacyScreen.js';
import { TermsScreen } from '../../screens/Legal/TermsScreen.js';
import { PasswordResetScreen } from '../../screens/PasswordReset/PasswordResetScreen.js';
import { SecurityScreen } from '../../screens/Security/SecurityScreen.js';
import { SignInScreen } from '../../screens/SignIn/SignInScreen.js';
import { SignInCodeScreen } from '../../screens/SignInCode/SignInCodeScreen.js';
import { SignUpScreen } from '../../screens/SignUp/SignUpScreen.js';
import { TwoFactorScreen } from '../../screens/TwoFactor/TwoFactorScreen.js';
import { WelcomeScreen } from '../../screens/Welcome/WelcomeScreen.js';

const PUBLIC_ROUTES = {
  PasswordReset: { component: PasswordResetScreen },
  Privacy: { component: PrivacyScreen },
  Terms: { component: TermsScreen },
  About: { component: AboutScreen },
};

const SIGNED_OUT_ROUTES = {
  Welcome: { component: WelcomeScreen, options: { animationTypeForReplace: 'pop' } },
  SignIn: { component: SignInScreen },
  SignUp: { component: SignUpScreen },
  ...PUBLIC_ROUTES,
};

export const ACCOUNT_ROUTES = {
  Security: { component: SecurityScreen },
  ChangePin: { component: ChangePinScreen },
  ChangePassword: { component: ChangePasswordScreen },
  TwoFactor: { component: TwoFactorScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  ...PUBLIC_ROUTES,
};

/** Returns the routes for a session status other than 'signedIn'. The first is the initial route. */
export function getSignInRoutes(status, endReason) {
  if (status === 'codeRequired') {
    return { SignInCode: { component: SignInCodeScreen } };
  }
  if (endReason === 'accountDeleted') {
    return { AccountDeleted: { component: AccountDeletedScreen }, ...SIGNED_OUT_ROUTES };
  }
  return endReason ? { SignIn: SIGNED_OUT_ROUTES.SignIn, ...SIGNED_OUT_ROUTES } : SIGNED_OUT_ROUTES;
}
