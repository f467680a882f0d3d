import { SignInScreen } from '../../screens/SignIn/SignInScreen.js';

export const ACCOUNT_ROUTES = {};

/** Returns the routes for a session status other than 'signedIn'. */
export function getSignInRoutes() {
  return { SignIn: { component: SignInScreen } };
}
