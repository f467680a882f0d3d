import { AppError } from '../../../core/errors/appError.js';
import { USER } from '../../support/builders.js';

/** Knows one account, USER. `passwordResets` records the requested reset e-mails. */
export function createFakeAuthGateway({ requireOnline = () => {} } = {}) {
  const passwordResets = [];
  let credentials = { email: USER.email, password: USER.password };

  function getIdentity() {
    return { userId: USER.userId, email: credentials.email };
  }

  function requireAccepted(isAccepted, errorCode) {
    requireOnline();
    if (!isAccepted) {
      throw new AppError(errorCode, `the fake auth gateway responded with ${errorCode}`);
    }
  }

  return {
    passwordResets,
    async signUp({ email, password }) {
      requireAccepted(email !== credentials.email, 'emailInUse');
      credentials = { email, password };
      return getIdentity();
    },
    async signIn({ email, password }) {
      const isMatch = email === credentials.email && password === credentials.password;
      requireAccepted(isMatch, 'invalidCredentials');
      return getIdentity();
    },
    async sendPasswordReset(request) {
      requireOnline();
      passwordResets.push(request);
    },
    async confirmPassword(password) {
      requireAccepted(password === credentials.password, 'wrongPassword');
      return 'fake-password-token';
    },
    async changePassword({ currentPassword, newPassword }) {
      requireAccepted(currentPassword === credentials.password, 'wrongPassword');
      credentials = { ...credentials, password: newPassword };
    },
    signInWithToken: async () => getIdentity(),
    signOut: async () => {},
    getIdToken: async () => 'fake-id-token',
  };
}
