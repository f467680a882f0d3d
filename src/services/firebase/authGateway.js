import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { AppError } from '../../../core/errors/appError.js';
import { convertFirebaseError, rethrowAsAppError } from './firebaseErrors.js';

function getIdentity({ user }) {
  return { userId: user.uid, email: user.email };
}

export function createAuthGateway({ auth, confirmationAuth }) {
  async function requireCurrentUser() {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new AppError('signedOut', 'auth.currentUser is null');
    }
    return auth.currentUser;
  }

  function signIn({ email, password }) {
    return signInWithEmailAndPassword(auth, email, password).then(getIdentity, rethrowAsAppError);
  }

  /** Runs `action(user)` in a temporary second session, so the main one keeps its second factor. */
  async function runWithPassword(password, action) {
    const { email } = await requireCurrentUser();
    try {
      const { user } = await signInWithEmailAndPassword(confirmationAuth, email, password);
      return await action(user);
    } catch (firebaseError) {
      const error = convertFirebaseError(firebaseError);
      throw error.code === 'invalidCredentials'
        ? new AppError('wrongPassword', error.message)
        : error;
    } finally {
      await signOut(confirmationAuth);
    }
  }

  return {
    signUp: ({ email, password }) =>
      createUserWithEmailAndPassword(auth, email, password).then(getIdentity, rethrowAsAppError),
    signIn,
    signInWithToken: (customToken) =>
      signInWithCustomToken(auth, customToken).then(getIdentity, rethrowAsAppError),
    signOut: () => signOut(auth),

    sendPasswordReset({ email, language }) {
      auth.languageCode = language;
      return sendPasswordResetEmail(auth, email).catch(rethrowAsAppError);
    },

    /** Resolves to an ID token that proves to the server that the password was just entered. */
    confirmPassword: (password) => runWithPassword(password, (user) => user.getIdToken()),

    /** Firebase revokes every session on a password change, so this signs in again. */
    changePassword: ({ currentPassword, newPassword }) =>
      runWithPassword(currentPassword, async (user) => {
        await updatePassword(user, newPassword);
        await signIn({ email: user.email, password: newPassword });
      }),

    async getIdToken() {
      const user = await requireCurrentUser();
      return user.getIdToken().catch(rethrowAsAppError);
    },
  };
}
