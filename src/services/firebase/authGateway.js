import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { AppError } from '../../../core/errors/appError.js';
import { rethrowAsAppError } from './firebaseErrors.js';

function getIdentity({ user }) {
  return { userId: user.uid, email: user.email };
}

export function createAuthGateway({ auth }) {
  return {
    signUp: ({ email, password }) =>
      createUserWithEmailAndPassword(auth, email, password).then(getIdentity, rethrowAsAppError),
    signIn: ({ email, password }) =>
      signInWithEmailAndPassword(auth, email, password).then(getIdentity, rethrowAsAppError),
    sendPasswordReset: ({ email }) => sendPasswordResetEmail(auth, email).catch(rethrowAsAppError),
    signOut: () => signOut(auth),

    async getIdToken() {
      await auth.authStateReady();
      if (!auth.currentUser) {
        throw new AppError('signedOut', 'auth.currentUser is null');
      }
      return auth.currentUser.getIdToken().catch(rethrowAsAppError);
    },
  };
}
